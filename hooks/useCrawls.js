import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createCrawl,
  deleteCrawl,
  exportCalendar,
  getCrawl,
  listCrawls,
  transitionCrawl,
  updateCrawl,
} from '../api/crawls';
import { useServices } from '../context/ServicesContext';
import { addStop, toCrawlInput, toPlan } from '../utils/plan';
import { useIdempotentRequest } from './useIdempotentRequest';
import { usePagedQuery } from './usePagedQuery';

export const crawlKeys = {
  all: ['crawls'],
  lists: ['crawls', 'list'],
  list: (state) => ['crawls', 'list', state],
  detail: (crawlId) => ['crawls', 'detail', crawlId],
};

/** Every live, upcoming and draft crawl of the user, invitations included. */
const activeCrawlsQuery = {
  queryKey: crawlKeys.list('active'),
  queryFn: async () => (await listCrawls()).items,
};

export function useActiveCrawls(options) {
  return useQuery({ ...activeCrawlsQuery, ...options });
}

/** Pages through the user's `finished` or `cancelled` crawls. `data` is one flat list. */
export function usePastCrawls(state = 'finished', options) {
  return usePagedQuery(crawlKeys.list(state), (cursor) => listCrawls({ state, cursor }), options);
}

export function useCrawl(crawlId, options) {
  return useQuery({
    queryKey: crawlKeys.detail(crawlId),
    queryFn: () => getCrawl(crawlId),
    enabled: Boolean(crawlId),
    ...options,
  });
}

/** A mutation whose `mutationFn` resolves to a crawl, which replaces the cached one. */
export function useCrawlMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (crawl) => {
      await queryClient.cancelQueries({ queryKey: crawlKeys.detail(crawl.id) });
      queryClient.setQueryData(crawlKeys.detail(crawl.id), crawl);
      queryClient.invalidateQueries({ queryKey: crawlKeys.lists });
    },
  });
}

/** A mutation of a crawl id, after which the user can no longer read that crawl. */
export function useCrawlRemoval(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (crawlId) => mutationFn(crawlId),
    onSuccess: (_, crawlId) => {
      queryClient.invalidateQueries({ queryKey: crawlKeys.detail(crawlId), refetchType: 'none' });
      queryClient.invalidateQueries({ queryKey: crawlKeys.lists });
    },
  });
}

/** Updates the crawl `crawlId` from its `version`, or creates a draft when there is no id. */
export function useSaveCrawl() {
  const sendRequest = useIdempotentRequest();
  return useCrawlMutation(({ crawlId, version, input }) =>
    crawlId
      ? updateCrawl(crawlId, { ...input, version })
      : sendRequest(input, (idempotencyKey) => createCrawl(input, idempotencyKey)),
  );
}

/** Appends `bar` to the latest version of a crawl. Resolves to `{ isAdded }`, false if it is there. */
export function useAddBarToCrawl() {
  const saveCrawl = useSaveCrawl();
  return useMutation({
    async mutationFn({ crawlId, bar }) {
      const crawl = await getCrawl(crawlId);
      if (crawl.stops.some((stop) => stop.barId === bar.id)) return { isAdded: false };
      const input = toCrawlInput(addStop(toPlan(crawl), bar));
      await saveCrawl.mutateAsync({ crawlId, version: crawl.version, input });
      return { isAdded: true };
    },
  });
}

export const usePublishCrawl = () =>
  useCrawlMutation((crawlId) => transitionCrawl(crawlId, 'publish'));

export const useStartCrawl = () => useCrawlMutation((crawlId) => transitionCrawl(crawlId, 'start'));

export const useCancelCrawl = () =>
  useCrawlMutation((crawlId) => transitionCrawl(crawlId, 'cancel'));

export const useDeleteCrawl = () => useCrawlRemoval(deleteCrawl);

/** Hands a crawl's iCalendar file to the share sheet. */
export function useExportCalendar() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async (crawlId) =>
      sharing.shareTextFile({
        fileName: 'hopline-crawl.ics',
        contents: await exportCalendar(crawlId),
        mimeType: 'text/calendar',
      }),
  });
}
