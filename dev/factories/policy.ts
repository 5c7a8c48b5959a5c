import type { PolicyRules, PolicyView } from '@/api/schema';

import { createIdempotencyHeader, type Member, updateEmployee } from './common';

/** Gives `members` the grade "M3", whose policy "Senior managers" is the default with `changes`. */
export async function createGradePolicy(
  admin: Member,
  members: Member[],
  changes: Partial<PolicyRules> = {},
): Promise<PolicyView> {
  const grade = await admin.api.post('/admin/grades', { body: { name: 'M3' } });
  for (const member of members) await updateEmployee(admin, member, { grade_id: grade.id });
  const policy = await admin.api.post('/admin/policies', {
    header: createIdempotencyHeader(),
    body: { name: 'Senior managers', grade_ids: [grade.id] },
  });
  await admin.api.put('/admin/policy', {
    query: { policy_id: policy.id },
    body: { ...policy.rules, ...changes },
  });
  return policy;
}
