import type { Routes } from '@/navigation/routes';

import type { HotelFocus } from './hotel-focus';

declare module '@/navigation/routes' {
  interface RouteParams {
    HotelDetail: { booking: Booking; query: HotelQuery; focus?: HotelFocus; hotelId: string };
    HotelResults: { booking: Booking; query: HotelQuery; focus?: HotelFocus };
    HotelSearch: { booking?: Booking; prefill?: Partial<HotelQuery> } | undefined;
  }
}

export const HOTELS_ROUTES = {
  HotelDetail: { load: () => require('./hotel-detail-screen').HotelDetailScreen },
  HotelResults: { load: () => require('./hotel-results-screen').HotelResultsScreen },
  HotelSearch: { load: () => require('./hotel-search-screen').HotelSearchScreen },
} satisfies Partial<Routes>;
