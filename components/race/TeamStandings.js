import Flag from 'lucide-react-native/icons/flag';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { useIsInFuture, useServerTime } from '../../hooks/useServerTime';
import { colors, radius, sizes, spacing } from '../../styles';
import { formatTimer } from '../../utils/format';
import Card from '../Card';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

// A longer name does not fit beside the progress bar, so every name moves above its bar.
const MAX_INLINE_NAME_LENGTH = 8;

/** Every team's progress, leader first. */
export default function TeamStandings({ live: { teams, stops, myTeam, winnerTeam }, onOpenTeam }) {
  const { isLargeText } = useLargeTextLayout();
  const isStacked = isLargeText || teams.some(({ name }) => name.length > MAX_INLINE_NAME_LENGTH);
  const rankedTeams = [...teams].sort(
    (a, b) => b.progress - a.progress || Date.parse(a.finishedAt) - Date.parse(b.finishedAt) || 0,
  );
  return (
    <Card padded={false} style={styles.card}>
      {rankedTeams.map((team) => (
        <TeamRow
          key={team.id}
          team={team}
          stopCount={stops.length}
          isMine={team === myTeam}
          isWinner={team === winnerTeam}
          isStacked={isStacked}
          onPress={() => onOpenTeam(team.id)}
        />
      ))}
    </Card>
  );
}

function TeamRow({ team, stopCount, isMine, isWinner, isStacked, onPress }) {
  const isFrozen = useIsInFuture(team.frozenUntil);
  const progress = `${team.progress} of ${stopCount}`;
  const label = [
    team.name,
    isMine && 'your team',
    `${progress} stops`,
    isFrozen && 'frozen',
    isWinner && 'winner',
  ];

  function renderStatus() {
    if (isWinner) return <Tag icon={Trophy} label="Won" color={colors.points} />;
    if (team.finishedAt) return <Tag icon={Flag} label="Done" color={colors.success} />;
    if (isFrozen) return <FreezeTag frozenUntil={team.frozenUntil} />;
    return (
      <Text variant="small" muted={!isMine}>
        {isMine ? 'You' : progress}
      </Text>
    );
  }

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isStacked && styles.stackedRow]}
      onPress={onPress}
    >
      <Text
        variant="smallStrong"
        color={team.color}
        numberOfLines={isStacked ? 2 : 1}
        style={isStacked ? styles.stackedName : styles.name}
      >
        {team.name}
      </Text>
      <View style={[styles.segments, stopCount > 8 && styles.denseSegments]}>
        {Array.from({ length: stopCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < team.progress && { backgroundColor: team.color }]}
          />
        ))}
      </View>
      <View style={styles.status}>{renderStatus()}</View>
    </Touchable>
  );
}

function FreezeTag({ frozenUntil }) {
  const remainingS = (Date.parse(frozenUntil) - useServerTime(1000)) / 1000;
  return <Tag icon={Snowflake} label={formatTimer(remainingS)} color={colors.frozen} />;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stackedRow: { flexWrap: 'wrap', rowGap: 0, paddingVertical: spacing.sm },
  name: { width: '30%' },
  stackedName: { width: '100%' },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  denseSegments: { gap: 2 },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  status: { minWidth: 66, alignItems: 'flex-end' },
});
