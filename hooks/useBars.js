import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { addBar, getBar, listBars, listFavourites, setFavourite, setTagVote } from '../api/bars';
import { getDistanceM } from '../utils/geo';
import useToast from './useToast';

const NEARBY_STALE_TIME_MS = 60_000;

const barKeys = {
  allNearby: ['bars', 'nearby'],
  nearby: (params) => ['bars', 'nearby', params],
  detail: (barId) => ['bars', 'detail', barId],
  favourites: ['bars', 'favourites'],
};

/** Returns the state of the newest cached query for the current time whose area overlaps `params`. */
function findOverlappingState(queryClient, params) {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: barKeys.allNearby })
    .filter(({ queryKey, state }) => {
      const cached = queryKey.at(-1);
      const isOverlapping = getDistanceM(cached, params) < cached.radius + params.radius;
      return state.data && !cached.openAt && isOverlapping;
    })
    .map((query) => query.state)
    .sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/**
 * The bars within `radiusM` of `center`. With `openAt`, those known to be closed then are left out.
 * While the request is loading or failing, the cached bars of an overlapping area stand in.
 */
export function useNearbyBars({ center, radiusM, openAt }, options) {
  const queryClient = useQueryClient();
  const params = { lat: center?.lat, lon: center?.lon, radius: radiusM, openAt };
  const query = useQuery({
    queryKey: barKeys.nearby(params),
    queryFn: () => listBars(params),
    enabled: Boolean(center),
    staleTime: NEARBY_STALE_TIME_MS,
    ...options,
  });
  const cached = center && !query.data && !openAt && findOverlappingState(queryClient, params);
  return cached ? { ...query, data: cached.data, dataUpdatedAt: cached.dataUpdatedAt } : query;
}

export function useBar(barId) {
  return useQuery({ queryKey: barKeys.detail(barId), queryFn: () => getBar(barId) });
}

/** Returns a bar from any cached list, so that Bar Detail can open at once and without signal. */
export function useListedBar(barId) {
  const queryClient = useQueryClient();
  return [barKeys.allNearby, barKeys.favourites]
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .map(([, list]) => list?.items.find((bar) => bar.id === barId))
    .find(Boolean);
}

/** `data` is the list of bars, most recently saved first. */
export function useFavouriteBars() {
  return useQuery({ queryKey: barKeys.favourites, queryFn: listFavourites, select: selectItems });
}

const selectItems = (list) => list.items;

/** Shows `updateDetail(detail, variables)` at once, and the previous detail again on a failure. */
function useDetailMutation(barId, { mutationFn, updateDetail, affectedKey }) {
  const queryClient = useQueryClient();
  const { showError } = useToast();
  const queryKey = barKeys.detail(barId);
  return useMutation({
    mutationFn,
    // Quick taps reach the server in order.
    scope: { id: barId },
    onMutate: async (variables) => {
      await queryClient.cancelQueries({ queryKey });
      const previousDetail = queryClient.getQueryData(queryKey);
      queryClient.setQueryData(queryKey, updateDetail(previousDetail, variables));
      return previousDetail;
    },
    onError: (error, _, previousDetail) => {
      queryClient.setQueryData(queryKey, previousDetail);
      showError(error);
    },
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: affectedKey });
    },
  });
}

export function useSetFavourite(barId) {
  return useDetailMutation(barId, {
    mutationFn: (isFavourite) => setFavourite(barId, isFavourite),
    updateDetail: (detail, isFavourite) => ({ ...detail, isFavourite }),
    affectedKey: barKeys.favourites,
  });
}

export function useSetTagVote(barId) {
  return useDetailMutation(barId, {
    mutationFn: ({ tag, hasMyVote }) => setTagVote(barId, tag, hasMyVote),
    updateDetail: (detail, { tag, hasMyVote }) => ({
      ...detail,
      tagVotes: detail.tagVotes.map((vote) =>
        vote.tag === tag
          ? { tag, hasMyVote, voteCount: vote.voteCount + (hasMyVote ? 1 : -1) }
          : vote,
      ),
    }),
    affectedKey: barKeys.allNearby,
  });
}

export function useAddBar() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => addBar(input),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: barKeys.allNearby });
    },
  });
}
