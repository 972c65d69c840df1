import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { applyOpacity, colors, radius, spacing } from '../../styles';
import { formatTimer } from '../../utils/format';
import { formatNames } from '../../utils/formatNames';
import Card from '../Card';
import ListRow from '../ListRow';
import Text from '../Text';
import Rank from './Rank';

/** A team's rank and its time to each stop, drawn against the slowest time of any team. */
export default function TeamResultCard({ standing, standings, stops }) {
  const { name, rank, color, users, score, isWinner, stopTimes } = standing;
  const { isLargeText, rowStyle } = useLargeTextLayout();
  const durations = standings.flatMap((team) => team.stopTimes.map((time) => time.durationS));
  const maxDurationS = Math.max(1, ...durations);

  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        left={<Rank rank={rank} isWinner={isWinner} />}
        title={name}
        titleColor={color}
        subtitle={users.length > 0 && formatNames(users.map((user) => user.displayName))}
        right={<Text variant="button">{score}</Text>}
      />
      {stopTimes.length > 0 && (
        <View style={styles.times}>
          {stopTimes.map(({ stopId, durationS }) => {
            const { order, bar } = stops.find(({ id }) => id === stopId);
            const barStyle = {
              width: `${(100 * durationS) / maxDurationS}%`,
              backgroundColor: applyOpacity(color, 0.8),
            };
            return (
              <View key={stopId} accessible style={[styles.time, rowStyle]}>
                <Text
                  variant="caption"
                  muted
                  numberOfLines={1}
                  style={isLargeText ? styles.stackedStopName : styles.stopName}
                >
                  {bar?.name ?? `Stop ${order}`}
                </Text>
                <View style={styles.track}>
                  <View style={[styles.bar, barStyle]} />
                </View>
                <Text variant="captionStrong" align="right" style={styles.duration}>
                  {formatTimer(durationS)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  times: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  time: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  stopName: { width: '38%' },
  stackedStopName: { width: '100%' },
  track: { flex: 1 },
  bar: { minWidth: 6, height: 6, borderRadius: radius.pill },
  duration: { minWidth: 46, fontVariant: ['tabular-nums'] },
});
