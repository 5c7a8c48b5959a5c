import { useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import type { RideFeature } from '@/api/schema';

const FEATURES_STALE_TIME_MS = 60 * 60_000;

/** What the suppliers offer besides an immediate ride to a bundled place. Empty until loaded. */
export function useRideFeatures(): RideFeature[] {
  const query = useQuery({
    queryKey: ['ride-features'],
    queryFn: () => api.get('/rides/features'),
    staleTime: FEATURES_STALE_TIME_MS,
  });
  return query.data ?? [];
}
