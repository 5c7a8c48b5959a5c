import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    TripDetail: { tripId: string };
    TripForm: { tripId?: string; prefill?: TripPrefill } | undefined;
  }
}

export const TRIPS_ROUTES = {
  TripDetail: { path: 'trips/:tripId', load: () => require('./trip-detail-screen').TripDetailScreen },
  TripForm: { load: () => require('./trip-form-screen').TripFormScreen },
} satisfies Partial<Routes>;
