import { screen, within } from '@testing-library/react-native';

import {
  bookFlight,
  bookOffer,
  createCompany,
  findOffer,
  HOTEL_QUERY,
  type Member,
  TRAVEL_DATE,
} from '../../dev/factories/common';
import { bookFlightAndCancelTrip } from '../../dev/factories/refund-fee';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function openOrphanedOrders(admin: Member) {
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Bookings to refund/);
}

test('before free cancellation ends, one notification gives the deadline and amount and opens the order', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
  for (const time of ['15:00', '16:00']) {
    await server.control.setClock(new Date(`${TRAVEL_DATE}T${time}+08:00`));
    await server.control.runJobs();
  }
  await launchApp(server, traveller);

  await press(/Notifications/);

  await expectText(/Cancel by .*18:00, local time, to get ¥450 back/);
  expect(screen.getAllByText('Free cancellation ends soon')).toHaveLength(1);
  await press(/Free cancellation ends soon/);
  await expectText(`Order ${order.reference}`);
});

test("an order's fee schedule marks the tier that applies now", async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller);

  await launchApp(server, traveller, `orders/${order.id}`);

  const marker = await screen.findByText('Applies now');
  expect(within(marker.parent ?? marker).getByText('¥80')).toBeVisible();
  await expectText('¥160');
});

test("a cancelled trip's flight is listed for the admin with today's refund value", async () => {
  const company = await createCompany(server);
  await bookFlightAndCancelTrip(company, 900_00);

  await openOrphanedOrders(company.admin);

  await expectText('Trip cancelled');
  await expectText('¥810');
  await expectText(/Fee ¥90 until .*20:30/);
});

test("refunding a deactivated employee's flight removes it from the admin's list", async () => {
  const { admin, traveller } = await createCompany(server);
  await bookFlight(traveller, 900_00);
  await admin.api.post('/admin/employees/{employee_id}/deactivate', { path: { employee_id: traveller.id } });
  await openOrphanedOrders(admin);

  await press(/Employee deactivated/);
  await press('Refund');
  await press(/^Confirm refund/);
  await expectText('Refunded');
  await press('Back');

  await expectText('Nothing to refund');
});
