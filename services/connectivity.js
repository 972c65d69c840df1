import NetInfo from '@react-native-community/netinfo';

/** Online means that our own server answers, not that a network or a third party's server does. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, useNativeReachability: false });
  return {
    subscribe(listener) {
      // Both fields are null while unknown, which counts as online.
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
