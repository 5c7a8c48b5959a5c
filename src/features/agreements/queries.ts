import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { AgreementForm, AgreementView, Supplier } from '@/api/schema';

const AGREEMENT_META = { invalidates: ['admin', 'offers', 'checkout'] } as const;

export function useAgreements(): UseQueryResult<AgreementView[]> {
  return useQuery({ queryKey: ['admin', 'agreements'], queryFn: () => api.get('/admin/agreements') });
}

export function useSuppliers(): UseQueryResult<Supplier[]> {
  return useQuery({ queryKey: ['admin', 'suppliers'], queryFn: () => api.get('/admin/suppliers') });
}

/** Creates an agreement if `agreementId` is undefined. */
export function useSaveAgreement(
  agreementId?: string,
): UseMutationResult<AgreementView, Error, AgreementForm> {
  return useMutation({
    mutationFn: (body) =>
      agreementId
        ? api.put('/admin/agreements/{agreement_id}', { path: { agreement_id: agreementId }, body })
        : api.post('/admin/agreements', { body }),
    meta: AGREEMENT_META,
  });
}

export function useDeleteAgreement(agreementId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/agreements/{agreement_id}', { path: { agreement_id: agreementId } }),
    meta: AGREEMENT_META,
  });
}
