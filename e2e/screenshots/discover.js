const {
  HELSINKI,
  checkIn,
  createFriendship,
  createUser,
  listBars,
  offsetNorth,
} = require('../support/api');

const UNLOADED_POSITION = { lat: 48.137, lon: 11.575 };

async function findBarWithHours(user) {
  return (await listBars(user, 40)).find((bar) => bar.openStatus !== 'unknown' && bar.address);
}

module.exports = {
  async list(openApp) {
    const phone = await openApp({ user: await createUser() });
    await phone.waitForText(/\d+ bars nearby/);
    await phone.capture('list');
    await phone.tap(/\d+ bars nearby/);
    await phone.capture('list-expanded');
    await phone.tap(/\d+ bars nearby/);
    await phone.tap('Go now');
    await phone.capture('go-now');
    await phone.tap('Close');
    await phone.tap('Filters');
    await phone.capture('filters');
    await phone.tap('Dancing');
    await phone.tap('Happy hour');
    await phone.tap('Done');
    await phone.capture('no-match');
    await phone.tap('Clear filters');
    await phone.setAirplaneMode(true);
    await phone.waitForText(/Updated/);
    await phone.capture('offline');
  },

  async search(openApp) {
    const phone = await openApp({ user: await createUser(), location: { permission: 'denied' } });
    await phone.waitForText('Where are you going out?');
    await phone.capture('location-denied');
    await phone.tap('Search a bar or place');
    await phone.capture('search-empty');
    await phone.fill('Search a bar or place', 'helsinki');
    await phone.tap(/^Helsinki Uusimaa/);
    await phone.waitForText(/\d+ bars nearby/);
    await phone.capture('searched-place');
    await phone.tap('Search a bar or place');
    await phone.page.locator('input:focus').waitFor();
    await phone.fill('Search a bar or place', 'kai');
    await phone.getControl(/^Kaisaniemi/).waitFor();
    await phone.capture('search-results');
  },

  async failures(openApp) {
    const phone = await openApp({
      user: await createUser(),
      beforeStart: (starting) => starting.stallRequests(/^\/bars/),
    });
    await phone.capture('loading');
    await phone.navigate('BarDetail', { barId: 'n-1' });
    await phone.capture('bar-loading');
    await phone.failRequests(/^\/bars/);
    await phone.restart();
    await phone.waitForText("That didn't load");
    await phone.capture('error');
    await phone.navigate('BarDetail', { barId: 'n-1' });
    await phone.waitForText("That didn't load");
    await phone.capture('bar-error');
  },

  async addBar(openApp) {
    const phone = await openApp({
      user: await createUser(),
      location: { position: UNLOADED_POSITION },
    });
    await phone.waitForText('No map data here yet');
    await phone.capture('no-map-data');
    await phone.tap('Add a bar');
    await phone.fill('Name', '立ち飲み 富士屋本店 ワインバー مقهى الأصدقاء and the Very Long Name');
    await phone.tap('Add bar');
    await phone.waitForText('Hours not known');
    await phone.capture('bar-long-name');
    await phone.waitForText('Bar added', 'hidden');
    await phone.navigate('AddBar', HELSINKI);
    await phone.capture('add-bar');
    await phone.tap('Add bar');
    await phone.capture('add-bar-no-name');
  },

  async bar(openApp) {
    const user = await createUser();
    const bar = await findBarWithHours(user);
    for (const name of ['Mia', 'Jon', 'Sam']) {
      const friend = await createUser(name);
      await createFriendship(user, friend);
      await checkIn(friend, bar);
      await friend.api.put(`/bars/${bar.id}/votes/cheap`);
    }
    await checkIn(user, bar, { occurredAt: new Date(Date.now() - 86_400_000).toISOString() });
    const phone = await openApp({ user, location: { position: offsetNorth(bar, 50) } });
    await phone.navigate('BarDetail', { barId: bar.id });
    await phone.waitForText('3 friends have been');
    await phone.capture('bar');
    await phone.tap(/See the whole week/);
    await phone.setPosition(offsetNorth(bar, 300));
    await phone.capture('bar-week-out-of-range');
    await phone.setLocation({ permission: 'denied' });
    await phone.tap(/3 friends have been/);
    await phone.capture('bar-friends');
    await phone.tap('Close');
    await phone.capture('bar-location-denied');
  },

  async picker(openApp) {
    const phone = await openApp({ user: await createUser() });
    await phone.navigate('CrawlEditor', {});
    await phone.tap(/^Add (a )?stop/);
    await phone.page
      .getByRole('dialog')
      .getByRole('button', { name: /\d m\b/ })
      .first()
      .waitFor();
    await phone.capture('picker');
    await phone.page.mouse.move(160, 400);
    await phone.page.mouse.wheel(0, 4000);
    await phone.capture('picker-scrolled');
    await phone.fill('Search a bar or place', 'zzzzqq');
    await phone.waitForText('Nothing by that name');
    await phone.capture('picker-no-results');
  },

  async generator(openApp) {
    const phone = await openApp({ user: await createUser() });
    await phone.navigate('Generator');
    await phone.tap('Cocktails');
    await phone.capture('generator-vibe');
    await phone.tap('Next');
    await phone.capture('generator-stops');
    await phone.tap('Next');
    await phone.capture('generator-start');
    await phone.setPosition(UNLOADED_POSITION);
    await phone.tap('Generate');
    await phone.waitForText("Couldn't build a plan");
    await phone.capture('generator-no-plan');
  },
};
