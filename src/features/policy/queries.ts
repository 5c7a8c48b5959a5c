import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { RESOURCES_BY_TOPIC } from '@/api/query-client';
import { saveAtRevision } from '@/api/save-at-revision';
import type {
  GradeUsage,
  PolicyForm,
  PolicyRules,
  PolicySimulation,
  PolicyView,
  TravelPolicy,
  RevisionView,
} from '@/api/schema';
import { useCreateOnce } from '@/components/form/use-create-once';

const POLICY_META = { invalidates: RESOURCES_BY_TOPIC.policy };

export function usePolicy(): UseQueryResult<TravelPolicy> {
  return useQuery({ queryKey: ['policy'], queryFn: () => api.get('/policy') });
}

export function usePolicies(): UseQueryResult<PolicyView[]> {
  return useQuery({ queryKey: ['admin', 'policies'], queryFn: () => api.get('/admin/policies') });
}

export function useGrades(): UseQueryResult<GradeUsage[]> {
  return useQuery({ queryKey: ['admin', 'grades'], queryFn: () => api.get('/admin/grades') });
}

function fetchPolicy(policyId: string): Promise<PolicyView> {
  return api.get('/admin/policies/{policy_id}', { path: { policy_id: policyId } });
}

export function usePolicyView(policyId: string): UseQueryResult<PolicyView> {
  return useQuery({ queryKey: ['admin', 'policies', policyId], queryFn: () => fetchPolicy(policyId) });
}

function putPolicy({ id }: PolicyView, body: PolicyForm, query?: RevisionView): Promise<PolicyView> {
  return api.put('/admin/policies/{policy_id}', { path: { policy_id: id }, query, body });
}

export function createPolicyForm(policy?: PolicyView): PolicyForm {
  return { name: policy?.name ?? '', grade_ids: policy?.grade_ids ?? [] };
}

/** Creates a policy if `policy` is undefined. */
export function useSavePolicy(policy?: PolicyView): UseMutationResult<PolicyView, Error, PolicyForm> {
  const [initialBody] = useState(createPolicyForm(policy));
  const createPolicy = useCreateOnce<PolicyForm, PolicyView>({
    create: (body, header) => api.post('/admin/policies', { body, header }),
    fetch: fetchPolicy,
    update: putPolicy,
  });
  return useMutation({
    async mutationFn(body) {
      if (!policy) return createPolicy(body);
      return saveAtRevision(async (query) => {
        const current = await fetchPolicy(policy.id);
        return putPolicy(policy, mergeChanges(initialBody, body, createPolicyForm(current)), query);
      });
    },
    meta: POLICY_META,
  });
}

export function useDeletePolicy(policyId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/policies/{policy_id}', { path: { policy_id: policyId } }),
    meta: POLICY_META,
  });
}

/** The form's untouched fields must follow `policy.rules`. */
export function useUpdateRules(policy: PolicyView): UseMutationResult<PolicyRules, Error, PolicyRules> {
  return useMutation({
    mutationFn: (rules) =>
      saveAtRevision(async (query) => {
        const body = mergeChanges(policy.rules, rules, (await fetchPolicy(policy.id)).rules);
        return api.put('/admin/policy', { query: { ...query, policy_id: policy.id }, body });
      }),
    meta: POLICY_META,
  });
}

/** Writes nothing. It is a mutation because the admin starts it and its errors belong to the form. */
export function useSimulatePolicy(policyId: string): UseMutationResult<PolicySimulation, Error, PolicyRules> {
  return useMutation({
    mutationFn: (body) => api.post('/admin/policy/simulation', { query: { policy_id: policyId }, body }),
  });
}
