import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { CostCentreView } from '@/api/schema';

export function useCostCentres(): UseQueryResult<CostCentreView[]> {
  return useQuery({ queryKey: ['cost-centres'], queryFn: () => api.get('/cost-centres') });
}
