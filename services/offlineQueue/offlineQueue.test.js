import { setClockOffset } from '../../api/serverClock';
import { apiError, mockApi, networkError } from '../../test/api';
import { CHECK_IN, createTestPhone, GOLF_SCORE, ROUTES } from '../../test/queue';
import { SUBMIT_TIMEOUT_MS } from './offlineQueue';

const COOLDOWN = apiError(409, 'cooldown', 'You checked in here 10 minutes ago.');
const getKeys = (requests) => requests.map((request) => request.headers['Idempotency-Key']);

let api;
let phone;
let queue;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T20:00:00Z') });
  api = mockApi({ [ROUTES.checkIn]: { points: 10 }, [ROUTES.golfScore]: '' });
  phone = createTestPhone();
  queue = await phone.startQueue();
});

afterEach(() => jest.useRealTimers());

test('online, an item is sent at once and the reply is returned', async () => {
  expect(await queue.submit(CHECK_IN)).toEqual({ status: 'sent', reply: { points: 10 } });
  expect(queue.getSnapshot().items).toEqual([]);
});

test('an item is stored before its request is sent', async () => {
  let storedAtSend;
  mockApi({
    [ROUTES.checkIn]: async () => (storedAtSend = await phone.storage.getItem('offlineQueue.v1.a')),
  });
  await queue.submit(CHECK_IN);
  expect(JSON.parse(storedAtSend)).toMatchObject([{ kind: 'checkIn' }]);
});

test('an item that cannot be stored is not sent, and submit rejects', async () => {
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(queue.submit(CHECK_IN)).rejects.toThrow('disk full');
  expect(api.getRequests(ROUTES.checkIn)).toEqual([]);
});

test('occurredAt is the time of the tap on the server clock, not the time of the replay', async () => {
  setClockOffset(-90_000);
  phone.isOnline = false;
  expect(await queue.submit(CHECK_IN)).toEqual({ status: 'queued' });
  await jest.advanceTimersByTimeAsync(3_600_000);
  await phone.reconnect();
  expect(api.getRequests(ROUTES.checkIn)[0].body.occurredAt).toBe('2027-01-10T19:58:30.000Z');
});

test.each([
  ['no reply', networkError()],
  ['408', apiError(408, 'timeout', 'Try again.')],
  ['429', apiError(429, 'rate_limited', 'Slow down.')],
  ['503', apiError(503, 'unavailable', 'Try again.')],
])('%s keeps the item queued, and the replay has the same key', async (_name, failure) => {
  mockApi({ [ROUTES.checkIn]: failure });
  expect(await queue.submit(CHECK_IN)).toEqual({ status: 'queued' });
  mockApi({ [ROUTES.checkIn]: {} });
  await jest.advanceTimersByTimeAsync(2_000);

  const [firstKey, ...laterKeys] = getKeys(api.getRequests(ROUTES.checkIn));
  expect(laterKeys).toEqual([firstKey]);
  expect(queue.getSnapshot().items).toEqual([]);
});

test('online with a request that never returns, the item is reported as queued', async () => {
  mockApi({ [ROUTES.checkIn]: () => new Promise(() => {}) });
  const outcome = queue.submit(CHECK_IN);
  await jest.advanceTimersByTimeAsync(SUBMIT_TIMEOUT_MS);
  expect(await outcome).toEqual({ status: 'queued' });
});

test('retries back off to one every 30 seconds', async () => {
  mockApi({ [ROUTES.checkIn]: networkError() });
  await queue.submit(CHECK_IN);
  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 30 + 30) * 1000);
  expect(api.getRequests(ROUTES.checkIn)).toHaveLength(7);
});

test('an immediate refusal goes to the caller and leaves nothing behind', async () => {
  mockApi({ [ROUTES.checkIn]: COOLDOWN });
  expect(await queue.submit(CHECK_IN)).toEqual({ status: 'refused', ...COOLDOWN.data });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queue.getSnapshot().items).toEqual([]);
  expect(api.getRequests(ROUTES.checkIn)).toHaveLength(1);
});

test('a refused replay shows its message until dismissed, and later items go on', async () => {
  mockApi({ [ROUTES.checkIn]: COOLDOWN });
  phone.isOnline = false;
  await queue.submit(CHECK_IN);
  await queue.submit(GOLF_SCORE);
  await phone.reconnect();
  expect(api.getRequests(ROUTES.golfScore)).toHaveLength(1);

  queue = await phone.startQueue();
  const { items } = queue.getSnapshot();
  expect(items).toMatchObject([{ status: 'refused', message: COOLDOWN.data.message }]);
  await queue.remove(items[0]);
  expect(queue.getSnapshot().items).toEqual([]);
  expect(api.getRequests(ROUTES.checkIn)).toHaveLength(1);
});

test('a later item waits behind one that is still queued', async () => {
  mockApi({ [ROUTES.checkIn]: networkError() });
  await queue.submit(CHECK_IN);
  expect(await queue.submit(GOLF_SCORE)).toEqual({ status: 'queued' });
  expect(api.getRequests(ROUTES.golfScore)).toEqual([]);
});

test('items survive a restart and replay in order', async () => {
  phone.isOnline = false;
  for (const sips of [4, 2, 3]) {
    await queue.submit({ ...GOLF_SCORE, payload: { ...GOLF_SCORE.payload, sips } });
  }
  await phone.startQueue();
  await phone.reconnect();
  expect(api.getRequests(ROUTES.golfScore).map(({ body }) => body.sips)).toEqual([4, 2, 3]);
});

test('a 401 keeps the queue for the next sign-in', async () => {
  mockApi({ [ROUTES.checkIn]: apiError(401, 'unauthorized', 'Sign in again.') });
  expect(await queue.submit(CHECK_IN)).toEqual({ status: 'queued' });
  mockApi({ [ROUTES.checkIn]: {} });
  await phone.startQueue({ token: 'new-token' });
  expect(api.getRequests(ROUTES.checkIn)[1].headers.Authorization).toBe('Bearer new-token');
});

test('A queues, signs out and B signs in: nothing is sent as B', async () => {
  phone.isOnline = false;
  await queue.submit(CHECK_IN);
  const queueOfB = await phone.startQueue({ userId: 'b', token: 'token-b' });
  await phone.reconnect();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(queueOfB.getSnapshot().items).toEqual([]);
  expect(api.getRequests(ROUTES.checkIn)).toEqual([]);

  await phone.startQueue();
  expect(api.getRequests(ROUTES.checkIn)[0].headers.Authorization).toBe('Bearer token-a');
});

test('a sent item stays visible until the refreshed data has arrived', async () => {
  let finishRefresh;
  phone.refresh.mockReturnValue(new Promise((resolve) => (finishRefresh = resolve)));
  await queue.submit(GOLF_SCORE);
  await jest.advanceTimersByTimeAsync(0);
  expect(queue.getSnapshot().sentItems).toMatchObject([{ kind: 'golfScore' }]);
  finishRefresh();
  await jest.advanceTimersByTimeAsync(0);
  expect(queue.getSnapshot().sentItems).toEqual([]);
});

test('a failed read of the storage never overwrites the stored items', async () => {
  phone.isOnline = false;
  await queue.submit(CHECK_IN);
  jest.spyOn(phone.storage, 'getItem').mockRejectedValueOnce(new Error('database locked'));
  await expect(phone.startQueue()).rejects.toThrow('database locked');
  await phone.queue.submit(GOLF_SCORE);
  expect(phone.queue.getSnapshot().items).toMatchObject([
    { kind: 'checkIn' },
    { kind: 'golfScore' },
  ]);
});
