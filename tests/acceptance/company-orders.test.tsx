import { screen, waitFor } from '@testing-library/react-native';

import {
  addTravellerDetails,
  bookFlight,
  createCompany,
  createTrip,
  decideApproval,
  type Member,
  requestOutOfPolicyRoom,
  updatePolicy,
} from '../../dev/factories/common';
import { listOrders } from '../../dev/factories/travel';
import { chooseCity, expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';
import { openTrainResults } from '../support/train-steps';

const server = setUpServer();

async function openCompanyOrders(admin: Member) {
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(/Company orders/);
}

async function startBooking(admin: Member, name: string) {
  await openCompanyOrders(admin);
  await press('Book for an employee');
  await press(new RegExp(name));
}

test("searching for a traveller leaves only that traveller's orders", async () => {
  const { admin, approver, traveller } = await createCompany(server);
  const flight = await bookFlight(traveller);
  const room = await requestOutOfPolicyRoom(approver);
  await openCompanyOrders(admin);
  await expectText(room.reference);

  await typeText('Name, order or place', 'zhang');

  await waitFor(() => expect(screen.queryByText(room.reference)).toBeNull());
  await expectText(flight.reference);
});

test("a flight booked for an employee becomes the employee's order", async () => {
  const { admin, traveller } = await createCompany(server);
  await startBooking(admin, 'Zhang Wei');
  await openFlightCheckout('¥800');
  await expectText('Booking for Zhang Wei');

  await press('Book');

  await expectText('Booked for Zhang Wei');
  await expectText('Zhang Wei earned 120 points');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'ticketed', price_fen: 800_00 }]);
});

test('an employee is notified of a hotel booked for them', async () => {
  const { admin, traveller } = await createCompany(server);
  await startBooking(admin, 'Zhang Wei');
  await press('Hotel');
  await chooseCity('City', 'Shanghai');
  await press('Search hotels');
  await press(/Harbourlight Hotel Lujiazui/);
  await press('Book ¥450');

  await press('Book');

  await expectText('Booked for Zhang Wei');
  const { items } = await traveller.api.get('/notifications');
  expect(items.map(({ title }) => title.en)).toContain('Chen Jing placed an order for you');
});

test('a waitlist joined for an employee does not address the admin as the traveller', async () => {
  await server.control.setGatewayModes({ waitlist_delay_seconds: null });
  await startBooking((await createCompany(server)).admin, 'Zhang Wei');
  await openTrainResults('Beijing', 'Shanghai');
  await expectText("Traveller's limit: Second class");
  await press('Waitlist G7 Second class');

  await press('Join waitlist');

  await expectText('Zhang Wei is on the waitlist');
});

test("an employee without an ID blocks the booking, with no link to the admin's own details", async () => {
  const { admin } = await createCompany(server);
  await addTravellerDetails(admin);
  await startBooking(admin, 'Li Na');

  await openFlightCheckout('¥800');

  await expectText('Ask Li Na to add a mobile number and an ID to their profile first.');
  expect(screen.queryByText('Add details')).toBeNull();
});

test("after leaving the employee's booking, the admin books for themselves", async () => {
  const { admin, traveller } = await createCompany(server);
  await addTravellerDetails(admin);
  await startBooking(admin, 'Zhang Wei');
  await expectText('How it works');
  for (let screenCount = 3; screenCount > 0; screenCount--) await press('Back');
  await press(/Home/);

  await openFlightCheckout('¥800');
  await press('Book');

  await expectText('You earned 120 points');
  expect(await listOrders(traveller)).toEqual([]);
});

test("changing an employee's flight searches under the employee's trip", async () => {
  const { admin, approver, traveller } = await createCompany(server);
  await updatePolicy(admin, { require_request: true });
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  const order = await bookFlight(traveller);
  await openCompanyOrders(admin);

  await press(new RegExp(order.reference));
  await press('Change');

  await expectText('Booking for Zhang Wei');
  await expectText(new RegExp(`· ${trip.purpose}`));
});
