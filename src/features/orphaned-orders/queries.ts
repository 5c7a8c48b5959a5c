import { api } from '@/api/client';
import type { OrphanedOrder } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

export function useOrphanedOrders(): PagedQuery<OrphanedOrder> {
  return usePagedQuery(['company-orders', 'orphaned'], (cursor) =>
    api.get('/admin/orphaned-orders', { query: { cursor } }),
  );
}
