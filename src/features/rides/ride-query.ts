import dayjs from 'dayjs';

import type { Location } from '@/api/schema';
import type { SearchParameters } from '@/features/offers/queries';
import type { DateBounds } from '@/features/offers/search-dates';
import { getPlaceReference } from '@/features/places/place-reference';
import type { Schedule } from '@/features/places/schedule-fields';
import { addDays, formatClockTime, getLocalDate, getToday } from '@/lib/dates';

/** Bounds the date picker and the offer of an airport pickup. The server enforces the limit. */
export const MAX_DAYS_AHEAD = 7;
export const TIME_STEP_MINUTES = 15;
const MAINLAND_UTC_OFFSET_MINUTES = 8 * 60;

export type StopName = 'pickup' | 'dropOff';
export type Stops = Record<StopName, Location | undefined>;

/** The flight that an airport pickup follows. */
export interface ArrivingFlight {
  number: string;
  /** As scheduled, with the airport's UTC offset. */
  arrivalTime: string;
}

export function getPickupDates(): DateBounds {
  return { minDate: getToday(), maxDate: addDays(getToday(), MAX_DAYS_AHEAD) };
}

/** An hour from now, rounded down to a step. Outside the mainland, the phone's zone stands in for the city's. */
export function getInitialSchedule(isInMainland: boolean): Schedule {
  const offsetMinutes = isInMainland ? MAINLAND_UTC_OFFSET_MINUTES : dayjs().utcOffset();
  const localMinutes = Date.now() / 60_000 + offsetMinutes + 60;
  const roundedMinutes = Math.floor(localMinutes / TIME_STEP_MINUTES) * TIME_STEP_MINUTES;
  const localTime = new Date(roundedMinutes * 60_000).toISOString();
  return { date: getLocalDate(localTime), time: formatClockTime(localTime) };
}

/** Undefined until both stops are chosen. */
export function buildRideQuery(
  { pickup, dropOff }: Stops,
  { schedule, flight }: { schedule?: Schedule; flight?: ArrivingFlight },
): (SearchParameters & { type: 'car' }) | undefined {
  if (!pickup || !dropOff) return undefined;
  const destination = getPlaceReference(dropOff);
  return {
    type: 'car',
    ...getPlaceReference(pickup),
    drop_off_place_id: destination.place_id,
    drop_off_latitude: destination.latitude,
    drop_off_longitude: destination.longitude,
    drop_off_address: destination.address,
    pickup_date: schedule?.date,
    pickup_time: schedule?.time,
    flight_number: flight?.number,
    flight_arrival_time: flight?.arrivalTime,
  };
}
