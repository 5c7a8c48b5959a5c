import type { CostCentreForm } from '@/api/schema';

import { type Member, updateEmployee } from './common';

export async function createCostCentre(
  admin: Member,
  members: Member[],
  fields: Partial<CostCentreForm>,
): Promise<void> {
  const body = { code: 'CC-100', name: 'East China sales', ...fields };
  const costCentre = await admin.api.post('/admin/cost-centres', { body });
  for (const member of members) await updateEmployee(admin, member, { cost_centre_id: costCentre.id });
}
