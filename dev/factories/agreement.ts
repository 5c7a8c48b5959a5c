import { addDays, getToday } from '@/lib/dates';

import type { Member } from './common';

/** Adds an agreement rate to each flight that `supplierId` sells or operates. */
export function createAgreement(admin: Member, supplierId = '2Q'): Promise<unknown> {
  const body = {
    travel_type: 'flight',
    supplier_id: supplierId,
    code: 'XH-2041',
    valid_from: getToday(),
    valid_until: addDays(getToday(), 30),
  } as const;
  return admin.api.post('/admin/agreements', { body });
}
