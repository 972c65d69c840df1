import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('reachability is probed on our own server', () => {
  createConnectivity('https://hopline.example');
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://hopline.example/healthz' }),
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %p and isInternetReachable %p is online: %p',
  (isConnected, isInternetReachable, expected) => {
    const listener = jest.fn();
    createConnectivity('https://hopline.example').subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
    expect(listener).toHaveBeenCalledWith(expected);
  },
);
