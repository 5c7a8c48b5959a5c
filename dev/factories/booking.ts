/** Creates guests, arrangers and shared trips through the API, for acceptance tests and screenshots. */
import type { GuestView, TripDetail } from '@/api/schema';

import type { DevServer } from '../dev-server';
import {
  addTravellerDetails,
  type Company,
  createCompany,
  createIdempotencyHeader,
  createMember,
  createTrip,
  decideApproval,
  type Member,
  RESIDENT_ID,
} from './common';

export function createGuest({ api }: Member): Promise<GuestView> {
  const document = { type: 'resident_id', legal_name: '孙丽', number: RESIDENT_ID } as const;
  const body = { name: 'Sun Li', mobile: '13900139000', document };
  return api.post('/guests', { header: createIdempotencyHeader(), body });
}

export async function addArranger(employee: Member, arranger: Member): Promise<void> {
  const path = { employee_id: employee.id, arranger_id: arranger.id };
  await employee.api.put('/employees/{employee_id}/arrangers/{arranger_id}', { path });
}

/** Zhang Wei, the traveller, and Wang Fang, the companion, share an approved trip. */
export async function createSharedTrip(
  server: DevServer,
): Promise<Company & { companion: Member; trip: TripDetail }> {
  const company = await createCompany(server);
  const { admin, approver, traveller } = company;
  const companion = await createMember(server, admin, { name: 'Wang Fang', approver_id: approver.id });
  await addTravellerDetails(companion);
  const trip = await createTrip(traveller, { traveller_ids: [traveller.id, companion.id] });
  await decideApproval(approver, trip);
  return { ...company, companion, trip };
}
