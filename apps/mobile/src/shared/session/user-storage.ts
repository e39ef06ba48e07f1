import AsyncStorage from '@react-native-async-storage/async-storage';

/** Builds an AsyncStorage key whose value is removed when the user signs out. */
export function buildUserStorageKey(userId: string, name: string): string {
  return `ciranda.user.${userId}.${name}`;
}

export async function clearUserStorage(userId: string): Promise<void> {
  const prefix = buildUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
