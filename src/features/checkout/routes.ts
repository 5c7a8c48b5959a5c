import type { Routes } from '@/navigation/routes';

declare module '@/navigation/routes' {
  interface RouteParams {
    /** `paysExcess` is the traveller's choice for a meal above the cap. */
    Checkout: { booking: Booking; offerId: string; paysExcess?: boolean };
    OrderChange: { booking: Booking; orderId: string; offerId: string };
    OrderConfirmation: { orderId: string };
    TransferCheckout: { booking: Booking; transferId: string };
  }
}

export const CHECKOUT_ROUTES = {
  Checkout: { load: () => require('./checkout-screen').CheckoutScreen },
  OrderChange: { load: () => require('./order-change-screen').OrderChangeScreen },
  OrderConfirmation: { load: () => require('./order-confirmation-screen').OrderConfirmationScreen },
  TransferCheckout: { load: () => require('./checkout-screen').CheckoutScreen },
} satisfies Partial<Routes>;
