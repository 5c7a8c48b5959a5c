/** How lists, cards and forms describe each travel type. */
import type { LabelledValue } from '@/components/detail-row';
import { formatClockTime, getLocalDate } from '@/lib/dates';
import type { Translator } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';

import type { Details } from './travel-types';

export interface DetailsSummary {
  title: string;
  subtitle: string;
  facts: LabelledValue[];
}

export function summarizeDetails(translator: Translator, details: Details): DetailsSummary {
  const { t, localize, formatDateWithWeekday } = translator;
  const formatDay = (localTime: string): string => formatDateWithWeekday(getLocalDate(localTime));
  switch (details.type) {
    case 'flight': {
      const { departure, arrival } = details;
      const arrivesSameDay = getLocalDate(arrival.local_time) === getLocalDate(departure.local_time);
      const arrivalTime = arrivesSameDay
        ? formatClockTime(arrival.local_time)
        : translator.formatLocalTime(arrival.local_time);
      return {
        title: `${localize(departure.city.name)} → ${localize(arrival.city.name)}`,
        subtitle: `${localize(details.carrier.name)} ${details.flight_number}`,
        facts: [
          { label: t('travel.facts.date'), value: formatDay(departure.local_time) },
          {
            label: t('travel.facts.departs'),
            value: `${formatClockTime(departure.local_time)} ${departure.airport.id}`,
          },
          { label: t('travel.facts.arrives'), value: `${arrivalTime} ${arrival.airport.id}` },
        ],
      };
    }
    case 'hotel':
      return {
        title: localize(details.hotel.name),
        subtitle: `${localize(details.hotel.city.name)} · ${localize(details.room.name)}`,
        facts: [
          { label: t('travel.facts.checkIn'), value: formatDay(details.check_in_time) },
          { label: t('travel.facts.checkOut'), value: formatDay(details.check_out_time) },
          { label: t('travel.facts.stay'), value: t('travel.nights', { count: details.night_count }) },
        ],
      };
  }
}

/** The trip request that would cover `details`. */
export function getTripPrefill(details: Details): TripPrefill {
  switch (details.type) {
    case 'flight':
      return {
        origin_city_id: details.departure.city.id,
        destination_city_ids: [details.arrival.city.id],
        start_date: getLocalDate(details.departure.local_time),
        end_date: getLocalDate(details.arrival.local_time),
      };
    case 'hotel':
      return {
        destination_city_ids: [details.hotel.city.id],
        start_date: getLocalDate(details.check_in_time),
        end_date: getLocalDate(details.check_out_time),
      };
  }
}
