import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { OFFLINE_RESOURCES } from './query-client';

const STORAGE_KEY = 'offline-cache';

export function clearOfflineCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Writes are throttled, so one can arrive after sign-out. `isSignedIn` lets it be dropped. */
export function createPersistOptions(
  email: string | undefined,
  isSignedIn: () => boolean,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    setItem: async (key: string, value: string) =>
      isSignedIn() ? AsyncStorage.setItem(key, value) : undefined,
  };
  return {
    persister: createAsyncStoragePersister({ key: STORAGE_KEY, storage }),
    // A cache of another user or app version is discarded.
    buster: `${Constants.expoConfig?.version} ${email}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        OFFLINE_RESOURCES.includes(query.queryKey[0]) && query.state.data !== undefined,
    },
  };
}
