import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { POINTS } from '../../constants/points';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { useCompleteChallenge } from '../../hooks/useQueuedPlay';
import { colors, sizes, spacing } from '../../styles';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

/** The challenges of the stops so far and of the next one, newest first. */
export default function ChallengeList({ live: { crawl, stops, nextStop } }) {
  const completeChallenge = useCompleteChallenge(crawl.id);
  const challengeStops = stops
    .filter((stop) => stop.challengeText && (stop.isReached || stop === nextStop))
    .reverse();
  if (challengeStops.length === 0) return null;

  return (
    <>
      <SectionLabel>Challenges</SectionLabel>
      <RowGroup>
        {challengeStops.map((stop) => (
          <ChallengeRow key={stop.id} stop={stop} onComplete={() => completeChallenge(stop)} />
        ))}
      </RowGroup>
    </>
  );
}

function ChallengeRow({ stop, onComplete }) {
  const { challengeText, bar, hasCheckedIn, isChallengeDone, isChallengePending } = stop;
  const { rowStyle, textStyle } = useLargeTextLayout();
  const OpenIcon = hasCheckedIn ? Circle : Lock;
  const caption = hasCheckedIn ? bar.name : `Check in at ${bar.name} to unlock`;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChallengeDone}
      disabled={isChallengeDone || !hasCheckedIn}
      style={[styles.row, rowStyle]}
      onPress={onComplete}
    >
      {isChallengeDone ? (
        <CircleCheck size={24} color={colors.success} />
      ) : (
        <OpenIcon size={24} color={colors.textMuted} />
      )}
      <View style={[styles.text, textStyle]}>
        <Text variant="smallStrong" muted={isChallengeDone}>
          {challengeText}
        </Text>
        <Text variant="caption" muted>
          {caption}
        </Text>
      </View>
      <Tag
        label={isChallengePending ? 'Pending' : `+${POINTS.challenge}`}
        color={isChallengeDone && !isChallengePending ? colors.success : colors.points}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
