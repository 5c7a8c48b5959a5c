import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    HotelDetail: { booking: Booking; query: HotelQuery; hotelId: string };
    HotelResults: { booking: Booking; query: HotelQuery; districtId?: string };
    HotelSearch: { booking?: Booking; prefill?: Partial<HotelQuery> } | undefined;
  }
}

export const HOTELS_ROUTES = {
  HotelDetail: { load: () => require('./hotel-detail-screen').HotelDetailScreen },
  HotelResults: { load: () => require('./hotel-results-screen').HotelResultsScreen },
  HotelSearch: { load: () => require('./hotel-search-screen').HotelSearchScreen },
} satisfies Partial<Routes>;
