import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { POLL_INTERVAL_MS } from '../hooks/useLiveCrawl';
import { SHARE_INTERVAL_MS } from '../hooks/usePositionSharing';
import { apiError, mockApi, networkError } from '../test/api';
import { layOutMap } from '../test/bars';
import { fakeMap } from '../test/fakeMap';
import { ALEX, BARS, CRAWL_ID, createLiveState, getTimeFromNow, MIA } from '../test/playFixtures';
import { renderScreen } from '../test/render';
import { press, renderLiveCrawl } from '../test/renderLiveCrawl';
import { setWindow, SMALL_WINDOW } from '../test/window';
import * as liveSchedule from '../utils/liveSchedule';
import LiveCrawlScreen from './LiveCrawlScreen';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('plain mode', () => {
  test('shows the current stop, the next one and when to leave', async () => {
    await renderLiveCrawl(createLiveState({ reachedCount: 1, leaveAt: getTimeFromNow(30) }));

    expect(screen.getByRole('heading', { name: 'Kaisla' })).toBeOnTheScreen();
    expect(screen.getByText('Next: Teerenpeli')).toBeOnTheScreen();
    expect(screen.getByText(/Leave at .+ · 5 min walk/)).toBeOnTheScreen();
  });

  test.each([
    ['at the stop where the group is', BARS[0]],
    ['at the next stop', BARS[1]],
  ])('someone who missed a check-in can check in %s', async (_, bar) => {
    const state = createLiveState({ reachedCount: 1, checkInStopIds: ['stop-1', 'stop-2'] });
    const { api } = await renderLiveCrawl(state, {
      location: { position: bar },
      routes: { 'POST /check-ins': { bar, points: 10 } },
    });
    await screen.findByText(`At ${bar.name}?`);

    await press('Check in');
    await screen.findByText(/Checked in at/);

    expect(api.getRequests('POST /check-ins')[0].body).toMatchObject({
      barId: bar.id,
      crawlId: CRAWL_ID,
    });
  });

  test('a queued check-in shows as pending and moves on to the next stop', async () => {
    await renderLiveCrawl(createLiveState(), {
      location: { position: BARS[0] },
      routes: { 'POST /check-ins': networkError() },
    });

    await press('Check in');

    expect(await screen.findByText('Check-in pending')).toBeOnTheScreen();
    expect(screen.getByText('Next: Teerenpeli')).toBeOnTheScreen();
  });

  test('a refusal at the final stop is shown and gives the button back', async () => {
    await renderLiveCrawl(createLiveState({ reachedCount: 2 }), {
      location: { position: BARS[2] },
      routes: { 'POST /check-ins': apiError(409, 'too_far', 'You are too far away.') },
    });

    await press('Check in');

    expect(await screen.findByText('You are too far away.')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  test('a challenge is locked until the check-in, and is pending without signal', async () => {
    const state = createLiveState({ reachedCount: 1 });
    state.crawl.stops[0].challengeText = 'Group photo';
    state.crawl.stops[1].challengeText = 'Learn a toast';
    await renderLiveCrawl(state, {
      routes: { 'PUT /crawls/:id/stops/:stopId/challenge': networkError() },
    });

    await press(/Group photo/, 'checkbox');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Group photo/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Learn a toast/ })).toBeDisabled();
  });

  test('the organiser confirms End crawl and lands on Results', async () => {
    const crawl = { myRole: 'organiser' };
    const { setState, getRoute } = await renderLiveCrawl(
      createLiveState({ reachedCount: 3, crawl }),
    );
    mockApi({
      'POST /crawls/:id/end': () => setState(createLiveState({ crawl: { state: 'finished' } })),
    });

    await press('End crawl');
    await press('End and see results');

    await waitFor(() =>
      expect(getRoute()).toEqual({ name: 'Results', params: { crawlId: CRAWL_ID } }),
    );
  });

  test('a member can leave, but cannot end the crawl or change the plan', async () => {
    await renderLiveCrawl(createLiveState());

    await press('Crawl menu');

    expect(screen.getByRole('button', { name: 'Leave crawl' })).toBeOnTheScreen();
    expect(screen.queryByText(/End crawl|Change the plan/)).toBeNull();
  });

  test('a short window gives the room of the stop track to the map', async () => {
    await renderLiveCrawl(createLiveState({ reachedCount: 1 }));
    expect(screen.getByLabelText('1 of 3 stops done')).toBeOnTheScreen();

    setWindow(SMALL_WINDOW);

    expect(screen.queryByLabelText('1 of 3 stops done')).toBeNull();
  });

  test('the camera button opens the album', async () => {
    const { getRoute } = await renderLiveCrawl(createLiveState());

    await press('Album');

    expect(getRoute()).toEqual({ name: 'Album', params: { crawlId: CRAWL_ID } });
  });

  test('showJoinCode opens with the join code on screen', async () => {
    await renderLiveCrawl(createLiveState(), { params: { showJoinCode: true } });

    expect(await screen.findByText(/ABCD.?2345/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  test('repeats every 5 s with the last revision, and stops in the background', async () => {
    const { api } = await renderLiveCrawl(createLiveState());
    const getRevisions = () =>
      api.getRequests('GET /crawls/:id/live').map(({ query }) => query.revision);

    await advanceTime(2 * POLL_INTERVAL_MS);
    expect(getRevisions()).toEqual([undefined, '1', '1']);

    focusManager.setFocused(false);
    await advanceTime(4 * POLL_INTERVAL_MS);
    expect(getRevisions()).toHaveLength(3);
  });

  test('an unchanged poll renders no row and no marker', async () => {
    const Marker = jest.fn(fakeMap.Marker);
    const formatVisit = jest.spyOn(liveSchedule, 'formatVisit');
    const { api } = await renderLiveCrawl(createLiveState({ reachedCount: 1 }), {
      positions: [{ userId: MIA.id, lat: 60.17, lon: 24.94, unixTime: Date.now() / 1000 - 120 }],
      services: { map: { ...fakeMap, Marker } },
    });
    layOutMap();
    await advanceTime(1000);
    const getRenderCounts = () => [Marker.mock.calls.length, formatVisit.mock.calls.length];
    const initialCounts = getRenderCounts();

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(api.getRequests('GET /crawls/:id/live')).toHaveLength(3);
    expect(initialCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(initialCounts);
  });

  test('keeps the cached crawl on screen with its age when a poll fails', async () => {
    await renderLiveCrawl(createLiveState());
    mockApi({ 'GET /crawls/:id/live': networkError() });

    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(screen.getByText('No signal. Updated just now.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Kaisla' })).toBeOnTheScreen();
  });

  test('tells a user who was removed', async () => {
    await renderLiveCrawl(createLiveState());
    mockApi({ 'GET /crawls/:id/live': apiError(404, 'not_found', 'Not found.') });

    await advanceTime(POLL_INTERVAL_MS);

    expect(await screen.findByText("You're not in this crawl")).toBeOnTheScreen();
  });

  test('a first load that fails offers Retry', async () => {
    mockApi({ 'GET /crawls/:id/live': apiError(503, 'unavailable', 'Try again shortly.') });
    await renderScreen(LiveCrawlScreen, { params: { crawlId: CRAWL_ID } });

    expect(await screen.findByText('Try again shortly.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('positions', () => {
  const POSITION_ROUTE = 'PUT /crawls/:id/position';

  test("a friend's marker states its age", async () => {
    await renderLiveCrawl(createLiveState(), {
      positions: [{ userId: MIA.id, lat: 60.17, lon: 24.94, unixTime: Date.now() / 1000 - 180 }],
    });

    layOutMap();

    expect(screen.getByLabelText('Mia, 3 min ago')).toBeOnTheScreen();
  });

  test('nothing is sent until the user accepts the offer', async () => {
    const { api } = await renderLiveCrawl(createLiveState(), {
      routes: { [POSITION_ROUTE]: {}, 'PATCH /me': ({ body }) => ({ ...ALEX, ...body }) },
    });
    await advanceTime(SHARE_INTERVAL_MS);
    expect(api.getRequests(POSITION_ROUTE)).toHaveLength(0);

    await press('Share location');

    await waitFor(() => expect(api.getRequests(POSITION_ROUTE)).toHaveLength(1));
  });

  test('sharing stops in the background', async () => {
    const { api } = await renderLiveCrawl(createLiveState(), {
      user: { ...ALEX, shareLocation: true },
      routes: { [POSITION_ROUTE]: {} },
    });
    await waitFor(() => expect(api.getRequests(POSITION_ROUTE)).toHaveLength(1));

    focusManager.setFocused(false);
    await advanceTime(2 * SHARE_INTERVAL_MS);

    expect(api.getRequests(POSITION_ROUTE)).toHaveLength(1);
  });

  test('Not now dismisses the offer', async () => {
    await renderLiveCrawl(createLiveState());

    await press('Not now');

    await waitFor(() => expect(screen.queryByText('Let friends find you?')).toBeNull());
  });
});
