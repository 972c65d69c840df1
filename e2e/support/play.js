const { checkIn, createCrawl, createUser, listBars } = require('./api');

const MS_PER_MINUTE = 60_000;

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

/** A live crawl whose organiser is at stop 1 late, and whose stop 3 will be closed on arrival. */
async function createLateCrawl(organiser, members = []) {
  const bars = await listAlwaysUsableBars(organiser, 4);
  bars[2] = (await listBars(organiser, 2000)).find(
    ({ openStatus, opensAt }) =>
      openStatus === 'closed' && !(Date.parse(opensAt) < Date.now() + 240 * MS_PER_MINUTE),
  );
  const startAt = new Date(Date.now() - 25 * MS_PER_MINUTE).toISOString();
  const crawl = await createCrawl(organiser, { bars, members, startAt });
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
