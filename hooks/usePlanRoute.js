import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { computeRoute, draftClues } from '../api/routes';
import { hasHiddenStops } from '../utils/plan';

const listBarIds = (plan) => plan.stops.map((stop) => stop.bar?.id);

const toRouteInput = (plan) => ({
  barIds: listBarIds(plan),
  minutes: plan.stops.map((stop) => stop.minutes),
  startAt: plan.startAt,
});

/**
 * The walking route and arrival times of `plan`. `route` is undefined until it is known for the
 * current order of stops.
 */
export function usePlanRoute(plan) {
  const input = toRouteInput(plan);
  const query = useQuery({
    queryKey: ['routes', input],
    queryFn: () => computeRoute(input),
    enabled: plan.stops.length > 0 && !hasHiddenStops(plan),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
  const isForCurrentOrder = query.data?.barIds.join() === input.barIds.join();
  return {
    route: isForCurrentOrder ? query.data : undefined,
    error: isForCurrentOrder ? null : query.error,
    refetch: query.refetch,
  };
}

export function useShortenRoute() {
  return useMutation({
    mutationFn: (plan) => computeRoute({ ...toRouteInput(plan), shorten: true }),
  });
}

export function useDraftClues() {
  return useMutation({ mutationFn: (plan) => draftClues(listBarIds(plan)) });
}
