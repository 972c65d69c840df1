module.exports = {
  dependencies: {
    // In 26.4.0 this build phase uploads dSYMs with ios/GoogleService-Info.plist, a path that Expo
    // never writes, and so fails every iOS build. docs/release.md describes the manual upload.
    // https://github.com/invertase/react-native-firebase/issues/9304
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
