import type { OrderDetail } from '@/api/schema';

import { bookFlight, type Company, createTrip, decideApproval } from './common';

export async function bookFlightAndCancelTrip(
  { approver, traveller }: Company,
  priceFen: number,
): Promise<OrderDetail> {
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  const order = await bookFlight(traveller, priceFen);
  await traveller.api.post('/trips/{trip_id}/cancel', { path: { trip_id: trip.id } });
  return order;
}
