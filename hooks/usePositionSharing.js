import { focusManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { updatePosition } from '../api/play';
import { useServices } from '../context/ServicesContext';
import { usePosition } from './usePosition';

export const SHARE_INTERVAL_MS = 15_000;
const DECLINED_OFFER_KEY = 'declinedLocationOfferCrawlId';

/** Sends the device position to the crawl every SHARE_INTERVAL_MS, in the foreground only. */
export function usePositionSharing(crawlId) {
  const { position, permission } = usePosition();
  // A failed update needs no handling: the next one replaces it.
  const { mutate } = useMutation({
    mutationFn: (point) => updatePosition(crawlId, point),
    gcTime: 0,
  });
  const sendPosition = useEffectEvent(() => {
    if (focusManager.isFocused()) mutate(position);
  });
  const hasPosition = permission === 'granted' && position !== null;

  useEffect(() => {
    if (!hasPosition) return undefined;
    sendPosition();
    const timer = setInterval(() => sendPosition(), SHARE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasPosition]);
}

/** Remembers across restarts that the user declined to share their location in this crawl. */
export function useLocationOffer(crawlId) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [DECLINED_OFFER_KEY];
  const { data: declinedCrawlId, isSuccess } = useQuery({
    queryKey,
    queryFn: () => storage.getItem(DECLINED_OFFER_KEY),
    meta: { persist: false },
  });
  const { mutate: decline } = useMutation({
    mutationFn: () => storage.setItem(DECLINED_OFFER_KEY, crawlId),
    onMutate: () => queryClient.setQueryData(queryKey, crawlId),
  });
  return { isOpen: isSuccess && declinedCrawlId !== crawlId, decline };
}
