import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, spacing } from '../../styles';
import { formatStopSlot } from '../../utils/stopText';
import Tag from '../Tag';
import Text from '../Text';
import StopBadge from './StopBadge';

/** The number, name, time and par of a stop, laid out for a row. `children` go under the time. */
export default function StopSummary({ stop, number, showPar, children }) {
  const { isLargeText, rowStyle, textStyle } = useLargeTextLayout();
  return (
    <View style={[styles.row, rowStyle]}>
      <StopBadge number={number} isHidden={!stop.bar} />
      <View style={[styles.details, textStyle]}>
        <View style={styles.text}>
          <Text
            variant="bodyStrong"
            muted={!stop.bar}
            maxFontSizeMultiplier={1.8}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {stop.bar?.name ?? `Mystery stop ${number}`}
          </Text>
          <Text variant="small" color={stop.isClosedOnArrival ? colors.warning : colors.textMuted}>
            {formatStopSlot(stop)}
          </Text>
          {children}
        </View>
        {showPar && <Tag label={`Par ${stop.par}`} color={colors.success} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.md,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, maxWidth: '100%' },
});
