import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { apiError, mockApi, networkError } from '../test/api';
import {
  ALEX,
  CRAWL_ID,
  createCrawl,
  createGolfRow,
  getTimeFromNow,
  JON,
  MIA,
  RACE_FIELDS,
} from '../test/playFixtures';
import { renderScreen } from '../test/render';
import { press } from '../test/renderLiveCrawl';
import ResultsScreen from './ResultsScreen';

const REMATCH_ROUTE = 'POST /crawls/:id/rematch';

function createPlayer(user, rank, fields) {
  return {
    userId: user.id,
    user,
    rank,
    isWinner: false,
    points: 30,
    checkInCount: 3,
    challengeCount: 0,
    ...fields,
  };
}

function createResults({ crawl, ...fields } = {}) {
  return {
    crawl: createCrawl({
      state: 'finished',
      startedAt: '2027-01-09T18:00:00Z',
      finishedAt: '2027-01-09T21:48:00Z',
      ...crawl,
    }),
    isFinal: true,
    players: [createPlayer(ALEX, 1), createPlayer(MIA, 1)],
    teams: [],
    sabotages: [],
    reachedStopCount: 3,
    walkedDistanceM: 800,
    durationS: 13_680,
    myPoints: 45,
    myPointLines: [
      { reason: 'checkin', count: 3, points: 30 },
      { reason: 'challenge', count: 1, points: 15 },
    ],
    ...fields,
  };
}

const RACE_RESULTS = createResults({
  crawl: RACE_FIELDS,
  winnerTeamId: 'foxes',
  players: [
    createPlayer(JON, 1, { teamId: 'foxes', isWinner: true, points: 80 }),
    createPlayer(ALEX, 2, { teamId: 'owls' }),
  ],
  teams: [
    {
      teamId: 'foxes',
      rank: 1,
      progress: 3,
      finishedAt: '2027-01-09T19:12:40Z',
      stopTimes: [{ stopId: 'stop-2', durationS: 754 }],
    },
    { teamId: 'owls', rank: 2, progress: 2, stopTimes: [] },
  ],
  sabotages: [{ id: 's', fromTeamId: 'owls', toTeamId: 'foxes', createdAt: getTimeFromNow(-90) }],
});

async function renderResults(results, routes) {
  const api = mockApi({
    'GET /crawls/:id/results': results,
    'GET /crawls/:id/photos': { items: [], totalCount: 0 },
    'GET /crawls/:id/roll-call': { isOpen: false, items: [] },
    ...routes,
  });
  const rendered = await renderScreen(ResultsScreen, { params: { crawlId: CRAWL_ID } });
  await screen.findByRole('button', { name: /Share the night|Retry/ });
  return { ...rendered, api };
}

test("a plain crawl shows its route, figures and the user's points by reason", async () => {
  await renderResults(createResults());

  expect(screen.getByLabelText('Route: Kaisla, Teerenpeli, Ateljée Bar')).toBeOnTheScreen();
  expect(screen.getByLabelText('3 h 48 together')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your points: 45')).toBeOnTheScreen();
  expect(screen.getByText('1 challenge')).toBeOnTheScreen();
});

test('acceptance 8: a race shows and announces its winner', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderResults(RACE_RESULTS);

  expect(screen.getByRole('heading', { name: 'Foxes win!' })).toBeOnTheScreen();
  expect(screen.getByLabelText('1st: Foxes, 1:12:40')).toBeOnTheScreen();
  expect(screen.getByLabelText('2nd: Owls, 2 of 3')).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith('Results. Foxes win!');
});

test('a race shows the time to each stop and the sabotages', async () => {
  await renderResults(RACE_RESULTS);

  expect(screen.getByText('12:34')).toBeOnTheScreen();
  expect(screen.getByText('Owls froze Foxes')).toBeOnTheScreen();
});

test('a race that nobody finished has no winner', async () => {
  await renderResults({ ...RACE_RESULTS, winnerTeamId: undefined });

  expect(screen.getByRole('heading', { name: 'Nobody finished' })).toBeOnTheScreen();
});

test('acceptance 6: golf ranks a tie as 1, 1, 3 and shows the full card', async () => {
  const rows = [
    createGolfRow(ALEX, [2, 2, 4]),
    createGolfRow(MIA, [3, 2, 3]),
    createGolfRow(JON, [5, 2, 4]),
  ];
  await renderResults(
    createResults({
      crawl: { mode: 'golf' },
      golf: { totalPar: 9, rows },
      players: [
        createPlayer(ALEX, 1, { golfScore: -1, isWinner: true }),
        createPlayer(MIA, 1, { golfScore: -1, isWinner: true }),
        createPlayer(JON, 3, { golfScore: 2 }),
      ],
    }),
  );

  expect(screen.getByRole('heading', { name: 'Alex and Mia share the win!' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^1st: /)).toHaveLength(2);
  expect(screen.getByLabelText('3rd: Jon, 2 over par')).toBeOnTheScreen();
  expect(screen.getByLabelText('Jon: 2 over, hole 1 5, hole 2 2, hole 3 4')).toBeOnTheScreen();
});

test('a member without a score is left off the card', async () => {
  await renderResults(
    createResults({
      crawl: { mode: 'golf' },
      golf: { totalPar: 9, rows: [createGolfRow(ALEX, [3, 2, 4]), createGolfRow(JON)] },
      players: [createPlayer(ALEX, 1, { golfScore: 0 })],
    }),
  );

  expect(screen.getByRole('heading', { name: 'Round complete' })).toBeOnTheScreen();
  expect(screen.queryByText('Jon')).toBeNull();
});

test('a provisional result says when it becomes final', async () => {
  await renderResults({ ...RACE_RESULTS, isFinal: false });

  expect(screen.getByText(/^Final at \d/)).toBeOnTheScreen();
});

test('a photo opens in the album', async () => {
  const photo = {
    id: 'photo-1',
    user: MIA,
    storageKey: 'k',
    thumbnailUrl: 'https://hopline.test/t',
  };
  const { getRoute } = await renderResults(createResults(), {
    'GET /crawls/:id/photos': { items: [photo], totalCount: 24 },
  });
  await screen.findByRole('button', { name: 'Album · 24' });

  await press('Photo by Mia');

  expect(getRoute()).toEqual({ name: 'Album', params: { crawlId: CRAWL_ID, photoId: 'photo-1' } });
});

test('the picture of the night goes to the share sheet', async () => {
  const { services } = await renderResults(RACE_RESULTS);
  const shareImage = jest.spyOn(services.sharing, 'shareImage');

  await press('Share the night');
  await press('Share picture');

  await waitFor(() => expect(shareImage).toHaveBeenCalledTimes(1));
});

test('a retried Rematch reuses its idempotency key and opens the new draft', async () => {
  const { api, getRoute } = await renderResults(createResults(), {
    [REMATCH_ROUTE]: networkError(),
  });
  await press('Rematch');
  await screen.findByText(/Needs a connection/);

  mockApi({ [REMATCH_ROUTE]: createCrawl({ id: 'draft-1', state: 'draft' }) });
  await press('Rematch');

  await waitFor(() =>
    expect(getRoute()).toEqual({ name: 'CrawlEditor', params: { crawlId: 'draft-1' } }),
  );
  const [first, second] = api.getRequests(REMATCH_ROUTE);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
});

test('a failed load shows the cause', async () => {
  await renderResults(apiError(404, 'not_found', "We couldn't find that crawl."));

  expect(screen.getByText("We couldn't find that crawl.")).toBeOnTheScreen();
});
