import { StackActions, type StackActionType, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ItemSelection } from '@/api/schema';
import { getFirst } from '@/lib/lists';
import type { Booking, Itinerary, RouteLeg, Traveller } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

const OWN_BOOKING: Booking = {};
const RESULT_ROUTE_NAMES = { flight: 'FlightResults', train: 'TrainResults' } as const;

/** Returns the current route's `booking` parameter. */
export function useBooking(): Booking {
  const params: { booking?: Booking } | undefined = useRoute().params;
  return params?.booking ?? OWN_BOOKING;
}

/** Returns the booking's travellers, or undefined if the signed-in user travels alone. */
export function useOtherTravellers(): Traveller[] | undefined {
  const { travellers } = useBooking();
  const userId = useProfile().id;
  return travellers?.some(({ id }) => id !== userId) ? travellers : undefined;
}

/** Opens the results of the first of `legs`. The others follow, and then one checkout for all. */
function createLegAction(
  booking: Booking,
  legs: RouteLeg[],
  progress: Omit<Itinerary, 'nextLegs'>,
): StackActionType {
  const leg = getFirst(legs);
  const itinerary = progress.legCount > 1 ? { ...progress, nextLegs: legs.slice(1) } : undefined;
  return StackActions.push(RESULT_ROUTE_NAMES[leg.type], {
    booking: { ...booking, itinerary },
    query: leg.query,
  });
}

export function createFirstLegAction(
  booking: Booking,
  type: RouteLeg['type'],
  queries: RouteLeg['query'][],
  isRoundTrip: boolean,
): StackActionType {
  const legs = queries.map((query) => ({ type, query }));
  return createLegAction(booking, legs, { legCount: legs.length, isRoundTrip, chosenItems: [] });
}

/** The date strip can move a leg past the dates of the legs that follow it. */
function postponeLegs(legs: RouteLeg[], minDate = ''): RouteLeg[] {
  return legs.map((leg) =>
    leg.query.departure_date < minDate ? { ...leg, query: { ...leg.query, departure_date: minDate } } : leg,
  );
}

/** Returns the action for the chosen items: the results of the itinerary's next leg, or checkout. */
export function useSelectItems(): (items: ItemSelection[]) => void {
  const navigation = useNavigation();
  const booking = useBooking();
  const params: { query?: object } | undefined = useRoute().params;
  const date = (params?.query as Partial<RouteLeg['query']> | undefined)?.departure_date;
  return useCallback(
    (selectedItems) => {
      const { itinerary, ...rest } = booking;
      const items = [...(itinerary?.chosenItems ?? []), ...selectedItems];
      if (itinerary?.nextLegs.length) {
        const legs = postponeLegs(itinerary.nextLegs, date);
        navigation.dispatch(
          createLegAction(booking, legs, { ...itinerary, chosenItems: items, minDate: date }),
        );
      } else {
        navigation.navigate('Checkout', { booking: rest, items });
      }
    },
    [navigation, booking, date],
  );
}

/** Like `useSelectItems` for one offer, unless the booking changes an order, which opens the change's quote. */
export function useSelectOffer(): (offerId: string) => void {
  const navigation = useNavigation();
  const booking = useBooking();
  const selectItems = useSelectItems();
  return useCallback(
    (offerId) => {
      const orderId = booking.changeOrderId;
      if (orderId) navigation.navigate('OrderChange', { booking, orderId, offerId });
      else selectItems([{ offer_id: offerId, shares_room: booking.sharesRoom }]);
    },
    [navigation, booking, selectItems],
  );
}
