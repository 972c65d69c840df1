const assert = require('node:assert/strict');

const { createUser } = require('./support/api');
const { testFlow } = require('./support/flow');
const { dragByTouch, openRoute } = require('./support/planning');

const SEARCH_LABEL = 'Search a bar or place';
const MAP_IDLE_MS = 500;
// No streets or bars of the starter dataset are near this point.
const TARTU = { lat: 58.378, lon: 26.729 };

testFlow('a city found by search is where the generator plans', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });
  await phone.tap(SEARCH_LABEL);
  await phone.fill(SEARCH_LABEL, 'montevideo');
  await phone.tap('Montevideo Montevideo Department, Uruguay');
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });

  for (const name of ['Crawls', 'Generate', 'Next', 'Next', 'Generate']) await phone.tap(name);

  await phone.waitForText('Stop times are local to the bars');
  const [{ id }] = (await user.api.get('/crawls')).items;
  const { stops, isEstimate } = await user.api.get(`/crawls/${id}`);
  assert.deepEqual([...new Set(stops.map(({ bar }) => bar.timeZone))], ['America/Montevideo']);
  assert.equal(isEstimate, false);
});

testFlow('added bars make an estimated route where no streets are loaded', async (openApp) => {
  const user = await createUser();
  const firstBar = await user.api.post('/bars', {
    name: 'Kivi Baar',
    kind: 'bar',
    ...TARTU,
  });
  const phone = await openRoute(openApp, user, 'CrawlEditor', { barId: firstBar.id });
  await phone.tap('Add stop');
  await phone.tap(/^Add a missing bar/);
  await phone.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await phone.fill('Name', 'Vein ja Vine');
  const map = phone.page.getByTestId('map-canvas').last();
  // Hovering waits until the screen has stopped sliding in and nothing covers the map.
  await map.hover();
  await dragByTouch(phone, map, { x: 120 });
  // The map reports its region once it has been idle for a moment.
  await phone.page.waitForTimeout(MAP_IDLE_MS);
  await phone.tap('Add bar');

  await phone.tap(/^Vein ja Vine/);

  await phone.waitForText('Dotted walks are estimates');
  await phone.tap('Publish');
  await phone.waitForText('walk, roughly');
});
