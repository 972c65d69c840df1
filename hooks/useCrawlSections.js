import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { crawlKeys, useActiveCrawls, usePastCrawls } from './useCrawls';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const isPlayable = ({ state, myStatus }) => state === 'live' && myStatus !== 'invited';
const compareStartTimes = (a, b) => new Date(a.startAt) - new Date(b.startAt);

/** The crawls of one `section` of the Crawls tab (upcoming, drafts or finished), and the live ones. */
export function useCrawlSections(section) {
  const queryClient = useQueryClient();
  const isPast = section === 'finished';
  const activeQuery = useActiveCrawls();
  const finishedQuery = usePastCrawls('finished', { enabled: isPast });
  const cancelledQuery = usePastCrawls('cancelled', { enabled: isPast });

  const refetch = useCallback(
    () => queryClient.invalidateQueries({ queryKey: crawlKeys.lists }),
    [queryClient],
  );
  useRefetchOnFocus({ refetch });

  const activeCrawls = activeQuery.data ?? [];
  const liveCrawls = activeCrawls.filter(isPlayable);

  if (isPast) {
    // Cancelled crawls follow the last page of finished ones, and then take over the paging.
    const isFinishedComplete = finishedQuery.isSuccess && !finishedQuery.hasNextPage;
    const cancelledCrawls = (isFinishedComplete && cancelledQuery.data) || [];
    return {
      liveCrawls,
      refetch,
      query: cancelledCrawls.length > 0 ? cancelledQuery : finishedQuery,
      crawls: [...(finishedQuery.data ?? []), ...cancelledCrawls],
    };
  }

  const crawls =
    section === 'drafts'
      ? activeCrawls.filter(({ state }) => state === 'draft')
      : activeCrawls
          .filter((crawl) => crawl.state !== 'draft' && !isPlayable(crawl))
          .sort(compareStartTimes);
  return { liveCrawls, refetch, query: activeQuery, crawls };
}
