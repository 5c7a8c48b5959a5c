import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { addMissingFields } from './released-cache';

/** Orders and trips, Home's selection of them, and the account that they belong to. */
export const OFFLINE_RESOURCES = ['orders', 'trips', 'home', 'account'] as const;
export const UPCOMING_ORDERS_KEY = ['orders', 'upcoming'] as const;
const STORAGE_KEY = 'offline-cache';
/** Change it when a cached response changes, and upgrade the previous format in `deserializeCache`. */
const CACHE_FORMAT = 'format-2';
/** Version 0.1.0 wrote the app's version in place of a format. */
const RELEASED_FORMAT = '0.1.0';
/** Android cannot read back a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_CACHE_LENGTH = 650_000;
/** These take about two thirds of `MAX_CACHE_LENGTH`. */
const MAX_UPCOMING_ORDER_COUNT = 150;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isUpcomingOrders({ queryKey }: StoredQuery): boolean {
  return hashKey(queryKey) === hashKey(UPCOMING_ORDERS_KEY);
}

/** The app cannot start offline without the account. */
function isEssential(query: StoredQuery): boolean {
  return query.queryKey[0] === 'account' || isUpcomingOrders(query);
}

/** Keeps the soonest, since a query that exceeds the cache would be dropped whole. */
function limitUpcomingOrders(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  if (!isUpcomingOrders(query) || !Array.isArray(data)) return query;
  return { ...query, state: { ...query.state, data: data.slice(0, MAX_UPCOMING_ORDER_COUNT) } };
}

/** AsyncStorage is not encrypted, so an order is stored without its passenger's document, even masked. */
function omitDocument(key: string, value: unknown): unknown {
  return key === 'document' ? null : value;
}

/** Keeps the essential queries, then the most recently fetched ones that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache({ clientState, ...client }: PersistedClient): string {
  const byPriority = clientState.queries
    .map(limitUpcomingOrders)
    .sort(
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
  return JSON.stringify({ ...client, clientState: { ...clientState, queries } }, omitDocument);
}

export function deserializeCache(text: string): PersistedClient {
  const client = JSON.parse(text) as PersistedClient;
  if (!client.buster.startsWith(`${RELEASED_FORMAT} `)) return client;
  const upgraded = JSON.parse(text, addMissingFields) as PersistedClient;
  return { ...upgraded, buster: client.buster.replace(RELEASED_FORMAT, CACHE_FORMAT) };
}

function getDataVersion({ clientState }: PersistedClient): string {
  return clientState.queries
    .map(({ queryHash, state }) => `${queryHash} ${state.dataUpdatedAt} ${state.dataUpdateCount}`)
    .join();
}

/** The provider persists after every event of any query, and a write of the whole cache blocks several frames. */
export function skipUnchangedWrites(persister: Persister): Persister {
  let storedVersion: string | undefined;
  return {
    ...persister,
    async restoreClient() {
      const client = await persister.restoreClient();
      storedVersion = client && getDataVersion(client);
      return client;
    },
    persistClient(client) {
      const version = getDataVersion(client);
      if (version === storedVersion) return;
      storedVersion = version;
      return persister.persistClient(client);
    },
  };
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
    persister: skipUnchangedWrites(
      createAsyncStoragePersister({
        key: STORAGE_KEY,
        storage,
        serialize: serializeCache,
        deserialize: deserializeCache,
      }),
    ),
    // A cache of another user or an unknown format is discarded.
    buster: `${CACHE_FORMAT} ${email}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) =>
        OFFLINE_RESOURCES.some((resource) => resource === query.queryKey[0]) &&
        query.state.data !== undefined,
    },
  };
}
