import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Linking } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { captureRef } from 'react-native-view-shot';
import { setApiUrl } from './api/client';
import App from './App';
import { API_URL } from './config';
import { appleSignIn } from './services/appleSignIn';
import { camera, QrScanner } from './services/camera';
import { clipboard } from './services/clipboard';
import { createConnectivity } from './services/connectivity';
import { createCrashReporter } from './services/crashReporter';
import DateTimePicker from './services/DateTimePicker';
import { files } from './services/files';
import { images } from './services/images';
import { locationService } from './services/location/locationService';
import { map } from './services/map';
import { mediaLibrary } from './services/mediaLibrary';
import { createPushService } from './services/pushService';
import { sharing } from './services/sharing';
import { tokenStore } from './services/tokenStore';

const services = {
  crashReporter: createCrashReporter(),
  appleSignIn,
  camera,
  captureView: captureRef,
  clipboard,
  connectivity: createConnectivity(API_URL),
  DateTimePicker,
  files,
  images,
  location: locationService,
  map,
  mediaLibrary,
  openSettings: () => Linking.openSettings(),
  push: createPushService(),
  QrScanner,
  sharing,
  storage: AsyncStorage,
  tokenStore,
};

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

preventAutoHideAsync();
setApiUrl(API_URL);
registerRootComponent(Root);
