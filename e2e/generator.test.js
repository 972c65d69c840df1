const assert = require('node:assert/strict');
const { createUser, listBars } = require('./support/api');
const { testFlow } = require('./support/flow');

async function getOnlyCrawl(user) {
  const { items } = await user.api.get('/crawls');
  assert.equal(items.length, 1);
  return user.api.get(`/crawls/${items[0].id}`);
}

/** Taps through the wizard from Discover. `stopsStepControls` are tapped on its second step. */
async function generateDraft(phone, vibe, stopsStepControls = []) {
  for (const name of ['Crawls', /^Generate/, vibe, 'Next', ...stopsStepControls, 'Next']) {
    await phone.tap(name);
  }
  await phone.waitForText('Where and when?');
  await phone.tap('Generate');
  await phone.waitForRoute('CrawlEditor');
}

const listBarIds = (crawl) => crawl.stops.map((stop) => stop.barId).sort();

testFlow('acceptance 5: cocktails with 4 stops opens a draft with a route', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });

  await generateDraft(phone, 'Cocktails');

  const crawl = await getOnlyCrawl(user);
  const nearbyIds = (await listBars(user, 2000)).map((bar) => bar.id);
  assert.equal(crawl.state, 'draft');
  assert.ok(crawl.stops.length >= 2 && crawl.stops.length <= 4);
  for (const { bar } of crawl.stops) {
    assert.ok(nearbyIds.includes(bar.id));
    await phone.waitForText(bar.name);
  }
  await phone.page.getByTestId('map-line').first().waitFor({ state: 'attached' });
});

testFlow('Try another gives the draft other bars', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });
  await generateDraft(phone, 'Mixed');
  const first = await getOnlyCrawl(user);

  await Promise.all([phone.page.waitForResponse(/generate$/), phone.tap('Try another')]);

  const second = await getOnlyCrawl(user);
  assert.notDeepEqual(listBarIds(second), listBarIds(first));
  for (const { bar } of second.stops) await phone.waitForText(bar.name);
});

testFlow('a surprise race shows its organiser only the meeting point', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });

  await generateDraft(phone, 'Mixed', [/^Surprise race/]);
  const { stops } = await getOnlyCrawl(user);
  await phone.waitForText(stops[0].bar.name);
  await phone.tap('Publish');
  await phone.waitForRoute('CrawlOverview');

  const crawl = await getOnlyCrawl(user);
  assert.deepEqual([crawl.mode, crawl.state], ['race', 'upcoming']);
  assert.deepEqual(
    crawl.stops.map((stop) => stop.isHidden),
    [false, true, true, true],
  );
});

testFlow('Go now starts a night in two taps with the join code on screen', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });

  await phone.tap('Go now');
  await phone.tap('Start the night');
  await phone.waitForRoute('LiveCrawl');

  const { state, joinCode } = await getOnlyCrawl(user);
  assert.equal(state, 'live');
  await phone.waitForText(new RegExp([...joinCode].join('\\W?')));
});
