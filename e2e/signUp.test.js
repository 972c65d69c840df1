const assert = require('node:assert/strict');
const { randomBytes } = require('node:crypto');
const { createApiClient, createUser } = require('./support/api');
const { testFlow } = require('./support/flow');
const { enterBirthDate, signUp, verifyEmail } = require('./support/signUp');

const createUsername = () => `nea_${randomBytes(4).readUInt32BE()}`;

async function signOut(phone) {
  await phone.tap('Profile');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.waitForRoute('Welcome');
}

testFlow('a new user signs up, stays signed in, signs out and signs in again', async (openApp) => {
  const username = createUsername();
  const phone = await openApp();
  await signUp(phone, { displayName: 'Nea', username });
  await phone.waitForRoute('Discover');

  await phone.restart();
  await signOut(phone);

  await phone.tap('Sign in');
  await verifyEmail(phone, `${username}@example.com`);
  await phone.tap('Profile');
  await phone.waitForText(`@${username}`);
});

testFlow('a new user who starts at Sign in still passes the age check', async (openApp) => {
  const username = createUsername();
  const phone = await openApp();
  await phone.tap('Sign in');
  await verifyEmail(phone, `${username}@example.com`);

  await enterBirthDate(phone, `${new Date().getFullYear() - 16}-01-01`);
  await phone.tap('Continue');
  await phone.waitForText('18 or older');

  await enterBirthDate(phone, '1996-03-14');
  await phone.tap('Continue');
  await phone.fill('Display name', 'Nea');
  await phone.fill('Username', username);
  await phone.tap('Create account');
  await phone.waitForRoute('Discover');
});

testFlow('signing out revokes the session on the server', async (openApp) => {
  const user = await createUser();
  const phone = await openApp({ user });
  const revocation = phone.page.waitForResponse(
    (response) => response.request().method() === 'DELETE',
  );
  await signOut(phone);
  await revocation;

  await assert.rejects(createApiClient(user.token).get('/me'), { status: 401 });
});
