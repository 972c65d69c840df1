import { StyleSheet, View } from 'react-native';

import { CRAWL_MODES } from '../../constants/crawlModes';
import { useServerTime } from '../../hooks/useServerTime';
import { colors, radius, spacing } from '../../styles';
import { formatDuration, formatTimer } from '../../utils/format';
import Text from '../Text';

/** The time since the crawl started. A race counts seconds, and stops at `stoppedAt`. */
export default function ElapsedTime({ crawl, stoppedAt }) {
  const isRace = crawl.mode === 'race';
  const now = useServerTime(isRace ? 1000 : 15_000);
  const elapsedS = ((stoppedAt ? Date.parse(stoppedAt) : now) - Date.parse(crawl.startedAt)) / 1000;
  const elapsed = isRace ? formatTimer(elapsedS) : formatDuration(Math.max(1, elapsedS));
  const { icon: Icon } = CRAWL_MODES[crawl.mode];

  return (
    <View accessible role="timer" aria-label={`${crawl.title}, ${elapsed}`} style={styles.pill}>
      <Icon size={16} color={colors.text} />
      <Text variant="smallStrong" maxFontSizeMultiplier={1.2} style={styles.time}>
        {elapsed}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  time: { fontVariant: ['tabular-nums'] },
});
