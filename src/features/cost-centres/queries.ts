import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { CostCentreForm, CostCentreUsageView, CostCentreView } from '@/api/schema';

export function useCostCentres(): UseQueryResult<CostCentreView[]> {
  return useQuery({ queryKey: ['cost-centres'], queryFn: () => api.get('/cost-centres') });
}

export function useCostCentreUsage(): UseQueryResult<CostCentreUsageView[]> {
  return useQuery({ queryKey: ['admin', 'cost-centres'], queryFn: () => api.get('/admin/cost-centres') });
}

/** Creates a cost centre if `costCentreId` is undefined. */
export function useSaveCostCentre(
  costCentreId?: string,
): UseMutationResult<CostCentreView, Error, CostCentreForm> {
  return useMutation({
    mutationFn: (body) =>
      costCentreId
        ? api.put('/admin/cost-centres/{cost_centre_id}', { path: { cost_centre_id: costCentreId }, body })
        : api.post('/admin/cost-centres', { body }),
    meta: { invalidates: ['cost-centres', 'admin', 'account', 'checkout'] },
  });
}
