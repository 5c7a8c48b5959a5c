import { createCostCentre } from '../../budget-factories';
import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createCompany,
  findOffer,
  FLIGHT_QUERY,
  requestOutOfPolicyRoom,
} from '../../factories';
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
    const flight = await findOffer(traveller, FLIGHT_QUERY, 620_00);
    const order = await bookOffer(traveller, flight, { policy_reason: 'The client moved the meeting.' });
    await openApp(admin, 'admin/cost-centres');
    await capture('budgets-list', 'over budget');
    await press('East China sales');
    await capture('budgets-sheet', 'Edit cost centre');
    await openApp(approver, `approvals/${order.approval?.id}`);
    await capture('budgets-approval', 'Over the monthly budget');
  },
};
