import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Person } from '@/api/schema';
import type { Booking } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

const OWN_BOOKING: Booking = {};

/** Returns the current route's `booking` parameter. */
export function useBooking(): Booking {
  const params: { booking?: Booking } | undefined = useRoute().params;
  return params?.booking ?? OWN_BOOKING;
}

/** Returns the booking's traveller, or undefined if that is the signed-in user. */
export function useOtherTraveller(): Person | undefined {
  const { traveller } = useBooking();
  return traveller?.id === useProfile().id ? undefined : traveller;
}

/** Returns the action for a chosen offer: checkout, or the quote for changing an order. */
export function useSelectOffer(): (offerId: string) => void {
  const navigation = useNavigation();
  const booking = useBooking();
  return useCallback(
    (offerId) => {
      const orderId = booking.changeOrderId;
      if (orderId) navigation.navigate('OrderChange', { booking, orderId, offerId });
      else navigation.navigate('Checkout', { booking, offerId });
    },
    [navigation, booking],
  );
}
