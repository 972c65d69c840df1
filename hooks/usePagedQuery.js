import { useInfiniteQuery } from '@tanstack/react-query';

const flattenPages = ({ pages }) => pages.flatMap((page) => page.items);

/** An infinite query over `fetchPage(cursor)`, which returns `{items, nextCursor}`. `data` is flat. */
export function usePagedQuery(queryKey, fetchPage, options) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}
