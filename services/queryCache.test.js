import { onlineManager } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { apiClient, setApiSession } from '../api/client';
import { crawlKeys } from '../hooks/useCrawls';
import { mockApi, networkError } from '../test/api';
import { createMemoryStorage } from '../test/storage';
import {
  createPersistOptions,
  createQueryClient,
  MAX_CACHE_LENGTH,
  QUERY_CACHE_KEY,
} from './queryCache';

let storage;
let queryClient;

async function restartAs(userId) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage, 'a') });
  const restoredClient = createQueryClient();
  const options = createPersistOptions(storage, userId);
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient;
}

beforeEach(() => {
  storage = createMemoryStorage();
  queryClient = createQueryClient();
  onlineManager.setOnline(false);
});

test('data survives a restart with its age', async () => {
  queryClient.setQueryData(['bars'], ['Kaisla'], { updatedAt: 1234 });
  const state = (await restartAs('a')).getQueryState(['bars']);
  expect(state).toMatchObject({ data: ['Kaisla'], dataUpdatedAt: 1234 });
});

test('data survives a failed refetch, whose token is not stored', async () => {
  mockApi({ 'GET /bars': networkError() });
  setApiSession({ token: 'secret-token' });
  queryClient.setQueryData(['bars'], ['Kaisla']);
  await queryClient.prefetchQuery({ queryKey: ['bars'], queryFn: () => apiClient.get('/bars') });

  expect((await restartAs('a')).getQueryData(['bars'])).toEqual(['Kaisla']);
  expect(await storage.getItem(QUERY_CACHE_KEY)).not.toContain('secret-token');
});

test("another user's cache is discarded", async () => {
  queryClient.setQueryData(['crawls'], ['Friday']);
  expect((await restartAs('b')).getQueryData(['crawls'])).toBeUndefined();
});

test('a query can opt out', async () => {
  await queryClient.prefetchQuery({ queryKey: ['me'], queryFn: () => 1, meta: { persist: false } });
  expect((await restartAs('a')).getQueryData(['me'])).toBeUndefined();
});

test('over the size bound, the oldest queries are left out', async () => {
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  [1, 2, 3].forEach((updatedAt) => queryClient.setQueryData([updatedAt], largeData, { updatedAt }));
  const restoredQueries = (await restartAs('a')).getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([[3], [2]]);
});

test('an older crawl is kept ahead of newer bars', async () => {
  const largeData = ['x'.repeat(MAX_CACHE_LENGTH * 0.6)];
  queryClient.setQueryData(crawlKeys.detail('c1'), largeData, { updatedAt: 1 });
  queryClient.setQueryData(['bars'], largeData, { updatedAt: 2 });
  const restoredQueries = (await restartAs('a')).getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([crawlKeys.detail('c1')]);
});

test('one oversized query does not push out the others', async () => {
  queryClient.setQueryData(['live'], 'crawl', { updatedAt: 1 });
  queryClient.setQueryData(['bars'], 'x'.repeat(MAX_CACHE_LENGTH), { updatedAt: 2 });
  expect((await restartAs('a')).getQueryData(['live'])).toBe('crawl');
  expect((await storage.getItem(QUERY_CACHE_KEY)).length).toBeLessThan(MAX_CACHE_LENGTH);
});

test('offline, a mutation fails at once and never fires later', async () => {
  const api = mockApi({ 'POST /crawls/1/start': networkError() });
  const mutationFn = () => apiClient.post('/crawls/1/start');
  const mutation = queryClient.getMutationCache().build(queryClient, { mutationFn });
  await expect(mutation.execute()).rejects.toThrow('Needs a connection');

  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();
  expect(api.getRequests('POST /crawls/1/start')).toHaveLength(1);
});
