import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { DelegationForm, Delegations } from '@/api/schema';

import { APPROVALS_META } from '../queries';

export function useDelegations(isEnabled = true): UseQueryResult<Delegations> {
  return useQuery({
    queryKey: ['approvals', 'delegations'],
    queryFn: () => api.get('/me/delegation'),
    enabled: isEnabled,
  });
}

export function useSetDelegation(): UseMutationResult<Delegations, Error, DelegationForm> {
  return useMutation({ mutationFn: (body) => api.put('/me/delegation', { body }), meta: APPROVALS_META });
}

export function useEndDelegation(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => api.delete('/me/delegation'), meta: APPROVALS_META });
}
