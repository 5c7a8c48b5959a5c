import type { OrderSummary, OrderView } from '@/api/schema';
import { getStartTime } from '@/features/offers/describe-details';

/** Upcoming orders are listed whole, as is every order in the cache of version 0.1.0. */
export type ListedOrder = OrderView | OrderSummary;

export function isWholeOrder(order: ListedOrder): order is OrderView {
  return 'offer' in order;
}

export function getListedStartTime(order: ListedOrder): string {
  return isWholeOrder(order) ? getStartTime(order.offer.details) : order.local_start_time;
}
