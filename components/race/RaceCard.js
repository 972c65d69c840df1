import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { POINTS } from '../../constants/points';
import { colors, motion, spacing } from '../../styles';
import { formatNames } from '../../utils/formatNames';
import Button from '../Button';
import PromptCard from '../live/PromptCard';
import StopCard from '../live/StopCard';
import Tag from '../Tag';
import Text from '../Text';
import ClueCard from './ClueCard';

/** What the user should do now in the race. It fades in whenever that changes. */
export default function RaceCard({ live }) {
  const { myTeam, nextStop } = live;
  const stageKey = [myTeam?.finishedAt, nextStop?.id, nextStop?.isHidden].join();
  return (
    <Animated.View key={stageKey} entering={FadeIn.duration(motion.push)}>
      <RaceStage live={live} />
    </Animated.View>
  );
}

function RaceStage({ live }) {
  const { crawl, myTeam, nextStop, groupStop } = live;
  if (!myTeam) return <SpectatorCard live={live} />;
  if (myTeam.finishedAt) return <FinishCard live={live} />;
  if (nextStop?.isHidden) {
    return <ClueCard crawlId={crawl.id} stop={nextStop} />;
  }
  return <TargetCard live={live} stop={nextStop ?? groupStop} />;
}

function TargetCard({ live: { stops, myTeam, usersById, userId }, stop }) {
  const isFinal = stop.order === stops.length;
  const missingNames = myTeam.missingUserIds.map((id) =>
    id === userId ? 'you' : usersById[id].displayName,
  );
  const heading = stop.order === 1 ? 'Meet at stop 1' : `Head to stop ${stop.order}`;

  return (
    <StopCard
      overline={isFinal ? 'Final stop' : heading}
      stop={stop}
      usersById={usersById}
      memberCount={myTeam.users.length}
    >
      {isFinal && missingNames.length > 0 && (
        <Text variant="smallStrong" color={colors.warning}>
          Waiting for {formatNames(missingNames)} to check in.
        </Text>
      )}
      {stop.isPending && !isFinal && (
        <Text variant="small" muted>
          The next clue arrives once your check-in is sent.
        </Text>
      )}
    </StopCard>
  );
}

function FinishCard({ live: { crawl, myTeam, winnerTeam } }) {
  const navigation = useNavigation();
  const hasWon = myTeam === winnerTeam;
  return (
    <PromptCard
      overline="Finished"
      title={hasWon ? `${myTeam.name} win!` : 'You made it'}
      message={hasWon ? 'Your team got there first.' : `${winnerTeam.name} got there first.`}
      right={hasWon && <Tag icon={Trophy} label={`+${POINTS.race_win}`} color={colors.points} />}
    >
      <Button
        compact
        variant="secondary"
        label="See the standings"
        style={styles.action}
        onPress={() => navigation.navigate('Results', { crawlId: crawl.id })}
      />
    </PromptCard>
  );
}

function SpectatorCard({ live: { crawl, isOrganiser, winnerTeam } }) {
  if (isOrganiser) {
    return (
      <PromptCard
        overline="Race control"
        title={winnerTeam ? `${winnerTeam.name} win!` : crawl.title}
        message={
          winnerTeam
            ? 'End the crawl when the others have finished.'
            : 'Tap a team to reveal its stop or withdraw a racer.'
        }
      />
    );
  }
  return crawl.myStatus === 'withdrawn' ? (
    <PromptCard
      overline="Watching"
      title="You're out of the race"
      message="The organiser withdrew you. You can still follow the teams and add photos."
    />
  ) : (
    <PromptCard
      overline="Almost in"
      title="Waiting for a team"
      message="The race has started. The organiser will put you on a team."
    />
  );
}

const styles = StyleSheet.create({
  action: { marginTop: spacing.xs },
});
