import type { DocumentType, Person } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

export type SearchRouteName = 'FlightSearch' | 'HotelSearch' | 'TrainSearch';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Defaults to the signed-in user. */
    Arrangers: { employee: Person } | undefined;
    /** A new guest joins the travellers of `search`, to which the form then returns. */
    GuestForm: {
      guestId?: string;
      documentType?: DocumentType;
      search?: { name: SearchRouteName; booking: Booking };
    };
  }
}

export const TRAVELLERS_ROUTES = {
  Arrangers: { load: () => require('./arrangers-screen').ArrangersScreen },
  GuestForm: { load: () => require('./guest-form-screen').GuestFormScreen },
} satisfies Partial<Routes>;
