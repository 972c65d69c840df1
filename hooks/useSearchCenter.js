import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDistanceM } from '../utils/geo';
import { usePosition } from './usePosition';

// Walking this far moves the centre. Smaller steps would refetch on every GPS fix.
const FOLLOW_DISTANCE_M = 250;
const LAST_CENTER_KEY = ['lastSearchCenter'];

/** The centre that Discover last showed. It lives in the query cache, so it survives a restart. */
export function useLastCenter() {
  return useQuery({ queryKey: LAST_CENTER_KEY, queryFn: skipToken }).data;
}

/**
 * The point around which to look for bars: the one passed to `pinCenter`, else the device position,
 * else the last centre. `pinCenter(null)` follows the device again. A searched centre has a `name`.
 */
export function useSearchCenter() {
  const queryClient = useQueryClient();
  const { position, permission, isLocating } = usePosition();
  const lastCenter = useLastCenter();
  const [pinnedCenter, pinCenter] = useState(null);
  const [anchor, setAnchor] = useState(null);

  if (position && (!anchor || getDistanceM(anchor, position) > FOLLOW_DISTANCE_M)) {
    setAnchor({ lat: position.lat, lon: position.lon });
  }

  const currentCenter = pinnedCenter ?? anchor;
  useEffect(() => {
    if (currentCenter) queryClient.setQueryData(LAST_CENTER_KEY, currentCenter);
  }, [queryClient, currentCenter]);

  return { center: currentCenter ?? lastCenter, pinCenter, position, permission, isLocating };
}
