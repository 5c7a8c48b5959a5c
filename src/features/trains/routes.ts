import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    TrainResults: { booking: Booking; query: TrainQuery };
    TrainSearch: { booking?: Booking; prefill?: Partial<TrainQuery> } | undefined;
  }
}

export const TRAINS_ROUTES = {
  TrainResults: { load: () => require('./train-results-screen').TrainResultsScreen },
  TrainSearch: { load: () => require('./train-search-screen').TrainSearchScreen },
} satisfies Partial<Routes>;
