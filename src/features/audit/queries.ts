import { api } from '@/api/client';
import type { AuditEntryView } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';

import type { AuditFilter } from './audit-filter';

export function useAuditEntries({ category, employee, dates }: AuditFilter): PagedQuery<AuditEntryView> {
  const query = { category, employee_id: employee?.id, ...dates };
  return usePagedQuery(['admin', 'audit-log', query], (cursor) =>
    api.get('/admin/audit-log', { query: { ...query, cursor } }),
  );
}
