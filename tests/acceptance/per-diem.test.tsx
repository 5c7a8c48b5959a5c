import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import { createCompany, createTrip, decideApproval, updatePolicy } from '../../dev/factories/common';
import { PER_DIEM_RULES } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();
const SECONDS_PER_DAY = 24 * 60 * 60;

test("once the admin turns on per diem, a trip's day is claimed without a receipt", async () => {
  const { admin, approver, traveller } = await createCompany(server);
  await decideApproval(approver, await createTrip(traveller, { start_date: getToday() }));
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/^Travel policy:/);
  await fireEvent(await screen.findByLabelText(/^Pay per diem/), 'valueChange', true);
  await typeText(/^Tier 1.*a day/, '200');
  await press('Save policy');
  await expectText(/Policy saved/);
  await launchApp(server, traveller);
  await press(/Expenses/);
  await press('New claim');

  await press(/^Trip:/);
  await press(/Contract renewal/);
  await screen.findByLabelText('You get back: ¥200');
  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('¥200 a day');
});

test('mileage is the distance times the rate', async () => {
  const { admin, traveller } = await createCompany(server);
  await updatePolicy(admin, { mileage_fen_per_km: 1_20 });
  await launchApp(server, traveller);
  await press(/Expenses/);
  await press('New claim');

  await press('Add mileage in your own car');
  await typeText('Distance', '42.5');
  await screen.findByLabelText('You get back: ¥51');
  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('42.5 km × ¥1.20');
});

test("mileage in the claim of an ended trip is dated the trip's last day", async () => {
  await server.control.setClock(new Date(Date.now() - 3 * SECONDS_PER_DAY * 1000));
  const { admin, approver, traveller } = await createCompany(server);
  await updatePolicy(admin, { mileage_fen_per_km: 1_20 });
  const dates = { start_date: addDays(getToday(), -3), end_date: addDays(getToday(), -2) };
  await decideApproval(approver, await createTrip(traveller, dates));
  await server.control.setClock(new Date());
  await launchApp(server, traveller);
  for (const name of [/Expenses/, 'New claim', /^Trip:/, /Contract renewal/]) await press(name);

  await press('Add mileage in your own car');

  await findControl(/^Date: Mon.8.Mar$/);
});

// Last, because it moves the server's clock.
test("an ended trip's draft has its three days, and one can be left out", async () => {
  const { admin, approver, traveller } = await createCompany(server);
  await updatePolicy(admin, { per_diem: PER_DIEM_RULES });
  await decideApproval(
    approver,
    await createTrip(traveller, { start_date: getToday(), end_date: addDays(getToday(), 2) }),
  );
  await server.control.advanceClock(3 * SECONDS_PER_DAY);
  await server.control.runJobs();
  await launchApp(server, traveller);
  await press(/Expenses/);
  await press(/Contract renewal.*¥600/);

  await press('Edit');
  await press(/Shanghai.*¥200/);
  await press('Submit');

  await expectText('Waiting for Li Na');
  expect((await traveller.api.get('/expenses')).items).toMatchObject([{ reimbursable_fen: 400_00 }]);
});
