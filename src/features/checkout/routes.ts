import type { ItemSelection } from '@/api/schema';
import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** Flights and trains are listed in the order of travel. */
    Checkout: { booking: Booking; items: ItemSelection[] };
    OrderChange: { booking: Booking; orderId: string; offerId: string };
    OrderConfirmation: { bookingId: string };
  }
}

export const CHECKOUT_ROUTES = {
  Checkout: { load: () => require('./checkout-screen').CheckoutScreen },
  OrderChange: { load: () => require('./order-change-screen').OrderChangeScreen },
  OrderConfirmation: { load: () => require('./order-confirmation-screen').OrderConfirmationScreen },
} satisfies Partial<Routes>;
