import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    TripChange: { tripId: string };
    TripDetail: { tripId: string };
    TripForm: { tripId?: string; repeatedTripId?: string; prefill?: TripPrefill } | undefined;
    TripProposal: { tripId: string };
  }
}

export const TRIPS_ROUTES = {
  TripChange: { load: () => require('./trip-change-screen').TripChangeScreen },
  TripDetail: { path: 'trips/:tripId', load: () => require('./trip-detail-screen').TripDetailScreen },
  TripForm: { load: () => require('./trip-form-screen').TripFormScreen },
  TripProposal: { load: () => require('./proposal/proposal-screen').ProposalScreen },
} satisfies Partial<Routes>;
