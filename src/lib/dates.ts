/**
 * A calendar date is a YYYY-MM-DD string. A local time is an ISO string with the UTC offset of its city; it is
 * read as text, so that the phone's time zone cannot shift it.
 */
import dayjs from 'dayjs';

const NIGHT_END_HOUR = 6;

export function toCalendarDate(date: Date | dayjs.Dayjs): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function getToday(): string {
  return toCalendarDate(dayjs());
}

/** The check-in date of the hotel night that is under way, or next. A night lasts until 06:00. */
export function getCurrentNight(): string {
  return toCalendarDate(dayjs().subtract(NIGHT_END_HOUR, 'hour'));
}

export function addDays(date: string, dayCount: number): string {
  return toCalendarDate(dayjs(date).add(dayCount, 'day'));
}

export function countDays(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'day');
}

export function getLocalDate(localTime: string): string {
  return localTime.slice(0, 10);
}

/** "2027-03-05T13:00:00+08:00" gives "13:00". */
export function formatClockTime(localTime: string): string {
  return localTime.slice(11, 16);
}
