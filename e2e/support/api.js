const { randomBytes } = require('node:crypto');

const HELSINKI = { lat: 60.1699, lon: 24.9445 };
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** A client whose methods resolve to the reply's body, and throw with `status` and `code`. */
function createApiClient(token) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(process.env.E2E_API_URL + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const reply = response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
    if (!response.ok) {
      const error = new Error(`${method} ${path} answered ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, code: reply.code });
    }
    return reply;
  }
  return {
    get: (path, query) => request('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => request('POST', path, body),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
  };
}

/** The test login `username`, created if new: the user's profile with their `token` and `api`. */
async function signIn(username) {
  const { token, user } = await createApiClient().post('/dev/sessions', { username });
  return { ...user, token, api: createApiClient(token) };
}

/** A new user with a unique username, so that tests never share data. */
async function createUser(displayName = 'Alex', profile = {}) {
  const prefix =
    displayName
      .toLowerCase()
      .replace(/[^a-z]/g, '')
      .slice(0, 10) || 'user';
  const user = await signIn(`${prefix}_${randomBytes(4).readUInt32BE() % 1e8}`);
  const avatarColor = displayName.codePointAt(0) % 8;
  return { ...user, ...(await user.api.patch('/me', { displayName, avatarColor, ...profile })) };
}

async function createFriendship(requester, addressee) {
  const { id } = await requester.api.post('/friendships', { username: addressee.username });
  await addressee.api.post(`/friendships/${id}/accept`);
}

/** The `count` bars nearest to the centre of Helsinki. */
async function listBars(user, count) {
  const { items } = await user.api.get('/bars', { ...HELSINKI, radius: 2000 });
  return items.slice(0, count);
}

/** The point `distanceM` north of `point`. */
function offsetNorth({ lat, lon }, distanceM) {
  return { lat: lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE, lon };
}

/**
 * Takes a new crawl as far as `state`: draft, upcoming or live. In a race the members are dealt
 * into `teams` in turn. `stops` holds further fields for each stop, such as `{ par: 4 }`.
 */
async function createCrawl(organiser, { state = 'live', members = [], ...input } = {}) {
  const { stopCount = input.stops?.length ?? 3, bars, stops, ...fields } = input;
  const stopBars = bars ?? (await listBars(organiser, stopCount));
  const { id } = await organiser.api.post('/crawls', {
    title: 'Friday in Kluuvi',
    mode: 'plain',
    ...fields,
    stops: stopBars.map((bar, index) => ({ barId: bar.id, ...stops?.[index] })),
  });
  if (state !== 'draft') {
    const { joinCode, teams } = await organiser.api.post(`/crawls/${id}/publish`);
    for (const [index, member] of members.entries()) {
      await member.api.post('/crawls/join', { joinCode, teamId: teams[index % teams.length]?.id });
    }
  }
  if (state === 'live') await organiser.api.post(`/crawls/${id}/start`);
  return { ...(await organiser.api.get(`/crawls/${id}`)), bars: stopBars };
}

function checkIn(user, { id: barId, lat, lon }, fields) {
  return user.api.post('/check-ins', { barId, lat, lon, accuracyM: 10, ...fields });
}

/** The six-digit code in the newest email to `address`. */
async function readEmailCode(address) {
  const { items } = await createApiClient().get('/dev/mail', { to: address });
  return /\b\d{6}\b/.exec(items[0].text)[0];
}

module.exports = {
  HELSINKI,
  checkIn,
  createApiClient,
  createCrawl,
  createFriendship,
  createUser,
  listBars,
  offsetNorth,
  readEmailCode,
  signIn,
};
