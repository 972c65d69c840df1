const USER_KEY = 'session.user';

/**
 * A session is the token in the keychain and the user in ordinary storage. iOS keeps the keychain
 * across a reinstall, so a token without its user counts as signed out.
 */
export async function loadSession({ tokenStore, storage }) {
  const [token, userJson] = await Promise.all([tokenStore.get(), storage.getItem(USER_KEY)]);
  return token && userJson ? { token, user: JSON.parse(userJson) } : null;
}

export async function saveSession({ tokenStore, storage }, { token, user }) {
  await tokenStore.set(token);
  await saveSessionUser({ storage }, user);
}

export function saveSessionUser({ storage }, user) {
  return storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function clearSession({ tokenStore, storage }) {
  await Promise.all([tokenStore.clear(), storage.removeItem(USER_KEY)]);
}
