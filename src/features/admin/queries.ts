import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { AdminOverview, FinanceOverview } from '@/api/schema';

export function useAdminOverview(isEnabled = true): UseQueryResult<AdminOverview> {
  return useQuery({
    queryKey: ['admin', 'overview'],
    queryFn: () => api.get('/admin/overview'),
    enabled: isEnabled,
  });
}

export function useFinanceOverview(): UseQueryResult<FinanceOverview> {
  return useQuery({ queryKey: ['finance-overview'], queryFn: () => api.get('/admin/finance-overview') });
}

export function useDismissChecklist(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/setup-checklist'),
    meta: { invalidates: ['admin'] },
  });
}
