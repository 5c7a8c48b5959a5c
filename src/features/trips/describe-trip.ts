import type { HotelGap, TripView } from '@/api/schema';
import { countDays } from '@/lib/dates';
import type { Translator } from '@/locales/use-translation';

export function formatTripDuration({ t }: Translator, trip: TripView): string {
  return t('trips.days', { count: countDays(trip.start_date, trip.end_date) + 1 });
}

export function describeHotelGap(
  { t, localize, formatDateRange }: Translator,
  gap: HotelGap,
): { title: string; subtitle: string } {
  return {
    title: t('trips.itinerary.hotel', { city: localize(gap.city.name) }),
    subtitle: `${formatDateRange(gap.date, gap.check_out_date)} · ${t('travel.nights', { count: gap.night_count })}`,
  };
}
