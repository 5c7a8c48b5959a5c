import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import type { PolicyRules, PolicySimulation } from '@/api/schema';

export function usePolicy(): UseQueryResult<PolicyRules> {
  return useQuery({ queryKey: ['policy'], queryFn: () => api.get('/policy') });
}

/** The form's untouched fields must follow `rules`. */
export function useUpdatePolicy(rules: PolicyRules): UseMutationResult<PolicyRules, Error, PolicyRules> {
  return useMutation({
    mutationFn: async (edited) =>
      api.put('/admin/policy', { body: mergeChanges(rules, edited, await api.get('/policy')) }),
    meta: { invalidates: RESOURCES_BY_TOPIC.policy },
  });
}

/** Writes nothing. It is a mutation because the admin starts it and its errors belong to the form. */
export function useSimulatePolicy(): UseMutationResult<PolicySimulation, Error, PolicyRules> {
  return useMutation({ mutationFn: (body) => api.post('/admin/policy/simulation', { body }) });
}
