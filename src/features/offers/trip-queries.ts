import { api } from '@/api/client';
import type { TripStatus, TripView } from '@/api/schema';
import { type PagedQuery, usePagedQuery } from '@/api/use-paged-query';
import { getToday } from '@/lib/dates';
import { useProfile } from '@/session/profile-context';

/** A null `status` lists all trips. */
export function useTrips(status: TripStatus | null): PagedQuery<TripView> {
  return usePagedQuery(['trips', 'list', status], (cursor) =>
    api.get('/trips', { query: { cursor, status: status && [status] } }),
  );
}

/** The trips on which the user travels, newest first. */
function useOwnTrips(): TripView[] {
  const userId = useProfile().id;
  return (useTrips(null).data ?? []).filter(({ travellers }) => travellers.some(({ id }) => id === userId));
}

/** The origin of the latest trip on which the user travels. */
export function useHomeCityId(): string | undefined {
  return useOwnTrips()[0]?.origin.id;
}

/** The approved trips that have not ended, in order of their start. */
export function listUpcomingTrips(trips: TripView[]): TripView[] {
  return trips
    .filter((trip) => trip.status === 'approved' && trip.end_date >= getToday())
    .sort((left, right) => left.start_date.localeCompare(right.start_date));
}

export function useNextTrip(): TripView | undefined {
  return listUpcomingTrips(useOwnTrips())[0];
}
