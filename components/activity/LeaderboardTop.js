import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, radius, spacing } from '../../styles';
import { formatCount, formatNumber, formatOrdinal } from '../../utils/format';
import Avatar from '../Avatar';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';

export const TOP_ENTRY_COUNT = 3;

export function getEntryLabel({ rank, points }, name) {
  return `${formatOrdinal(rank)}, ${name}, ${formatCount(points, 'point')}`;
}

/** The first TOP_ENTRY_COUNT `entries`, with the leader in the middle. */
export default function LeaderboardTop({ entries: [first, second, third], getName, onPressEntry }) {
  return (
    <Card variant="highlight" style={styles.card}>
      {[second, first, third].filter(Boolean).map((entry) => {
        const isLeader = entry.rank === 1;
        const accentColor = isLeader ? colors.points : colors.textAccent;
        return (
          <Touchable
            key={entry.userId}
            aria-label={getEntryLabel(entry, getName(entry))}
            style={styles.entry}
            onPress={() => onPressEntry(entry)}
          >
            {isLeader && <Crown size={24} color={colors.points} />}
            <View
              style={[styles.ring, { borderColor: accentColor }, isLeader && styles.leaderRing]}
            >
              <Avatar user={entry.user} size={entry === first ? 68 : 52} />
            </View>
            <View style={[styles.rank, { backgroundColor: accentColor }]}>
              <Text variant="captionStrong" color={colors.textInverse} allowFontScaling={false}>
                {entry.rank}
              </Text>
            </View>
            <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
              {getName(entry)}
            </Text>
            <Text variant="heading" color={accentColor} maxFontSizeMultiplier={1.3}>
              {formatNumber(entry.points)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  entry: { flex: 1, alignItems: 'center', gap: 2 },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.pill },
  leaderRing: { boxShadow: `0 0 24px ${applyOpacity(colors.points, 0.35)}` },
  rank: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -14,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
  },
  name: { maxWidth: '100%' },
});
