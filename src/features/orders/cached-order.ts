import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Home, OrderDetail, OrderView, TripDetail } from '@/api/schema';
import { flattenPages, type Page } from '@/api/use-paged-query';

import { isWholeOrder, type ListedOrder } from './listed-order';

/** An order from a list has only the fields of `OrderView`. */
export type PartialOrder = OrderView & Partial<OrderDetail>;

interface CachedOrder<Order = PartialOrder> {
  order: Order;
  updatedAt: number;
}

function listEmbeddedOrders(resource: unknown, data: object): ListedOrder[] {
  if (resource === 'orders' && 'pages' in data) return flattenPages(data as InfiniteData<Page<ListedOrder>>);
  if (resource === 'orders' && Array.isArray(data)) return data as OrderView[];
  if (resource === 'trips' && 'orders' in data) return (data as TripDetail).orders;
  if (resource !== 'home') return [];
  const { live_ride, next_order, tonights_stay } = data as Home;
  return [live_ride, next_order, tonights_stay].flatMap((order) => order ?? []);
}

/** Returns the order's copies in the cached order lists, trips and Home, newest first. */
export function listCachedCopies(queryClient: QueryClient, orderId: string): CachedOrder<ListedOrder>[] {
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, state }) =>
      (state.data ? listEmbeddedOrders(queryKey[0], state.data) : [])
        .filter((order) => order.id === orderId)
        .map((order) => ({ order, updatedAt: state.dataUpdatedAt })),
    )
    .sort((left, right) => right.updatedAt - left.updatedAt);
}

/**
 * Returns the most current cached state of an order. A copy whose status has changed since is obsolete, with its
 * history and actions, so the result is undefined if only a summary has the new status.
 */
export function resolveCachedOrder(
  queryClient: QueryClient,
  orderId: string,
  detail: CachedOrder | undefined,
): CachedOrder | undefined {
  const copies = listCachedCopies(queryClient, orderId);
  const [newest] = copies;
  if (!newest || (detail && newest.updatedAt <= detail.updatedAt)) return detail;
  const isCurrent = ({ order }: CachedOrder<ListedOrder>): boolean => order.status === newest.order.status;
  const whole = copies.find((copy): copy is CachedOrder => isWholeOrder(copy.order) && isCurrent(copy));
  if (!detail || !isCurrent(detail)) return whole;
  if (!whole || whole.updatedAt <= detail.updatedAt) return detail;
  return { ...whole, order: { ...detail.order, ...whole.order } };
}
