const { readEmailCode } = require('./api');

/** @param {string} birthDate As YYYY-MM-DD. */
async function enterBirthDate(phone, birthDate) {
  await phone.tap(/^Date of birth/);
  await phone.fill('Date of birth', birthDate);
  await phone.tap('Done');
}

/** Passes the email and code screens. */
async function verifyEmail(phone, email) {
  await phone.fill('Email', email);
  await phone.tap('Send code');
  await phone.waitForText('Check your email');
  await phone.fill('Six-digit code', await readEmailCode(email));
}

/** Creates an account through the screens, starting from Welcome. */
async function signUp(phone, { displayName, username, email = `${username}@example.com` }) {
  await phone.tap('Get started');
  await enterBirthDate(phone, '1996-03-14');
  await phone.tap('Continue');
  await verifyEmail(phone, email);
  await phone.fill('Display name', displayName);
  await phone.fill('Username', username);
  await phone.tap('Create account');
}

module.exports = { enterBirthDate, signUp, verifyEmail };
