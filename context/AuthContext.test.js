import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { loadSession } from '../services/sessionStore';
import { mockApi, networkError } from '../test/api';
import { renderHookWithProviders, TEST_USER } from '../test/render';
import { useAuth } from './AuthContext';

const useAuthAndCache = () => ({ ...useAuth(), queryClient: useQueryClient() });

test('signIn stores the session', async () => {
  const { result, services } = await renderHookWithProviders(useAuth, { user: null });
  await act(() => result.current.signIn({ token: 'abc', user: TEST_USER }));
  expect(result.current.user).toEqual(TEST_USER);
  expect(await loadSession(services)).toEqual({ token: 'abc', user: TEST_USER });
});

test('signOut revokes the session and forgets it, even with no signal', async () => {
  const api = mockApi({ 'DELETE /auth/session': networkError() });
  const { result, services } = await renderHookWithProviders(useAuth);
  await act(() => result.current.signOut());
  expect(api.getRequests('DELETE /auth/session')[0].headers.Authorization).toBe(
    'Bearer test-token',
  );
  expect(result.current.user).toBeNull();
  expect(await loadSession(services)).toBeNull();
});

test("the next user sees none of the previous user's cached data", async () => {
  const { result } = await renderHookWithProviders(useAuthAndCache);
  result.current.queryClient.setQueryData(['crawls'], ['Friday']);
  await act(() => result.current.signIn({ token: 'b', user: { ...TEST_USER, id: 'user-b' } }));
  expect(result.current.queryClient.getQueryData(['crawls'])).toBeUndefined();
});

test('a profile that arrives after sign-out is not stored', async () => {
  const { result, services } = await renderHookWithProviders(useAuth);
  const { updateUser, signOut } = result.current;
  await act(signOut);
  await act(async () => updateUser(TEST_USER));
  expect(await services.storage.getItem('session.user')).toBeNull();
});
