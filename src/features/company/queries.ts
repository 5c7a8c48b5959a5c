import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import type { CompanySettings, CompanySettingsForm } from '@/api/schema';

const SETTINGS_KEY = ['admin', 'company'] as const;

export function useCompanySettings(): UseQueryResult<CompanySettings> {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => api.get('/admin/company') });
}

/** Caches the response at once, because the next edit sends the whole form again. */
export function useUpdateCompanySettings(): UseMutationResult<CompanySettings, Error, CompanySettingsForm> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ name, allowed_email_domains }) =>
      api.put('/admin/company', { body: { name, allowed_email_domains } }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    meta: { invalidates: ['admin', 'account'] },
  });
}

/** Caches the response at once, so that the revoked code cannot be copied. */
export function useRotateInviteCode(): UseMutationResult<CompanySettings, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/admin/company/invite-code'),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    meta: { invalidates: ['admin'] },
  });
}
