/** How lists, cards and forms describe each travel type. */
import type { FlightDetails, SupplierOffer, TrainDetails } from '@/api/schema';
import type { LabelledValue } from '@/components/detail-row';
import { formatClockTime, getLocalDate } from '@/lib/dates';
import type { Translator } from '@/locales/use-translation';
import type { TripPrefill } from '@/navigation/routes';

import type { Details } from './travel-types';

interface DetailsSummary {
  title: string;
  subtitle: string;
  facts: LabelledValue[];
}

/** The arrival's clock time, with its date if that differs from the departure's. */
export function formatArrivalTime(
  translator: Translator,
  { departure, arrival }: FlightDetails | TrainDetails,
): string {
  const arrivesSameDay = getLocalDate(arrival.local_time) === getLocalDate(departure.local_time);
  return arrivesSameDay
    ? formatClockTime(arrival.local_time)
    : translator.formatLocalTime(arrival.local_time);
}

export function summarizeDetails(translator: Translator, details: Details): DetailsSummary {
  const { t, localize, formatDateWithWeekday } = translator;
  const formatDay = (localTime: string): string => formatDateWithWeekday(getLocalDate(localTime));
  switch (details.type) {
    case 'flight': {
      const { departure, arrival } = details;
      const arrivalTime = formatArrivalTime(translator, details);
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
    case 'train':
      return {
        title: `${localize(details.departure.city.name)} → ${localize(details.arrival.city.name)}`,
        subtitle: `${details.train_number} · ${t(`travel.seatClasses.${details.seat_class}`)}`,
        facts: [
          { label: t('travel.facts.date'), value: formatDay(details.departure.local_time) },
          { label: t('travel.facts.departs'), value: formatClockTime(details.departure.local_time) },
          { label: t('travel.facts.arrives'), value: formatArrivalTime(translator, details) },
        ],
      };
    case 'car':
      return {
        title: `${localize(details.pickup.name)} → ${localize(details.drop_off.name)}`,
        subtitle: `${localize(details.pickup.city.name)} · ${t(`travel.vehicleClasses.${details.vehicle_class}`)}`,
        facts: [
          { label: t('travel.facts.date'), value: formatDay(getStartTime(details)) },
          {
            label: t(details.pickup_time ? 'travel.facts.pickup' : 'travel.facts.requested'),
            value: formatClockTime(getStartTime(details)),
          },
          { label: t('travel.facts.drive'), value: translator.formatDuration(details.duration_minutes) },
        ],
      };
    case 'meal':
      return {
        title: localize(details.restaurant.name),
        subtitle: `${localize(details.restaurant.city.name)} · ${localize(details.restaurant.cuisine.name)}`,
        facts: [
          { label: t('travel.facts.date'), value: formatDay(details.dining_time) },
          { label: t('travel.facts.time'), value: formatClockTime(details.dining_time) },
          { label: t('travel.facts.diners'), value: t('travel.diners', { count: details.diner_count }) },
        ],
      };
  }
}

/** The local time at which the service starts. */
export function getStartTime(details: Details): string {
  switch (details.type) {
    case 'flight':
    case 'train':
      return details.departure.local_time;
    case 'hotel':
      return details.check_in_time;
    case 'car':
      return details.pickup_time ?? details.request_time;
    case 'meal':
      return details.dining_time;
  }
}

/** The trip request that would cover `details`. */
export function getTripPrefill(details: Details): TripPrefill {
  switch (details.type) {
    case 'flight':
    case 'train':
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
    case 'car':
      return {
        destination_city_ids: [...new Set([details.pickup.city.id, details.drop_off.city.id])],
        start_date: getLocalDate(getStartTime(details)),
        end_date: getLocalDate(getStartTime(details)),
      };
    case 'meal':
      return {
        destination_city_ids: [details.restaurant.city.id],
        start_date: getLocalDate(details.dining_time),
        end_date: getLocalDate(details.dining_time),
      };
  }
}

type FeeTiers = SupplierOffer['refund_fee_tiers'];

/** The tiers that have not ended at `nowMs`. */
export function listOpenTiers(tiers: FeeTiers, nowMs: number): FeeTiers {
  return tiers.filter((tier) => Date.parse(tier.until) >= nowMs);
}

/** The shortest name that tells an item from the others of a booking. */
export function getOfferName(translator: Translator, details: Details): string {
  if (details.type === 'flight') return details.flight_number;
  return details.type === 'train' ? details.train_number : summarizeDetails(translator, details).title;
}
