import { useAcceptFriendship, useDeclineFriendship, useRemoveFriendship } from './useFriends';
import useToast from './useToast';

/** The answers to a pending `friendship`, each as `{ onPress, loading }` for a button. */
export function useFriendRequestActions({ id, user }) {
  const { showToast, showError } = useToast();
  const accept = useAcceptFriendship();
  const decline = useDeclineFriendship();
  const withdraw = useRemoveFriendship();

  // mutateAsync, because the callbacks of mutate are skipped once the request's row has unmounted.
  const createAction = (mutation, message) => ({
    loading: mutation.isPending,
    onPress: () => mutation.mutateAsync(id).then(() => showToast(message), showError),
  });

  return {
    accept: createAction(accept, `You and ${user.displayName} are now friends.`),
    decline: createAction(decline, 'Request declined.'),
    withdraw: createAction(withdraw, 'Request withdrawn.'),
  };
}
