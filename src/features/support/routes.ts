import type { TravelType } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    SupplierRatingDetail: { supplierId: string; travelType: TravelType };
    SupplierRatings: undefined;
    Support: undefined;
    SupportInbox: undefined;
    SupportSettings: undefined;
    TicketForm: { orderId?: string } | undefined;
    TicketThread: { ticketId: string };
    Tickets: undefined;
  }
}

export const SUPPORT_ROUTES = {
  SupplierRatingDetail: {
    permission: 'manage_company',
    load: () => require('./supplier-rating-detail-screen').SupplierRatingDetailScreen,
  },
  SupplierRatings: {
    permission: 'manage_company',
    load: () => require('./supplier-ratings-screen').SupplierRatingsScreen,
  },
  Support: { load: () => require('./support-screen').SupportScreen },
  SupportInbox: { load: () => require('./support-inbox-screen').SupportInboxScreen },
  SupportSettings: {
    permission: 'manage_company',
    load: () => require('./support-settings-screen').SupportSettingsScreen,
  },
  TicketForm: { load: () => require('./ticket-form-screen').TicketFormScreen },
  TicketThread: {
    path: 'tickets/:ticketId',
    load: () => require('./ticket-thread-screen').TicketThreadScreen,
  },
  Tickets: { load: () => require('./tickets-screen').TicketsScreen },
} satisfies Partial<Routes>;
