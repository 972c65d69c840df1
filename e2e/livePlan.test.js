const assert = require('node:assert/strict');
const { checkIn, createCrawl } = require('./support/api');
const { testFlow } = require('./support/flow');
const {
  createLateCrawl,
  createUsers,
  listAlwaysUsableBars,
  openLiveCrawl,
} = require('./support/play');

async function listBarIds(user, crawl) {
  return (await user.api.get(`/crawls/${crawl.id}`)).stops.map((stop) => stop.barId);
}

async function pickBar(phone, bar) {
  await phone.fill(/Search/, bar.name);
  await phone.tapElement(
    phone.page.getByRole('dialog').getByRole('button', { name: bar.name }).first(),
  );
  await phone.getControl(`Swap ${bar.name}`).waitFor();
}

testFlow('the organiser swaps, drops and adds a stop, and a member is told', async (openApp) => {
  const [alex, mia] = await createUsers('Alex', 'Mia');
  const [first, second, third, replacement, extra] = await listAlwaysUsableBars(alex, 5);
  const crawl = await createCrawl(alex, { bars: [first, second, third], members: [mia] });
  await checkIn(alex, first);
  const member = await openLiveCrawl(openApp, mia);
  const organiser = await openLiveCrawl(openApp, alex);

  await organiser.tap('Crawl menu');
  await organiser.tap('Change the plan');
  await organiser.tap(`Swap ${second.name}`);
  await Promise.all([member.waitForText('The plan changed'), pickBar(organiser, replacement)]);
  await member.waitForText(`Next: ${replacement.name}`);

  await organiser.tap(`Drop ${third.name}`);
  await organiser.tap('Drop stop');
  await organiser.tap('Add a stop');
  await pickBar(organiser, extra);

  assert.deepEqual(await listBarIds(mia, crawl), [first.id, replacement.id, extra.id]);
  assert.equal((await alex.api.get('/me')).pointsTotal, 10);
});

testFlow('running late warns about a closed bar, and one tap swaps it', async (openApp) => {
  const [alex] = await createUsers('Alex');
  const crawl = await createLateCrawl(alex);
  const phone = await openLiveCrawl(openApp, alex, crawl.bars[0]);

  await phone.waitForText(/Running 2\d min late/);
  await phone.waitForText(`${crawl.closedBar.name} won't be open`);
  await phone.tap(/^Swap for/);
  await phone.waitForText("won't be open", 'hidden');

  const barIds = await listBarIds(alex, crawl);
  assert.equal(barIds.length, crawl.bars.length);
  assert.equal(barIds.includes(crawl.closedBar.id), false);
});

testFlow('one tap reorders the stops so that the closed bar is open', async (openApp) => {
  const [alex] = await createUsers('Alex');
  const crawl = await createLateCrawl(alex);
  const plannedBarIds = crawl.bars.map(({ id }) => id);
  const phone = await openLiveCrawl(openApp, alex, crawl.bars[0]);

  await phone.tap('Reorder the stops');
  await phone.waitForText("won't be open", 'hidden');

  const barIds = await listBarIds(alex, crawl);
  assert.notDeepEqual(barIds, plannedBarIds);
  assert.deepEqual(barIds.toSorted(), plannedBarIds.toSorted());
});
