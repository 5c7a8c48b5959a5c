import type { TripChangeForm, TripDetail, TripForm } from '@/api/schema';
import { addDays } from '@/lib/dates';

import type { DevServer } from '../dev-server';
import { type Company, createCompany, createTrip, decideApproval, type Member, TRAVEL_DATE } from './common';

/** A new company, whose traveller has an approved trip. */
export async function createCompanyWithTrip(
  server: DevServer,
  fields: Partial<TripForm> = {},
): Promise<Company & { trip: TripDetail }> {
  const company = await createCompany(server);
  const trip = await createTrip(company.traveller, fields);
  await decideApproval(company.approver, trip);
  return { ...company, trip };
}

/** Books the best option of each gap. */
export async function bookWholeTrip({ api }: Member, trip: { id: string }): Promise<void> {
  const proposal = await api.get('/trips/{trip_id}/proposal', { path: { trip_id: trip.id } });
  const items = proposal.items
    .flatMap(({ options }) => options[0]?.offers ?? [])
    .map(({ id, offer }) => ({ offer_id: id, price_fen: offer.price_fen }));
  await api.post('/bookings', { header: { 'idempotency-key': trip.id }, body: { items } });
}

/** By default, extends the trip of `createTrip` by two days. */
export function requestTripChange(
  { api }: Member,
  trip: TripDetail,
  fields: Partial<TripChangeForm> = {},
): Promise<TripDetail> {
  const body = {
    origin_city_id: trip.origin.id,
    destination_city_ids: trip.destinations.map(({ id }) => id),
    start_date: trip.start_date,
    end_date: addDays(TRAVEL_DATE, 4),
    budget_fen: trip.budget_fen,
    ...fields,
  };
  return api.put('/trips/{trip_id}/change', { path: { trip_id: trip.id }, body });
}
