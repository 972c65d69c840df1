import { screen } from '@testing-library/react-native';

import { apiError } from '../../test/api';
import { BARS, createLiveState, createRaceState, getTimeFromNow } from '../../test/playFixtures';
import { press, renderLiveCrawl } from '../../test/renderLiveCrawl';

const SWAP_ROUTE = 'PUT /crawls/:id/stops/stop-3/bar';
const createBar = (name, fields) => ({ ...BARS[2], id: name, name, openStatus: 'open', ...fields });
const NEARBY_BARS = [
  createBar('Unknown Hours', { openStatus: 'unknown' }),
  createBar('Closing Soon', { closesAt: getTimeFromNow(110) }),
  createBar('Night Owl', { closesAt: getTimeFromNow(400) }),
];

function renderWithRoute(state, route, reply = {}) {
  return renderLiveCrawl(state, {
    routes: { 'GET /bars': { items: NEARBY_BARS, hasMapData: true }, [route]: reply },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('changing the plan', () => {
  async function openPlan(route, reply) {
    const state = createLiveState({ reachedCount: 1, crawl: { myRole: 'organiser' } });
    const { api } = await renderWithRoute(state, route, reply);
    await press('Crawl menu');
    await press('Change the plan');
    return api;
  }

  test('a reached stop can be neither swapped nor dropped', async () => {
    await openPlan(SWAP_ROUTE);

    expect(screen.queryByRole('button', { name: /(Swap|Drop) Kaisla/ })).toBeNull();
    expect(screen.getAllByRole('button', { name: /(Swap|Drop) Teerenpeli/ })).toHaveLength(2);
  });

  test('swaps a stop for a bar that is open on arrival', async () => {
    const api = await openPlan(SWAP_ROUTE);

    await press('Swap Ateljée Bar');
    await press(/Night Owl/);

    expect(api.getRequests('GET /bars')[0].query.openAt).toBeDefined();
    expect(api.getRequests(SWAP_ROUTE)[0].body).toEqual({ barId: 'Night Owl' });
  });

  test('adds a stop', async () => {
    const api = await openPlan('POST /crawls/:id/stops');

    await press('Add a stop');
    await press(/Night Owl/);

    expect(api.getRequests('POST /crawls/:id/stops')[0].body).toEqual({ barId: 'Night Owl' });
  });

  test("a refused drop shows the server's reason", async () => {
    await openPlan('DELETE /crawls/:id/stops/stop-2', apiError(409, 'reached', 'A team is there.'));

    await press('Drop Teerenpeli');
    await press('Drop stop');

    expect(await screen.findByText('A team is there.')).toBeOnTheScreen();
  });

  test('an organiser from whom stops are hidden can only drop them', async () => {
    await renderLiveCrawl(createRaceState({ crawl: { myRole: 'organiser' } }));

    await press('Crawl menu');
    await press('Change the plan');

    expect(screen.getByRole('button', { name: 'Drop stop 3' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Swap|Add a stop/ })).toBeNull();
  });

  test('a member is told of the change', async () => {
    const { setState, poll } = await renderLiveCrawl(createLiveState());
    const changedState = createLiveState();
    Object.assign(changedState.crawl.stops[2], { barId: 'Night Owl', bar: NEARBY_BARS[2] });

    setState(changedState);
    await poll();

    expect(await screen.findByText(/The plan changed/)).toBeOnTheScreen();
  });
});

describe('running late', () => {
  function createLateState(myRole, fields) {
    const state = createLiveState({
      reachedCount: 1,
      delayMinutes: 25,
      crawl: { myRole },
      ...fields,
    });
    state.stops[2].isClosedOnArrival = true;
    return state;
  }

  test('one tap swaps a closed bar for the nearest that is open for the whole stop', async () => {
    const { api } = await renderWithRoute(createLateState('organiser'), SWAP_ROUTE);

    await press('Swap for Night Owl');

    expect(api.getRequests(SWAP_ROUTE)[0].body).toEqual({ barId: 'Night Owl' });
  });

  test('one tap applies the suggested order', async () => {
    const route = 'PUT /crawls/:id/stop-order';
    const suggestedStopIds = ['stop-1', 'stop-3', 'stop-2'];
    const { api } = await renderWithRoute(
      createLateState('organiser', { suggestedStopIds }),
      route,
    );

    await press('Reorder the stops');

    expect(api.getRequests(route)[0].body).toEqual({ stopIds: suggestedStopIds });
  });

  test('a member sees the warning without the actions', async () => {
    await renderWithRoute(createLateState('member'), SWAP_ROUTE);

    expect(screen.getByText('Running 25 min late')).toBeOnTheScreen();
    expect(screen.getByText(/Ateljée Bar won't be open/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Swap|Pick another/ })).toBeNull();
  });
});
