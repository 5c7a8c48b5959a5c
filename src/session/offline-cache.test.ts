import { serializeCache, skipUnchangedWrites, UPCOMING_ORDERS_KEY } from './offline-cache';

function createQuery(dataUpdatedAt, characterCount) {
  return { queryKey: ['orders', dataUpdatedAt], state: { dataUpdatedAt, data: '星'.repeat(characterCount) } };
}

const serializeQueries = (queries) => serializeCache({ clientState: { queries, mutations: [] } });

function listKeptTimestamps(queries) {
  return JSON.parse(serializeQueries(queries)).clientState.queries.map((query) => query.state.dataUpdatedAt);
}

test("a large cache stays below Android's limit of 2 MB", () => {
  const queries = Array.from({ length: 1000 }, (_, index) => createQuery(index, 3000));

  expect(Buffer.byteLength(serializeQueries(queries))).toBeLessThan(2_000_000);
});

test('the oldest query is dropped first', () => {
  expect(listKeptTimestamps([1, 3, 2].map((timestamp) => createQuery(timestamp, 300_000)))).toEqual([3, 2]);
});

test('the upcoming orders outlast newer queries', () => {
  const upcomingOrders = { ...createQuery(1, 300_000), queryKey: UPCOMING_ORDERS_KEY };

  expect(listKeptTimestamps([upcomingOrders, createQuery(2, 300_000), createQuery(3, 300_000)])).toEqual([
    1, 3,
  ]);
});

test('the soonest of too many upcoming orders are kept', () => {
  const data = Array.from({ length: 300 }, (_, index) => ({ index, offer: 'x'.repeat(3000) }));
  const text = serializeQueries([{ queryKey: UPCOMING_ORDERS_KEY, state: { dataUpdatedAt: 1, data } }]);

  expect(JSON.parse(text).clientState.queries[0].state.data).toEqual(data.slice(0, 150));
});

test('an oversized query does not displace older ones', () => {
  expect(listKeptTimestamps([createQuery(1, 10), createQuery(2, 700_000)])).toEqual([1]);
});

describe('skipUnchangedWrites', () => {
  const createClient = (dataUpdatedAt) => ({ clientState: { queries: [createQuery(dataUpdatedAt, 1)] } });

  /** Restores data of time 1, persists data of each of `timestamps`, and returns the number of writes. */
  async function countWrites(timestamps) {
    const persistClient = jest.fn();
    const persister = skipUnchangedWrites({ persistClient, restoreClient: () => createClient(1) });
    await persister.restoreClient();
    for (const timestamp of timestamps) persister.persistClient(createClient(timestamp));
    return persistClient.mock.calls.length;
  }

  test('restored data is not written back', async () => {
    expect(await countWrites([1])).toBe(0);
  });

  test('each new version of the data is written once', async () => {
    expect(await countWrites([2, 2, 3, 3])).toBe(2);
  });
});
