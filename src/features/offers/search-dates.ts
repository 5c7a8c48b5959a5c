import { addDays, getToday } from '@/lib/dates';

/** Bounds the date pickers. The server enforces the limit. */
const MAX_DAYS_AHEAD = 365;

export interface DateBounds {
  minDate: string;
  maxDate: string;
}

/** `earliestDate` raises the lower bound, which is never before today. */
export function getBookableDates(earliestDate = ''): DateBounds {
  const today = getToday();
  return { minDate: earliestDate > today ? earliestDate : today, maxDate: addDays(today, MAX_DAYS_AHEAD) };
}

/** Returns `date`, or tomorrow if `date` is undefined or in the past. */
export function getInitialDate(date: string | undefined): string {
  const today = getToday();
  return date && date >= today ? date : addDays(today, 1);
}

/** Lists the dates from `radiusDays` before `centreDate` to `radiusDays` after it that are within `bounds`. */
export function listNearbyDates(centreDate: string, radiusDays: number, bounds: DateBounds): string[] {
  return Array.from({ length: 2 * radiusDays + 1 }, (_, index) =>
    addDays(centreDate, index - radiusDays),
  ).filter((date) => date >= bounds.minDate && date <= bounds.maxDate);
}
