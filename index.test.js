// Starts the production entry with its real adapters and libraries. Only the native side is mocked.
import { hideSplashScreen, keychain } from './test/nativeModules';
import './index';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { saveSession } from './services/sessionStore';
import { tokenStore } from './services/tokenStore';
import { mockApi } from './test/api';
import { layOutMap } from './test/bars';
import { pressControl } from './test/planning';
import { createLiveState } from './test/playFixtures';
import { TEST_USER } from './test/render';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet'));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: 'https://hopline.example' } } },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

// The test renderer has no native tags, and a sheet needs the one of its scroll view.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const [[Root]] = registerRootComponent.mock.calls;

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  hideSplashScreen.mockClear();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
});

test('a first start without Firebase replaces the splash screen with Welcome', async () => {
  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

describe('with a stored session and a live crawl', () => {
  beforeEach(async () => {
    const state = createLiveState();
    mockApi({
      'GET /crawls': { items: [{ ...state.crawl, myStatus: 'joined' }] },
      'GET /crawls/:id/live': { revision: '1', positions: [], state },
    });
    await saveSession({ tokenStore, storage: AsyncStorage }, { token: 'token', user: TEST_USER });
    render(<Root />);
    await screen.findByLabelText('Crawl menu');
  });

  test('the app opens on the crawl, with its stops on the native map', async () => {
    layOutMap();
    act(() => screen.UNSAFE_getByType(MapView).children[0].props.onMapReady());

    await waitFor(() => expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(3));
  });

  test('a sheet hides the screen from screen readers', async () => {
    await pressControl('Crawl menu');
    expect(await screen.findByText('How to play')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Crawl menu')).toBeNull();
  });
});
