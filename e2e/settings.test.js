const assert = require('node:assert/strict');
const { checkIn, createUser, listBars } = require('./support/api');
const { testFlow } = require('./support/flow');

testFlow("Export my data shares a file with the user's profile and check-ins", async (openApp) => {
  const user = await createUser('Alex');
  const [bar] = await listBars(user, 1);
  await checkIn(user, bar);
  const phone = await openApp({ user });

  await phone.tap('Profile');
  await phone.tap('Settings');
  await phone.tap('Export my data');
  await phone.page.waitForFunction(() =>
    window.hopline.device.getState().events.some(({ type }) => type === 'shareTextFile'),
  );

  const [{ fileName, contents }] = await phone.getEvents('shareTextFile');
  const data = JSON.parse(contents);
  assert.equal(fileName, 'hopline-data.json');
  assert.equal(data.profile.username, user.username);
  assert.equal(data.checkIns.length, 1);
});
