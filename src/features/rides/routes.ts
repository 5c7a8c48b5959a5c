import type { Location } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

import type { ArrivingFlight } from './ride-query';

declare module '@/navigation/routes' {
  interface RouteParams {
    RideSearch:
      | { booking?: Booking; cityId?: string; pickup?: Location; dropOff?: Location; flight?: ArrivingFlight }
      | undefined;
  }
}

export const RIDES_ROUTES = {
  RideSearch: { load: () => require('./ride-search-screen').RideSearchScreen },
} satisfies Partial<Routes>;
