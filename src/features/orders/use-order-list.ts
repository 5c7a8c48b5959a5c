import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { OrderStatus, OrderView, TravelType } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { UPCOMING_ORDERS_KEY } from '@/session/offline-cache';

import { ACTIVE_STATUSES, BOOKED_STATUSES, OPEN_STATUSES } from './order-status';

export const STATUSES_BY_GROUP = {
  booked: BOOKED_STATUSES,
  pending: OPEN_STATUSES,
  refunded: ['refunded'],
  closed: ['cancelled', 'failed'],
} satisfies Record<string, OrderStatus[]>;

export type StatusGroup = keyof typeof STATUSES_BY_GROUP;

export interface OrderFilter {
  type?: TravelType;
  statusGroup?: StatusGroup;
}

export function getStatuses({ statusGroup }: OrderFilter): OrderStatus[] | undefined {
  return statusGroup && STATUSES_BY_GROUP[statusGroup];
}

function matchesFilter(order: OrderView, filter: OrderFilter): boolean {
  return (
    (!filter.type || order.type === filter.type) && (getStatuses(filter)?.includes(order.status) ?? true)
  );
}

function useOrderPages(filter: OrderFilter): PagedQuery<OrderView> {
  return usePagedQuery(['orders', 'list', filter], (cursor) =>
    api.get('/orders', { query: { cursor, type: filter.type, status: getStatuses(filter) } }),
  );
}

async function fetchUpcomingOrders(cursor?: string): Promise<OrderView[]> {
  const page = await api.get('/orders', {
    query: { cursor, is_upcoming: true, status: ACTIVE_STATUSES, limit: 100 },
  });
  return page.next_cursor ? [...page.items, ...(await fetchUpcomingOrders(page.next_cursor))] : page.items;
}

/**
 * Online, the server applies `filter`. Offline, it is applied to the cached pages of the unfiltered list and to
 * every upcoming order, which can be older than those pages.
 */
export function useOrderList(filter: OrderFilter): PagedQuery<OrderView> {
  const isOnline = useIsOnline();
  const allOrders = useOrderPages({});
  const upcomingOrders = useQuery({
    queryKey: UPCOMING_ORDERS_KEY,
    queryFn: () => fetchUpcomingOrders(),
  }).data;
  const filteredOrders = useOrderPages(isOnline ? filter : {});
  if (isOnline) return filteredOrders;
  if (!allOrders.data && !upcomingOrders) return allOrders;
  const orderById = new Map(
    [...(allOrders.data ?? []), ...(upcomingOrders ?? [])].map((order) => [order.id, order]),
  );
  const data = [...orderById.values()].filter((order) => matchesFilter(order, filter));
  return { ...allOrders, data } as PagedQuery<OrderView>;
}
