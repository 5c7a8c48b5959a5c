import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findRecord } from '@/api/api-error';
import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type { CostCentreForm, CostCentreUsageView, CostCentreView } from '@/api/schema';

export function useCostCentres(): UseQueryResult<CostCentreView[]> {
  return useQuery({ queryKey: ['cost-centres'], queryFn: () => api.get('/cost-centres') });
}

export function useCostCentreUsage(): UseQueryResult<CostCentreUsageView[]> {
  return useQuery({ queryKey: ['admin', 'cost-centres'], queryFn: () => api.get('/admin/cost-centres') });
}

function createCostCentreForm({ name, code, is_active, budget }: CostCentreUsageView): CostCentreForm {
  return { name, code, is_active, monthly_budget_fen: budget?.amount_fen ?? null };
}

/** Creates a cost centre if `costCentre` is undefined. */
export function useSaveCostCentre(
  costCentre?: CostCentreUsageView,
): UseMutationResult<CostCentreView, Error, CostCentreForm> {
  const [initial] = useState(costCentre);
  return useMutation({
    async mutationFn(body) {
      if (!initial) return api.post('/admin/cost-centres', { body });
      return saveAtRevision(async (query) => {
        const current = findRecord(await api.get('/admin/cost-centres'), initial.id);
        return api.put('/admin/cost-centres/{cost_centre_id}', {
          path: { cost_centre_id: initial.id },
          query,
          body: mergeChanges(createCostCentreForm(initial), body, createCostCentreForm(current)),
        });
      });
    },
    meta: { invalidates: ['cost-centres', 'admin', 'account', 'checkout'] },
  });
}
