import { registerRootComponent } from 'expo';
import { captureRef } from 'react-native-view-shot';
import { setApiUrl } from '../api/client';
import App from '../App';
import { navigationRef } from '../navigation/navigationRef';
import { installAirplaneMode } from './airplaneMode';
import { browserStorage, openBrowserFiles } from './browserStorage';
import { createDevice } from './device';
import { installFontScale } from './fontScale';
import { images } from './images';
import { createLocationStandIn } from './location';
import { createMap } from './map';
import DevPanel from './panel/DevPanel';
import PhoneSafeArea from './PhoneSafeArea';
import { loadSettings, saveSettings } from './settings';
import { createStandIns } from './standIns';

async function startApp() {
  const settings = loadSettings();
  const apiUrl = settings.apiUrl ?? process.env.EXPO_PUBLIC_API_URL;
  const device = createDevice(settings.device);
  const location = createLocationStandIn(settings.location);
  const services = {
    ...createStandIns(device, browserStorage),
    location,
    map: createMap({ apiUrl }),
    files: await openBrowserFiles(),
    images,
    captureView: (viewRef) => captureRef(viewRef, { result: 'data-uri' }),
  };

  setApiUrl(apiUrl);
  installAirplaneMode(device);
  if (settings.fontScale) installFontScale(settings.fontScale);
  device.subscribe((state) => saveSettings({ device: { ...state, events: [] } }));
  location.subscribe(() => saveSettings({ location: location.getState() }));
  // For the browser tests in e2e/.
  window.hopline = { device, services, navigationRef };

  registerRootComponent(() => (
    <PhoneSafeArea>
      <App services={services} />
      {!settings.isPanelHidden && <DevPanel device={device} services={services} />}
    </PhoneSafeArea>
  ));
}

startApp();
