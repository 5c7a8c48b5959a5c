import { screen } from '@testing-library/react-native';

import { createGuest } from '../../dev/factories/booking';
import {
  createCompany,
  createIdempotencyHeader,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  RESIDENT_ID,
} from '../../dev/factories/common';
import { listOrders } from '../../dev/factories/travel';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { chooseFlight } from '../support/booking-steps';

const server = setUpServer();

async function fillGuestForm(documentNumber: string) {
  await press('Flight');
  await press(/^Travellers:/);
  await press('Add a guest');
  await typeText('Name', 'Sun Li');
  await typeText(/^Mobile/, '13900139000');
  await typeText(/^Legal name/, '孙丽');
  await typeText(/^Document number/, documentNumber);
  await press('Save');
}

test("a new guest's flight is booked after approval, and earns no points", async () => {
  const { traveller: host, approver } = await createCompany(server);
  await launchApp(server, host);
  await fillGuestForm(RESIDENT_ID);
  await findControl('Travellers: Sun Li');
  await chooseFlight('¥800');
  expect(screen.queryByText(new RegExp(RESIDENT_ID))).toBeNull();
  await press('Request approval');
  await press('Job interview');
  await press('Send for approval');
  await expectText('Sent for approval');
  const [order] = await listOrders(host);

  await launchApp(server, approver, `approvals/${order.approval_id}`);
  await expectText('Job interview');
  await press('Approve');

  await expectText('Booked');
  expect(await listOrders(host)).toMatchObject([
    { status: 'ticketed', guest_name: 'Sun Li', points_earned: 0 },
  ]);
});

async function openReasonSheetWithGuest() {
  const { traveller: host } = await createCompany(server);
  await createGuest(host);
  await launchApp(server, host);
  await press('Flight');
  await press(/^Travellers:/);
  await press(/Sun Li\s*Guest/);
  await press('Done');
  await chooseFlight('¥800');
  await press('Request approval');
}

test('a host who flies with a guest is told that their own ticket does not wait for approval', async () => {
  await openReasonSheetWithGuest();

  await expectText('Booked now, without approval: Zhang Wei. The rest goes to Li Na.');
  await expectText('Total if approved');
});

test("the confirmation names the host as booked while the guest's ticket waits", async () => {
  await openReasonSheetWithGuest();
  await press('Job interview');

  await press('Send for approval');

  await expectText(/^Already booked: Zhang Wei\./);
});

test("a claim's list of orders names the guest", async () => {
  const { traveller: host, approver } = await createCompany(server);
  const items = [{ offer_id: (await findOffer(host, FLIGHT_QUERY, 800_00)).id, price_fen: 800_00 }];
  const body = { items, traveller_ids: [(await createGuest(host)).id], policy_reason: 'Job interview' };
  const { approvals } = await host.api.post('/bookings', { header: createIdempotencyHeader(), body });
  await decideApproval(approver, { approval: approvals[0] });
  await launchApp(server, host);
  await press(/Expenses/);

  await press('New claim');

  await findControl(/Beijing → Shanghai.*Sun Li/);
});

test("a guest's invalid ID number is refused, and the form keeps its input", async () => {
  await launchApp(server, (await createCompany(server)).traveller);

  await fillGuestForm('123');

  await expectText("This number isn't valid. Check it against the document.");
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sun Li');
});

test('a removed guest can no longer be chosen', async () => {
  const { traveller: host } = await createCompany(server);
  await createGuest(host);
  await launchApp(server, host);
  await press('Flight');
  await press(/^Travellers:/);
  await press('Edit Sun Li');

  await press('Remove guest');
  await press('Remove guest');

  await findControl('Travellers: Zhang Wei');
  expect((await host.api.get('/travellers')).guests).toEqual([]);
});
