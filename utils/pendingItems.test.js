import {
  ALEX,
  BARS,
  CRAWL_ID,
  createGolfState,
  createLiveState,
  createRaceState,
  getTimeFromNow,
} from '../test/playFixtures';
import { applyPendingItems } from './pendingItems';

const createItem = (payload, status = 'pending') => ({
  status,
  payload: { occurredAt: getTimeFromNow(0), ...payload },
});
const apply = (state, items) =>
  applyPendingItems(state, { checkIns: [], scores: [], challenges: [], ...items }, ALEX.id);

test('queued check-ins advance a plain crawl through several stops', () => {
  const checkIns = BARS.slice(0, 2).map((bar) => createItem({ barId: bar.id }));

  expect(apply(createLiveState(), { checkIns })).toMatchObject({
    groupStopId: 'stop-2',
    nextStopId: 'stop-3',
    checkInStopIds: ['stop-3'],
  });
});

test.each([
  ['at a bar off the route', 'n-99'],
  ['at a later stop', BARS[2].id],
  ['that the state already holds', BARS[0].id],
])('a check-in %s changes nothing', (_, barId) => {
  const state = createLiveState({ reachedCount: 1 });

  expect(apply(state, { checkIns: [createItem({ barId })] })).toBe(state);
});

test('a queued check-in at a hidden stop is pending and does not advance the race', () => {
  const state = apply(createRaceState(), { checkIns: [createItem({ crawlId: CRAWL_ID })] });

  expect(state.nextStopId).toBe('stop-2');
  expect(state.stops[1]).toMatchObject({ isPending: true, hasCheckedIn: false });
});

test('the later of two queued scores for a hole counts', () => {
  const scores = [5, 2].map((sips) => createItem({ stopId: 'stop-1', sips }));

  expect(apply(createGolfState(), { scores }).golf.rows[0].golfScore).toBe(-1);
});

test('a queued score for a dropped hole is ignored', () => {
  const state = createGolfState();

  expect(apply(state, { scores: [createItem({ stopId: 'dropped', sips: 3 })] })).toBe(state);
});
