const assert = require('node:assert/strict');
const { createCrawl } = require('./support/api');
const { testFlow } = require('./support/flow');
const {
  checkInAtEach,
  createUsers,
  listAlwaysUsableBars,
  openLiveCrawl,
} = require('./support/play');

testFlow('Home safe: heading home from Live Crawl, home from Results', async (openApp) => {
  const [alex, mia] = await createUsers('Alex', 'Mia');
  const crawl = await createCrawl(alex, { members: [mia] });
  const member = await openLiveCrawl(openApp, mia);

  await member.tap('Heading home');
  await member.getControl("I'm home").waitFor();
  const organiser = await openLiveCrawl(openApp, alex);
  await organiser.tap(/Home safe/);
  await organiser.waitForText('On the way');

  await alex.api.post(`/crawls/${crawl.id}/end`);
  await member.waitForText('Your points');
  await member.tap("I'm home");

  await member.waitForText('1 of 2 home');
  await organiser.waitForText('1 of 2 home');
});

testFlow('Results shares a picture, and Rematch opens a copy as a draft', async (openApp) => {
  const [alex] = await createUsers('Alex');
  const crawl = await createCrawl(alex, { bars: await listAlwaysUsableBars(alex, 3) });
  await checkInAtEach(alex, crawl.bars);
  const phone = await openLiveCrawl(openApp, alex);
  await phone.tap('End crawl');
  await phone.tap('End and see results');

  await phone.tap('Share the night');
  await phone.tap('Share picture');
  await phone.page.waitForFunction(() =>
    window.hopline.device.getState().events.some(({ type }) => type === 'shareImage'),
  );
  const [{ uri }] = await phone.getEvents('shareImage');
  assert.match(uri, /^data:image\/(png|jpeg);base64,/);
  await phone.tap('Close');

  await phone.tap('Rematch');
  await phone.waitForRoute('CrawlEditor');
  for (const bar of crawl.bars) await phone.waitForText(bar.name);
  const { items } = await alex.api.get('/crawls');
  assert.deepEqual(
    items.map(({ state, stopCount }) => [state, stopCount]),
    [['draft', 3]],
  );
});
