const assert = require('node:assert/strict');
const { setTimeout: sleep } = require('node:timers/promises');
const { checkIn, createCrawl, createUser, listBars } = require('./support/api');
const { testFlow } = require('./support/flow');
const { createPhotos } = require('./support/photos');

// The cache is written at most once a second.
const CACHE_WRITE_DELAY_MS = 1_500;

/** Opens a new live crawl, standing at its first stop. */
async function openLiveCrawl(openApp, crawlOptions) {
  const user = await createUser();
  const crawl = await createCrawl(user, crawlOptions);
  const [{ lat, lon }] = crawl.bars;
  const phone = await openApp({ user, location: { position: { lat, lon } } });
  await phone.getControl('Crawl menu').waitFor();
  return { user, crawl, phone };
}

testFlow(
  'acceptance 9: a check-in and a photo from airplane mode sync on reconnect',
  async (openApp) => {
    const { user, crawl, phone } = await openLiveCrawl(openApp);
    await phone.setAirplaneMode(true);
    await phone.tap('Check in');
    await phone.waitForText('No signal. 1 check-in will send later.');
    await phone.tap('Album');
    await phone.tap('Add photos');
    await phone.choosePhotos(/Take a photo/, await createPhotos(1, { width: 2400, height: 3200 }));
    await phone.fill('Caption (optional)', 'From the cellar');
    await phone.tap('Add 1 photo');
    await phone.getControl('Waiting, your photo').waitFor();

    await phone.restart();
    await phone.waitForText('No signal. 1 check-in and 1 photo will send later.');
    assert.equal((await user.api.get('/me')).pointsTotal, 0);

    await phone.setAirplaneMode(false);
    await phone.tap('Album');
    await phone.getControl('Photo by Alex, From the cellar').waitFor();
    const { items } = await user.api.get(`/crawls/${crawl.id}/photos`);
    assert.deepEqual(
      items.map(({ width, height }) => [width, height]),
      [[1536, 2048]],
    );
    assert.equal((await user.api.get('/me')).pointsTotal, 10);
  },
);

testFlow(
  'a cold start in airplane mode opens the scorecard, and takes a score',
  async (openApp) => {
    const { user, crawl, phone } = await openLiveCrawl(openApp, { mode: 'golf' });
    await sleep(CACHE_WRITE_DELAY_MS);
    await phone.setAirplaneMode(true);
    await phone.restart();
    await phone.tap('Save score');
    await phone.waitForText('No signal. 1 score will send later.');

    await phone.setAirplaneMode(false);
    await phone.waitForText(/1 score/, 'hidden');
    const { state } = await user.api.get(`/crawls/${crawl.id}/live`);
    assert.equal(state.golf.rows[0].scores.length, 1);
  },
);

testFlow('a queued check-in that the server refuses is shown until dismissed', async (openApp) => {
  const user = await createUser();
  const [bar] = await listBars(user, 1);
  const phone = await openApp({ user, location: { position: { lat: bar.lat, lon: bar.lon } } });
  await phone.navigate('BarDetail', { barId: bar.id });
  await phone.getControl('Check in').waitFor();
  await phone.setAirplaneMode(true);
  await phone.tap('Check in');
  await phone.tap('Back');
  await phone.waitForText('1 check-in will send later');

  await checkIn(user, bar);
  await phone.setAirplaneMode(false);
  await phone.waitForText("didn't count");
  await phone.tap('View');
  await phone.tap('Dismiss');
  await phone.waitForText("didn't count", 'hidden');
  assert.equal((await user.api.get('/me')).pointsTotal, 10);
});
