import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The token stays out of backups, and can be read when iOS starts the app while it is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  get: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  set: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
