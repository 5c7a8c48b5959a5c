import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import { OFFLINE_RESOURCES } from '@/session/offline-cache';

import { isUnavailable } from './api-error';
import type { Topic } from './schema';

/** The first item of every query key. */
export type Resource =
  | 'account'
  | 'account-mapping'
  | 'admin'
  | 'approvals'
  | 'bills'
  | 'checkout'
  | 'cities'
  | 'colleagues'
  | 'company-orders'
  | 'cost-centres'
  | 'expenses'
  | 'finance-overview'
  | 'home'
  | 'integrations'
  | 'month-end'
  | 'notifications'
  | 'offers'
  | 'orders'
  | 'personal-places'
  | 'ride-features'
  | 'places'
  | 'points'
  | 'policy'
  | 'quotes'
  | 'receipts'
  | 'report-views'
  | 'reports'
  | 'support'
  | 'traveller-details'
  | 'travellers'
  | 'traveller-locations'
  | 'trips';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
    /** `invalidates` lists what to refetch once the mutation has settled, whatever its result. */
    mutationMeta: { invalidates: readonly Resource[] };
  }
}

/** What a server event, or a mutation of the same kind, makes stale. */
export const RESOURCES_BY_TOPIC: Record<Topic, readonly Resource[]> = {
  approvals: ['approvals', 'home', 'orders', 'trips', 'expenses', 'admin'],
  bills: ['bills', 'finance-overview', 'month-end'],
  expenses: ['expenses', 'approvals', 'home', 'finance-overview', 'month-end'],
  integrations: ['integrations', 'admin'],
  notifications: ['notifications', 'home', 'admin'],
  orders: [
    'orders',
    'company-orders',
    'personal-places',
    'trips',
    'home',
    'points',
    'account',
    'expenses',
    'bills',
    'reports',
  ],
  policy: ['policy', 'approvals', 'offers', 'checkout', 'admin'],
  profile: ['account', 'approvals', 'home', 'offers', 'checkout', 'admin'],
  support: ['support', 'home'],
  trips: ['trips', 'home', 'offers', 'checkout', 'travellers'],
};

export function invalidateResources(queryClient: QueryClient, resources: readonly Resource[]): void {
  const filters: QueryFilters = { predicate: (query) => resources.includes(query.queryKey[0]) };
  // An invalidation does not restart a query's first fetch, whose response can predate the change.
  for (const query of queryClient.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined) continue;
    void query.promise?.then(
      () => queryClient.invalidateQueries({ predicate: (other) => other === query }),
      () => undefined,
    );
  }
  void queryClient.invalidateQueries(filters);
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      // Otherwise headers and the offline cache would keep showing a record that is gone.
      onError(error, query) {
        if (isUnavailable(error)) query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _result, mutation) =>
        invalidateResources(queryClient, mutation.meta?.invalidates ?? []),
    }),
    defaultOptions: {
      // The user decides when to retry.
      queries: { retry: false },
      // The default network mode would queue a mutation while offline and send it later.
      mutations: { retry: false, networkMode: 'always', gcTime: 0 },
    },
  });
  for (const resource of OFFLINE_RESOURCES) queryClient.setQueryDefaults([resource], { gcTime: Infinity });
  return queryClient;
}
