import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

/**
 * @typedef {'undetermined' | 'granted' | 'approximate' | 'denied' | 'servicesOff'} LocationPermission
 * @typedef {{ lat: number, lon: number, accuracyM: number }} Position
 * @typedef {typeof locationService} LocationService
 */

// A new watch can start with a cached fix from wherever the device last used GPS.
const MAX_FIX_AGE_MS = 30_000;
const UPDATE_INTERVAL_MS = 1000;

/** @returns {Promise<LocationPermission>} */
async function getPermission() {
  // iOS reports a denied permission while location services are off, so services come first.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

  const { granted, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** @returns {Promise<LocationPermission>} */
async function requestPermission() {
  await Location.requestForegroundPermissionsAsync();
  return getPermission();
}

/** Calls `listener` whenever the permission may have changed, and returns the unsubscribe function. */
function onPermissionChange(listener) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

/** Opens the system page on which the user can resolve `permission`. */
function openSettings(permission) {
  return permission === 'servicesOff' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

function startNativeWatch({ onPosition, onError, distanceIntervalM }) {
  let isStopped = false;
  const subscription = Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      distanceInterval: distanceIntervalM,
      timeInterval: UPDATE_INTERVAL_MS,
    },
    ({ coords, timestamp }) => {
      // iOS marks an invalid fix with a negative accuracy.
      const hasAccuracy = coords.accuracy !== null && coords.accuracy >= 0;
      if (isStopped || !hasAccuracy || Date.now() - timestamp > MAX_FIX_AGE_MS) return;
      onPosition({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
    },
    onError,
  ).catch(onError);

  return async () => {
    isStopped = true;
    (await subscription)?.remove();
  };
}

/**
 * Reports positions while the app is in the foreground, and returns the function that stops it.
 *
 * @param {{ onPosition: (position: Position) => void, onError: () => void, distanceIntervalM: number }} options
 */
function watchPosition(options) {
  let stopNativeWatch = null;

  function applyAppState(appState) {
    if (appState === 'background') {
      stopNativeWatch?.();
      stopNativeWatch = null;
    } else {
      stopNativeWatch ??= startNativeWatch(options);
    }
  }

  applyAppState(AppState.currentState);
  const subscription = AppState.addEventListener('change', applyAppState);
  return () => {
    subscription.remove();
    stopNativeWatch?.();
  };
}

export const locationService = {
  getPermission,
  requestPermission,
  onPermissionChange,
  openSettings,
  watchPosition,
};
