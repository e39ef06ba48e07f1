import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureStorage } from '../secure-storage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

it('returns an item that this install wrote', async () => {
  await secureStorage.setItem('session', 'token');

  expect(await secureStorage.getItem('session')).toBe('token');
});

it('discards an item that an earlier install left in the keychain', async () => {
  await secureStorage.setItem('session', 'token');
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
