import { StyleSheet, View } from 'react-native';

import { useAssignLateJoiner } from '../../hooks/useRace';
import useToast from '../../hooks/useToast';
import { applyOpacity, colors, spacing } from '../../styles';
import { formatSearchText } from '../../utils/formatNames';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import ListPreview from '../ListPreview';
import ListRow from '../ListRow';
import TeamChips from '../members/TeamChips';

const PREVIEW_COUNT = 2;

/** Lets the organiser put each member who joined after Start on a team. */
export default function LateJoiners({ live: { crawl, members, teams, stops } }) {
  const assignLateJoiner = useAssignLateJoiner(crawl.id);
  const { showError } = useToast();
  const openTeams = crawl.teams.filter(({ id }) => findTeam(teams, id).progress < stops.length - 1);
  const users = members
    .filter(({ role, status, teamId }) => role === 'member' && status === 'joined' && !teamId)
    .map(({ user }) => user);
  if (users.length === 0) return null;

  return (
    <ListPreview
      title="Waiting for a team"
      items={users}
      previewCount={PREVIEW_COUNT}
      getKey={(user) => user.id}
      getSearchText={formatSearchText}
      groupStyle={styles.group}
      renderRow={(user) => (
        <View style={styles.row}>
          <ListRow
            left={<Avatar user={user} />}
            title={user.displayName}
            subtitle={
              openTeams.length > 0
                ? 'Joined late and needs a team'
                : 'Every team is on its final stop'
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
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  group: { borderColor: applyOpacity(colors.glow, 0.5) },
  row: { paddingBottom: spacing.sm },
});
