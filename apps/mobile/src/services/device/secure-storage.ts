import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../types';

// Keeps the session out of backups, so that a restored device has to sign in.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a marker tells which install wrote an item.
const getMarkerKey = (key: string) => `ciranda.secure-item.${key}`;

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
    await SecureStore.setItemAsync(key, value, OPTIONS);
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
