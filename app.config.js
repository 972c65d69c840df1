const fs = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');

const APP_ID = 'app.hopline';
const BACKGROUND_COLOR = '#201925';
const FIREBASE_FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const LOCATION_TEXT = 'Hopline uses your location to show bars near you and to check you in.';
const CAMERA_TEXT = "Hopline uses the camera to scan invitations and take your crawl's photos.";
const PICK_PHOTOS_TEXT = 'Hopline adds the photos that you choose to your crawl or your profile.';
const SAVE_PHOTOS_TEXT = "Hopline saves the photos that you choose from a crawl's album.";

function readApiUrl(isProduction) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's URL, but it is "${apiUrl}".`);
  }
  if (isProduction && new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in production, but it is "${apiUrl}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}

function hasFirebaseFiles() {
  return Object.values(FIREBASE_FILES).every((file) => fs.existsSync(path.join(__dirname, file)));
}

function createPlugins({ isProduction, hasFirebase }) {
  return [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 260, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_TEXT,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_TEXT,
        photosPermission: PICK_PHOTOS_TEXT,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PICK_PHOTOS_TEXT,
        savePhotosPermission: SAVE_PHOTOS_TEXT,
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#9333EA' }],
    ['expo-dev-client', { addGeneratedScheme: !isProduction }],
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    'expo-apple-authentication',
    // The interface is English, and Android would mirror it on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ];
}

module.exports = () => {
  const isProduction = process.env.APP_ENV !== 'development';
  const apiUrl = readApiUrl(isProduction);
  // The server also serves the invitation links.
  const linkHost = new URL(apiUrl).hostname;
  const buildNumber = process.env.BUILD_NUMBER ?? '1';
  const hasFirebase = hasFirebaseFiles();

  return {
    name: 'Hopline',
    slug: 'hopline',
    scheme: 'hopline',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber,
      supportsTablet: false,
      usesAppleSignIn: true,
      associatedDomains: [`applinks:${linkHost}`],
      infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: !isProduction } },
      config: { usesNonExemptEncryption: false },
      googleServicesFile: hasFirebase ? FIREBASE_FILES.ios : undefined,
    },
    android: {
      package: APP_ID,
      versionCode: Number(buildNumber),
      // A backup would copy the cached crawls and the unsent check-ins off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: linkHost, pathPrefix: '/join/' }],
        },
      ],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
      googleServicesFile: hasFirebase ? FIREBASE_FILES.android : undefined,
    },
    plugins: createPlugins({ isProduction, hasFirebase }),
    extra: { apiUrl },
  };
};
