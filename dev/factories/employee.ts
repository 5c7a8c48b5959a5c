/** Creates invitations, and what a deactivation preview lists, through the API. */
import type { EmployeeView, NewEmployeeForm } from '@/api/schema';

import { bookFlight, createIdempotencyHeader, type Member } from './common';
import { createClaim } from './expense';

/** Returns an address in the mail domain of the company of `admin`. */
export function createAddress(admin: Member, localPart: string): string {
  return admin.email.replace('admin', localPart);
}

export function inviteEmployee(admin: Member, fields: Partial<NewEmployeeForm> = {}): Promise<EmployeeView> {
  const body: NewEmployeeForm = {
    name: 'Wang Fang',
    email: createAddress(admin, 'wang.fang'),
    role: 'traveller',
    department: '',
    approver_id: null,
    cost_centre_id: null,
    ...fields,
  };
  return admin.api.post('/admin/employees', { header: createIdempotencyHeader(), body });
}

export async function submitFlightClaim(member: Member): Promise<void> {
  const order = await bookFlight(member);
  await createClaim(member, { order_ids: [order.id] });
}
