import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import { getResults, rematchCrawl } from '../api/play';
import { useServices } from '../context/ServicesContext';
import { crawlKeys, useCrawlMutation } from './useCrawls';
import { useIdempotentRequest } from './useIdempotentRequest';

const PROVISIONAL_INTERVAL_MS = 30_000;

/** Refetches until the result is final, because a queued check-in or score can still change it. */
export function useResults(crawlId) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: [...crawlKeys.all, 'results', crawlId],
    queryFn: () => getResults(crawlId),
    refetchInterval: ({ state }) =>
      isFocused && state.data?.isFinal === false && PROVISIONAL_INTERVAL_MS,
  });
}

export function useRematch(crawlId) {
  const sendRequest = useIdempotentRequest();
  return useCrawlMutation(() => sendRequest({ crawlId }, (key) => rematchCrawl(crawlId, key)));
}

/** Captures the view of `viewRef` as an image and hands it to the share sheet. */
export function useShareView(viewRef) {
  const { captureView, sharing } = useServices();
  return useMutation({ mutationFn: async () => sharing.shareImage(await captureView(viewRef)) });
}
