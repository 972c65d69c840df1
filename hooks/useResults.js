import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { getResults, rematchCrawl } from '../api/play';
import { useServices } from '../context/ServicesContext';
import { crawlKeys, useCrawlMutation } from './useCrawls';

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

/** Keeps the idempotency key until a reply arrives, so that a retry creates no second draft. */
export function useRematch(crawlId) {
  const idempotencyKey = useRef(null);
  return useCrawlMutation(async () => {
    idempotencyKey.current ??= randomUUID();
    const draft = await rematchCrawl(crawlId, idempotencyKey.current);
    idempotencyKey.current = null;
    return draft;
  });
}

/** Captures the view of `viewRef` as an image and hands it to the share sheet. */
export function useShareView(viewRef) {
  const { captureView, sharing } = useServices();
  return useMutation({ mutationFn: async () => sharing.shareImage(await captureView(viewRef)) });
}
