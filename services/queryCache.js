import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isTransientError } from '../api/client';

export const QUERY_CACHE_KEY = 'queryCache';
// Android reads at most about 2 MB from one entry, and a character takes up to 3 bytes there.
export const MAX_CACHE_LENGTH = 600_000;
const MAX_CACHE_AGE_MS = 7 * 24 * 60 * 60 * 1000;
// Raise it when a cached reply changes shape, so that an updated app discards the old cache.
const CACHE_VERSION = 1;

function shouldRetry(failureCount, error) {
  return failureCount < 1 && onlineManager.isOnline() && isTransientError(error);
}

/**
 * Nothing pauses while offline: a query keeps its cached data and reports the error, and a
 * mutation fails at once instead of firing later. Writes that may wait use the offline queue.
 */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        gcTime: MAX_CACHE_AGE_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Crawls come first, so that browsing bars never evicts the night's plan. Then the newest. */
function compareByPriority(a, b) {
  const isCrawl = (query) => query.queryKey[0] === 'crawls';
  return isCrawl(b) - isCrawl(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

// Every poll saves the cache, and most of its data is unchanged since the last time.
const dataLengths = new WeakMap();

function measureData(data) {
  const length = dataLengths.get(data) ?? JSON.stringify(data).length;
  if (data instanceof Object) dataLengths.set(data, length);
  return length;
}

/** Serializes the queries that fit in MAX_CACHE_LENGTH characters. */
function serializeBoundedCache(persistedClient) {
  const serialize = (queries) =>
    JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });

  const keptQueries = [];
  let length = serialize([]).length;
  for (const query of [...persistedClient.clientState.queries].sort(compareByPriority)) {
    // A failed refetch is stored as its last good data. Its error holds the bearer token.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const queryWithoutData = { ...query, state: { ...state, data: null } };
    const queryLength = JSON.stringify(queryWithoutData).length + measureData(state.data);
    if (length + queryLength <= MAX_CACHE_LENGTH) {
      keptQueries.push({ ...query, state });
      length += queryLength;
    }
  }
  return serialize(keptQueries);
}

function shouldPersistQuery(query) {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/** A cache that was written for another `userId` is discarded on restore. */
export function createPersistOptions(storage, userId) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_KEY,
      serialize: serializeBoundedCache,
    }),
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}

/** After `discard`, the cache is empty, and a write that was still throttled is dropped. */
export function createUserCache(storage, userId) {
  const queryClient = createQueryClient();
  let isDiscarded = false;
  const guardedStorage = {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => (isDiscarded ? undefined : storage.setItem(key, value)),
    removeItem: (key) => storage.removeItem(key),
  };
  return {
    queryClient,
    persistOptions: createPersistOptions(guardedStorage, userId),
    discard() {
      isDiscarded = true;
      queryClient.clear();
    },
  };
}
