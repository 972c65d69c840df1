const assert = require('node:assert/strict');
const { randomInt } = require('node:crypto');

const { createCrawl, createUser } = require('./support/api');
const { testFlow } = require('./support/flow');
const { addStop, findBars, getTimeInHours, renameCrawl } = require('./support/planning');
const { signUp } = require('./support/signUp');

const BAR_NAMES = ['Kaisla', 'Teerenpeli', 'Ateljée Bar Hotel Torni', 'Bier-Bier'];

const createProfile = () => ({ displayName: 'Noor', username: `noor_${randomInt(1e8)}` });

testFlow('a new user builds a four-stop crawl, walks it and earns 40 points', async (openApp) => {
  const bars = await findBars(await createUser(), BAR_NAMES);
  const phone = await openApp();
  await signUp(phone, createProfile());

  await phone.tap('Crawls');
  await phone.tap('New crawl');
  await renameCrawl(phone, 'My first crawl');
  for (const name of BAR_NAMES) await addStop(phone, name);
  await phone.waitForText(/^Ends at/);
  const legPath = await phone.page.getByTestId('map-line').last().getAttribute('d');
  assert.ok(legPath.split('L').length > 5, `the last leg does not follow streets: ${legPath}`);

  await phone.tap('Publish');
  await phone.tap('Start');
  await phone.waitForRoute('LiveCrawl');
  for (const bar of bars) {
    await phone.setPosition(bar);
    await phone.tap(/^Check in/);
    await phone.waitForText(`Checked in at ${bar.name}`);
  }
  await phone.tap('End crawl');
  await phone.tap('End and see results');

  await phone.waitForRoute('Results');
  await phone.waitForText('4 check-ins');
  await phone.waitForText('+40');
});

testFlow(
  'a new user follows an invitation link through sign-up into the crawl',
  async (openApp) => {
    const organiser = await createUser('Mia');
    const crawl = await createCrawl(organiser, { state: 'upcoming', startAt: getTimeInHours(24) });
    const profile = createProfile();

    const phone = await openApp({ path: new URL(crawl.joinUrl).pathname });
    await signUp(phone, profile);
    await phone.waitForText('Mia invites you to');
    await phone.tap('Join crawl');

    await phone.waitForRoute('CrawlOverview');
    await phone.waitForText('Noor (you)');
    const { participants } = await organiser.api.get(`/crawls/${crawl.id}`);
    assert.equal(
      participants.find(({ user }) => user.username === profile.username).status,
      'joined',
    );
  },
);
