import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { SAMPLE_TIMEOUT_MS } from '../services/location/samplePosition';
import { useLocationPermission } from './useLocationPermission';

const DISTANCE_INTERVAL_M = 5;

/**
 * Watches the device position while the screen is focused and the app is in the foreground.
 * `isLocating` is true until the first fix, an error or SAMPLE_TIMEOUT_MS.
 */
export function usePosition() {
  const { location } = useServices();
  const { permission } = useLocationPermission();
  const isFocused = useIsFocused();
  const [lastPosition, setLastPosition] = useState(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isPermitted = permission === 'granted' || permission === 'approximate';

  useEffect(() => {
    if (!isPermitted || !isFocused) return undefined;

    const timer = setTimeout(() => setHasTimedOut(true), SAMPLE_TIMEOUT_MS);
    const stopWatch = location.watchPosition({
      distanceIntervalM: DISTANCE_INTERVAL_M,
      onPosition: setLastPosition,
      onError: () => setHasTimedOut(true),
    });
    return () => {
      clearTimeout(timer);
      stopWatch();
    };
  }, [location, isPermitted, isFocused]);

  const position = isPermitted ? lastPosition : null;
  const isLocating = permission === undefined || (isPermitted && !position && !hasTimedOut);
  return { position, permission, isLocating };
}
