import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchPlaces } from '../api/places';

const DEBOUNCE_MS = 200;
const CACHE_TIME_MS = 60_000;

/** Searches for `text` once typing pauses. Places near `center` rank higher. */
export function usePlaceSearch(text, center) {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const params = { q: debouncedText.trim(), lat: center?.lat, lon: center?.lon };
  return useQuery({
    queryKey: ['places', params],
    queryFn: async ({ signal }) => (await searchPlaces(params, signal)).items,
    enabled: params.q !== '',
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    meta: { persist: false },
  });
}
