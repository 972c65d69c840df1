import Crown from 'lucide-react-native/icons/crown';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';

import { useRemoveParticipant, useTransferOrganiserRole } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import ConfirmSheet from '../ConfirmSheet';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

/** What the organiser can do with `participant`. Mount it to open it. */
export default function ParticipantSheet({ crawl, participant, onOpenProfile, onClose }) {
  const { user, status } = participant;
  const { showToast } = useToast();
  const [actionName, setActionName] = useState(null);
  const hasJoined = status === 'joined' || status === 'withdrawn';

  const actions = {
    transfer: {
      mutation: useTransferOrganiserRole(crawl.id),
      title: `Make ${user.displayName} the organiser?`,
      message: 'They will edit, start and end the crawl. You stay as a member.',
      label: 'Make organiser',
      toast: `${user.displayName} is now the organiser`,
    },
    remove: {
      mutation: useRemoveParticipant(crawl.id),
      title: `Remove ${user.displayName}?`,
      message: hasJoined
        ? 'They cannot come back with the join code.'
        : 'Their invitation is withdrawn.',
      label: 'Remove from crawl',
      toast: `${user.displayName} was removed`,
    },
  };
  const action = actions[actionName];

  function confirmAction() {
    action.mutation.mutate(user.id, {
      onSuccess() {
        showToast(action.toast);
        onClose();
      },
    });
  }

  if (action) {
    return (
      <ConfirmSheet
        visible
        title={action.title}
        message={action.message}
        confirmLabel={action.label}
        destructive={actionName === 'remove'}
        loading={action.mutation.isPending}
        error={action.mutation.error}
        onConfirm={confirmAction}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title={user.displayName} subtitle={`@${user.username}`} onClose={onClose}>
      <RowGroup>
        <ListRow icon={User} title="View profile" onPress={onOpenProfile} />
        {hasJoined && (
          <ListRow
            icon={Crown}
            title={actions.transfer.label}
            onPress={() => setActionName('transfer')}
          />
        )}
        <ListRow
          icon={UserMinus}
          iconColor={colors.danger}
          title={actions.remove.label}
          titleColor={colors.danger}
          chevron={false}
          onPress={() => setActionName('remove')}
        />
      </RowGroup>
    </Sheet>
  );
}
