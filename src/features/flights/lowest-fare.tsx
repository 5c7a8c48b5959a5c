import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { useBooking } from '@/features/offers/booking';
import { DatePrice } from '@/features/offers/date-strip';
import { OFFER_STALE_TIME_MS } from '@/features/offers/queries';
import type { FlightQuery } from '@/navigation/routes';

interface LowestFareProps {
  query: FlightQuery;
  /** While false, only a cached price is shown. */
  isEnabled: boolean;
}

/** The price of a day that is not selected in the date strip. A failed request leaves it blank. */
export function LowestFare({ query: flightQuery, isEnabled }: LowestFareProps): ReactNode {
  const query = { ...flightQuery, previous_offer_id: useBooking().itinerary?.chosenItems.at(-1)?.offer_id };
  const { data } = useQuery({
    queryKey: ['offers', 'lowest-fare', query],
    queryFn: () => api.get('/offers/flights/lowest-fare', { query }),
    staleTime: OFFER_STALE_TIME_MS,
    enabled: isEnabled,
    retry: false,
  });
  return <DatePrice priceFen={data?.price_fen} />;
}
