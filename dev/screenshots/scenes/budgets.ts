import { addDays } from '@/lib/dates';

import { createCostCentre } from '../../factories/budget';
import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createCompany,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
} from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async usage({ server, openApp, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    await createCostCentre(admin, [traveller], { monthly_budget_fen: 1600_00 });
    const research = { code: 'CC-210', name: 'Research and development', monthly_budget_fen: 120_000_00 };
    await createCostCentre(admin, [approver], research);
    await createCostCentre(admin, [], { code: 'CC-900', name: 'Trade fair project' });
    await addTravellerDetails(approver);
    await bookFlight(approver, 1480_00);
    await bookFlight(traveller);
    await requestOutOfPolicyRoom(traveller);
    const flight = await findOffer(
      traveller,
      { ...FLIGHT_QUERY, departure_date: addDays(TRAVEL_DATE, 1) },
      620_00,
    );
    const order = await bookOffer(traveller, flight, { policy_reason: 'The client moved the meeting.' });
    await openApp(admin, 'admin/cost-centres');
    await capture('budgets-list', 'over budget');
    await press('East China sales');
    await capture('budgets-sheet', 'Edit cost centre');
    await openApp(approver, `approvals/${order.approval?.id}`);
    await capture('budgets-approval', 'Over the monthly budget');
  },

  async exception({ server, openApp, press, setViewportHeight, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    await createCostCentre(admin, [traveller], { monthly_budget_fen: 500_00 });
    const flight = await findOffer(traveller, FLIGHT_QUERY, 800_00);
    const order = await bookOffer(traveller, flight, { policy_reason: 'The client moved the meeting.' });
    await decideApproval(approver, order);
    await openApp(traveller, `orders/${order.id}`);
    await press(/^Change$/);
    await capture('budgets-results', 'left this month');
    await press(/¥620/);
    await setViewportHeight(1300);
    await capture('budgets-exception', 'It stays an exception');
  },
};
