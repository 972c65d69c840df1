import { randomUUID } from 'expo-crypto';
import { getErrorCode, getErrorMessage, isTransientError } from '../../api/client';
import { getServerTime } from '../../api/serverClock';
import { createLane } from './lane';
import { createQueueStore } from './queueStore';

const MAX_PHOTO_RETRIES = 3;
/** How long `submit` waits for the server before it reports the item as queued. */
export const SUBMIT_TIMEOUT_MS = 5_000;

/**
 * @typedef {object} QueueItem
 * @property {string} id Also the request's idempotency key.
 * @property {'checkIn' | 'golfScore' | 'challenge' | 'photo'} kind
 * @property {string} label Names the item to the user.
 * @property {object} payload The request's ids and body. A photo's has its `fileName`.
 * @property {'pending' | 'failed' | 'refused'} status Only a photo fails; it then waits for Retry.
 * @property {number} [failureCount] A photo's failed attempts while online.
 * @property {string} [message] Why the item was refused or failed.
 *
 * @typedef {{ status: 'sent', reply: object } | { status: 'queued' }
 *   | { status: 'refused', code: string, message: string }} SubmitOutcome
 */

const isPhoto = (item) => item.kind === 'photo';

/**
 * One user's writes that must survive a bad connection and a restart. Photos have a lane of their
 * own, so that they never hold up a check-in, a score or a challenge.
 *
 * @param {object} options
 * @param {(item: QueueItem, onProgress: (fraction: number) => void) => Promise<object>} options.send
 * @param {() => boolean} options.isOnline
 * @param {() => Promise<void>} options.refresh Reloads the server data that sent items changed.
 * @param {(error: Error) => void} options.onError Reports a failure of the device's storage.
 */
export function createOfflineQueue({ userId, storage, files, send, isOnline, refresh, onError }) {
  const store = createQueueStore(storage, userId);
  const listeners = new Set();
  /** The `submit` calls that are waiting for their outcome, by item id. */
  const waiters = new Map();
  let isActive = false;
  let snapshot = {
    items: [],
    /** Accepted by the server, with their `reply`, and not yet part of the refreshed data. */
    sentItems: [],
    awaitedIds: [],
    /** The photo that is being sent: `{ id, fraction }`. */
    upload: null,
  };

  function publish(changes) {
    snapshot = {
      ...snapshot,
      items: store.getItems(),
      awaitedIds: [...waiters.keys()],
      ...changes,
    };
    listeners.forEach((listener) => listener());
  }

  function settleWaiter(id, outcome) {
    waiters.get(id)?.(outcome);
    waiters.delete(id);
    publish();
  }

  function releaseWaiters() {
    [...waiters.keys()].forEach((id) => settleWaiter(id, { status: 'queued' }));
  }

  async function remove(item) {
    await store.remove(item.id);
    publish();
    if (isPhoto(item)) await files.remove(item.payload.fileName);
  }

  async function handleReply(item, reply) {
    await store.remove(item.id);
    publish({ sentItems: [...snapshot.sentItems, { ...item, status: 'sent', reply }] });
    settleWaiter(item.id, { status: 'sent', reply });
    if (isPhoto(item)) await files.remove(item.payload.fileName);
  }

  async function handleRefusal(item, error) {
    const message = getErrorMessage(error);
    if (waiters.has(item.id)) {
      // The screen that submitted the item shows the refusal, so the banner need not.
      settleWaiter(item.id, { status: 'refused', code: getErrorCode(error), message });
      await store.remove(item.id);
    } else {
      await store.patch(item.id, { status: 'refused', message });
    }
  }

  /** Returns true when the photo has used up its retries, which lets later photos go on. */
  async function countPhotoFailure(item, error) {
    const failureCount = (item.failureCount ?? 0) + 1;
    const status = failureCount > MAX_PHOTO_RETRIES ? 'failed' : 'pending';
    await store.patch(item.id, { failureCount, status, message: getErrorMessage(error) });
    return status === 'failed';
  }

  /** Returns true when the lane can go on to the next item. */
  async function handleError(item, error) {
    if (error.response?.status === 401) return false;
    if (error.response && !isTransientError(error)) {
      await handleRefusal(item, error);
      return true;
    }
    return isPhoto(item) && isOnline() && countPhotoFailure(item, error);
  }

  async function attempt(item) {
    const onProgress = (fraction) => publish({ upload: { id: item.id, fraction } });
    const result = await send(item, onProgress).then(
      (reply) => ({ reply }),
      (error) => ({ error }),
    );
    // A stopped queue writes nothing. The next one replays the item under the same key.
    if (!isActive) return false;
    try {
      if (result.error) return await handleError(item, result.error);
      await handleReply(item, result.reply);
      return true;
    } catch (storageError) {
      onError(storageError);
      return false;
    } finally {
      publish(isPhoto(item) ? { upload: null } : {});
    }
  }

  async function refreshAfterSending(isInLane) {
    const sentItems = snapshot.sentItems.filter(isInLane);
    if (sentItems.length === 0) return;
    await refresh();
    publish({ sentItems: snapshot.sentItems.filter((item) => !sentItems.includes(item)) });
  }

  function createLaneFor(isInLane, onIdle) {
    return createLane({
      getNextItem: () =>
        isActive && isOnline()
          ? store.getItems().find((item) => item.status === 'pending' && isInLane(item))
          : undefined,
      attempt,
      onIdle() {
        onIdle?.();
        refreshAfterSending(isInLane).catch(onError);
      },
    });
  }

  const actionLane = createLaneFor((item) => !isPhoto(item), releaseWaiters);
  const photoLane = createLaneFor(isPhoto);

  /** Sends what is waiting, without the delay that earlier failures built up. */
  function flush() {
    actionLane.run();
    photoLane.run();
  }

  async function add({ kind, label, payload }) {
    const occurredAt = payload.occurredAt ?? new Date(getServerTime()).toISOString();
    const id = randomUUID();
    await store.add({ id, kind, label, payload: { ...payload, occurredAt }, status: 'pending' });
    return id;
  }

  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async start() {
      isActive = true;
      await store.load();
      publish();
      flush();
    },
    stop() {
      isActive = false;
      actionLane.cancelRetry();
      photoLane.cancelRetry();
      releaseWaiters();
    },
    flush,

    /**
     * Stores a check-in, score or challenge, then sends it. Rejects only when it cannot be stored.
     * @returns {Promise<SubmitOutcome>}
     */
    async submit(action) {
      const id = await add(action);
      const outcome = new Promise((resolve) => waiters.set(id, resolve));
      const timer = setTimeout(() => settleWaiter(id, { status: 'queued' }), SUBMIT_TIMEOUT_MS);
      publish();
      actionLane.run();
      return outcome.finally(() => clearTimeout(timer));
    },

    /** Moves the JPEG at `uri` out of the purgeable cache, and uploads it in the background. */
    async addPhoto({ uri, ...payload }) {
      const fileName = await files.persist(uri);
      const label = payload.caption ? `Photo: ${payload.caption}` : 'Photo';
      await add({ kind: 'photo', label, payload: { ...payload, fileName } });
      publish();
      photoLane.run();
    },

    async retry(item) {
      await store.patch(item.id, { status: 'pending', failureCount: 0 });
      publish();
      photoLane.run();
    },
    remove,
    async clear() {
      await Promise.all(store.getItems().map(remove));
    },
  };
}
