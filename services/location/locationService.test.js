import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';

import { locationService } from './locationService';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const appStateListeners = new Set();
const removeWatch = jest.fn();
const flushPromises = () => new Promise(setImmediate);

async function setAppState(appState) {
  appStateListeners.forEach((listener) => listener(appState));
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeWatch });
});

describe('permission', () => {
  test.each([
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
    ['granted', { granted: true, ios: { accuracy: 'full' } }],
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ])('is %s for %j', async (expected, response) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    await expect(locationService.getPermission()).resolves.toBe(expected);
  });

  test('is servicesOff whatever the app was granted', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    await expect(locationService.getPermission()).resolves.toBe('servicesOff');
  });

  test('a request shows the system prompt and returns the new state', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    await expect(locationService.requestPermission()).resolves.toBe('granted');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('a return to the foreground counts as a possible change', async () => {
    const listener = jest.fn();
    locationService.onPermissionChange(listener);

    await setAppState('background');
    await setAppState('active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('disabled services open the system location page on Android and Settings on iOS', () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    locationService.openSettings('servicesOff');

    expect(Platform.OS === 'android' ? sendIntent : openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('watchPosition', () => {
  function startWatch() {
    const watch = { onPosition: jest.fn(), onError: jest.fn(), distanceIntervalM: 0 };
    const stop = locationService.watchPosition(watch);
    const emitFix = ({ accuracy = 12, ageMs = 0 } = {}) =>
      Location.watchPositionAsync.mock.lastCall[1]({
        coords: { latitude: 60.17, longitude: 24.94, accuracy },
        timestamp: Date.now() - ageMs,
      });
    return { ...watch, stop, emitFix };
  }

  test("requests high accuracy and overrides Android's 50 m distance filter", () => {
    startWatch();

    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
    });
  });

  test('converts a fix to a position', () => {
    const { onPosition, emitFix } = startWatch();

    emitFix();

    expect(onPosition).toHaveBeenCalledWith({ lat: 60.17, lon: 24.94, accuracyM: 12 });
  });

  test.each([{ accuracy: null }, { accuracy: -1 }, { ageMs: 60_000 }])(
    'drops a fix with %j',
    (fix) => {
      const { onPosition, emitFix } = startWatch();

      emitFix(fix);

      expect(onPosition).not.toHaveBeenCalled();
    },
  );

  test('stops in the background and resumes in the foreground', async () => {
    startWatch();

    await setAppState('background');
    expect(removeWatch).toHaveBeenCalledTimes(1);

    await setAppState('active');
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  test('removes a native watch that was stopped before it started', async () => {
    const { stop, onPosition, emitFix } = startWatch();

    stop();
    emitFix();
    await flushPromises();

    expect(removeWatch).toHaveBeenCalledTimes(1);
    expect(onPosition).not.toHaveBeenCalled();
  });

  test('reports a watch that fails to start', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

    const { onError } = startWatch();
    await flushPromises();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
