// The version is part of the key, so an app never overwrites a format that it cannot read.
const KEY_PREFIX = 'offlineQueue.v1';

/** One user's queue items in `storage`. A change shows in memory only once it has been written. */
export function createQueueStore(storage, userId) {
  const key = `${KEY_PREFIX}.${userId}`;
  let items = null;
  let lastOperation = Promise.resolve();

  /** Runs `operation` after all earlier ones, with the items loaded. */
  function runInOrder(operation) {
    const result = lastOperation.then(async () => {
      items ??= JSON.parse((await storage.getItem(key)) ?? '[]');
      await operation();
    });
    // The caller gets the failure through `result`; later operations still run.
    lastOperation = result.catch(() => {});
    return result;
  }

  function update(getNextItems) {
    return runInOrder(async () => {
      const nextItems = getNextItems();
      await (nextItems.length > 0
        ? storage.setItem(key, JSON.stringify(nextItems))
        : storage.removeItem(key));
      items = nextItems;
    });
  }

  return {
    getItems: () => items ?? [],
    load: () => runInOrder(() => {}),
    add: (item) => update(() => [...items, item]),
    remove: (id) => update(() => items.filter((item) => item.id !== id)),
    patch: (id, changes) =>
      update(() => items.map((item) => (item.id === id ? { ...item, ...changes } : item))),
  };
}
