import {
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  createMember,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  requestOutOfPolicyRoom,
  updateEmployee,
  updatePolicy,
} from '../../factories/common';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';
import { chooseFromPicker } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async log(context) {
    const { server, press, capture } = context;
    const { admin, approver, traveller } = await createCompany(server);
    const flight = await findOffer(admin, FLIGHT_QUERY, 800_00);
    await bookOffer(admin, flight, { employee_id: traveller.id });
    await decideApproval(
      approver,
      await requestOutOfPolicyRoom(traveller),
      'reject',
      'Please stay at the agreement hotel next door.',
    );
    await updateEmployee(admin, traveller, { approver_id: admin.id, department: 'East China sales' });
    await updatePolicy(admin, {
      flight_max_cabin: 'premium_economy',
      flight_max_domestic_price_fen: 2400_00,
    });
    await openConsole(context, admin, 'Audit log');
    await capture('audit-log', 'Travel policy changed');
    await press('Request rejected');
    await capture('audit-entry', 'View request');
    await press('Show everything Li Na did');
    await press('Any time');
    await press('Choose dates');
    await capture('audit-filtered', 'Request rejected');
    await press('All types');
    await capture('audit-categories', 'Payments');
    await press('Payments');
    await capture('audit-no-match', 'Clear filters');
  },

  async companyOrders(context) {
    const { server, press, capture } = context;
    const { admin, traveller } = await createCompany(server);
    await requestOutOfPolicyRoom(await createMember(server, admin, { name: 'Alexandra Featherstonehaugh' }));
    await bookFlight(traveller);
    await openConsole(context, admin, 'Company orders');
    await capture('company-orders', 'Zhang Wei');
    await press('Book for an employee');
    await press('zhang.wei@');
    await capture('book-for-employee', 'Their orders');
    await press(/^Flight/);
    await chooseFromPicker(context, 'From', 'Beijing');
    await chooseFromPicker(context, 'To', 'Shanghai');
    await press('Search flights');
    await press(/¥620/);
    await capture('book-for-employee-checkout', 'Price details');
    await press(/^Book$/);
    await capture('book-for-employee-confirmation', 'Zhang Wei earned');
  },

  async empty(context) {
    const { server, press, capture } = context;
    await openConsole(context, await createAdmin(server), 'Audit log');
    await capture('audit-empty', 'Nothing recorded yet');
    await press('Back');
    await press('Company orders');
    await capture('company-orders-empty', 'No orders yet');
  },
};
