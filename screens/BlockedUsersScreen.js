import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import UserRow from '../components/friends/UserRow';
import Header from '../components/Header';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SkeletonRows from '../components/SkeletonRows';
import { useBlockedUsers, useBlockUser, useUnblockUser } from '../hooks/useModeration';
import useToast from '../hooks/useToast';
import { colors } from '../styles';

export default function BlockedUsersScreen() {
  const blockedUsers = useBlockedUsers();
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();
  const { showUndo, showError } = useToast();

  function unblock({ id, displayName }) {
    const restoreBlock = () => blockUser.mutateAsync(id).catch(showError);
    unblockUser.mutate(id, {
      onSuccess: () => showUndo(`${displayName} is unblocked.`, restoreBlock),
      onError: showError,
    });
  }

  return (
    <Screen header={<Header title="Blocked users" />} scroll={false} padded={false}>
      <QueryList
        query={blockedUsers}
        skeleton={<SkeletonRows count={2} round />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            color={colors.success}
            title="Nobody is blocked"
            message="To block someone, open their profile and tap More options."
          />
        }
        renderItem={({ item: user }) => (
          <UserRow
            user={user}
            actions={
              <Button
                label="Unblock"
                aria-label={`Unblock ${user.displayName}`}
                variant="text"
                compact
                loading={unblockUser.isPending && unblockUser.variables === user.id}
                onPress={() => unblock(user)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
