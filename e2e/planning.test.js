const assert = require('node:assert/strict');

const { createCrawl, createUser, HELSINKI, listBars } = require('./support/api');
const { testFlow } = require('./support/flow');
const { addStop, dragByTouch, findBars, getTimeInHours, openRoute } = require('./support/planning');

const BAR_NAMES = ['Kaisla', 'Teerenpeli', 'Ateljée Bar Hotel Torni'];

async function openDraft(openApp, barNames, fields) {
  const user = await createUser();
  const bars = await findBars(user, barNames);
  const crawl = await createCrawl(user, { state: 'draft', bars, ...fields });
  const phone = await openRoute(openApp, user, 'CrawlEditor', { crawlId: crawl.id });
  await phone.getControl(new RegExp(`^Stop 1, ${barNames[0]}, \\d`)).waitFor();
  return { phone, crawl, fetchCrawl: () => user.api.get(`/crawls/${crawl.id}`) };
}

async function saveDraft(phone) {
  await phone.tap('Save draft');
  await phone.waitForText('Draft saved');
}

const listBarNames = ({ stops }) => stops.map((stop) => stop.bar.name);

testFlow('acceptance 4: Publish is blocked at 1 stop and works at 2', async (openApp) => {
  const { phone, fetchCrawl } = await openDraft(openApp, ['Kaisla']);
  await phone.waitForText('Add 1 more stop to publish.');
  assert.equal(await phone.getControl('Publish').isDisabled(), true);

  await addStop(phone, 'Teerenpeli');
  await phone.tap('Publish');

  await phone.waitForRoute('CrawlOverview');
  assert.equal((await fetchCrawl()).state, 'upcoming');
});

testFlow('acceptance 12: dragging stop 3 to position 1 recalculates the route', async (openApp) => {
  const { phone, crawl, fetchCrawl } = await openDraft(openApp, BAR_NAMES);
  const totals = phone.page.getByTestId('route-totals');
  const totalsBefore = await totals.innerText();
  const [firstHandle, thirdHandle] = [1, 3].map((n) => phone.page.getByTestId(`drag-handle-${n}`));
  const offsetY = (await firstHandle.boundingBox()).y - (await thirdHandle.boundingBox()).y;

  await dragByTouch(phone, thirdHandle, { y: offsetY - 20 });

  await phone.getControl(/^Stop 1, Ateljée Bar Hotel Torni, \d\d:\d\d/).waitFor();
  assert.notEqual(await totals.innerText(), totalsBefore);
  await saveDraft(phone);
  const savedCrawl = await fetchCrawl();
  assert.deepEqual(listBarNames(savedCrawl), ['Ateljée Bar Hotel Torni', 'Kaisla', 'Teerenpeli']);
  assert.notEqual(savedCrawl.routeDistanceM, crawl.routeDistanceM);
});

testFlow('a swipe removes a stop and Undo puts it back in place', async (openApp) => {
  const { phone } = await openDraft(openApp, BAR_NAMES);

  await dragByTouch(phone, phone.getControl(/^Stop 2, Teerenpeli/), { x: -150 });
  await phone.getControl(/^Stop 2, Ateljée Bar Hotel Torni/).waitFor();
  await phone.tap('Undo');

  await phone.tap(/^Stop 2, Teerenpeli/);
  await phone.waitForText('2 of 3');
});

testFlow('the map pans by touch and zooms by wheel', async (openApp) => {
  const { phone } = await openDraft(openApp, BAR_NAMES);
  const getMarkerBox = (name) => phone.page.getByRole('img', { name }).boundingBox();
  const map = phone.page.getByTestId('map-canvas').last();
  const [firstBefore, thirdBefore] = [await getMarkerBox('Stop 1'), await getMarkerBox('Stop 3')];

  await dragByTouch(phone, map, { x: 100 });
  assert.ok((await getMarkerBox('Stop 1')).x > firstBefore.x + 50);

  await map.hover();
  await phone.page.mouse.wheel(0, 300);
  await phone.page.waitForTimeout(300);
  const [first, third] = [await getMarkerBox('Stop 1'), await getMarkerBox('Stop 3')];
  assert.ok(third.y - first.y < thirdBefore.y - firstBefore.y);
});

testFlow('Shorten reorders the stops for less walking', async (openApp) => {
  const zigzag = ['Kaisla', 'Ateljée Bar Hotel Torni', "Molly Malone's", 'Teerenpeli'];
  const { phone, crawl, fetchCrawl } = await openDraft(openApp, zigzag);

  await phone.tap('Shorten');
  await phone.waitForText('less walking');
  await saveDraft(phone);

  assert.ok((await fetchCrawl()).routeDistanceM < crawl.routeDistanceM);
});

testFlow('Draft clues gives every stop a clue that does not name its bar', async (openApp) => {
  const { phone, fetchCrawl } = await openDraft(openApp, BAR_NAMES);

  await phone.tap('Race');
  await phone.tap('Draft clues');
  await phone.waitForText('Clues drafted');
  await saveDraft(phone);

  const { stops, teams } = await fetchCrawl();
  assert.equal(teams.length, 2);
  for (const { bar, clue, challengeText } of stops) {
    assert.ok(clue && !clue.includes(bar.name), `${bar.name} has the clue "${clue}"`);
    assert.ok(challengeText, `${bar.name} has no challenge`);
  }
});

testFlow('saving a reordered race updates the directions in its clues', async (openApp) => {
  const { phone } = await openDraft(openApp, BAR_NAMES);
  await phone.tap('Race');
  await phone.tap('Draft clues');
  await phone.waitForText(/Head about \d+ m south-west/);

  for (const name of [/^Stop 1, Kaisla/, 'Move later', 'Done']) await phone.tap(name);
  await phone.waitForText('Saving updates the directions');
  const clue = phone.getControl(/^Stop 3, Atelj/).getByText(/^Head about/);
  const textBefore = await clue.innerText();
  await saveDraft(phone);

  await phone.waitForText('Saving updates the directions', 'hidden');
  assert.notEqual(await clue.innerText(), textBefore);
});

testFlow('Swap replaces a bar that will be closed with one that is not', async (openApp) => {
  const user = await createUser();
  const startAt = new Date(getTimeInHours(48));
  startAt.setUTCHours(5);
  const bars = await listBars(user, 200);
  const { items } = await user.api.get('/bars', {
    ...HELSINKI,
    radius: 2000,
    openAt: startAt.toISOString(),
  });
  const closedBar = bars.find((bar) => !items.some(({ id }) => id === bar.id));
  const crawl = await createCrawl(user, { state: 'draft', bars: [closedBar], startAt });
  const phone = await openRoute(openApp, user, 'CrawlEditor', { crawlId: crawl.id });

  await phone.tap(`Swap ${closedBar.name}`);
  await phone.tap(new RegExp(`^${items[0].name}`));
  await saveDraft(phone);

  const [stop] = (await user.api.get(`/crawls/${crawl.id}`)).stops;
  assert.equal(stop.bar.id, items[0].id);
  assert.ok(!stop.isClosedOnArrival);
});

testFlow('an upcoming crawl exports as a calendar file', async (openApp) => {
  const user = await createUser();
  const crawl = await createCrawl(user, { state: 'upcoming', startAt: getTimeInHours(48) });
  const phone = await openRoute(openApp, user, 'CrawlOverview', { crawlId: crawl.id });

  await phone.tap('More options');
  await phone.tap('Add to calendar');

  await phone.page.waitForFunction(() =>
    window.hopline.device.getState().events.some(({ type }) => type === 'shareTextFile'),
  );
  const [file] = await phone.getEvents('shareTextFile');
  assert.match(file.fileName, /\.ics$/);
  assert.match(file.contents, /^BEGIN:VCALENDAR[^]*SUMMARY:Friday in Kluuvi/);
});

testFlow('at most 6 taps lead from the Crawls tab to a published crawl', async (openApp) => {
  const user = await createUser();
  const phone = await openRoute(openApp, user, 'Home', { screen: 'Crawls' });
  const controlNames = ['Generate', /^Mixed/, 'Next', 'Next', 'Generate', 'Publish'];

  for (const name of controlNames) await phone.tap(name);

  await phone.waitForRoute('CrawlOverview');
  const [{ id }] = (await user.api.get('/crawls')).items;
  const { state, generated } = await user.api.get(`/crawls/${id}`);
  assert.deepEqual({ state, generated }, { state: 'upcoming', generated: true });
});
