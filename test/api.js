import { AxiosError } from 'axios';
import { apiClient } from '../api/client';

class ErrorReply {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

let routes = {};
let requests = [];

/** A reply with the server's error body. */
export function apiError(status, code, message) {
  return new ErrorReply(status, { code, message });
}

/** No reply at all, as when the phone has no signal. */
export function networkError() {
  return new ErrorReply(null, null);
}

/** Returns the path parameters when `request` matches a route such as 'GET /crawls/:id'. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

function findReply(request) {
  const exactRoute = `${request.method} ${request.path}`;
  const route =
    exactRoute in routes ? exactRoute : Object.keys(routes).find((key) => matchRoute(key, request));
  if (!route) {
    return apiError(404, 'not_mocked', `mockApi has no route for ${exactRoute}`);
  }
  const reply = routes[route];
  return typeof reply === 'function'
    ? reply({ ...request, params: matchRoute(route, request) })
    : reply;
}

async function answerRequest(config) {
  const request = {
    method: config.method.toUpperCase(),
    path: config.url,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    headers: config.headers.toJSON(),
  };
  requests.push(request);
  const reply = await findReply(request);
  if (!(reply instanceof ErrorReply)) {
    return { status: 200, data: reply, headers: {}, config };
  }
  if (reply.status === null) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const response = { ...reply, headers: {}, config };
  throw new AxiosError(`Status ${reply.status}`, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
}

/**
 * Answers the app's requests until the test ends. A key is a route such as 'GET /crawls/:id'. A
 * value is the reply, or a function from `{ params, query, body, headers }` to it. A later call
 * adds or replaces routes. Any other request gets a 404.
 */
export function mockApi(newRoutes) {
  routes = { ...routes, ...newRoutes };
  return { getRequests: (route) => requests.filter((request) => matchRoute(route, request)) };
}

export function resetApi() {
  routes = {};
  requests = [];
  apiClient.defaults.adapter = answerRequest;
}
