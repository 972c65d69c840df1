import { act, fireEvent, screen } from '@testing-library/react-native';
import { mockApi } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import { buildFriendship, MIA } from '../test/social';
import { setWindow, SMALL_WINDOW } from '../test/window';
import ProfileScreen from './ProfileScreen';

const KAISLA = { id: 'n-1', name: 'Kaisla', kind: 'pub', lat: 60.17, lon: 24.94 };
const STATS = {
  pointsTotal: 40,
  checkInCount: 4,
  barCount: 1,
  crawlCount: 2,
  winCount: 0,
  friendCount: 0,
  visitedBars: [KAISLA],
};

async function renderProfile(routes) {
  mockApi({
    'GET /me': TEST_USER,
    'GET /me/stats': STATS,
    'GET /me/check-ins': { items: [] },
    'GET /me/favourites': { items: [] },
    'GET /crawls': { items: [] },
    'GET /friendships': { items: [] },
    ...routes,
  });
  const rendered = await renderScreen(ProfileScreen);
  await screen.findByText('40 points');
  return rendered;
}

test('shows the totals', async () => {
  await renderProfile();

  for (const label of ['4 check-ins', '1 bar', '2 crawls', '0 wins']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a short window opens the map from the header, with no preview', async () => {
  const { getRoute } = await renderProfile();
  expect(screen.getByTestId('map-canvas')).toBeOnTheScreen();

  setWindow(SMALL_WINDOW);
  expect(screen.queryByTestId('map-canvas')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Your map' }));

  expect(getRoute().name).toBe('VisitedBars');
});

test('refetches the totals when the screen regains focus', async () => {
  const { navigationRef } = await renderProfile();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  mockApi({ 'GET /me/stats': { ...STATS, pointsTotal: 50 } });
  act(() => navigationRef.goBack());

  expect(await screen.findByText('50 points')).toBeOnTheScreen();
});

test.each([
  [
    'Check-ins',
    'GET /me/check-ins',
    { id: 'c', bar: KAISLA, occurredAt: '2027-01-09T19:00Z' },
    'BarDetail',
  ],
  [
    'Crawls',
    'GET /crawls',
    { id: 'c', title: 'Kaisla', mode: 'plain', startAt: '2027-01-09T19:00Z' },
    'Results',
  ],
  ['Favourites', 'GET /me/favourites', KAISLA, 'BarDetail'],
])('a row of %s opens its screen', async (name, route, item, routeName) => {
  const { getRoute } = await renderProfile({ [route]: { items: [item] } });
  fireEvent.press(screen.getByRole('tab', { name }));
  fireEvent.press(await screen.findByText('Kaisla'));

  expect(getRoute().name).toBe(routeName);
});

test('counts the friend requests that wait for an answer', async () => {
  const items = [buildFriendship(MIA, { status: 'pending', isIncoming: true })];
  await renderProfile({ 'GET /friendships': { items } });

  expect(await screen.findByText('1 request waiting')).toBeOnTheScreen();
});
