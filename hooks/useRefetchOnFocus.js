import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `refetch` when the screen regains focus. Tabs stay mounted, so nothing else would. */
export function useRefetchOnFocus({ refetch }) {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(() => refetch());

  useEffect(() => {
    // The first focus event arrives with the mount, which has already started a fetch.
    let hasBlurred = false;
    const unsubscribeBlur = navigation.addListener('blur', () => (hasBlurred = true));
    const unsubscribeFocus = navigation.addListener('focus', () => hasBlurred && handleFocus());
    return () => {
      unsubscribeBlur();
      unsubscribeFocus();
    };
  }, [navigation]);
}
