import { screen } from '@testing-library/react-native';

import {
  createAdmin,
  createCompany,
  createTrip,
  requestOutOfPolicyRoom,
  updateEmployee,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function createSelfApprovedRequest() {
  const { admin, approver } = await createCompany(server);
  await updateEmployee(admin, approver, { approver_id: approver.id });
  const trip = await createTrip(approver, { is_draft: true });
  await launchApp(server, approver, `trips/${trip.id}`);
  await press('Submit');
  await expectText(/^Waiting for/);
  return { admin, approver, path: { trip_id: trip.id } };
}

test('check 10: the request of a user who is their own approver is routed to the admin', async () => {
  const { admin, approver, path } = await createSelfApprovedRequest();
  await expectText('Waiting for Chen Jing');

  await launchApp(server, admin);
  await press(/1 request is waiting/);
  await press(/Li Na/);
  await press('Approve');

  await expectText('Approved by Chen Jing');
  expect(await approver.api.get('/trips/{trip_id}', { path })).toMatchObject({ status: 'approved' });
});

test("a requester's own approval offers no decision", async () => {
  const { approver, path } = await createSelfApprovedRequest();
  const { approval } = await approver.api.get('/trips/{trip_id}', { path });

  await launchApp(server, approver, `approvals/${approval?.id}`);

  await expectText('Waiting for Chen Jing');
  expect(screen.queryByText('Approve')).toBeNull();
  expect(screen.queryByText('Reject')).toBeNull();
});

test('a trip that lists the approver as a traveller is routed to the admin', async () => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller, { traveller_ids: [traveller.id, approver.id] });

  await launchApp(server, traveller, `trips/${trip.id}`);

  await expectText('Waiting for Chen Jing');
});

test("the only admin's request says that nobody can approve it", async () => {
  const admin = await createAdmin(server);
  const order = await requestOutOfPolicyRoom(admin);

  await launchApp(server, admin, `approvals/${order.approval?.id}`);

  await expectText('Nobody can approve this yet');
  expect(await findControl('Invite or appoint')).toBeVisible();
});
