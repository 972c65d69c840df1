import { useQuery } from '@tanstack/react-query';

import {
  acceptInvitation,
  assignTeams,
  balanceTeams,
  declineInvitation,
  inviteFriends,
  joinCrawl,
  leaveCrawl,
  previewJoinCode,
  removeParticipant,
  renewJoinCode,
  revokeJoinCode,
  transferOrganiserRole,
} from '../api/members';
import { useCrawlMutation, useCrawlRemoval } from './useCrawls';

/** Each lookup counts against the join rate limit, so it is never repeated automatically. */
export function useJoinPreview(joinCode) {
  return useQuery({
    queryKey: ['joinPreview', joinCode],
    queryFn: () => previewJoinCode(joinCode),
    enabled: Boolean(joinCode),
    retry: false,
    gcTime: 0,
    refetchOnWindowFocus: false,
    meta: { persist: false },
  });
}

export const useJoinCrawl = () => useCrawlMutation((input) => joinCrawl(input));

export const useAcceptInvitation = () => useCrawlMutation((crawlId) => acceptInvitation(crawlId));

export const useDeclineInvitation = () => useCrawlRemoval(declineInvitation);

export const useLeaveCrawl = () => useCrawlRemoval(leaveCrawl);

export const useRenewJoinCode = (crawlId) => useCrawlMutation(() => renewJoinCode(crawlId));

export const useRevokeJoinCode = (crawlId) => useCrawlMutation(() => revokeJoinCode(crawlId));

export const useInviteFriends = (crawlId) =>
  useCrawlMutation((userIds) => inviteFriends(crawlId, userIds));

export const useRemoveParticipant = (crawlId) =>
  useCrawlMutation((userId) => removeParticipant(crawlId, userId));

export const useTransferOrganiserRole = (crawlId) =>
  useCrawlMutation((userId) => transferOrganiserRole(crawlId, userId));

export const useAssignTeams = (crawlId) =>
  useCrawlMutation((assignments) => assignTeams(crawlId, assignments));

export const useBalanceTeams = (crawlId) => useCrawlMutation(() => balanceTeams(crawlId));
