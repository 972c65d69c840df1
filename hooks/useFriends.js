import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  acceptFriendship,
  declineFriendship,
  getUserProfile,
  listFriendships,
  removeFriendship,
  requestFriendship,
} from '../api/friends';

export const friendKeys = {
  all: ['friends'],
  list: ['friends', 'list'],
  profile: (userId) => ['friends', 'profile', userId],
};

const friendshipsQuery = { queryKey: friendKeys.list, queryFn: listFriendships };

function groupFriendships(friendships) {
  const pending = friendships.filter(({ status }) => status === 'pending');
  return {
    accepted: friendships.filter(({ status }) => status === 'accepted'),
    incoming: pending.filter(({ isIncoming }) => isIncoming),
    outgoing: pending.filter(({ isIncoming }) => !isIncoming),
  };
}

function selectFriends(friendships) {
  return groupFriendships(friendships).accepted.map(({ user }) => user);
}

/** `data` is `{accepted, incoming, outgoing}`, each a list of friendships. */
export function useFriendships() {
  return useQuery({ ...friendshipsQuery, select: groupFriendships });
}

/** `data` is the UserSummary of each accepted friend. */
export function useFriends() {
  return useQuery({ ...friendshipsQuery, select: selectFriends });
}

export function useUserProfile(userId) {
  return useQuery({ queryKey: friendKeys.profile(userId), queryFn: () => getUserProfile(userId) });
}

/** A mutation that changes whom the user can see, which affects almost every query. */
export function useRelationshipMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    // After a refusal too: it usually means that the other user changed the relationship first.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}

export const useRequestFriendship = () => useRelationshipMutation(requestFriendship);
export const useAcceptFriendship = () => useRelationshipMutation(acceptFriendship);
export const useDeclineFriendship = () => useRelationshipMutation(declineFriendship);
export const useRemoveFriendship = () => useRelationshipMutation(removeFriendship);
