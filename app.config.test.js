import { execFileSync } from 'node:child_process';
import createConfig from './app.config';
import { colors } from './styles';

function introspectConfig() {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    APP_ENV: 'production',
    EXPO_PUBLIC_API_URL: 'https://hopline.example',
    GOOGLE_MAPS_API_KEY: 'maps-key',
  };
  return JSON.parse(execFileSync(process.execPath, args, { cwd: __dirname, env }));
}

function resolveIosAutolinking() {
  const args = [require.resolve('expo/bin/autolinking'), 'react-native-config', '-p', 'ios', '-j'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: __dirname })).dependencies;
}

function createConfigWith(settings) {
  Object.assign(process.env, { APP_ENV: '', ...settings });
  return createConfig();
}

test.each(['', 'hopline.example', 'http://hopline.example'])(
  'a production build refuses the API address %p',
  (apiUrl) => {
    expect(() => createConfigWith({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a development build accepts plain HTTP', () => {
  const settings = { APP_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://127.0.0.1:4000/' };
  expect(createConfigWith(settings).extra.apiUrl).toBe('http://127.0.0.1:4000');
});

test('iOS links Crashlytics without the build phase that cannot find its settings file', () => {
  expect(resolveIosAutolinking()['@react-native-firebase/crashlytics'].platforms.ios).toMatchObject(
    {
      podspecPath: expect.stringContaining('RNFBCrashlytics.podspec'),
      scriptPhases: [],
    },
  );
});

describe('the introspected production config', () => {
  let config;
  let ios;
  let manifest;

  beforeAll(() => {
    config = introspectConfig();
    ios = config._internal.modResults.ios;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  test('has both identifiers and the color of the app', () => {
    expect(config).toMatchObject({
      backgroundColor: colors.background,
      ios: { bundleIdentifier: 'app.hopline' },
      android: { package: 'app.hopline' },
    });
  });

  test('keeps the layout left to right on Android', () => {
    expect(config._internal.modResults.android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  test('asks iOS only for what the app uses, each in its own words', () => {
    // The development client's own text is removed from a release by a build phase.
    const { NSLocalNetworkUsageDescription, ...infoPlist } = ios.infoPlist;
    const usageTexts = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ownText = expect.stringMatching(/^Hopline /);
    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: ownText,
      NSLocationWhenInUseUsageDescription: ownText,
      NSPhotoLibraryAddUsageDescription: ownText,
      NSPhotoLibraryUsageDescription: ownText,
    });
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('asks Android only for what the app uses', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no plain HTTP on iOS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
  });

  test('has the Apple sign-in and link entitlements', () => {
    expect(ios.entitlements).toMatchObject({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:hopline.example'],
    });
  });

  test('opens both kinds of invitation link on Android', () => {
    const filters = manifest.application[0].activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
      { 'android:scheme': 'hopline' },
      {
        'android:scheme': 'https',
        'android:host': 'hopline.example',
        'android:pathPrefix': '/join/',
      },
    ]);
  });

  test('has the Google Maps key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});
