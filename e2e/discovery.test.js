const assert = require('node:assert/strict');
const { HELSINKI, checkIn, createUser, listBars, offsetNorth } = require('./support/api');
const { testFlow } = require('./support/flow');

const SEARCH_LABEL = 'Search a bar or place';

async function openBarBySearch(phone, name) {
  await phone.tap(SEARCH_LABEL);
  await phone.fill(SEARCH_LABEL, name);
  await phone.tapElement(phone.page.getByRole('dialog').getByText(name, { exact: true }).first());
  await phone.waitForRoute('BarDetail');
}

async function findKaisla(user) {
  return (await listBars(user, 100)).find((bar) => bar.name === 'Kaisla');
}

testFlow('acceptance 2: at 300 m Check in is disabled and states the distance', async (openApp) => {
  const user = await createUser();
  const bar = await findKaisla(user);
  const phone = await openApp({ user, location: { position: offsetNorth(bar, 300) } });

  await openBarBySearch(phone, bar.name);

  await phone.waitForText("You're 300 m away");
  assert.equal(await phone.getControl('Check in').isDisabled(), true);
});

testFlow('acceptance 3: checking in again after 10 minutes is refused', async (openApp) => {
  const user = await createUser();
  const bar = await findKaisla(user);
  await checkIn(user, bar, { occurredAt: new Date(Date.now() - 10 * 60_000).toISOString() });
  const phone = await openApp({ user, location: { position: offsetNorth(bar, 20) } });
  await openBarBySearch(phone, bar.name);

  await phone.tap('Checked in');

  await phone.waitForText(/already checked in at Kaisla\. .* again in (19|20) min/);
  assert.equal((await user.api.get('/me')).pointsTotal, 10);
});

testFlow('acceptance 10: location denied offers search and a Settings link', async (openApp) => {
  const phone = await openApp({ user: await createUser(), location: { permission: 'denied' } });
  await phone.waitForText('Where are you going out?');
  await phone.tap(SEARCH_LABEL);
  await phone.fill(SEARCH_LABEL, 'helsinky');
  await phone.tap(/^Helsinki Uusimaa/);
  await phone.waitForText(/\d+ bars nearby/);

  await openBarBySearch(phone, 'Kaisla');
  assert.equal(await phone.getControl('Check in').isDisabled(), true);
  await phone.tap('Settings');

  const state = await phone.page.evaluate(() => window.hopline.services.location.getState());
  assert.equal(state.settingsOpenCount, 1);
});

testFlow('a vote after a check-in puts the bar under the Dive filter', async (openApp) => {
  const user = await createUser();
  const bar = await findKaisla(user);
  const phone = await openApp({ user, location: { position: offsetNorth(bar, 20) } });
  await openBarBySearch(phone, bar.name);
  await phone.tap('Check in');
  await phone.waitForText('You have checked in once');

  await phone.tap(/^Dive/);
  await phone.tap('Back');
  await phone.tap('Dive');

  await phone.waitForText(/^\d bars? nearby/);
  await phone.getControl(/^Kaisla .*20 m/).waitFor();
});

testFlow('a bar added where no data is loaded is listed for its creator', async (openApp) => {
  const position = { lat: 48.137, lon: 11.575 };
  const phone = await openApp({ user: await createUser(), location: { position } });
  await phone.waitForText('No map data here yet');

  await phone.tap('Add a bar');
  await phone.fill('Name', 'Zum Keller');
  await phone.tap('Add bar');
  await phone.waitForText('Added by a Hopline user');
  await phone.tap('Back');

  await phone.waitForText('1 bar nearby');
});

testFlow('cached bars open and take a check-in without signal', async (openApp) => {
  const user = await createUser();
  const [bar] = await listBars(user, 1);
  const phone = await openApp({ user, location: { position: HELSINKI } });
  await phone.waitForText(/\d+ bars nearby/);

  await phone.setAirplaneMode(true);
  await phone.setPosition(bar);
  await phone.waitForText(/No signal\. Updated/);
  // The resting list undoes a scroll when the touch ends, which would move the row off the click.
  await phone.page.getByText(bar.name, { exact: true }).first().tap({ scroll: 'none' });
  await phone.tap('Check in');

  await phone.waitForText('Your check-in will send when you have signal.');
});
