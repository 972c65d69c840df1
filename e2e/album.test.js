const assert = require('node:assert/strict');
const { checkIn, createCrawl, createFriendship, createUser } = require('./support/api');
const { testFlow } = require('./support/flow');
const { createPhotos, uploadPhoto } = require('./support/photos');

/** A live crawl of two friends, with one photo by Mia for each of `captions`, the newest first. */
async function createAlbum(captions) {
  const [alex, mia] = await Promise.all([createUser('Alex'), createUser('Mia')]);
  await createFriendship(alex, mia);
  const crawl = await createCrawl(alex, { members: [mia] });
  await checkIn(mia, crawl.bars[0]);
  const [jpeg] = await createPhotos(1);
  for (const caption of captions.toReversed()) await uploadPhoto(mia, crawl, jpeg, caption);
  return { alex, mia, crawl };
}

/** Moves one finger for each `[fromX, toX]` across the middle of the screen. */
async function moveFingers({ page }, fingers) {
  const session = await page.context().newCDPSession(page);
  const STEP_COUNT = 10;
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([fromX, toX], id) => ({
        id,
        x: fromX + ((toX - fromX) * step) / STEP_COUNT,
        y: 380,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

testFlow('the viewer turns the page on a swipe, and zooms on a pinch', async (openApp) => {
  const { alex } = await createAlbum(['First', 'Second', 'Third']);
  const phone = await openApp({ user: alex });
  await phone.tap('Album');
  await phone.tap('Photo by Mia, First');
  await phone.waitForText('1 of 3');
  await moveFingers(phone, [[340, 60]]);
  await phone.waitForText('2 of 3');

  await moveFingers(phone, [
    [170, 40],
    [220, 350],
  ]);
  const viewer = await phone.page
    .getByRole('img', { name: 'Photo by Mia, Second' })
    .elementHandle();
  await phone.page.waitForFunction(
    (element) => element.firstChild.getBoundingClientRect().width > 1.5 * window.innerWidth,
    viewer,
  );
  await moveFingers(phone, [[340, 60]]);
  assert.ok(await phone.page.getByText('2 of 3').isVisible());
});

testFlow('the organiser hides a photo, which only its uploader still sees', async (openApp) => {
  const { alex, mia, crawl } = await createAlbum(['Too much']);
  const phone = await openApp({ user: alex });
  await phone.tap('Album');
  await phone.tap('Photo by Mia, Too much');
  await phone.tap('Hide or report');
  await phone.tap('Hide from the album');
  await phone.tap('Hide photo');
  await phone.waitForText('No photos yet');

  const { items } = await mia.api.get(`/crawls/${crawl.id}/photos`);
  assert.deepEqual(
    items.map((photo) => photo.isHidden),
    [true],
  );
});

testFlow(
  'acceptance 11: deleting an account signs out, and removes its photos and ranking',
  async (openApp) => {
    const { alex, mia } = await createAlbum(['Cheers']);
    const alexPhone = await openApp({ user: alex });
    await alexPhone.tap('Album');
    await alexPhone.getControl('Photo by Mia, Cheers').waitFor();
    await alexPhone.tap('Back');
    await alexPhone.tap('Close');
    await alexPhone.tap('Activity');
    await alexPhone.tap('Leaderboard');
    await alexPhone.waitForText(/^Mia$/);

    const miaPhone = await openApp({ user: mia });
    await miaPhone.waitForRoute('LiveCrawl');
    await miaPhone.tap('Close');
    await miaPhone.tap('Profile');
    await miaPhone.tap('Settings');
    await miaPhone.tap('Delete account');
    await miaPhone.tap('Delete my account');
    await miaPhone.waitForRoute('Welcome');
    await assert.rejects(mia.api.get('/me'), { status: 401 });

    await alexPhone.restart();
    await alexPhone.tap('Album');
    await alexPhone.waitForText('No photos yet');
    await alexPhone.tap('Back');
    await alexPhone.tap('Close');
    await alexPhone.tap('Activity');
    await alexPhone.tap('Leaderboard');
    await alexPhone.waitForText(/^Mia$/, 'hidden');
    const { items } = await alex.api.get('/leaderboard', { period: 'all' });
    assert.deepEqual(
      items.map((entry) => entry.userId),
      [alex.id],
    );
  },
);
