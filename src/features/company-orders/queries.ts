import { api } from '@/api/client';
import type { OrderView, OrphanedOrder } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { getStatuses, type OrderFilter } from '@/features/orders/use-order-list';

/** Not under `orders`, so that the company's list stays out of the offline cache. */
export function useCompanyOrders(search: string, filter: OrderFilter): PagedQuery<OrderView> {
  return usePagedQuery(['company-orders', search, filter], (cursor) =>
    api.get('/admin/orders', { query: { search, cursor, type: filter.type, status: getStatuses(filter) } }),
  );
}

export function useOrphanedOrders(): PagedQuery<OrphanedOrder> {
  return usePagedQuery(['company-orders', 'orphaned'], (cursor) =>
    api.get('/admin/orphaned-orders', { query: { cursor } }),
  );
}

/** The orders of one employee that are booked or still open, for their arranger or an admin. */
export function useEmployeeOrders(employeeId: string): PagedQuery<OrderView> {
  return usePagedQuery(['company-orders', 'employee', employeeId], (cursor) =>
    api.get('/orders', { query: { employee_id: employeeId, status: ACTIVE_STATUSES, cursor } }),
  );
}
