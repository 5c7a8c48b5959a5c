import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { AdminOverview } from '@/api/schema';

export function useAdminOverview(): UseQueryResult<AdminOverview> {
  return useQuery({ queryKey: ['admin', 'overview'], queryFn: () => api.get('/admin/overview') });
}

export function useDismissChecklist(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/setup-checklist'),
    meta: { invalidates: ['admin'] },
  });
}
