import { bookFlight, bookOffer, createCompany, findOffer, HOTEL_QUERY } from '../../factories/common';
import { bookFlightAndCancelTrip } from '../../factories/refund-fee';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async simulation(context) {
    const { page, server, press, capture } = context;
    const { admin, approver, traveller } = await createCompany(server);
    await openConsole(context, admin, 'Travel policy', 'Preview effect');
    await capture('policy-simulation-empty', 'No orders to compare yet');
    await press('Close');
    await bookFlight(traveller);
    await bookFlight(traveller, 1480_00);
    await bookOffer(approver, await findOffer(approver, HOTEL_QUERY, 450_00));
    await page.getByLabel('Domestic fare').fill('1000');
    await page.getByLabel('Tier 1 cities').fill('400');
    await capture('policy-simulation-form', 'Preview effect');
    await press('Preview effect');
    await capture('policy-simulation', 'Most affected');
  },

  async refunds(context) {
    const { page, server, press, capture } = context;
    const company = await createCompany(server);
    const { admin, approver } = company;
    await openConsole(context, admin, 'Bookings to refund');
    await capture('orphaned-orders-empty', 'Nothing to refund');
    await press('Back');
    await bookOffer(approver, await findOffer(approver, HOTEL_QUERY, 450_00));
    await admin.api.post('/admin/employees/{employee_id}/deactivate', { path: { employee_id: approver.id } });
    const order = await bookFlightAndCancelTrip({ ...company, approver: admin }, 800_00);
    await press('Bookings to refund');
    await capture('orphaned-orders', 'Trip cancelled');
    await press(order.reference);
    await page.getByText('Applies now').scrollIntoViewIfNeeded();
    await capture('order-current-fee-tier', 'Applies now');
  },
};
