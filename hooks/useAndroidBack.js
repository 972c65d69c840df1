import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onBack` instead of navigating when Android's back button is pressed and `enabled` is true. */
export default function useAndroidBack(onBack, enabled = true) {
  // The subscription must outlive renders, because the newest subscription handles the press.
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [enabled]);
}
