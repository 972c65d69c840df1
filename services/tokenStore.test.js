import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => values.set(key, value),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

test('a token is kept in the keychain until it is cleared', async () => {
  await tokenStore.set('abc');
  expect(await tokenStore.get()).toBe('abc');
  await tokenStore.clear();
  expect(await tokenStore.get()).toBeNull();
});
