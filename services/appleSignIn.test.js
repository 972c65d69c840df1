import { signInAsync } from 'expo-apple-authentication';
import { appleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));

const CREDENTIAL = { identityToken: 'token', authorizationCode: 'code', fullName: null };
const createError = (code) => Object.assign(new Error(code), { code });

test('the result has the nonce that Apple was given, and the name', async () => {
  signInAsync.mockResolvedValue({
    ...CREDENTIAL,
    fullName: { givenName: 'Mia', familyName: null },
  });
  const result = await appleSignIn.signIn();
  const [{ nonce }] = signInAsync.mock.lastCall;
  expect(result).toEqual({ ...CREDENTIAL, nonce, fullName: 'Mia' });
});

test('each sign-in has a new nonce', async () => {
  signInAsync.mockResolvedValue(CREDENTIAL);
  expect((await appleSignIn.signIn()).nonce).not.toBe((await appleSignIn.signIn()).nonce);
});

test('cancelling is not an error', async () => {
  signInAsync.mockRejectedValue(createError('ERR_REQUEST_CANCELED'));
  expect(await appleSignIn.signIn()).toBeNull();
});

test('any other failure is passed on', async () => {
  signInAsync.mockRejectedValue(createError('ERR_REQUEST_FAILED'));
  await expect(appleSignIn.signIn()).rejects.toThrow('ERR_REQUEST_FAILED');
});
