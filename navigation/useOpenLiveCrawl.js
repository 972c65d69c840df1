import { useEffect, useRef, useState } from 'react';
import { useActiveCrawls } from '../hooks/useCrawls';
import { navigationRef } from './navigationRef';

const isPlayable = (crawl) => crawl.state === 'live' && crawl.myStatus !== 'invited';

/**
 * Opens the user's live crawl when the app starts, from the cache or else from the first reply.
 * It never moves a user who has already left the first screen.
 */
export function useOpenLiveCrawl({ isEnabled }) {
  const { data: crawls, dataUpdatedAt, isError } = useActiveCrawls({ enabled: isEnabled });
  const [startedAt] = useState(Date.now);
  const hasReply = dataUpdatedAt >= startedAt || isError;
  const isDecidedRef = useRef(false);
  const crawlId = crawls?.find(isPlayable)?.id;

  useEffect(() => {
    if (!isEnabled || isDecidedRef.current) return;
    isDecidedRef.current = Boolean(crawlId) || hasReply;
    if (crawlId && navigationRef.getCurrentRoute().name === 'Discover') {
      navigationRef.navigate('LiveCrawl', { crawlId });
    }
  }, [isEnabled, crawlId, hasReply]);
}
