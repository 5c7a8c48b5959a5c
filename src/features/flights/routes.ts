import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    FlightResults: { booking: Booking; query: FlightQuery };
    FlightSearch: { booking?: Booking; prefill?: Partial<FlightQuery> } | undefined;
  }
}

export const FLIGHTS_ROUTES = {
  FlightResults: { load: () => require('./flight-results-screen').FlightResultsScreen },
  FlightSearch: { load: () => require('./flight-search-screen').FlightSearchScreen },
} satisfies Partial<Routes>;
