import { QueryClient } from '@tanstack/react-query';

import { type PartialOrder, resolveCachedOrder } from './cached-order';

const ticketedOrder = { id: 'order-1', status: 'ticketed', net_cost_fen: 800_00, offer: {} } as PartialOrder;
const detail = { order: { ...ticketedOrder, can_refund: true }, updatedAt: 2000 };

function createClientWithTrip(order: PartialOrder, updatedAt: number) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['trips', 'detail', 'trip-1'], { orders: [order] }, { updatedAt });
  return queryClient;
}

test('an order without a cached detail is found in a cached trip', () => {
  const queryClient = createClientWithTrip(ticketedOrder, 1000);

  expect(resolveCachedOrder(queryClient, 'order-1', undefined)).toEqual({
    order: ticketedOrder,
    updatedAt: 1000,
  });
});

test('an older copy does not replace the detail', () => {
  const queryClient = createClientWithTrip({ ...ticketedOrder, status: 'processing' }, 1000);

  expect(resolveCachedOrder(queryClient, 'order-1', detail)).toBe(detail);
});

test('a newer copy with the same status updates the detail', () => {
  const queryClient = createClientWithTrip({ ...ticketedOrder, net_cost_fen: 900_00 }, 3000);

  const resolved = resolveCachedOrder(queryClient, 'order-1', detail);

  expect(resolved?.order).toMatchObject({ net_cost_fen: 900_00, can_refund: true });
});

test('a newer copy with another status discards the actions of the detail', () => {
  const refundedOrder = { ...ticketedOrder, status: 'refunded' } as const;
  const queryClient = createClientWithTrip(refundedOrder, 3000);

  expect(resolveCachedOrder(queryClient, 'order-1', detail)?.order).toEqual(refundedOrder);
});

function createClientWithSummary(status: string) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const pages = [{ items: [{ id: 'order-1', status }] }];
  queryClient.setQueryData(['orders', 'list', {}], { pages }, { updatedAt: 3000 });
  return queryClient;
}

test('a newer summary with the same status keeps the detail', () => {
  expect(resolveCachedOrder(createClientWithSummary('ticketed'), 'order-1', detail)).toBe(detail);
});

test('a newer summary with another status discards the detail', () => {
  expect(resolveCachedOrder(createClientWithSummary('refunded'), 'order-1', detail)).toBeUndefined();
});
