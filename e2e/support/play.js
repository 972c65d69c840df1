const { HELSINKI, checkIn, createCrawl, createUser, listBars } = require('./api');

const MS_PER_MINUTE = 60_000;
const MAX_STOP_MINUTES = 120;

const createUsers = (...displayNames) => Promise.all(displayNames.map((name) => createUser(name)));

/** `count` bars of central Helsinki with no known hours, so that no stop is ever closed. */
async function listAlwaysUsableBars(user, count) {
  const bars = (await listBars(user, 200)).filter((bar) => bar.openStatus === 'unknown');
  const stride = Math.min(4, Math.floor(bars.length / count));
  const barIds = bars
    .filter((_, index) => index % stride === 0)
    .slice(0, count)
    .map(({ id }) => id);
  const route = await user.api.post('/routes', { barIds, shorten: true });
  return route.barIds.map((barId) => bars.find(({ id }) => id === barId));
}

/** Finds a bar that is closed after `stopCount` stops of MAX_STOP_MINUTES, at any time of day. */
async function findClosedBar(user) {
  const bars = await listBars(user, Infinity);
  for (const stopCount of [1, 2, 3, 4]) {
    const usableIds = new Set();
    for (const offsetMinutes of [0, 20, 40]) {
      const minutes = stopCount * MAX_STOP_MINUTES + offsetMinutes;
      const openAt = new Date(Date.now() + minutes * MS_PER_MINUTE).toISOString();
      const { items } = await user.api.get('/bars', { ...HELSINKI, radius: 2000, openAt });
      items.forEach(({ id }) => usableIds.add(id));
    }
    const closedBar = bars.find(({ id }) => !usableIds.has(id));
    if (closedBar) return { closedBar, stopCount };
  }
  throw new Error('No bar in central Helsinki is closed in the next 8 hours.');
}

/** A live crawl whose organiser reached stop 1 late, and whose last bar will be closed. */
async function createLateCrawl(organiser) {
  const { closedBar, stopCount } = await findClosedBar(organiser);
  const bars = [...(await listAlwaysUsableBars(organiser, stopCount)), closedBar];
  const stops = bars.map(() => ({ minutes: MAX_STOP_MINUTES }));
  const startAt = new Date(Date.now() - 25 * MS_PER_MINUTE).toISOString();
  const crawl = await createCrawl(organiser, { bars, stops, startAt });
  await checkIn(organiser, bars[0]);
  return crawl;
}

async function checkInAtEach(user, bars) {
  for (const bar of bars) await checkIn(user, bar);
}

async function saveGolfScores(user, crawl, sipsByHole) {
  for (const [index, sips] of sipsByHole.entries()) {
    await user.api.put(`/crawls/${crawl.id}/stops/${crawl.stops[index].id}/golf-score`, { sips });
  }
}

/** Opens the app, which goes straight to the user's live crawl. */
async function openLiveCrawl(openApp, user, position, options) {
  const location = position && { position: { lat: position.lat, lon: position.lon } };
  const phone = await openApp({ user, location, ...options });
  await phone.waitForRoute('LiveCrawl');
  await phone.getControl('Crawl menu').waitFor();
  return phone;
}

module.exports = {
  checkInAtEach,
  createLateCrawl,
  createUsers,
  listAlwaysUsableBars,
  openLiveCrawl,
  saveGolfScores,
};
