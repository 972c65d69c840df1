import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { filterBars, sortByDistance } from '../utils/barFilters';
import { getDistanceM } from '../utils/geo';
import { useNearbyBars } from './useBars';
import { useServerTime } from './useServerTime';

const CLOCK_INTERVAL_MS = 60_000;
const REFETCH_INTERVAL_MS = 5 * 60_000;

/**
 * The bars that Discover shows. `filters` apply on the phone, so they work at once and offline.
 * `origin`, from which distances count, is the device `position` while it is inside the radius.
 */
export function useDiscoverBars({ center, position, filters }) {
  const isFocused = useIsFocused();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const query = useNearbyBars(
    { center, radiusM: filters.radiusM },
    { refetchInterval: isFocused && REFETCH_INTERVAL_MS },
  );

  const items = query.data?.items;
  const mapBars = useMemo(
    () => (items ? filterBars(items, filters, center, now) : []),
    [items, filters, center, now],
  );
  const isInside = center && position && getDistanceM(center, position) <= filters.radiusM;
  const origin = isInside ? position : center;
  const listBars = useMemo(() => sortByDistance(mapBars, origin), [mapBars, origin]);

  return { query, mapBars, listBars, origin, now };
}
