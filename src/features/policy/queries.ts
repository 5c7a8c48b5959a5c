import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { PolicyRules } from '@/api/schema';

export function usePolicy(): UseQueryResult<PolicyRules> {
  return useQuery({ queryKey: ['policy'], queryFn: () => api.get('/policy') });
}
