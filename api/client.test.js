import { apiError, mockApi, networkError } from '../test/api';
import { apiClient, getErrorMessage, getServerUrl, setApiSession } from './client';
import { getClockOffset } from './serverClock';

const UNAUTHORIZED = apiError(401, 'unauthorized', 'Sign in again.');

/** Answers after `durationMs`, with the server's clock `offsetMs` ahead halfway through. */
function requestWithServerTime({ offsetMs, durationMs }) {
  jest.useFakeTimers();
  async function adapter(config) {
    const serverTime = Date.now() + durationMs / 2 + offsetMs;
    jest.advanceTimersByTime(durationMs);
    return { status: 200, headers: { 'x-server-time': String(serverTime) }, config };
  }
  return apiClient.get('/me', { adapter });
}

afterEach(() => {
  setApiSession(null);
  jest.useRealTimers();
});

test('a request carries the bearer token', async () => {
  const api = mockApi({ 'GET /me': {} });
  setApiSession({ token: 'abc' });
  await apiClient.get('/me');
  expect(api.getRequests('GET /me')[0].headers.Authorization).toBe('Bearer abc');
});

test('a 401 ends the session', async () => {
  mockApi({ 'GET /me': UNAUTHORIZED });
  const onUnauthorized = jest.fn();
  setApiSession({ token: 'abc', onUnauthorized });
  await expect(apiClient.get('/me')).rejects.toThrow('Sign in again.');
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('a late 401 for an earlier token leaves the new session alone', async () => {
  mockApi({ 'GET /me': UNAUTHORIZED });
  const onUnauthorized = jest.fn();
  setApiSession({ token: 'old', onUnauthorized });
  const request = apiClient.get('/me');
  setApiSession({ token: 'new', onUnauthorized });
  await expect(request).rejects.toThrow();
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('the clock offset allows for the round trip', async () => {
  await requestWithServerTime({ offsetMs: 90_000, durationMs: 400 });
  expect(getClockOffset()).toBe(90_000);
});

test('a slow reply does not change the clock offset', async () => {
  await requestWithServerTime({ offsetMs: 90_000, durationMs: 10_000 });
  expect(getClockOffset()).toBe(0);
});

test.each([
  ['no reply', networkError(), /^Needs a connection/],
  ['a refusal', apiError(409, 'cooldown', 'Wait 20 minutes.'), /^Wait 20 minutes\.$/],
  ["a proxy's error without a code", apiError(502), /^Something went wrong/],
])('the message for %s is fit for users', async (_name, reply, expectedMessage) => {
  mockApi({ 'GET /me': reply });
  await expect(apiClient.get('/me')).rejects.toThrow(expectedMessage);
});

test("a programming error's text is never shown", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
});

test('getServerUrl makes a path absolute', () => {
  expect(getServerUrl('/privacy')).toBe('https://api.hopline.test/privacy');
});
