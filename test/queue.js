import { createItemSender } from '../api/queueItems';
import { createOfflineQueue } from '../services/offlineQueue/offlineQueue';
import { createMemoryFiles, createMemoryStorage } from './storage';

export const ROUTES = {
  checkIn: 'POST /check-ins',
  golfScore: 'PUT /crawls/:crawlId/stops/:stopId/golf-score',
  photo: 'POST /crawls/:crawlId/photos',
};

export const CHECK_IN = {
  kind: 'checkIn',
  label: 'Check-in at Kaisla',
  payload: { barId: 'n-1', lat: 60.17, lon: 24.94, accuracyM: 10 },
};

export const GOLF_SCORE = {
  kind: 'golfScore',
  label: 'Score for hole 1',
  payload: { crawlId: 'crawl-1', stopId: 'stop-1', sips: 3 },
};

/** The storage and files that outlive a queue. For tests that run on fake timers. */
export function createTestPhone() {
  const phone = {
    storage: createMemoryStorage(),
    files: createMemoryFiles(),
    isOnline: true,
    refresh: jest.fn(),
    queue: null,

    /** Replaces the running queue, as a restart or a sign-in does. */
    async startQueue({ userId = 'a', token = 'token-a' } = {}) {
      const { storage, files, refresh } = phone;
      phone.queue?.stop();
      phone.queue = createOfflineQueue({
        userId,
        storage,
        files,
        refresh,
        send: createItemSender({ token, files }),
        isOnline: () => phone.isOnline,
        onError(error) {
          throw error;
        },
      });
      await phone.queue.start();
      await jest.advanceTimersByTimeAsync(0);
      return phone.queue;
    },

    async reconnect() {
      phone.isOnline = true;
      phone.queue.flush();
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  return phone;
}
