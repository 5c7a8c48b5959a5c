import type { CitySummary, TripView } from '@/api/schema';
import type { FlightQuery, HotelQuery } from '@/navigation/routes';

export interface FlightSearch {
  direction: 'outbound' | 'return';
  origin: CitySummary;
  destination: CitySummary;
  query: FlightQuery;
}

export interface HotelSearch {
  city: CitySummary;
  query: HotelQuery;
}

type Itinerary = Pick<TripView, 'origin' | 'destinations' | 'start_date' | 'end_date'>;

function getFirstBookableDate(trip: Itinerary, today: string): string {
  return trip.start_date > today ? trip.start_date : today;
}

/** The flight to the first destination and the flight from the last one. Empty once the trip has ended. */
export function listFlightSearches(trip: Itinerary, today: string): FlightSearch[] {
  if (trip.end_date < today) return [];
  const legs = [
    ['outbound', trip.origin, trip.destinations.at(0), getFirstBookableDate(trip, today)],
    ['return', trip.destinations.at(-1), trip.origin, trip.end_date],
  ] as const;
  return legs.flatMap(([direction, origin, destination, date]) => {
    if (!origin || !destination || origin.id === destination.id) return [];
    const query: FlightQuery = {
      origin_city_id: origin.id,
      destination_city_id: destination.id,
      departure_date: date,
      cabin: 'economy',
    };
    return [{ direction, origin, destination, query }];
  });
}

/** One search for each destination, over the trip's remaining nights. */
export function listHotelSearches(trip: Itinerary, today: string): HotelSearch[] {
  const checkInDate = getFirstBookableDate(trip, today);
  if (checkInDate >= trip.end_date) return [];
  return trip.destinations.map((city) => ({
    city,
    query: { city_id: city.id, check_in_date: checkInDate, check_out_date: trip.end_date },
  }));
}
