import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { City } from '@/api/schema';

export function useCities(): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities'],
    queryFn: () => api.get('/cities'),
    staleTime: Infinity,
    gcTime: Infinity,
  });
}

/** Undefined until the cities have loaded. */
export function useCity(cityId: string | undefined): City | undefined {
  return useCities().data?.find((city) => city.id === cityId);
}

/** True until the cities have loaded. */
export function useIsInMainland(cityId: string): boolean {
  return useCity(cityId)?.tier !== 'outside_mainland';
}
