import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { OrderStatus, OrderView, TravelType } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { getStartTime } from '@/features/offers/describe-details';
import { UPCOMING_ORDERS_KEY } from '@/session/offline-cache';

import type { ListedOrder } from './listed-order';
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

function matchesFilter(order: ListedOrder, filter: OrderFilter): boolean {
  return (
    (!filter.type || order.type === filter.type) && (getStatuses(filter)?.includes(order.status) ?? true)
  );
}

function useOrderPages(filter: OrderFilter): PagedQuery<ListedOrder> {
  return usePagedQuery<ListedOrder>(['orders', 'list', filter], (cursor) =>
    api.get('/orders/summaries', { query: { cursor, type: filter.type, status: getStatuses(filter) } }),
  );
}

async function fetchUpcomingOrders(cursor?: string): Promise<OrderView[]> {
  const page = await api.get('/orders', {
    query: { cursor, is_upcoming: true, status: ACTIVE_STATUSES, limit: 100 },
  });
  return page.next_cursor ? [...page.items, ...(await fetchUpcomingOrders(page.next_cursor))] : page.items;
}

function sortByStart(orders: OrderView[]): OrderView[] {
  const getStartMs = (order: OrderView): number => Date.parse(getStartTime(order.offer.details));
  return [...orders].sort((left, right) => getStartMs(left) - getStartMs(right));
}

/** Every active order that can still be under way, whole and the soonest first. */
export function useUpcomingOrders(): UseQueryResult<OrderView[]> {
  return useQuery({
    queryKey: UPCOMING_ORDERS_KEY,
    queryFn: async () => sortByStart(await fetchUpcomingOrders()),
  });
}

/**
 * The upcoming orders, then the summaries of the others, newest first. Online, the server applies `filter` to the
 * summaries. Offline, it is applied to the cached pages of the unfiltered list.
 */
export function useOrderList(filter: OrderFilter): PagedQuery<ListedOrder> {
  const isOnline = useIsOnline();
  const upcoming = useUpcomingOrders();
  // Keeps the unfiltered list current for offline use.
  useOrderPages({});
  const summaries = useOrderPages(isOnline ? filter : {});
  // Online, half of the list would jump when the other half arrives.
  const isReady = isOnline ? summaries.data && !upcoming.isPending : (summaries.data ?? upcoming.data);
  const upcomingIds = new Set(upcoming.data?.map((order) => order.id));
  const others = (summaries.data ?? []).filter((order) => !upcomingIds.has(order.id));
  const orders = [...(upcoming.data ?? []), ...others].filter((order) => matchesFilter(order, filter));
  return {
    ...summaries,
    data: isReady ? orders : undefined,
    refetch: async () => (await Promise.all([summaries.refetch(), upcoming.refetch()]))[0],
  } as PagedQuery<ListedOrder>;
}
