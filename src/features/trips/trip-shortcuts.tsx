import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { TripDetail } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { getLocalDate, getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { findCurrentCity, listStays } from './itinerary-days';
import { useExtendStay } from './use-extend-stay';

/** What a traveller on an approved trip does besides filling its gaps. */
export function TripShortcuts({ trip }: { trip: TripDetail }): ReactNode {
  const { t, localize, formatDate } = useTranslation();
  const navigation = useNavigation();
  const [now] = useState(Date.now);
  const extendStay = useExtendStay();
  const userId = useProfile().id;
  const city = findCurrentCity(trip, userId, now);
  const lastStay = listStays(trip, userId).at(-1);
  const checkOutDate = lastStay ? getLocalDate(lastStay.check_out_time) : '';
  // A gap that follows the stay has the action itself.
  const isExtendable =
    checkOutDate >= getToday() && !trip.gaps.some((gap) => gap.kind === 'hotel' && gap.date === checkOutDate);
  const cityCaption = city && t('trips.itinerary.city', { city: localize(city.name) });
  const isFuture = trip.start_date > getToday();
  const hasEnded = trip.end_date < getToday();
  const claimRow = (
    <ListRow
      icon="receipt-long"
      title={t('trips.detail.claimExpenses')}
      subtitle={t('trips.detail.claimHint')}
      onPress={() => navigation.navigate('ClaimForm', { tripId: trip.id })}
    />
  );
  if (hasEnded) return <RowGroup>{claimRow}</RowGroup>;
  return (
    <Section title={t('trips.itinerary.shortcuts')}>
      <RowGroup>
        <ListRow
          icon={TRAVEL_ICONS.car}
          title={t('trips.itinerary.ride')}
          subtitle={
            isFuture ? t('trips.itinerary.rideHint', { date: formatDate(trip.start_date) }) : cityCaption
          }
          onPress={() => navigation.navigate('RideSearch', { cityId: city?.id })}
        />
        <ListRow
          icon={TRAVEL_ICONS.meal}
          title={t('trips.itinerary.meal')}
          subtitle={cityCaption}
          onPress={() =>
            navigation.navigate('MealSearch', {
              cityId: city?.id,
              date: isFuture ? trip.start_date : undefined,
            })
          }
        />
        {lastStay && isExtendable && (
          <ListRow
            icon={TRAVEL_ICONS.hotel}
            title={t('trips.itinerary.extendStay')}
            subtitle={localize(lastStay.hotel.name)}
            onPress={() => extendStay(lastStay, trip.end_date > checkOutDate ? trip.end_date : undefined)}
          />
        )}
        {claimRow}
      </RowGroup>
    </Section>
  );
}
