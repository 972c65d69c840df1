import { useMutation, useQuery } from '@tanstack/react-query';
import { blockUser, createReport, listBlockedUsers, unblockUser } from '../api/moderation';
import { useRelationshipMutation } from './useFriends';

export function useBlockedUsers() {
  return useQuery({ queryKey: ['blockedUsers'], queryFn: listBlockedUsers });
}

export const useBlockUser = () => useRelationshipMutation(blockUser);
export const useUnblockUser = () => useRelationshipMutation(unblockUser);

export function useCreateReport() {
  return useMutation({ mutationFn: (report) => createReport(report) });
}
