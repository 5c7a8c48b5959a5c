import type { OrderSummary, OrderView } from '@/api/schema';

/** Upcoming orders are listed whole, as is every order in the cache of version 0.1.0. */
export type ListedOrder = OrderView | OrderSummary;

export function isWholeOrder(order: ListedOrder): order is OrderView {
  return 'offer' in order;
}
