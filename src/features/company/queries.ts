import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '@/api/client';
import { mergeChanges } from '@/api/merge-changes';
import { saveAtRevision } from '@/api/save-at-revision';
import type { CompanySettings, CompanySettingsForm } from '@/api/schema';

const SETTINGS_KEY = ['admin', 'company'] as const;

export function useCompanySettings(): UseQueryResult<CompanySettings> {
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => api.get('/admin/company') });
}

/** Applies a change to the displayed `settings`. Caches the response at once, since the next change starts from it. */
export function useUpdateCompanySettings(
  settings: CompanySettings,
): UseMutationResult<CompanySettings, Error, CompanySettingsForm> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edited) =>
      saveAtRevision(async (query) => {
        const { name, allowed_email_domains } = mergeChanges(
          settings,
          edited,
          await api.get('/admin/company'),
        );
        return api.put('/admin/company', { query, body: { name, allowed_email_domains } });
      }),
    onSuccess: (saved) => queryClient.setQueryData(SETTINGS_KEY, saved),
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
