import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { getSession } from './session-store';
import { buildUserStorageKey } from './user-storage';

/** Increase it when the shape of a cached response changes. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read back an entry above 2 MB, which an endless list would reach.
const MAX_STORED_PAGE_COUNT = 3;

function replaceStoredValue(key: string, value: unknown): unknown {
  if (value instanceof Error) return null;
  const isPageList = (key === 'pages' || key === 'pageParams') && Array.isArray(value);
  return isPageList ? value.slice(0, MAX_STORED_PAGE_COUNT) : value;
}

// Unlike the default, this keeps the data of a query whose latest refetch failed.
function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < MAX_CACHE_AGE_MS;
  return state.data !== undefined && isRecent && meta?.isPersisted !== false;
}

export function createPersistOptions(userId: string): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: buildUserStorageKey(userId, 'queries'),
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after the sign-out has cleared the storage.
      async setItem(key, value) {
        if (getSession()?.userId === userId) await AsyncStorage.setItem(key, value);
      },
    },
    serialize: (client) => JSON.stringify(client, replaceStoredValue),
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, shouldDehydrateMutation: () => false },
  };
}
