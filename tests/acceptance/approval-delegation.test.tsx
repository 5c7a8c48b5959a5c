import { screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import { createCompany, createMember, createTrip } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function createPendingTrip() {
  const { admin, approver, traveller } = await createCompany(server);
  const delegate = await createMember(server, admin, { name: 'Sun Lei', role: 'approver' });
  return { approver, delegate, trip: await createTrip(traveller) };
}

test('naming a delegate moves the pending request to them, and ending it brings the request back', async () => {
  const { approver, delegate } = await createPendingTrip();
  await launchApp(server, approver);
  await press(/(is|are) waiting/);
  await press('Delegate while away');

  await press(/^Delegate:/);
  await press(/Sun Lei/);
  await press('Save');

  await expectText('Sun Lei decides for you');
  await expectText('Nothing is waiting for you');
  expect((await delegate.api.get('/approvals')).items).toHaveLength(1);

  await press('Delegate while away');
  await press('End the delegation');

  await expectText('Contract renewal in Lujiazui');
});

test('an approver is not offered as their own delegate', async () => {
  const { approver } = await createPendingTrip();
  await launchApp(server, approver);
  await press(/(is|are) waiting/);
  await press('Delegate while away');

  await press(/^Delegate:/);

  await expectText('Sun Lei');
  expect(screen.queryByText(new RegExp(approver.email))).toBeNull();
});

test("a delegate's decision names both people", async () => {
  const { approver, delegate, trip } = await createPendingTrip();
  await approver.api.put('/me/delegation', {
    body: { delegate_id: delegate.id, start_date: getToday(), end_date: addDays(getToday(), 3) },
  });
  await launchApp(server, delegate, `approvals/${trip.approval?.id}`);

  await press('Approve');

  await expectText('Approved by Sun Lei for Li Na');
});

test('an approver passes one request to a colleague', async () => {
  const { approver, delegate, trip } = await createPendingTrip();
  await launchApp(server, approver, `approvals/${trip.approval?.id}`);

  await press('Pass to a colleague');
  await press(/Sun Lei/);
  await press('Pass to Sun Lei');

  await expectText('Nothing is waiting for you');
  expect((await delegate.api.get('/approvals')).items).toHaveLength(1);
});
