import { screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import {
  createAdmin,
  createCompany,
  decideApproval,
  type Member,
  requestOutOfPolicyRoom,
  updatePolicy,
} from '../../dev/factories/common';
import { chooseDate, expectText, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function openAuditLog(admin: Member) {
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Audit log/);
}

async function openLogWithRejection() {
  const { admin, approver, traveller } = await createCompany(server);
  await decideApproval(approver, await requestOutOfPolicyRoom(traveller), 'reject', 'Too expensive');
  await openAuditLog(admin);
  await expectText('Employee changed');
}

test('a policy change is listed with its actor and readable values before and after', async () => {
  const admin = await createAdmin(server);
  await updatePolicy(admin, { flight_max_cabin: 'business', car_max_per_ride_fen: 200_00 });

  await openAuditLog(admin);

  expect(await screen.findByLabelText('Highest cabin: from Economy to Business')).toBeVisible();
  expect(screen.getByLabelText('Limit per ride: from ¥150 to ¥200')).toBeVisible();
  await expectText('Chen Jing');
});

test('a category leaves only its entries', async () => {
  await openLogWithRejection();

  await press('All types');
  await press('Employees');

  expect(await screen.findByLabelText('Role: from Traveller to Approver')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Request rejected')).toBeNull());
});

test('the log can be filtered by someone who has left', async () => {
  const { admin, approver } = await createCompany(server);
  await admin.api.post('/admin/employees/{employee_id}/deactivate', { path: { employee_id: approver.id } });
  await openAuditLog(admin);
  await expectText('Zhang Wei');

  await press('Anyone');
  await press(/Li Na.*Deactivated/);

  await waitFor(() => expect(screen.queryAllByText('Zhang Wei')).toEqual([]));
  await expectText('Employee deactivated');
});

test('dates without entries offer to clear the filters', async () => {
  await openLogWithRejection();

  await press('Any time');
  await press('Choose dates');
  await chooseDate('To', addDays(getToday(), -2));

  await expectText('No entry matches');
  await press('Clear filters');
  await expectText('Request rejected');
});

test("a decision's entry shows its comment and opens the request", async () => {
  await openLogWithRejection();

  await press(/Request rejected/);
  await expectText('Too expensive');
  await press('View request');

  await expectText(/The client's workshop is in this hotel/);
});
