import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet, View } from 'react-native';

import { useAssignTeams, useBalanceTeams } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import { spacing } from '../../styles';
import Avatar from '../Avatar';
import Button from '../Button';
import ListSheet from '../ListSheet';
import Text from '../Text';
import TeamChips from './TeamChips';

/** Lets the organiser put each participant of a race on a team, by hand or evenly. */
export default function TeamAssignmentSheet({ crawl, visible, onClose }) {
  const { showError } = useToast();
  const balancing = useBalanceTeams(crawl.id);
  const players = crawl.participants.filter(({ status }) => status !== 'declined');
  const teamSizes = crawl.teams.map(
    (team) => `${team.name} ${players.filter(({ teamId }) => teamId === team.id).length}`,
  );
  if (!visible) return null;

  return (
    <ListSheet
      title="Assign players"
      subtitle={teamSizes.join(' · ')}
      items={players}
      getKey={({ user }) => user.id}
      renderRow={(participant) => <PlayerRow crawl={crawl} participant={participant} />}
      footer={
        <Button
          label="Balance teams"
          icon={Scale}
          loading={balancing.isPending}
          disabledReason={
            players.length < 2 && 'Invite friends first, then spread them over the teams.'
          }
          onPress={() => balancing.mutate(undefined, { onError: showError })}
        />
      }
      onClose={onClose}
    />
  );
}

function getPlayerNote({ isSurprise }, { role, status }) {
  if (role === 'organiser' && !isSurprise) return 'Knows the route. Everyone is told if they race.';
  return status === 'invited' ? 'Invited' : null;
}

function PlayerRow({ crawl, participant }) {
  const { showError } = useToast();
  const assignment = useAssignTeams(crawl.id);
  const { user } = participant;
  const note = getPlayerNote(crawl, participant);

  return (
    <View style={styles.row}>
      <Avatar user={user} size={40} />
      <View style={styles.details}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {user.displayName}
        </Text>
        {note && (
          <Text variant="caption" muted>
            {note}
          </Text>
        )}
        <TeamChips
          teams={crawl.teams}
          teamId={assignment.isPending ? assignment.variables[0].teamId : participant.teamId}
          playerName={user.displayName}
          disabled={assignment.isPending}
          onChange={(teamId) =>
            assignment.mutate([{ userId: user.id, teamId }], { onError: showError })
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  details: { flex: 1, gap: 2 },
});
