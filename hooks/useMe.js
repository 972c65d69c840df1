import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  deleteAvatar,
  deleteMe,
  exportMyData,
  getMe,
  getMyStats,
  listMyCheckIns,
  updateMe,
} from '../api/me';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useOfflineQueue } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';
import { useAvatarUploader } from './usePhotos';

const meKeys = {
  account: ['me', 'account'],
  stats: ['me', 'stats'],
  checkIns: ['me', 'checkIns'],
};

/** The signed-in user's query. `data` is the session's user, which each fetch brings up to date. */
export function useMe() {
  const { user, updateUser } = useAuth();
  const query = useQuery({
    queryKey: meKeys.account,
    queryFn: async ({ signal }) => {
      const me = await getMe();
      if (!signal.aborted) await updateUser(me);
      return me;
    },
    meta: { persist: false },
  });
  return { data: user, refetch: query.refetch };
}

/** A mutation whose `mutationFn` resolves to the changed user. */
function useMeMutation(mutationFn) {
  const { updateUser } = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess: async (me) => {
      // A fetch that began before the update would restore the old values.
      await queryClient.cancelQueries({ queryKey: meKeys.account });
      await updateUser(me);
      // The name and avatar are embedded in feeds, crawls and leaderboards.
      queryClient.invalidateQueries({ refetchType: 'none' });
    },
  });
}

export const useUpdateMe = () => useMeMutation(updateMe);
export const useUploadAvatar = () => useMeMutation(useAvatarUploader());
export const useDeleteAvatar = () => useMeMutation(deleteAvatar);

export function useMyStats() {
  return useQuery({ queryKey: meKeys.stats, queryFn: getMyStats });
}

export function useMyCheckIns() {
  return usePagedQuery(meKeys.checkIns, listMyCheckIns);
}

/** Hands the user's data to the share sheet as a JSON file. */
export function useExportMyData() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareTextFile({
        fileName: 'hopline-data.json',
        contents: JSON.stringify(await exportMyData(), null, 2),
        mimeType: 'application/json',
      }),
  });
}

/** Deletes the account, discards its unsent items and signs out. */
export function useDeleteAccount() {
  const { signOut } = useAuth();
  const queue = useOfflineQueue();
  return useMutation({
    mutationFn: async () => {
      await deleteMe();
      await queue.clear();
      await signOut();
    },
  });
}
