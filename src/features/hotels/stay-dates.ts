import { type DateBounds, getBookableDates, getInitialDate } from '@/features/offers/search-dates';
import { addDays, countDays, getCurrentNight } from '@/lib/dates';
import type { HotelQuery, TripPrefill } from '@/navigation/routes';

/** Bounds the date picker. The server enforces the limit. */
const MAX_NIGHT_COUNT = 30;

export type Stay = Pick<HotelQuery, 'check_in_date' | 'check_out_date'>;

export function countNights(stay: Stay): number {
  return countDays(stay.check_in_date, stay.check_out_date);
}

/** Keeps the night count. */
export function moveStay(stay: Stay, checkInDate: string): Stay {
  return { check_in_date: checkInDate, check_out_date: addDays(checkInDate, countNights(stay)) };
}

export function getCheckInBounds(): DateBounds {
  return { ...getBookableDates(), minDate: getCurrentNight() };
}

export function getCheckOutBounds({ check_in_date }: Stay): DateBounds {
  return { minDate: addDays(check_in_date, 1), maxDate: addDays(check_in_date, MAX_NIGHT_COUNT) };
}

/** Returns a bookable stay from a prefill or a recent search, whose dates may be missing or in the past. */
export function getInitialStay({ check_in_date, check_out_date }: Partial<Stay>): Stay {
  const nightCount = check_in_date && check_out_date ? countDays(check_in_date, check_out_date) : 1;
  const checkInDate = check_in_date === getCurrentNight() ? check_in_date : getInitialDate(check_in_date);
  const boundedNightCount = Math.min(Math.max(nightCount, 1), MAX_NIGHT_COUNT);
  return { check_in_date: checkInDate, check_out_date: addDays(checkInDate, boundedNightCount) };
}

export function getStayTripPrefill(query: HotelQuery): TripPrefill {
  return {
    destination_city_ids: [query.city_id],
    start_date: query.check_in_date,
    end_date: query.check_out_date,
  };
}
