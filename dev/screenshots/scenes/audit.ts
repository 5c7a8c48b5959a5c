import {
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  createMember,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  type Member,
  requestOutOfPolicyRoom,
  updateEmployee,
  updatePolicy,
} from '../../factories';
import type { Scene, SceneContext } from '../scene';
import { chooseFromPicker } from '../search-steps';

async function openConsoleRow({ openApp, press }: SceneContext, admin: Member, title: string): Promise<void> {
  await openApp(admin);
  await press('Profile');
  await press('Admin console');
  await press(title);
}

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
    await openConsoleRow(context, admin, 'Audit log');
    await capture('audit-log', 'Travel policy changed');
    await press('Request rejected');
    await capture('audit-entry', 'View request');
    await press('Show everything Li Na did');
    await press('Any time');
    await press('Choose dates');
    await capture('audit-filtered', 'Request rejected');
  },

  async states(context) {
    const { page, server, press, capture } = context;
    await page.route('**/admin/audit-log*', (route) => route.abort());
    await openConsoleRow(context, await createAdmin(server), 'Audit log');
    await capture('audit-error', "That didn't load");
    await page.unroute('**/admin/audit-log*');
    await press('Retry');
    await capture('audit-empty', 'Nothing recorded yet');
    await press('Back');
    await press('Company orders');
    await capture('company-orders-empty', 'No orders yet');
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('Zhang');
    await capture('company-orders-offline', "when you're back online");
    await page.context().setOffline(false);
  },

  async companyOrders(context) {
    const { server, press, capture } = context;
    const { admin, traveller } = await createCompany(server);
    await requestOutOfPolicyRoom(await createMember(server, admin, { name: 'Alexandra Featherstonehaugh' }));
    await bookFlight(traveller);
    await openConsoleRow(context, admin, 'Company orders');
    await capture('company-orders', 'Zhang Wei');
    await press('Book for an employee');
    await press('zhang.wei@');
    await capture('book-for-employee', 'How it works');
    await press(/^Flight/);
    await chooseFromPicker(context, 'From', 'Beijing');
    await chooseFromPicker(context, 'To', 'Shanghai');
    await press('Search flights');
    await press(/¥620/);
    await capture('book-for-employee-checkout', 'Price details');
    await press(/^Book$/);
    await capture('book-for-employee-confirmation', 'Zhang Wei earned');
  },
};
