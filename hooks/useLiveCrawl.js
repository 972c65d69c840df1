import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { transitionCrawl } from '../api/crawls';
import { getLiveCrawl } from '../api/play';
import { useAuth } from '../context/AuthContext';
import { buildLiveView } from '../utils/liveView';
import { applyPendingItems } from '../utils/pendingItems';
import { crawlKeys } from './useCrawls';
import { usePendingItems } from './useOfflineQueue';

export const POLL_INTERVAL_MS = 5000;

const getLiveKey = (crawlId) => [...crawlKeys.all, 'live', crawlId];
const selectState = (poll) => poll.state;
const selectPositions = (poll) => poll.positions;

function createLiveQuery(crawlId) {
  return {
    queryKey: getLiveKey(crawlId),
    queryFn: async ({ client, queryKey }) => {
      const previousPoll = client.getQueryData(queryKey);
      const poll = await getLiveCrawl(crawlId, previousPoll?.revision);
      return { ...poll, state: poll.state ?? previousPoll.state };
    },
  };
}

/**
 * Polls while the screen is focused and the app is in the foreground. `data` is the LiveState, and
 * keeps its identity until the state changes.
 */
export function useLiveCrawl(crawlId) {
  const isFocused = useIsFocused();
  return useQuery({
    ...createLiveQuery(crawlId),
    select: selectState,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

/** Observes the friends' positions that useLiveCrawl fetches, and sends no request of its own. */
export function useLivePositions(crawlId) {
  return useQuery({ ...createLiveQuery(crawlId), select: selectPositions, enabled: false });
}

/** Joins `state` with the user's unsent check-ins, scores and challenges. See buildLiveView. */
export function useLiveView(state) {
  const { id: userId } = useAuth().user;
  const checkIns = usePendingItems('checkIn');
  const scores = usePendingItems('golfScore', state.crawl.id);
  const challenges = usePendingItems('challenge', state.crawl.id);
  return useMemo(
    () => buildLiveView(applyPendingItems(state, { checkIns, scores, challenges }, userId), userId),
    [state, checkIns, scores, challenges, userId],
  );
}

/** A mutation that stays pending until the live state shows its effect. */
export function useLiveMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: crawlKeys.all }),
  });
}

export const useEndCrawl = (crawlId) => useLiveMutation(() => transitionCrawl(crawlId, 'end'));
