import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { BookingPurpose } from '@/navigation/routes';

/** Returns the action for a chosen offer: checkout, or the quote for changing an order. */
export function useSelectOffer({ changeOrderId }: BookingPurpose): (offerId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    (offerId) => {
      if (changeOrderId) navigation.navigate('OrderChange', { orderId: changeOrderId, offerId });
      else navigation.navigate('Checkout', { offerId });
    },
    [navigation, changeOrderId],
  );
}
