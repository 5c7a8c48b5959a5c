import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { DocumentType, MaskedTravellerDetails, ProfileForm, TravellerDetailsForm } from '@/api/schema';

const DETAILS_META = { invalidates: ['traveller-details', 'checkout'] } as const;

export function useUpdateProfile(): UseMutationResult<void, Error, ProfileForm> {
  return useMutation({
    mutationFn: (body) => api.patch('/me', { body }),
    meta: { invalidates: ['account', 'admin', 'colleagues'] },
  });
}

export function useTravellerDetails(): UseQueryResult<MaskedTravellerDetails> {
  return useQuery({ queryKey: ['traveller-details'], queryFn: () => api.get('/me/traveller-details') });
}

export function useUpdateTravellerDetails(): UseMutationResult<
  MaskedTravellerDetails,
  Error,
  TravellerDetailsForm
> {
  return useMutation({
    mutationFn: (body) => api.patch('/me/traveller-details', { body }),
    meta: DETAILS_META,
  });
}

export function useDeleteDocument(): UseMutationResult<MaskedTravellerDetails, Error, DocumentType> {
  return useMutation({
    mutationFn: (documentType) =>
      api.delete('/me/traveller-details/documents/{document_type}', {
        path: { document_type: documentType },
      }),
    meta: DETAILS_META,
  });
}
