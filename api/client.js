import { create, isAxiosError } from 'axios';
import { setClockOffset } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;
// A slower reply may have been stamped long before it arrived, so it says little about the clock.
const MAX_CLOCK_SAMPLE_DURATION_MS = 3_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

let session = null;

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** The absolute URL of `path` on the server, for links that open outside the app. */
export function getServerUrl(path) {
  return apiClient.getUri({ url: path });
}

/** @param {{ token: string, onUnauthorized: () => void } | null} nextSession */
export function setApiSession(nextSession) {
  session = nextSession;
}

export function createAuthorizationHeader(token) {
  return { Authorization: `Bearer ${token}` };
}

/** True when no reply arrived: the device is offline, the server is down or the request timed out. */
export function isConnectionError(error) {
  return isAxiosError(error) && !error.response;
}

/** True when the same request may succeed later: no reply, 408, 429 or 5xx. */
export function isTransientError(error) {
  const status = error.response?.status;
  return isConnectionError(error) || status === 408 || status === 429 || status >= 500;
}

/** The server's error code, or undefined when `error` is not a server refusal. */
export function getErrorCode(error) {
  return error?.response?.data?.code;
}

/** The text to show the user for any error. It never exposes a technical message. */
export function getErrorMessage(error) {
  if (isConnectionError(error)) {
    return 'Needs a connection. Check your signal and try again.';
  }
  if (getErrorCode(error)) {
    return error.response.data.message;
  }
  return 'Something went wrong. Please try again.';
}

function prepareRequest(config) {
  if (session) {
    config.headers.set(createAuthorizationHeader(session.token), false);
  }
  return { ...config, sentAt: Date.now() };
}

function sampleServerClock({ headers, config }) {
  const serverTime = Number(headers['x-server-time']);
  const receivedAt = Date.now();
  if (serverTime > 0 && receivedAt - config.sentAt <= MAX_CLOCK_SAMPLE_DURATION_MS) {
    setClockOffset(Math.round(serverTime - (config.sentAt + receivedAt) / 2));
  }
}

function isCurrentSession(config) {
  return (
    session !== null &&
    config.headers.Authorization === createAuthorizationHeader(session.token).Authorization
  );
}

apiClient.interceptors.request.use(prepareRequest, null, { synchronous: true });

apiClient.interceptors.response.use(
  (response) => {
    sampleServerClock(response);
    return response;
  },
  (error) => {
    if (error.response) {
      sampleServerClock(error.response);
      // A late 401 for an earlier token must not end the session that replaced it.
      if (error.response.status === 401 && isCurrentSession(error.config)) {
        session.onUnauthorized();
      }
    }
    // Screens show `message` as it is, so it must never be axios's technical text.
    error.message = getErrorMessage(error);
    throw error;
  },
);
