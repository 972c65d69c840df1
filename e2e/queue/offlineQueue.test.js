import { constantFrom, integer, nat, oneof, record, sample } from 'fast-check';
import { setApiUrl } from '../../api/client';
import { checkIn, createCrawl, createUser, listBars, offsetNorth } from '../support/api';
import { startApi } from '../support/environment';
import { createPhotos } from '../support/photos';
import { FAULTS, FaultyPhone } from './faultyPhone';

const SEED = Number(process.env.QUEUE_TEST_SEED ?? 20270110);
const ACTION_COUNT = 1000;
const STOP_COUNT = 8;
const VISITED_STOP_COUNT = 4;
const OTHER_BAR_COUNT = 12;
const MINUTE_MS = 60_000;

const createWeightedChoice = (weights) =>
  oneof(...weights.map(([value, weight]) => ({ arbitrary: constantFrom(value), weight })));

const stepArbitrary = record({
  kind: createWeightedChoice([
    ['checkIn', 10],
    ['golfScore', 6],
    ['challenge', 3],
    ['photo', 1],
  ]),
  interruption: createWeightedChoice([
    [null, 16],
    ['restart', 1],
    ['goOffline', 1],
    ['goOnline', 2],
  ]),
  barIndex: nat(OTHER_BAR_COUNT - 1),
  stopIndex: nat(STOP_COUNT - 1),
  distanceM: createWeightedChoice([
    [20, 9],
    [300, 1],
  ]),
  minutesAgo: integer({ min: 1, max: 6 * 24 * 60 }),
  sips: integer({ min: 1, max: 20 }),
});
const faultArbitrary = createWeightedChoice([[null, 10], ...FAULTS.map((fault) => [fault, 1])]);

let server;
let user;
let crawl;
let phone;
let actions;

/** The server's copy of a check-in is known by its time, and that of a photo by its caption. */
function createAction(step, index, bars) {
  const { kind, barIndex, stopIndex, distanceM, minutesAgo, sips } = step;
  const stop = { crawlId: crawl.id, stopId: crawl.stops[stopIndex].id };
  const bar = bars[barIndex];
  const occurredAt = new Date(
    Date.parse(crawl.startedAt) - minutesAgo * MINUTE_MS + index,
  ).toISOString();
  const payloads = {
    checkIn: { barId: bar.id, ...offsetNorth(bar, distanceM), accuracyM: 10, occurredAt },
    golfScore: { ...stop, sips },
    challenge: stop,
    photo: { crawlId: crawl.id, caption: String(index) },
  };
  const label = kind === 'photo' ? `Photo: ${index}` : `${kind} ${index}`;
  return { kind, label, payload: payloads[kind], stopIndex };
}

async function listAll(path, cursor) {
  const { items, nextCursor } = await user.api.get(path, { limit: 100, ...(cursor && { cursor }) });
  return nextCursor ? [...items, ...(await listAll(path, nextCursor))] : items;
}

const isRefused = (action) => phone.refusedLabels.has(action.label);
const listActions = (kind) => actions.filter((action) => action.kind === kind);
const listAccepted = (kind) => listActions(kind).filter((action) => !isRefused(action));

beforeAll(async () => {
  server = await startApi();
  process.env.E2E_API_URL = server.url;
  setApiUrl(server.url);
  user = await createUser();
  const stops = Array.from({ length: STOP_COUNT }, () => ({ challengeText: 'Take a group photo' }));
  crawl = await createCrawl(user, { mode: 'golf', stops });
  for (const bar of crawl.bars.slice(0, VISITED_STOP_COUNT)) await checkIn(user, bar);
  const otherBars = (await listBars(user, STOP_COUNT + OTHER_BAR_COUNT)).slice(STOP_COUNT);
  const [jpeg] = await createPhotos(1, { width: 64, height: 64 });

  const steps = sample(stepArbitrary, { seed: SEED, numRuns: ACTION_COUNT, unbiased: true });
  const faults = sample(faultArbitrary, {
    seed: SEED + 1,
    numRuns: 2 * ACTION_COUNT,
    unbiased: true,
  });
  actions = steps.map((step, index) => createAction(step, index, otherBars));
  phone = new FaultyPhone({ user, jpeg, faults });
  await phone.restart();
  for (const [index, { interruption }] of steps.entries()) {
    if (interruption === 'restart') await phone.restart();
    if (interruption?.startsWith('go')) phone.isOnline = interruption === 'goOnline';
    await phone.perform(actions[index]);
  }
  await phone.drain();
});

afterAll(() => server.stop());

describe(`after ${ACTION_COUNT} actions on a faulty network (seed ${SEED})`, () => {
  test('every kind of fault has occurred, and the storage has not failed', () => {
    expect(Object.keys(phone.faultCounts).sort()).toEqual([...FAULTS].sort());
    expect(phone.storageErrors).toEqual([]);
  });

  test('each check-in has landed exactly once, or was shown as refused', async () => {
    const history = (await listAll('/me/check-ins')).filter((item) => !item.crawlId);
    const listTimes = (items) => items.map((item) => Date.parse(item.occurredAt)).sort();
    const accepted = listAccepted('checkIn');
    expect(listTimes(history)).toEqual(listTimes(accepted.map((action) => action.payload)));
    expect(accepted.length).toBeGreaterThan(listActions('checkIn').length / 2);
    expect(accepted.length).toBeLessThan(listActions('checkIn').length);
  });

  test('each photo has landed exactly once, and its file is gone', async () => {
    const captions = (await listAll(`/crawls/${crawl.id}/photos`)).map((photo) => photo.caption);
    expect(captions.sort()).toEqual(
      listActions('photo')
        .map(({ payload }) => payload.caption)
        .sort(),
    );
    expect(phone.files.getFileNames()).toEqual([]);
  });

  test('each hole has the score that was entered last', async () => {
    const { golf } = (await user.api.get(`/crawls/${crawl.id}/live`)).state;
    const toSipsByStop = (scores) =>
      Object.fromEntries(scores.map(({ stopId, sips }) => [stopId, sips]));
    expect(listActions('golfScore').filter(isRefused)).toEqual([]);
    expect(toSipsByStop(golf.rows[0].scores)).toEqual(
      toSipsByStop(listActions('golfScore').map((action) => action.payload)),
    );
  });

  test('exactly the challenges at stops without a check-in were shown as refused', () => {
    const expected = listActions('challenge').filter(
      ({ stopIndex }) => stopIndex >= VISITED_STOP_COUNT,
    );
    expect(listActions('challenge').filter(isRefused)).toEqual(expected);
  });

  test('the points were awarded once', async () => {
    const checkInCount = VISITED_STOP_COUNT + listAccepted('checkIn').length;
    const { pointsTotal } = await user.api.get('/me');
    expect(pointsTotal).toBe(10 * checkInCount + 15 * VISITED_STOP_COUNT);
  });
});
