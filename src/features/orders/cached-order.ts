import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Home, OrderDetail, OrderView, TripDetail } from '@/api/schema';
import { flattenPages, type Page } from '@/api/use-paged-query';

/** An order from a list has only the fields of `OrderView`. */
export type PartialOrder = OrderView & Partial<OrderDetail>;

interface CachedOrder {
  order: PartialOrder;
  updatedAt: number;
}

function listEmbeddedOrders(resource: unknown, data: object): OrderView[] {
  if (resource === 'orders' && 'pages' in data) return flattenPages(data as InfiniteData<Page<OrderView>>);
  if (resource === 'orders' && Array.isArray(data)) return data as OrderView[];
  if (resource === 'trips' && 'orders' in data) return (data as TripDetail).orders;
  if (resource !== 'home') return [];
  const { live_ride, next_order, tonights_stay } = data as Home;
  return [live_ride, next_order, tonights_stay].flatMap((order) => order ?? []);
}

/** Returns the newest copy of the order in the cached order lists, trips and Home. */
function findEmbeddedOrder(queryClient: QueryClient, orderId: string): CachedOrder | undefined {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state }) =>
      (state.data ? listEmbeddedOrders(queryKey[0], state.data) : [])
        .filter((order) => order.id === orderId)
        .map((order) => ({ order, updatedAt: state.dataUpdatedAt })),
    )
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
}

/**
 * Returns the most current cached state of an order. A newer embedded copy updates `detail`, and replaces it
 * if the status differs, because the history and the actions of `detail` are then obsolete.
 */
export function resolveCachedOrder(
  queryClient: QueryClient,
  orderId: string,
  detail: CachedOrder | undefined,
): CachedOrder | undefined {
  const embedded = findEmbeddedOrder(queryClient, orderId);
  if (!embedded || !detail) return detail ?? embedded;
  if (embedded.updatedAt <= detail.updatedAt) return detail;
  if (embedded.order.status !== detail.order.status) return embedded;
  return { ...embedded, order: { ...detail.order, ...embedded.order } };
}
