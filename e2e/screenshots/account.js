const { checkIn, createCrawl, createFriendship, createUser, listBars } = require('../support/api');
const { createPhotos, uploadPhoto } = require('../support/photos');

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Virtanen';
const LONG_TITLE = 'The extremely long and rather ambitious birthday crawl, 2027';
const ACCOUNT_PATHS = /^\/(feed|leaderboard|notifications|friendships|me\/|users\/)/;

/** Alex with five friends, a week of check-ins, a finished crawl with photos, and requests. */
async function createSocialCircle() {
  const names = ['Alex', 'Mia', 'Jon', '佐藤 さくら', 'ليلى حسن', LONG_NAME, 'Ria', 'Otto'];
  const users = await Promise.all(names.map((name) => createUser(name)));
  const [alex, mia, jon, sakura, layla, max, ria, otto] = users;
  for (const friend of [mia, jon, sakura, layla, max]) await createFriendship(alex, friend);
  await alex.api.post('/friendships', { username: otto.username });

  const bars = (await listBars(alex, 120)).filter((_, index) => index % 12 === 0);
  for (const [userIndex, user] of [mia, alex, jon, sakura, max].entries()) {
    for (const [index, bar] of bars.slice(userIndex * 2).entries()) {
      const ageMs = (1 + index * 7 + userIndex) * HOUR_MS;
      await checkIn(user, bar, { occurredAt: new Date(Date.now() - ageMs).toISOString() });
    }
  }

  const crawl = await createCrawl(mia, { title: LONG_TITLE, mode: 'golf', members: [alex] });
  await mia.api.put(`/crawls/${crawl.id}/stops/${crawl.stops[0].id}/golf-score`, { sips: 2 });
  await alex.api.put(`/crawls/${crawl.id}/stops/${crawl.stops[0].id}/golf-score`, { sips: 4 });
  await mia.api.post(`/crawls/${crawl.id}/end`);
  for (const jpeg of await createPhotos(3)) {
    await uploadPhoto(mia, crawl, jpeg, 'Hole in one, with lemonade');
  }
  await checkIn(jon, crawl.bars[1]);
  await alex.api.put(`/bars/${bars[3].id}/favourite`);
  await ria.api.post('/friendships', { username: alex.username });
  return { alex, mia, max, ria };
}

function scrollToText(phone, text) {
  return phone.page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** Captures the Activity, Profile and Friends screens, whose requests the scene controls. */
async function captureListScreens(phone, state) {
  await phone.tap('Activity');
  if (state === 'error') await phone.getControl('Retry').waitFor();
  await phone.capture(`feed-${state}`);
  await phone.tap('Profile');
  if (state === 'error') await phone.getControl('Retry').waitFor();
  await phone.capture(`profile-${state}`);
  await phone.navigate('Friends');
  if (state === 'error') await phone.getControl('Retry').waitFor();
  await phone.capture(`friends-${state}`);
}

module.exports = {
  async social(openApp) {
    const { alex, mia, max, ria } = await createSocialCircle();
    const phone = await openApp({ user: alex });
    await phone.tap('Activity');
    await phone.waitForText('checked in at');
    await phone.capture('feed');
    await phone.tap('Leaderboard');
    await phone.tap('All time');
    await phone.capture('leaderboard');
    await phone.tap(/^Notifications/);
    await phone.capture('notifications');
    await phone.tap('Back');

    await phone.tap('Profile');
    await phone.capture('profile');
    await phone.tap('Your map');
    await phone.capture('visited-bars');
    await phone.tap('Back');
    await scrollToText(phone, 'Friends');
    await phone.capture('profile-history');
    await phone.tap(/^Friends/);
    await phone.capture('friends');

    for (const [name, user] of Object.entries({ requester: ria, 'long-name': max, friend: mia })) {
      await phone.navigate('UserProfile', { userId: user.id });
      await phone.waitForText(`@${user.username}`);
      await phone.capture(`user-${name}`);
    }
    await phone.tap('More options');
    await phone.capture('user-menu');
    await phone.tap('Report');
    await phone.tap('Spam or fake');
    await phone.capture('report');
    await phone.tap('Send report');
    await phone.waitForText('Report sent');
    await phone.capture('report-sent');

    await phone.navigate('Home', { screen: 'Activity' });
    await phone.tap('Feed');
    await phone.setAirplaneMode(true);
    await phone.capture('feed-offline');
  },

  async empty(openApp) {
    const phone = await openApp({ user: await createUser() });
    await captureListScreens(phone, 'empty');
    await phone.navigate('Notifications');
    await phone.capture('notifications-empty');
  },

  async loading(openApp) {
    const beforeStart = (phone) => phone.stallRequests(ACCOUNT_PATHS);
    await captureListScreens(await openApp({ user: await createUser(), beforeStart }), 'loading');
  },

  async error(openApp) {
    const beforeStart = (phone) => phone.failRequests(ACCOUNT_PATHS);
    await captureListScreens(await openApp({ user: await createUser(), beforeStart }), 'error');
  },

  async settings(openApp) {
    const [user, blockedUser] = await Promise.all([createUser(), createUser(LONG_NAME)]);
    await user.api.put(`/blocks/${blockedUser.id}`);
    const phone = await openApp({ user, device: { notificationPermission: 'denied' } });
    await phone.navigate('Settings');
    await phone.capture('settings');

    await phone.tap(/Edit profile/);
    await phone.capture('edit-profile');
    await phone.tap('Add a photo');
    await phone.choosePhotos(/gallery/i, await createPhotos(1));
    await phone.getControl('Remove photo').waitFor();
    await phone.capture('edit-profile-photo');
    await phone.tap('Back');

    await phone.tap('Credits');
    await phone.capture('credits');
    await phone.tap('Back');
    await phone.tap('Blocked users');
    await phone.capture('blocked-users');
    await phone.tap(/^Unblock/);
    await phone.waitForText('Nobody is blocked');
    await phone.capture('blocked-users-undo');
    await phone.tap('Back');
    await phone.tap('Delete account');
    await phone.capture('delete-account');
  },
};
