import { useContext, useMemo, useSyncExternalStore } from 'react';
import { OfflineQueueContext } from '../context/OfflineQueueContext';

/** Re-renders only when the field `name` of the queue's snapshot changes. */
export function useQueueState(name) {
  const queue = useContext(OfflineQueueContext);
  return useSyncExternalStore(queue.subscribe, () => queue.getSnapshot()[name]);
}

/** The queue's actions, its unsent items, and the refusals that the user has not dismissed. */
export function useOfflineQueue() {
  const { submit, addPhoto, retry, remove, clear, flush } = useContext(OfflineQueueContext);
  const items = useQueueState('items');
  return useMemo(
    () => ({
      submit,
      addPhoto,
      retry,
      remove,
      clear,
      flush,
      pendingItems: items.filter((item) => item.status !== 'refused'),
      refusedItems: items.filter((item) => item.status === 'refused'),
    }),
    [submit, addPhoto, retry, remove, clear, flush, items],
  );
}

/**
 * The items of `kind` to draw over the server's data, oldest first. An item stays, with the status
 * 'sent', until the refreshed data holds it, so that it never blinks out in between.
 */
export function usePendingItems(kind, crawlId) {
  const { pendingItems } = useOfflineQueue();
  const sentItems = useQueueState('sentItems');
  return useMemo(
    () =>
      [...sentItems, ...pendingItems].filter(
        (item) => item.kind === kind && (!crawlId || item.payload.crawlId === crawlId),
      ),
    [sentItems, pendingItems, kind, crawlId],
  );
}
