import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

/** Orders and trips, Home's selection of them, and the account that they belong to. */
export const OFFLINE_RESOURCES = ['orders', 'trips', 'home', 'account'] as const;
export const UPCOMING_ORDERS_KEY = ['orders', 'upcoming'] as const;
const STORAGE_KEY = 'offline-cache';
/** Android cannot read back a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_CACHE_LENGTH = 650_000;

/** The app cannot start offline without the account. */
function isEssential({ queryKey }: { queryKey: QueryKey }): boolean {
  return queryKey[0] === 'account' || hashKey(queryKey) === hashKey(UPCOMING_ORDERS_KEY);
}

/** Keeps the essential queries, then the most recently fetched ones that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache({ clientState, ...client }: PersistedClient): string {
  const byPriority = [...clientState.queries].sort(
    (left, right) =>
      Number(isEssential(right)) - Number(isEssential(left)) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = byPriority.filter((query) => {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } });
}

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
    persister: createAsyncStoragePersister({ key: STORAGE_KEY, storage, serialize: serializeCache }),
    // A cache of another user or app version is discarded.
    buster: `${Constants.expoConfig?.version} ${email}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        OFFLINE_RESOURCES.some((resource) => resource === query.queryKey[0]) &&
        query.state.data !== undefined,
    },
  };
}
