import { useEffect } from 'react';
import { View } from 'react-native';
import AppleButton from './AppleButton';
import DateTimePicker from './DateTimePicker';
import { createPush } from './push';

const TOKEN_KEY = 'session.token';

function createConnectivity(device) {
  return {
    subscribe(listener) {
      listener(!device.getState().isAirplaneMode);
      return device.subscribe((state) => listener(!state.isAirplaneMode));
    },
  };
}

function createClipboard(device) {
  return {
    copyText: async (text) => device.recordEvent('copyText', { text }),
    readText: async () =>
      device.getState().events.findLast((event) => event.type === 'copyText')?.text ?? '',
  };
}

function createQrScanner(device) {
  return function QrScanner({ onScan, style }) {
    useEffect(
      () =>
        device.subscribe(({ qrCodeText }) => {
          if (qrCodeText) {
            device.setState({ qrCodeText: null });
            onScan(qrCodeText);
          }
        }),
      [onScan],
    );
    return <View style={style} />;
  };
}

/** The stand-ins that the browser and Jest share. Each of the two adds its own map and files. */
export function createStandIns(device, storage) {
  return {
    storage,
    tokenStore: {
      get: () => storage.getItem(TOKEN_KEY),
      set: (token) => storage.setItem(TOKEN_KEY, token),
      clear: () => storage.removeItem(TOKEN_KEY),
    },
    connectivity: createConnectivity(device),
    clipboard: createClipboard(device),
    sharing: {
      shareText: async (text) => device.recordEvent('shareText', { text }),
      shareImage: async (uri) => device.recordEvent('shareImage', { uri }),
      shareTextFile: async (file) => device.recordEvent('shareTextFile', file),
    },
    mediaLibrary: {
      async savePhoto(uri) {
        device.recordEvent('savePhoto', { uri });
        return true;
      },
    },
    camera: {
      getPermission: async () => device.getState().cameraPermission,
      requestPermission: async () => device.requestPermission('cameraPermission'),
    },
    QrScanner: createQrScanner(device),
    DateTimePicker,
    appleSignIn: {
      isAvailable: async () => true,
      // Only Apple can issue an identity token, so this behaves like a cancelled Apple sheet.
      async signIn() {
        device.recordEvent('signInWithApple');
        return null;
      },
      Button: AppleButton,
    },
    push: createPush(device),
    crashReporter: {
      recordError: (error) => device.recordEvent('recordError', { stack: error.stack }),
    },
    openSettings: async () => device.recordEvent('openSettings'),
  };
}
