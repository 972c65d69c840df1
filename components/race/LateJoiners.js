import { StyleSheet } from 'react-native';

import { useAssignLateJoiner } from '../../hooks/useRace';
import useToast from '../../hooks/useToast';
import { spacing } from '../../styles';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import Card from '../Card';
import ListRow from '../ListRow';
import TeamChips from '../members/TeamChips';

/** Lets the organiser put each member who joined after Start on a team. */
export default function LateJoiners({ live: { crawl, members, teams, stops } }) {
  const assignLateJoiner = useAssignLateJoiner(crawl.id);
  const { showError } = useToast();
  const openTeams = crawl.teams.filter(({ id }) => findTeam(teams, id).progress < stops.length - 1);
  const lateJoiners = members.filter(
    ({ role, status, teamId }) => role === 'member' && status === 'joined' && !teamId,
  );

  return lateJoiners.map(({ user }) => (
    <Card key={user.id} variant="glow" padded={false} style={styles.card}>
      <ListRow
        left={<Avatar user={user} />}
        title={user.displayName}
        subtitle={
          openTeams.length > 0 ? 'Joined late and needs a team' : 'Every team is on its final stop'
        }
      />
      <TeamChips
        teams={openTeams}
        playerName={user.displayName}
        disabled={assignLateJoiner.isPending}
        onChange={(teamId) =>
          assignLateJoiner.mutate({ userId: user.id, teamId }, { onError: showError })
        }
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
