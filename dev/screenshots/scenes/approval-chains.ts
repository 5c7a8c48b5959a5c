import { addDays, getToday } from '@/lib/dates';

import {
  type Company,
  createCompany,
  createMember,
  createTrip,
  decideApproval,
  type Member,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
  updateEmployee,
} from '../../factories/common';
import { createGradePolicy } from '../../factories/policy';
import type { Scene, SceneContext } from '../scene';

async function createChainCompany({
  server,
}: SceneContext): Promise<Company & { director: Member; costCentre: { id: string } }> {
  const company = await createCompany(server);
  const { admin, traveller } = company;
  const director = await createMember(server, admin, { name: 'Zhou Ming', role: 'approver' });
  await createMember(server, admin, { name: 'Sun Li', role: 'finance' });
  const costCentre = await admin.api.post('/admin/cost-centres', {
    body: { code: 'SAL-01', name: 'Sales', monthly_budget_fen: 8000_00 },
  });
  await updateEmployee(admin, traveller, { cost_centre_id: costCentre.id });
  for (const kind of ['trip', 'order'] as const) {
    await admin.api.put('/admin/approval-chains/{kind}', {
      path: { kind },
      body: {
        steps: [
          { type: 'approver' },
          { type: 'person', person_id: director.id },
          { type: 'finance', above_fen: 5000_00 },
        ],
      },
    });
  }
  return { ...company, director, costCentre };
}

export const scenes: Record<string, Scene> = {
  async path(context) {
    const { openApp, press, setViewportHeight, capture } = context;
    const { approver, director, traveller, costCentre } = await createChainCompany(context);
    const order = await requestOutOfPolicyRoom(traveller);
    const trip = await createTrip(traveller, { budget_fen: 9500_00, cost_centre_id: costCentre.id });
    await decideApproval(approver, trip, 'approve', 'The renewal is worth it.');
    await openApp(approver, `approvals/${order.approval?.id}`);
    await capture('approval-limit-and-budget', 'Policy limit');
    await openApp(director, `approvals/${trip.approval?.id}`);
    await setViewportHeight(1300);
    await capture('approval-path', 'Deciding now');
    await setViewportHeight(844);
    await press('Pass to a colleague');
    await press('Sun Li');
    await capture('approval-forward', 'Note (optional)');
    await openApp(traveller, `trips/${trip.id}`);
    await capture('trip-approval-path', 'Waiting for Zhou Ming');
  },

  async batch(context) {
    const { openApp, press, capture } = context;
    const { approver, director, traveller } = await createChainCompany(context);
    for (const purpose of ['Supplier audit', 'Partner summit', 'Site visit'])
      await createTrip(traveller, { purpose });
    await approver.api.put('/me/delegation', {
      body: {
        delegate_id: director.id,
        start_date: addDays(getToday(), 7),
        end_date: addDays(getToday(), 13),
      },
    });
    await openApp(approver);
    await press(/(is|are) waiting/);
    await capture('approvals-routine', 'will decide for you');
    await press('Approve together');
    await capture('approvals-batch', 'Approve 3');
    await press('Close');
    await press('Delegate while away');
    await capture('delegation', 'End the delegation');
  },

  async editor(context) {
    const { openApp, press, setViewportHeight, capture } = context;
    await openApp((await createChainCompany(context)).admin);
    for (const name of ['Profile', 'Admin console', 'Approval chains']) await press(name);
    await capture('approval-chains', 'Out-of-policy change');
    await press(/Trip request/);
    await setViewportHeight(1600);
    await press('Example employee');
    await press('Zhang Wei');
    await capture('approval-chain-editor', 'Not needed at this amount');
  },

  async policies({ server, openApp, press, setViewportHeight, capture }) {
    const { admin, traveller } = await createCompany(server);
    await createGradePolicy(admin, [traveller], {
      require_request: true,
      request_exempt_types: ['car', 'meal'],
      flight_min_advance_days: 3,
      flight_max_above_lowest_fen: 200_00,
      hotel_city_caps: [
        {
          city_id: 'guangzhou',
          max_per_night_fen: 900_00,
          start_date: TRAVEL_DATE,
          end_date: addDays(TRAVEL_DATE, 9),
        },
      ],
    });
    await openApp(admin);
    for (const name of ['Profile', 'Admin console', 'Limits and trip requests']) await press(name);
    await capture('policies', 'Policies by grade');
    await press('Add a policy');
    await capture('policy-scope', 'Now under Senior managers');
    await press('Close');
    await press(/Senior managers/);
    await setViewportHeight(2100);
    await capture('policy-by-grade', 'Only on certain nights');
  },
};
