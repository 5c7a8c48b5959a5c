import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { HotelDetails, ItineraryDay, TripView } from '@/api/schema';
import { Pill } from '@/components/pill';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { countDays, getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { GapCard } from './gap-card';
import { ContinuingStayCard, ItineraryOrderCard } from './itinerary-cards';
import { sortDayOrders } from './itinerary-days';

interface ItineraryProps {
  trip: TripView;
  days: ItineraryDay[];
  /** The user's own stays, which a gap offers to extend. */
  stays?: HotelDetails[];
}

function DaySection({ trip, day, stays }: Omit<ItineraryProps, 'days'> & { day: ItineraryDay }): ReactNode {
  const { t, formatDateWithWeekday } = useTranslation();
  const isWithinTrip = day.date >= trip.start_date && day.date <= trip.end_date;
  const renderGaps = (isArrival: boolean): ReactNode =>
    day.gaps
      .filter((gap) => ['outbound', 'onward'].includes(gap.kind) === isArrival)
      .map((gap, index) => <GapCard key={index} gap={gap} stays={stays} />);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="h-2.5 w-2.5 rounded-full bg-primary" />
        <Text role="heading" className="font-bold text-row">
          {formatDateWithWeekday(day.date)}
        </Text>
        {isWithinTrip && (
          <Text className="text-muted">
            {t('trips.itinerary.day', { number: countDays(trip.start_date, day.date) + 1 })}
          </Text>
        )}
        {day.date === getToday() && <Pill tone="accent" label={t('common.today')} />}
      </View>
      <View className="flex-row gap-2">
        <View className="w-2.5 items-center">
          <View className="w-0.5 flex-1 rounded-full bg-input-border/60" />
        </View>
        <View className="flex-1 gap-2">
          {renderGaps(true)}
          {sortDayOrders(day.orders).map((order) => (
            <ItineraryOrderCard key={order.id} order={order} />
          ))}
          {day.continuing_stays.map((stay) => (
            <ContinuingStayCard key={stay.id} stay={stay} />
          ))}
          {renderGaps(false)}
        </View>
      </View>
    </View>
  );
}

/** The days of `trip` that have an order, a stay or a gap. */
export function Itinerary({ trip, days, stays }: ItineraryProps): ReactNode {
  const { t } = useTranslation();
  const listedDays = days.filter(
    (day) => day.orders.length + day.continuing_stays.length + day.gaps.length > 0,
  );
  return (
    <Section title={t('trips.itinerary.title')}>
      {listedDays.length === 0 && <Text className="text-muted">{t('trips.detail.noOrders')}</Text>}
      {listedDays.map((day) => (
        <DaySection key={day.date} trip={trip} day={day} stays={stays} />
      ))}
    </Section>
  );
}
