import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    RideSearch: { booking?: Booking; cityId?: string } | undefined;
  }
}

export const RIDES_ROUTES = {
  RideSearch: { load: () => require('./ride-search-screen').RideSearchScreen },
} satisfies Partial<Routes>;
