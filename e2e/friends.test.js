const assert = require('node:assert/strict');
const {
  checkIn,
  createCrawl,
  createFriendship,
  createUser,
  listBars,
  offsetNorth,
} = require('./support/api');
const { testFlow } = require('./support/flow');
const { openLiveCrawl } = require('./support/play');

async function createFriends() {
  const [alex, mia] = await Promise.all([createUser('Alex'), createUser('Mia')]);
  await createFriendship(alex, mia);
  const [bar] = await listBars(alex, 1);
  return { alex, mia, bar };
}

testFlow('a request sent by username is accepted from the inbox', async (openApp) => {
  const [alex, mia] = await Promise.all([createUser('Alex'), createUser('Mia')]);
  const alexPhone = await openApp({ user: alex });
  await alexPhone.tap('Profile');
  await alexPhone.tap(/^Friends/);
  await alexPhone.fill("Friend's username", ` @${mia.username.toUpperCase()} `);
  await alexPhone.tap('Send request');
  await alexPhone.waitForText('Waiting for an answer');

  const miaPhone = await openApp({ user: mia });
  await miaPhone.tap('Activity');
  await miaPhone.tap('Notifications, 1 unread');
  await miaPhone.tap(/^New: Alex/);
  await miaPhone.tap('Accept Alex');
  await miaPhone.waitForText('1 friend');

  const { items } = await alex.api.get('/friendships');
  assert.deepEqual(
    items.map(({ user, status }) => [user.id, status]),
    [[mia.id, 'accepted']],
  );
});

testFlow(
  "acceptance 1: a check-in from 50 m adds 10 points and shows in a friend's Activity",
  async (openApp) => {
    const { alex, mia, bar } = await createFriends();
    const location = { permission: 'granted', position: offsetNorth(bar, 50) };
    const alexPhone = await openApp({ user: alex, location });
    await alexPhone.navigate('BarDetail', { barId: bar.id });
    await alexPhone.tap('Check in');
    await alexPhone.waitForText('+10');
    await alexPhone.tap('Back');
    await alexPhone.tap('Profile');
    await alexPhone.waitForText(/^10 points$/);

    const { items } = await alex.api.get('/me/check-ins');
    assert.deepEqual(
      items.map((item) => item.bar.id),
      [bar.id],
    );

    const miaPhone = await openApp({ user: mia });
    await miaPhone.tap('Activity');
    await miaPhone.waitForText(`Alex checked in at ${bar.name}`);
    await miaPhone.waitForText('10 points behind Alex');
  },
);

testFlow(
  'blocking a friend removes them from Activity and lists them in Settings',
  async (openApp) => {
    const { alex, mia, bar } = await createFriends();
    await checkIn(mia, bar);
    const phone = await openApp({ user: alex });
    await phone.tap('Activity');
    await phone.tap("Mia's profile");
    await phone.tap('More options');
    await phone.tap('Block');
    await phone.waitForText('Block Mia?');
    await phone.tap('Block');
    await phone.waitForText('A quiet night so far');

    await phone.tap('Profile');
    await phone.tap('Settings');
    await phone.tap('Blocked users');
    await phone.tap('Unblock Mia');
    await phone.waitForText('Nobody is blocked');
  },
);

testFlow("a friend's position is on the live map only while they share it", async (openApp) => {
  const { alex, mia } = await createFriends();
  const { bars } = await createCrawl(alex, { members: [mia] });
  const alexPhone = await openLiveCrawl(openApp, alex, bars[0]);
  const miaPhone = await openLiveCrawl(openApp, mia, offsetNorth(bars[0], 40));
  const marker = alexPhone.page.getByLabel('Mia, just now');
  assert.equal(await marker.count(), 0);

  await miaPhone.tap('Share location');
  await marker.waitFor();

  await miaPhone.navigate('Settings');
  await miaPhone.tap(/^Location sharing/);
  await marker.waitFor({ state: 'detached' });
});
