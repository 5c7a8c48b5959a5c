import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { Home } from '@/api/schema';

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: ['home'], queryFn: () => api.get('/home') });
}
