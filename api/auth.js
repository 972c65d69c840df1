import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['AgeInput']} age */
export async function checkAge(age) {
  await apiClient.post('/auth/age-check', age);
}

export async function requestEmailCode(email) {
  await apiClient.post('/auth/email/code', { email });
}

/**
 * @param {Schemas['EmailVerificationInput']} verification
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function verifyEmailCode(verification) {
  const { data } = await apiClient.post('/auth/email/verify', verification);
  return data;
}

/**
 * @param {Schemas['AppleSignInInput']} credential
 * @returns {Promise<Schemas['SignInResult']>}
 */
export async function signInWithApple(credential) {
  const { data } = await apiClient.post('/auth/apple', credential);
  return data;
}

/**
 * @param {Schemas['SignUpInput']} account
 * @returns {Promise<Schemas['Session']>}
 */
export async function signUp(account) {
  const { data } = await apiClient.post('/auth/sign-up', account);
  return data;
}
