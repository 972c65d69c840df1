import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { useRevealStop, useWithdrawRacer } from '../../hooks/useRace';
import { colors } from '../../styles';
import { formatCount } from '../../utils/format';
import { formatSearchText } from '../../utils/formatNames';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import Button from '../Button';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import ListSheet from '../ListSheet';

/** A team's members. The organiser can reveal its stop and withdraw a racer. */
export default function TeamSheet({ live, teamId, onClose }) {
  const { crawl, stops, isOrganiser, userId } = live;
  const team = findTeam(live.teams, teamId);
  const [isRevealing, setIsRevealing] = useState(false);
  const [userToWithdraw, setUserToWithdraw] = useState(null);
  const canManage = isOrganiser && !team.finishedAt;

  if (isRevealing) return <RevealSheet crawlId={crawl.id} team={team} onClose={onClose} />;
  if (userToWithdraw) {
    return <WithdrawSheet crawlId={crawl.id} user={userToWithdraw} onClose={onClose} />;
  }

  const isMissing = (user) => team.missingUserIds.includes(user.id);
  return (
    <ListSheet
      title={team.name}
      subtitle={`${team.progress} of ${stops.length} stops · ${formatCount(team.sabotageLeft, 'sabotage')} left`}
      header={team.users.length === 0 ? <ListRow card title="Nobody is on this team" /> : null}
      items={[...team.users].sort((a, b) => isMissing(b) - isMissing(a))}
      getKey={(user) => user.id}
      getSearchText={formatSearchText}
      renderRow={(user) => (
        <ListRow
          left={<Avatar user={user} size={36} />}
          title={user.id === userId ? 'You' : user.displayName}
          subtitle={isMissing(user) && 'Not at the final stop yet'}
          subtitleColor={colors.warning}
          actions={
            canManage && (
              <Button
                compact
                variant="text"
                label="Withdraw"
                aria-label={`Withdraw ${user.displayName}`}
                onPress={() => setUserToWithdraw(user)}
              />
            )
          }
        />
      )}
      footer={
        canManage &&
        team.isCurrentStopHidden && (
          <Button
            icon={Eye}
            label={`Reveal stop ${team.progress + 1}`}
            onPress={() => setIsRevealing(true)}
          />
        )
      }
      onClose={onClose}
    />
  );
}

function RevealSheet({ crawlId, team, onClose }) {
  const revealStop = useRevealStop(crawlId);
  return (
    <ConfirmSheet
      visible
      title={`Reveal stop ${team.progress + 1} to ${team.name}?`}
      message="They will see the bar on their map, and every team will see that you helped."
      confirmLabel="Reveal"
      loading={revealStop.isPending}
      error={revealStop.error}
      onConfirm={() => revealStop.mutate(team.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

function WithdrawSheet({ crawlId, user, onClose }) {
  const withdrawRacer = useWithdrawRacer(crawlId);
  return (
    <ConfirmSheet
      visible
      destructive
      title={`Withdraw ${user.displayName}?`}
      message="They stay in the crawl, but their team no longer waits for them and they can't share a win."
      confirmLabel="Withdraw from the race"
      loading={withdrawRacer.isPending}
      error={withdrawRacer.error}
      onConfirm={() => withdrawRacer.mutate(user.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
