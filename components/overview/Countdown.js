import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { useServerTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../styles';
import Card from '../Card';
import Text from '../Text';

const SECOND_MS = 1000;

/** Splits `remainingS` into its three largest units: from days, or from hours on the last day. */
function listUnits(remainingS) {
  const units = [
    { label: 'days', value: Math.floor(remainingS / 86_400) },
    { label: 'hours', value: Math.floor(remainingS / 3600) % 24 },
    { label: 'min', value: Math.floor(remainingS / 60) % 60 },
    { label: 'sec', value: remainingS % 60 },
  ];
  return units[0].value > 0 ? units.slice(0, 3) : units.slice(1);
}

/** Counts down to an upcoming crawl's `startAt`, then shows `dueMessage`. */
export default function Countdown({ startAt, dueMessage }) {
  const remainingS = Math.ceil((new Date(startAt) - useServerTime(SECOND_MS)) / SECOND_MS);
  const { isLargeText, rowStyle } = useLargeTextLayout();

  if (remainingS <= 0) {
    return (
      <Card variant="highlight">
        <Text variant="subheading">Time to go</Text>
        <Text variant="small" muted>
          {dueMessage}
        </Text>
      </Card>
    );
  }

  const units = listUnits(remainingS);
  return (
    <Card
      variant="highlight"
      accessible
      role="timer"
      aria-label={`Starts in ${units.map(({ value, label }) => `${value} ${label}`).join(' ')}`}
      style={[styles.card, rowStyle]}
    >
      <Text
        variant="overline"
        color={colors.textAccent}
        align={isLargeText ? 'center' : 'left'}
        style={isLargeText ? styles.stackedLabel : styles.label}
      >
        Starts in
      </Text>
      {units.map(({ label, value }) => (
        <View key={label} style={styles.unit}>
          <Text variant="largeTitle" style={styles.value}>
            {String(value).padStart(2, '0')}
          </Text>
          <Text variant="caption" muted maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  unit: { minWidth: 56, paddingHorizontal: 6, alignItems: 'center' },
  value: { fontVariant: ['tabular-nums'] },
});
