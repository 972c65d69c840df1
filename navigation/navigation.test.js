import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import App from '../App';
import { saveSession } from '../services/sessionStore';
import { apiError, mockApi, networkError } from '../test/api';
import { createTestEnvironment, flushPromises, TEST_USER } from '../test/render';
import { navigationRef } from './navigationRef';
import { parseJoinLink } from './useJoinLink';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('../screens/DiscoverScreen', () => () => null);
jest.mock('../screens/CrawlsScreen', () => () => null);
jest.mock('../screens/ActivityScreen', () => () => null);
jest.mock('../screens/ProfileScreen', () => () => null);
jest.mock('./routes/accountRoutes', () => ({}));
jest.mock('./routes/albumRoutes', () => ({}));
jest.mock('./routes/discoverRoutes', () => ({}));
jest.mock('./routes/signInRoutes', () => ({
  signInRoutes: { Welcome: { component: require('react-native').View } },
}));
jest.mock('./routes/playRoutes', () => ({
  playRoutes: { LiveCrawl: { component: require('react-native').View } },
}));
jest.mock('./routes/planningRoutes', () => ({
  planningRoutes: { JoinCrawl: { component: require('react-native').View } },
}));

const LIVE_CRAWL = { id: 'crawl-1', state: 'live', myStatus: 'joined' };

async function startApp(services, initialUrl = null) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

function waitForRoute(expectedRoute) {
  return waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute));
}

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  jest
    .spyOn(Linking, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove() {} });
  mockApi({ 'GET /crawls': { items: [] } });
});

test.each([
  ['hopline://join/K7M2Q9XA', 'K7M2Q9XA'],
  ['https://hopline.example/join/k7m2q9xa/?from=chat', 'k7m2q9xa'],
  ['https://hopline.example/privacy', null],
  ['hopline://join/', null],
  [null, null],
])('parseJoinLink(%p) is %p', (url, expectedCode) => {
  expect(parseJoinLink(url)).toBe(expectedCode);
});

test('a signed-out user starts at Welcome', async () => {
  await startApp((await createTestEnvironment({ user: null })).services);
  await waitForRoute({ name: 'Welcome' });
});

test('a 401 signs the user out and removes the token', async () => {
  mockApi({ 'GET /crawls': apiError(401, 'unauthorized', 'Sign in again.') });
  const { services } = await createTestEnvironment();
  await startApp(services);
  await waitForRoute({ name: 'Welcome' });
  expect(await services.tokenStore.get()).toBeNull();
});

test("the end of a session removes the user's notifications", async () => {
  mockApi({ 'GET /crawls': apiError(401, 'unauthorized', 'Sign in again.') });
  const { services, device } = await createTestEnvironment();
  await startApp(services);
  await waitForRoute({ name: 'Welcome' });
  expect(device.getState().events.map(({ type }) => type)).toContain('clearNotifications');
});

test('a token that survived a reinstall does not sign the user in', async () => {
  const { services } = await createTestEnvironment({ user: null });
  await services.tokenStore.set('old-token');
  await startApp(services);
  await waitForRoute({ name: 'Welcome' });
});

test('a link opens the join screen from a cold start, ahead of a live crawl', async () => {
  mockApi({ 'GET /crawls': { items: [LIVE_CRAWL] } });
  await startApp((await createTestEnvironment()).services, 'hopline://join/K7M2Q9XA');
  await waitForRoute({ name: 'JoinCrawl', params: { joinCode: 'K7M2Q9XA' } });
});

test('a link opens the join screen while the app is running', async () => {
  await startApp((await createTestEnvironment()).services);
  const [, openUrl] = Linking.addEventListener.mock.calls.find(([type]) => type === 'url');
  await act(() => openUrl({ url: 'https://hopline.example/join/K7M2Q9XA' }));
  await waitForRoute({ name: 'JoinCrawl', params: { joinCode: 'K7M2Q9XA' } });
});

test('a link survives a restart during sign-up', async () => {
  const { services } = await createTestEnvironment({ user: null });
  await startApp(services, 'hopline://join/K7M2Q9XA');
  screen.unmount();
  await saveSession(services, { token: 'new-token', user: TEST_USER });
  await startApp(services);
  await waitForRoute({ name: 'JoinCrawl', params: { joinCode: 'K7M2Q9XA' } });
});

test('the app opens on the live crawl', async () => {
  mockApi({ 'GET /crawls': { items: [LIVE_CRAWL] } });
  await startApp((await createTestEnvironment()).services);
  await waitForRoute({ name: 'LiveCrawl', params: { crawlId: 'crawl-1' } });
});

test('an unanswered invitation to a live crawl does not open it', async () => {
  const api = mockApi({ 'GET /crawls': { items: [{ ...LIVE_CRAWL, myStatus: 'invited' }] } });
  await startApp((await createTestEnvironment()).services);
  await waitFor(() => expect(api.getRequests('GET /crawls')).toHaveLength(1));
  await flushPromises();
  await waitForRoute({ name: 'Discover' });
});

test('a cold start in airplane mode opens the live crawl, still signed in', async () => {
  mockApi({ 'GET /crawls': { items: [LIVE_CRAWL] } });
  const { services, device } = await createTestEnvironment();
  await startApp(services);
  await waitFor(async () =>
    expect(await services.storage.getItem('queryCache')).toMatch('crawl-1'),
  );
  screen.unmount();

  device.setState({ isAirplaneMode: true });
  mockApi({ 'GET /crawls': networkError() });
  await startApp(services);
  await waitForRoute({ name: 'LiveCrawl', params: { crawlId: 'crawl-1' } });
});

test.each([
  [false, undefined],
  [true, 'none'],
])('with reduced motion %p, the screen animation is %p', async (isReduced, expectedAnimation) => {
  useReducedMotion.mockReturnValue(isReduced);
  await startApp((await createTestEnvironment({ user: null })).services);
  expect(navigationRef.getCurrentOptions().animation).toBe(expectedAnimation);
});
