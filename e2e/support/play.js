const { HELSINKI, checkIn, createCrawl, createUser, listBars } = require('./api');

const MS_PER_MINUTE = 60_000;
const MAX_STOP_MINUTES = 120;
const STOP_COUNTS = [1, 2, 3, 4, 5];
// The earliest and latest arrival and departure, since the walks add up to an hour.
const VISIT_OFFSETS_MINUTES = [0, 60, MAX_STOP_MINUTES, MAX_STOP_MINUTES + 60];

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

/** For each of `offsetsMinutes` after `stopCount` longest stops, the ids of the bars not closed. */
function listUsableBarIds(user, stopCount, offsetsMinutes) {
  return Promise.all(
    offsetsMinutes.map(async (offsetMinutes) => {
      const minutes = stopCount * MAX_STOP_MINUTES + offsetMinutes;
      const openAt = new Date(Date.now() + minutes * MS_PER_MINUTE).toISOString();
      const { items } = await user.api.get('/bars', { ...HELSINKI, radius: 2000, openAt });
      return new Set(items.map(({ id }) => id));
    }),
  );
}

/**
 * Finds a bar that is closed after `stopCount` stops of MAX_STOP_MINUTES and open after another
 * count of STOP_COUNTS, at any time of day.
 */
async function findClosedBar(user) {
  const bars = await listBars(user, Infinity);
  const slots = await Promise.all(
    STOP_COUNTS.map((stopCount) => listUsableBarIds(user, stopCount, VISIT_OFFSETS_MINUTES)),
  );
  const isOpenInSomeSlot = ({ id }) => slots.some((idSets) => idSets.every((ids) => ids.has(id)));
  for (const [index, [atEarliestArrival, atLatestArrival]] of slots.entries()) {
    const isClosed = ({ id }) => !atEarliestArrival.has(id) && !atLatestArrival.has(id);
    const closedBar = bars.find((bar) => isClosed(bar) && isOpenInSomeSlot(bar));
    if (closedBar) return { closedBar, stopCount: STOP_COUNTS[index] };
  }
  throw new Error('No bar in central Helsinki opens or closes in the next 10 hours.');
}

/** A live crawl whose organiser reached stop 1 late, and whose `closedBar` will be closed. */
async function createLateCrawl(organiser) {
  const { closedBar, stopCount } = await findClosedBar(organiser);
  const usableBars = await listAlwaysUsableBars(organiser, STOP_COUNTS.length);
  const bars = usableBars.toSpliced(stopCount, 0, closedBar);
  const stops = bars.map(() => ({ minutes: MAX_STOP_MINUTES }));
  const startAt = new Date(Date.now() - 25 * MS_PER_MINUTE).toISOString();
  const crawl = await createCrawl(organiser, { bars, stops, startAt });
  await checkIn(organiser, bars[0]);
  return { ...crawl, closedBar };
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
