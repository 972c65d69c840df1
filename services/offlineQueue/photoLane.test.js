import { apiError, mockApi, networkError } from '../../test/api';
import { CHECK_IN, createTestPhone, ROUTES } from '../../test/queue';

const PHOTO = { crawlId: 'crawl-1', uri: 'file:///cache/resized.jpg', caption: 'Hole in one' };
const ONE_HOUR_MS = 3_600_000;

let api;
let phone;
let queue;

beforeEach(async () => {
  jest.useFakeTimers();
  api = mockApi({ [ROUTES.checkIn]: {}, [ROUTES.photo]: { id: 'photo-1' } });
  phone = createTestPhone();
  queue = await phone.startQueue();
});

afterEach(() => jest.useRealTimers());

test('a queued photo is kept by file name, which is removed after the upload', async () => {
  phone.isOnline = false;
  await queue.addPhoto(PHOTO);
  expect(await phone.storage.getItem('offlineQueue.v1.a')).not.toContain('file://');
  expect(phone.files.getFileNames()).toHaveLength(1);

  await phone.reconnect();
  expect(api.getRequests(ROUTES.photo)[0].body.get('caption')).toBe('Hole in one');
  expect(phone.files.getFileNames()).toEqual([]);
});

test('a slow photo does not hold up a check-in', async () => {
  mockApi({ [ROUTES.photo]: () => new Promise(() => {}) });
  await queue.addPhoto(PHOTO);
  expect(await queue.submit(CHECK_IN)).toMatchObject({ status: 'sent' });
});

test('a failing photo is retried 3 times, then waits for Retry', async () => {
  mockApi({ [ROUTES.photo]: apiError(503, 'unavailable', 'Photos are unavailable.') });
  await queue.addPhoto(PHOTO);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  const [item] = queue.getSnapshot().items;
  expect(item).toMatchObject({ status: 'failed', message: 'Photos are unavailable.' });
  expect(api.getRequests(ROUTES.photo)).toHaveLength(4);

  mockApi({ [ROUTES.photo]: { id: 'photo-1' } });
  await queue.retry(item);
  await jest.advanceTimersByTimeAsync(0);
  expect(queue.getSnapshot().items).toEqual([]);
});

test('a failed photo lets the next one go on', async () => {
  mockApi({ [ROUTES.photo]: ({ body }) => (body.get('caption') ? networkError() : {}) });
  await queue.addPhoto(PHOTO);
  await queue.addPhoto({ ...PHOTO, caption: '' });
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(queue.getSnapshot().items).toMatchObject([{ label: 'Photo: Hole in one' }]);
});

test('time offline uses none of the retries', async () => {
  mockApi({
    [ROUTES.photo]: () => {
      phone.isOnline = false;
      return networkError();
    },
  });
  await queue.addPhoto(PHOTO);
  for (let outageCount = 0; outageCount < 6; outageCount++) {
    await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
    await phone.reconnect();
  }
  expect(queue.getSnapshot().items).toMatchObject([{ status: 'pending' }]);
});

test('a refused photo is not retried', async () => {
  mockApi({ [ROUTES.photo]: apiError(413, 'too_large', 'That photo is over 10 MB.') });
  await queue.addPhoto(PHOTO);
  await jest.advanceTimersByTimeAsync(ONE_HOUR_MS);
  expect(queue.getSnapshot().items).toMatchObject([{ status: 'refused' }]);
  expect(api.getRequests(ROUTES.photo)).toHaveLength(1);
});

test('clear removes the items and their files', async () => {
  phone.isOnline = false;
  await queue.addPhoto(PHOTO);
  await queue.submit(CHECK_IN);
  await queue.clear();
  expect(await phone.storage.getItem('offlineQueue.v1.a')).toBeNull();
  expect(phone.files.getFileNames()).toEqual([]);
});
