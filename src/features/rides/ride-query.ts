import dayjs from 'dayjs';

import type { Location } from '@/api/schema';
import type { SearchParameters } from '@/features/offers/queries';
import type { DateBounds } from '@/features/offers/search-dates';
import { getPlaceReference } from '@/features/places/place-reference';
import type { Schedule } from '@/features/places/schedule-fields';
import { addDays, getToday, toCalendarDate } from '@/lib/dates';

/** Bounds the date picker and the offer of an airport pickup. The server enforces the limit. */
export const MAX_DAYS_AHEAD = 7;
export const TIME_STEP_MINUTES = 15;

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

/** An hour from now, rounded down to a step. */
export function getInitialSchedule(): Schedule {
  const time = dayjs().add(1, 'hour');
  const rounded = time.subtract(time.minute() % TIME_STEP_MINUTES, 'minute');
  return { date: toCalendarDate(rounded), time: rounded.format('HH:mm') };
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
