// The native modules that jest-expo lacks or leaves empty. Import this before any library.
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

export const keychain = new Map();
export const hideSplashScreen = jest.fn();

const eventEmitter = { addListener() {}, removeListeners() {} };

Object.assign(NativeModules, {
  // A build without Firebase's settings files has no native app.
  NativeRNFBTurboApp: { ...eventEmitter, getConstants: () => ({ NATIVE_FIREBASE_APPS: [] }) },
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNMapsAirModule: {},
});

Object.assign(globalThis.expo.modules, {
  ExpoMediaLibraryNext: { Asset: class {}, Album: class {}, Query: class {} },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  },
  ExpoNotificationsEmitter: { ...eventEmitter, getLastNotificationResponse: () => null },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: hideSplashScreen },
});
