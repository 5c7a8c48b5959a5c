/** The densest request and admin screens with long names and large amounts. */
import { addDays } from '@/lib/dates';

import { createCostCentre } from '../../factories/budget';
import {
  addTravellerDetails,
  bookFlight,
  createAdmin,
  createMember,
  createTrip,
  decideApproval,
  type Member,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
  updateEmployee,
} from '../../factories/common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../factories/expense';
import { createTicket } from '../../factories/support';
import { openConsole } from '../admin-steps';
import type { Scene, SceneContext } from '../scene';

const DEPARTMENT = 'International business development and partnerships';
const PURPOSE = 'Factory audits with the quality team before the spring product launch';

async function createLongNamedPair({ server }: SceneContext): Promise<{ admin: Member; member: Member }> {
  const admin = await createAdmin(server);
  await updateEmployee(admin, admin, { name: 'Maximilian Oyelaran-Whitfield', department: DEPARTMENT });
  const member = await createMember(server, admin, {
    name: 'Alexandra Featherstonehaugh',
    department: DEPARTMENT,
    role: 'approver',
    approver_id: admin.id,
  });
  await addTravellerDetails(member);
  await createCostCentre(admin, [member], { name: DEPARTMENT, monthly_budget_fen: 9_876_543_21 });
  return { admin, member };
}

async function createLargeClaim({ server }: SceneContext, member: Member): ReturnType<typeof createClaim> {
  const receipt = await uploadReceipt(server, member, createPdf());
  const item = createClaimItem(receipt, {
    category: 'hotel',
    amount_fen: 98_765_43,
    unit_count: 14,
    city_id: 'shanghai',
    description: PURPOSE,
    invoice_number: '27312000000048213356',
  });
  return createClaim(member, {
    purpose: PURPOSE,
    items: [item],
    order_ids: [(await bookFlight(member, 1480_00)).id],
  });
}

export const scenes: Record<string, Scene> = {
  async requests(context) {
    const { openApp, press, setViewportHeight, capture } = context;
    const { admin, member } = await createLongNamedPair(context);
    await createLargeClaim(context, member);
    await requestOutOfPolicyRoom(member);
    const colleague = await createMember(context.server, admin, { name: 'Bartholomew Vandenbroucke' });
    await createTrip(member, {
      purpose: PURPOSE,
      destination_city_ids: ['guangzhou', 'shenzhen', 'hangzhou'],
      end_date: addDays(TRAVEL_DATE, 25),
      traveller_ids: [member.id, colleague.id],
      budget_fen: 888_888_88,
    });
    await openApp(admin);
    await press(/(is|are) waiting/);
    await capture('long-approvals', 'Trip request');
    await press('Trip request');
    await capture('long-approval-trip', 'Comment (optional)');
    await press('Back');
    await press('Expense claim');
    await setViewportHeight(1400);
    await capture('long-approval-claim', 'Paid personally');
    await setViewportHeight(844);
    await openApp(member);
    await press('Trips');
    await capture('long-trips', 'Rejected');
    await press('Profile');
    await capture('long-profile', 'Team reports');
    await press('Expenses');
    await capture('long-expenses', 'You get back');
  },

  async administration(context) {
    const { press, capture } = context;
    const { admin, member } = await createLongNamedPair(context);
    await decideApproval(admin, await createLargeClaim(context, member));
    await createTicket(member, { subject: PURPOSE, order_id: (await bookFlight(member)).id });
    await openConsole(context, admin);
    await capture('long-console', 'Claims to pay');
    for (const [rowName, captureName, expectedText] of [
      ['Reimbursements', 'long-payouts', 'Total to pay'],
      ['Roles, approvers', 'long-employees', 'Alexandra'],
      ['Team spend', 'long-cost-centres', 'left this month'],
      ['Audit log', 'long-audit-log', 'Request approved'],
    ] as const) {
      await press(rowName);
      await capture(captureName, expectedText);
      await press('Back');
    }
    await press('Back');
    await press('Support inbox');
    await capture('long-support-inbox', 'Could you correct');
  },
};
