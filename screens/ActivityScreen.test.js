import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { mockApi } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import { buildLeaderboard, EMPTY_INBOX, JON, MIA, SAM } from '../test/social';
import ActivityScreen from './ActivityScreen';

const KAISLA = { id: 'n-1', name: 'Kaisla', kind: 'pub', lat: 60.17, lon: 24.94 };
const GOLF_CRAWL = { id: 'crawl-1', title: 'Nine holes', mode: 'golf', isParticipant: true };
const BASE_ITEM = { id: 'item-1', user: MIA, occurredAt: '2027-01-09T19:00:00Z' };
const CHECK_IN = { ...BASE_ITEM, kind: 'check_in', bar: KAISLA, points: 10 };
const WIN = {
  ...BASE_ITEM,
  kind: 'result',
  crawl: GOLF_CRAWL,
  result: { isWinner: true, stopCount: 6, playerCount: 5 },
};

async function renderActivity(routes) {
  mockApi({
    'GET /feed': { items: [] },
    'GET /leaderboard': { items: buildLeaderboard() },
    'GET /notifications': EMPTY_INBOX,
    ...routes,
  });
  return renderScreen(ActivityScreen);
}

test("acceptance 1: a friend's check-in is listed with its points and opens the bar", async () => {
  const { getRoute } = await renderActivity({ 'GET /feed': { items: [CHECK_IN] } });
  const sentence = await screen.findByText('Mia checked in at Kaisla');
  expect(screen.getByText('+10')).toBeOnTheScreen();

  fireEvent.press(sentence);

  expect(getRoute()).toEqual({ name: 'BarDetail', params: { barId: 'n-1' } });
});

test.each([
  [true, 'Results'],
  [false, 'UserProfile'],
])('a result with isParticipant %s opens %s', async (isParticipant, routeName) => {
  const items = [{ ...WIN, crawl: { ...GOLF_CRAWL, isParticipant } }];
  const { getRoute } = await renderActivity({ 'GET /feed': { items } });
  fireEvent.press(await screen.findByText('Mia won Nine holes'));

  expect(getRoute().name).toBe(routeName);
});

test('the end of the list loads the next page', async () => {
  await renderActivity({
    'GET /feed': ({ query }) =>
      query.cursor === 'page-2'
        ? { items: [{ ...WIN, id: 'item-2' }] }
        : { items: [CHECK_IN], nextCursor: 'page-2' },
  });
  await screen.findByText('Mia checked in at Kaisla');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Mia won Nine holes')).toBeOnTheScreen();
});

test('a user without friends is prompted to add one', async () => {
  const { getRoute } = await renderActivity();
  fireEvent.press(await screen.findByText('Add your first friend'));

  expect(getRoute().name).toBe('Friends');
});

test('the leaderboard switches from the week to all time', async () => {
  const rowsByPeriod = {
    week: [
      [MIA, 60],
      [TEST_USER, 35],
    ],
    all: [
      [JON, 900],
      [MIA, 500],
      [SAM, 400],
      [TEST_USER, 120],
    ],
  };
  await renderActivity({
    'GET /leaderboard': ({ query }) => ({ items: buildLeaderboard(rowsByPeriod[query.period]) }),
  });
  fireEvent.press(await screen.findByText('You are 2nd this week'));
  await screen.findByRole('button', { name: '2nd, You, 35 points' });

  fireEvent.press(screen.getByRole('radio', { name: 'All time' }));

  expect(await screen.findByRole('button', { name: '4th, You, 120 points' })).toBeOnTheScreen();
});

test('the bell states the unread count', async () => {
  await renderActivity({ 'GET /notifications': { items: [], unreadCount: 3 } });

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});
