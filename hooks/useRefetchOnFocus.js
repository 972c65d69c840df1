import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Refetches `query` when its screen regains focus. Tabs stay mounted, so nothing else would. */
export function useRefetchOnFocus({ refetch }) {
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) refetch();
      hasBeenFocused.current = true;
    }, [refetch]),
  );
}
