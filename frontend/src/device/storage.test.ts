import * as SecureStore from 'expo-secure-store';
import { storage, tokens } from './storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void keychain.set(key, value)),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

test('the token is kept in the keychain of this device alone, until it is cleared', async () => {
  await storage.setItem('locale', 'ko');
  await tokens.write('secret');
  expect(await tokens.read()).toBe('secret');
  expect(await storage.keys()).toEqual(['locale']);
  // SecureStore refuses a key with any other character.
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.stringMatching(/^[\w.-]+$/), 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  await tokens.clear();
  expect(await tokens.read()).toBeNull();
});
