import type { ReactNode } from 'react';

import type { TripLeg } from '@/api/schema';
import type { IconName } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { useCities } from '@/features/cities/queries';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { useOtherTravellers } from './booking';
import { isServedCity, type RouteType } from './route-fields';
import type { RouteQuery } from './route-query';
import { TRAVEL_ICONS } from './travel-types';
import { useNextTrip } from './trip-queries';

export interface TripShortcut {
  title: string;
  dates: string;
  onPress(): void;
}

interface TripShortcutsProps {
  icon: IconName;
  /** Receives the trip's legs from today on. */
  listShortcuts(legs: TripLeg[]): TripShortcut[];
}

/** The searches that the user's next trip needs. Hidden in a booking for someone else. */
export function TripShortcuts({ icon, listShortcuts }: TripShortcutsProps): ReactNode {
  const { t } = useTranslation();
  const trip = useNextTrip();
  const isOwnBooking = useOtherTravellers() === undefined;
  // A trip from the offline cache of an earlier version has no `legs`.
  const shortcuts = listShortcuts(trip?.legs?.filter((leg) => leg.date >= getToday()) ?? []);
  if (!trip || !isOwnBooking || shortcuts.length === 0) return null;
  return (
    <Section title={t('offers.nextTrip')}>
      <RowGroup>
        {shortcuts.map(({ title, dates, onPress }, index) => (
          <ListRow
            key={index}
            icon={icon}
            title={title}
            subtitle={`${dates} · ${trip.purpose}`}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface LegShortcutsProps {
  type: RouteType;
  onSelect(query: RouteQuery): void;
}

/** One shortcut for each leg whose cities both have an airport or a station, as `type` requires. */
export function LegShortcuts({ type, onSelect }: LegShortcutsProps): ReactNode {
  const { localize, formatDateWithWeekday } = useTranslation();
  const cities = useCities().data ?? [];
  const isServed = (cityId: string): boolean =>
    cities.some((city) => city.id === cityId && isServedCity(type, city));
  return (
    <TripShortcuts
      icon={TRAVEL_ICONS[type]}
      listShortcuts={(legs) =>
        legs
          .filter(({ origin, destination }) => isServed(origin.id) && isServed(destination.id))
          .map(({ origin, destination, date }) => ({
            title: `${localize(origin.name)} → ${localize(destination.name)}`,
            dates: formatDateWithWeekday(date),
            onPress: () =>
              onSelect({
                origin_city_id: origin.id,
                destination_city_id: destination.id,
                departure_date: date,
              }),
          }))
      }
    />
  );
}
