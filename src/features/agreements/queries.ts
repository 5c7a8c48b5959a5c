import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { findRecord } from '@/api/api-error';
import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type { AgreementForm, AgreementView, Supplier, RevisionView } from '@/api/schema';
import { useCreateOnce } from '@/components/form/use-create-once';
import { addDays, getToday } from '@/lib/dates';

const DEFAULT_VALIDITY_DAYS = 365;
const AGREEMENT_META = { invalidates: ['admin', 'offers', 'checkout'] } as const;

export function useAgreements(): UseQueryResult<AgreementView[]> {
  return useQuery({ queryKey: ['admin', 'agreements'], queryFn: () => api.get('/admin/agreements') });
}

export function useSuppliers(): UseQueryResult<Supplier[]> {
  return useQuery({ queryKey: ['admin', 'suppliers'], queryFn: () => api.get('/admin/suppliers') });
}

export function createAgreementForm(agreement?: AgreementView): AgreementForm {
  return {
    travel_type: agreement?.supplier.travel_type ?? 'flight',
    supplier_id: agreement?.supplier.id ?? '',
    code: agreement?.code ?? '',
    valid_from: agreement?.valid_from ?? getToday(),
    valid_until: agreement?.valid_until ?? addDays(getToday(), DEFAULT_VALIDITY_DAYS - 1),
  };
}

async function fetchAgreement(agreementId: string): Promise<AgreementView> {
  return findRecord(await api.get('/admin/agreements'), agreementId);
}

function updateAgreement(
  { id }: AgreementView,
  body: AgreementForm,
  query?: RevisionView,
): Promise<AgreementView> {
  return api.put('/admin/agreements/{agreement_id}', { path: { agreement_id: id }, query, body });
}

/** Creates an agreement if `agreement` is undefined. */
export function useSaveAgreement(
  agreement?: AgreementView,
): UseMutationResult<AgreementView, Error, AgreementForm> {
  const [initialBody] = useState(createAgreementForm(agreement));
  const createAgreement = useCreateOnce({
    create: (body: AgreementForm, header) => api.post('/admin/agreements', { header, body }),
    fetch: fetchAgreement,
    update: updateAgreement,
  });
  return useMutation({
    async mutationFn(body) {
      if (!agreement) return createAgreement(body);
      return saveAtRevision(async (query) => {
        const current = await fetchAgreement(agreement.id);
        return updateAgreement(current, mergeChanges(initialBody, body, createAgreementForm(current)), query);
      });
    },
    meta: AGREEMENT_META,
  });
}

export function useDeleteAgreement(agreementId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/admin/agreements/{agreement_id}', { path: { agreement_id: agreementId } }),
    meta: AGREEMENT_META,
  });
}
