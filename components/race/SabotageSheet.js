import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/client';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSabotageTeam } from '../../hooks/useRace';
import { useServerTime } from '../../hooks/useServerTime';
import useToast from '../../hooks/useToast';
import { colors, spacing } from '../../styles';
import { formatCount, formatTimer } from '../../utils/format';
import { playSuccessHaptic, playWarningHaptic } from '../../utils/haptics';
import { isTeamFrozen } from '../../utils/liveView';
import Banner from '../Banner';
import Button from '../Button';
import OptionCard from '../OptionCard';
import Sheet from '../Sheet';

export default function SabotageSheet({ live: { crawl, teams, myTeam, stops }, onClose }) {
  const sabotageTeam = useSabotageTeam(crawl.id);
  const isOnline = useIsOnline();
  const now = useServerTime(1000);
  const { showToast } = useToast();
  const [selectedTeamId, setSelectedTeamId] = useState(null);

  const rivals = teams.filter((team) => team !== myTeam && team.users.length > 0);
  const targets = rivals.filter((team) => !team.finishedAt && !isTeamFrozen(team, now));
  const target =
    targets.length === 1 ? targets[0] : targets.find(({ id }) => id === selectedTeamId);

  function getDisabledReason() {
    if (myTeam.sabotageLeft === 0) return 'Your team has used all its sabotages.';
    if (targets.length === 0) return 'No team can be frozen right now.';
    return target || !isOnline ? undefined : 'Pick a team to freeze.';
  }

  function freezeTarget() {
    sabotageTeam.mutate(target.id, {
      onError: playWarningHaptic,
      onSuccess: () => {
        playSuccessHaptic();
        showToast(`You froze ${target.name} for 5 minutes.`, { tone: 'frozen' });
        onClose();
      },
    });
  }

  return (
    <Sheet
      visible
      title="Freeze a team"
      subtitle={`${formatCount(myTeam.sabotageLeft, 'sabotage')} left. A frozen team can't check in for 5 minutes.`}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Team to freeze" style={styles.teams}>
        {rivals.map((team) => (
          <OptionCard
            key={team.id}
            icon={isTeamFrozen(team, now) ? Snowflake : Flag}
            color={isTeamFrozen(team, now) ? colors.frozen : team.color}
            title={team.name}
            subtitle={describeRival(team, stops.length, now)}
            selected={team === target}
            disabled={!targets.includes(team)}
            onPress={() => setSelectedTeamId(team.id)}
          />
        ))}
      </View>
      {!isOnline && <Banner tone="warning" icon={CloudOff} message="Needs a connection" />}
      {isOnline && sabotageTeam.error && (
        <Banner tone="danger" message={getErrorMessage(sabotageTeam.error)} />
      )}
      <Button
        icon={Snowflake}
        label={target ? `Freeze ${target.name}` : 'Freeze'}
        loading={sabotageTeam.isPending}
        disabled={!isOnline}
        disabledReason={getDisabledReason()}
        onPress={freezeTarget}
      />
    </Sheet>
  );
}

function describeRival(team, stopCount, now) {
  if (team.finishedAt) return 'Already finished';
  if (isTeamFrozen(team, now)) {
    return `Frozen for ${formatTimer((Date.parse(team.frozenUntil) - now) / 1000)}`;
  }
  return `${team.progress} of ${stopCount} stops`;
}

const styles = StyleSheet.create({
  teams: { gap: spacing.md },
});
