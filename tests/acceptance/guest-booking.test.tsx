import { screen } from '@testing-library/react-native';

import { createGuest } from '../../dev/factories/booking';
import { createCompany, RESIDENT_ID } from '../../dev/factories/common';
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
