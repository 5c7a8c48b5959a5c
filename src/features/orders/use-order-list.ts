import { api } from '@/api/client';
import type { OrderStatus, OrderView, TravelType } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

import { BOOKED_STATUSES, OPEN_STATUSES } from './order-status';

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

/** Online, the server applies `filter`. Offline, it is applied to the cached pages of the unfiltered list. */
export function useOrderList(filter: OrderFilter): PagedQuery<OrderView> {
  const isOnline = useIsOnline();
  const allOrders = useOrderPages({});
  const filteredOrders = useOrderPages(isOnline ? filter : {});
  if (isOnline) return filteredOrders;
  if (!allOrders.data) return allOrders;
  return { ...allOrders, data: allOrders.data.filter((order) => matchesFilter(order, filter)) };
}
