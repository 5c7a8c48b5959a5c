import { screen } from '@testing-library/react-native';

import { createCompany, createMember, createTrip, decideApproval } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

test('the admin tries a second step above an amount, and saves it', async () => {
  const { admin, traveller } = await createCompany(server);
  await createMember(server, admin, { name: 'Sun Lei', role: 'finance' });
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Approval chains/);
  await press(/Trip request/);

  await press('Add a step');
  await press('Decided by: Department head');
  await press('Finance');
  await press(/^Example employee/);
  await press(/Zhang Wei/);
  await expectText('Sun Lei');
  await press('Save');

  await expectText('Approval chain saved');
  const { approval } = await createTrip(traveller);
  expect(approval?.steps.map(({ assignees }) => assignees[0]?.name)).toEqual(['Li Na', 'Sun Lei']);
});

test('a trip stays pending until the last step, and its requester sees who has it', async () => {
  const { admin, approver, traveller } = await createCompany(server);
  const director = await createMember(server, admin, { name: 'Sun Lei', role: 'approver' });
  await admin.api.put('/admin/approval-chains/{kind}', {
    path: { kind: 'trip' },
    body: { steps: [{ type: 'approver' }, { type: 'person', person_id: director.id, above_fen: 1000_00 }] },
  });
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip, 'approve', 'Fine by me');

  await launchApp(server, traveller, `trips/${trip.id}`);
  await expectText('Waiting for Sun Lei');
  await expectText('Fine by me');

  await decideApproval(director, trip);
  await expectText('Approved by Sun Lei');
});

test('the next request opens after a decision', async () => {
  const { approver, traveller } = await createCompany(server);
  await createTrip(traveller, { purpose: 'Supplier audit' });
  const { approval } = await createTrip(traveller, { purpose: 'Trade fair' });
  await launchApp(server, approver, `approvals/${approval?.id}`);

  await press('Approve');

  await expectText('Supplier audit');
  await findControl('Approve');
  expect(screen.queryByText('Trade fair')).toBeNull();
});

test('twenty requests are approved in three taps from Home', async () => {
  const { approver, traveller } = await createCompany(server);
  for (let index = 0; index < 20; index++) await createTrip(traveller, { budget_fen: 100_00 });
  await launchApp(server, approver);

  await press(/(is|are) waiting/);
  await press('Approve together');
  await press('Approve 20 · ¥2,000');

  await expectText('Nothing is waiting for you');
});

test('a corrected draft shows why it was rejected', async () => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip, 'reject', 'Join by video');
  await launchApp(server, traveller, `trips/${trip.id}`);
  await press('Edit and resubmit');
  await typeText('Purpose', 'Signing in person');

  await press('Save draft');

  await expectText('Li Na rejected the earlier version');
  await expectText('Join by video');
});
