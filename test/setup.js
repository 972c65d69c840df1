import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { NativeModules, VirtualizedList } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { setApiUrl } from '../api/client';
import { setClockOffset } from '../api/serverClock';
import { resetApi } from './api';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));

const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

setUpTests();
configure({ asyncUtilTimeout: 20_000 });
setApiUrl('https://api.hopline.test');

notifyManager.setNotifyFunction((notify) => {
  act(notify);
});

// Both would update state from a timer, outside act() and at a moment that depends on the machine.
// A list renders its first batch of rows, and a toast stays until the next one replaces it.
VirtualizedList.defaultProps = { updateCellsBatchingPeriod: MAX_TIMER_DELAY_MS };
NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};

// The cache's garbage collection timers run for days and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => {
    const timer = setTimeout(callback, delay);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => {
  resetApi();
  setClockOffset(0);
});
