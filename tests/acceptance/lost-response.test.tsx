import { fireEvent, screen } from '@testing-library/react-native';

import {
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  findOffer,
  HOTEL_QUERY,
  updatePolicy,
} from '../../dev/factories/common';
import {
  chooseCity,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function pressAndLoseResponse(name: string) {
  faults.isResponseLost = (method) => method === 'POST';
  await press(name);
  await findControl('Retry');
  faults.isResponseLost = () => false;
}

async function fillTripForm() {
  await press(/trip request/);
  await typeText('Purpose', 'Supplier audit');
  await chooseCity('From', 'Beijing');
  await press('Add a destination');
  await typeText(/^City, .*pinyin/, 'Shanghai');
  await press(/^Shanghai/);
  await typeText('Estimated budget', '4200');
}

test('a draft that is edited after a lost response updates the saved draft', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await fillTripForm();
  await pressAndLoseResponse('Save draft');

  await typeText('Purpose', 'Factory audit');
  await press('Submit');

  await expectText(/Waiting for Li Na/);
  expect((await traveller.api.get('/trips')).items).toMatchObject([{ purpose: 'Factory audit' }]);
});

test('a request that is edited after a lost submission opens as submitted, with a warning', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await fillTripForm();
  await pressAndLoseResponse('Submit');

  await typeText('Purpose', 'Factory audit');
  await press('Submit');

  await expectText(/^Your first try went through/);
  await expectText(/Waiting for Li Na/);
  expect((await traveller.api.get('/trips')).items).toMatchObject([{ purpose: 'Supplier audit' }]);
});

test('a ticket that is edited after a lost response gets the new text as a message', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Profile');
  await press('Help and support');
  await press(/New ticket/);
  await typeText('Subject', 'Seat');
  await typeText('How can we help?', 'A window seat');
  await pressAndLoseResponse('Send ticket');

  await typeText('How can we help?', 'An aisle seat');
  await press('Send ticket');

  await expectText('A window seat');
  expect((await traveller.api.get('/tickets')).items).toMatchObject([
    { last_message_excerpt: 'An aisle seat' },
  ]);
});

test('an agreement that is edited after a lost response is stored once', async () => {
  const admin = await createAdmin(server);
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(/^Agreement rates:/);
  await press('Add an agreement');
  await press(/^Supplier:/);
  await press('Cloudcrane Air');
  await typeText('Agreement code', 'XH-1');
  await pressAndLoseResponse('Save');

  await typeText('Agreement code', 'XH-2');
  await press('Save');

  await expectText(/XH-2/);
  expect(await admin.api.get('/admin/agreements')).toMatchObject([{ code: 'XH-2' }]);
});

test('a claim that is edited after a lost response updates the saved draft', async () => {
  const { traveller } = await createCompany(server);
  await bookFlight(traveller, 800_00);
  await bookFlight(traveller, 900_00);
  await launchApp(server, traveller);
  await press(/Expenses/);
  await press('New claim');
  await press('Select all');
  await pressAndLoseResponse('Save draft');

  await typeText('Purpose (optional)', 'Factory audit');
  await press('Submit');

  await expectText('Waiting for Li Na');
  expect((await traveller.api.get('/expenses')).items).toMatchObject([
    { title: { en: 'Factory audit' }, total_fen: 1700_00 },
  ]);
});

test('a checkout whose points are switched off after a lost response opens the first booking', async () => {
  const { admin, traveller } = await createCompany(server);
  await updatePolicy(admin, { flight_max_domestic_price_fen: 1000_00 });
  await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');
  await fireEvent(screen.getByLabelText(/^Use \d+ points/), 'valueChange', true);
  await pressAndLoseResponse('Book');

  await fireEvent(screen.getByLabelText(/^Use \d+ points/), 'valueChange', false);
  await press('Book');

  await expectText(/^Your first try went through/);
  await expectText("You're booked");
  const [flight, ...otherOrders] = (await traveller.api.get('/orders')).items;
  expect(flight?.points_spent).toBeGreaterThan(0);
  expect(otherOrders).toHaveLength(1);
});

test('an employee who is edited after a lost response is stored once', async () => {
  const admin = await createAdmin(server);
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(/^Employees:/);
  await press('Add employee');
  await typeText('Name', 'Chen Jing');
  await typeText('Work e-mail', 'chen@lost-response.example');
  await pressAndLoseResponse('Send invitation');

  await typeText('Name', 'Chen Jingyi');
  await press('Send invitation');

  await expectText('Chen Jingyi');
  const { items } = await admin.api.get('/admin/employees', { query: { search: 'chen@' } });
  expect(items).toMatchObject([{ name: 'Chen Jingyi' }]);
});
