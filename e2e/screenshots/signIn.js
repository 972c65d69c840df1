const { randomUUID } = require('node:crypto');
const { createUser, readEmailCode } = require('../support/api');
const { enterBirthDate } = require('../support/signUp');

module.exports = {
  async signUp(openApp) {
    const existingUser = await createUser('Mia');
    const email = `alex.${randomUUID().slice(0, 6)}@example.com`;
    const phone = await openApp();
    await phone.waitForText('Get started');
    await phone.capture('welcome');

    await phone.tap('Get started');
    await phone.capture('age');
    await phone.tap(/^Country/);
    await phone.capture('country');
    await phone.fill('Search countries', 'fin');
    await phone.tap('Finland');
    await enterBirthDate(phone, `${new Date().getFullYear() - 16}-03-14`);
    await phone.tap('Continue');
    await phone.page.getByRole('alert').waitFor();
    await phone.capture('age-refused');

    await enterBirthDate(phone, '1996-03-14');
    await phone.tap('Continue');
    await phone.fill('Email', email);
    await phone.capture('email');
    await phone.tap('Send code');
    await phone.fill('Six-digit code', '481');
    await phone.capture('code');

    const code = await readEmailCode(email);
    await phone.fill('Six-digit code', code === '000000' ? '111111' : '000000');
    await phone.page.getByRole('alert').waitFor();
    await phone.capture('code-refused');
    await phone.fill('Six-digit code', code);
    await phone.fill('Display name', 'Alex');
    await phone.fill('Username', existingUser.username);
    await phone.capture('profile');
    await phone.tap('Create account');
    await phone.page.getByRole('alert').waitFor();
    await phone.capture('profile-refused');
  },
};
