import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { TripView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { getInitialStay } from '@/features/hotels/stay-dates';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { HotelQuery } from '@/navigation/routes';

import { listFlightSearches, listHotelSearches } from './trip-searches';

/** Opens the searches that an approved trip covers. */
export function BookingShortcuts({ trip }: { trip: TripView }): ReactNode {
  const { t, localize, formatDate, formatDateRange } = useTranslation();
  const navigation = useNavigation();
  const flightSearches = listFlightSearches(trip, getToday());
  const hotelSearches = listHotelSearches(trip, getToday());
  if (flightSearches.length + hotelSearches.length === 0) return null;

  function openHotelSearch(query: HotelQuery): void {
    // With several destinations, or more nights than one booking allows, the user first chooses the dates.
    const isTooLong = getInitialStay(query).check_out_date !== query.check_out_date;
    if (hotelSearches.length > 1 || isTooLong) navigation.navigate('HotelSearch', { prefill: query });
    else navigation.navigate('HotelResults', { query });
  }

  return (
    <Section title={t('trips.detail.book')}>
      <RowGroup>
        {flightSearches.map(({ direction, origin, destination, query }) => (
          <ListRow
            key={direction}
            icon={direction === 'outbound' ? 'flight-takeoff' : 'flight-land'}
            title={t(`trips.detail.${direction}Flight`)}
            subtitle={`${localize(origin.name)} → ${localize(destination.name)} · ${formatDate(query.departure_date)}`}
            onPress={() => navigation.navigate('FlightResults', { query })}
          />
        ))}
        {hotelSearches.map(({ city, query }) => (
          <ListRow
            key={city.id}
            icon="hotel"
            title={t('trips.detail.hotel', { city: localize(city.name) })}
            subtitle={formatDateRange(query.check_in_date, query.check_out_date)}
            onPress={() => openHotelSearch(query)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
