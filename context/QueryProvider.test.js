import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { getClockOffset, setClockOffset } from '../api/serverClock';
import { QUERY_CACHE_KEY } from '../services/queryCache';
import { renderHookWithProviders } from '../test/render';
import { useAuth } from './AuthContext';

const useAuthAndCache = () => ({ ...useAuth(), queryClient: useQueryClient() });
const finishThrottledWrites = () => act(() => jest.advanceTimersByTimeAsync(5_000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the cache survives an unmount, and is there on the first render', async () => {
  const { result, services, unmount } = await renderHookWithProviders(useAuthAndCache);
  result.current.queryClient.setQueryData(['crawls'], ['Friday']);
  await finishThrottledWrites();
  unmount();
  await finishThrottledWrites();

  const renderedData = [];
  await renderHookWithProviders(
    () => renderedData.push(useQueryClient().getQueryData(['crawls'])),
    {
      services: { storage: services.storage },
    },
  );
  expect(renderedData[0]).toEqual(['Friday']);
});

test('sign-out leaves nothing in storage, not even from a write that was still throttled', async () => {
  const { result, services } = await renderHookWithProviders(useAuthAndCache);
  result.current.queryClient.setQueryData(['crawls'], ['Friday']);
  await act(() => jest.advanceTimersByTimeAsync(10));
  result.current.queryClient.setQueryData(['crawls'], ['Friday', 'Saturday']);
  await act(() => result.current.signOut());
  await finishThrottledWrites();
  expect(await services.storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

test('the server clock offset survives a restart', async () => {
  const { services, unmount } = await renderHookWithProviders(useAuth);
  setClockOffset(90_000);
  unmount();
  setClockOffset(0);
  await renderHookWithProviders(useAuth, { services: { storage: services.storage } });
  expect(getClockOffset()).toBe(90_000);
});
