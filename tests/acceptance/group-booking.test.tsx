import { fireEvent, screen } from '@testing-library/react-native';

import { addDays } from '@/lib/dates';

import { addArranger, createSharedTrip } from '../../dev/factories/booking';
import { bookFlight, createCompany, type Member, TRAVEL_DATE } from '../../dev/factories/common';
import { listOrders } from '../../dev/factories/travel';
import { chooseCity, chooseDate, expectText, launchApp, press, setUpServer } from '../support/app-driver';
import { chooseFlight } from '../support/booking-steps';

const server = setUpServer();

async function addCompanion() {
  await press(/^Travellers:/);
  await press(/Wang Fang/);
  await press('Done');
}

function listOrdersOfEach(members: Member[]) {
  return Promise.all(members.map(listOrders));
}

test('one checkout books a flight for two travellers, who each earn their points', async () => {
  const { traveller, companion } = await createSharedTrip(server);
  await launchApp(server, traveller);
  await press('Flight');
  await addCompanion();
  await chooseFlight('¥800');
  await expectText('¥1,600');

  await press('Book');

  await expectText("You're booked");
  const order = { status: 'ticketed', points_earned: 120 };
  expect(await listOrdersOfEach([traveller, companion])).toMatchObject([[order], [order]]);
});

test('a shared room is within the sum of the caps, and each guest is charged half', async () => {
  const { traveller, companion } = await createSharedTrip(server);
  await launchApp(server, traveller);
  await press('Hotel');
  await addCompanion();
  await fireEvent(screen.getByLabelText('Two to a room'), 'valueChange', true);
  await chooseCity('City', 'Shanghai');
  await chooseDate('Check-in', TRAVEL_DATE);
  await chooseDate('Check-out', addDays(TRAVEL_DATE, 1));
  await press('Search hotels');
  await press(/Harbourlight Hotel Lujiazui/);
  await press(/¥650/);
  await expectText('Zhang Wei and Wang Fang share a room');

  await press('Book');

  await expectText("You're booked");
  const order = { status: 'confirmed', net_cost_fen: 325_00 };
  expect(await listOrdersOfEach([traveller, companion])).toMatchObject([[order], [order]]);
});

test("a traveller sees their companion's flight on the trip and books the same", async () => {
  const { traveller, companion, trip } = await createSharedTrip(server);
  const order = await bookFlight(traveller);
  await launchApp(server, companion, `trips/${trip.id}`);

  await press('Book the same');
  await press('Book');

  await expectText("You're booked");
  expect(await listOrders(companion)).toMatchObject([{ offer: { id: order.offer.id }, trip_id: trip.id }]);
});

test('an employee names an arranger', async () => {
  const { traveller, approver } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Profile');
  await press('Arrangers');

  await press('Add an arranger');
  await press(/Li Na/);

  await screen.findByLabelText('Remove Li Na');
  expect((await approver.api.get('/travellers')).arranged_employees).toMatchObject([{ id: traveller.id }]);
});

test('an arranger books in the name of the employee', async () => {
  const { traveller, approver: arranger } = await createCompany(server);
  await addArranger(traveller, arranger);
  await launchApp(server, arranger);
  await press('Profile');
  await press('Arrangers');
  await press(/Zhang Wei/);
  await press('Flight');
  await chooseFlight('¥800');

  await press('Book');

  await expectText('Booked for Zhang Wei');
  expect(await listOrdersOfEach([traveller, arranger])).toMatchObject([[{ status: 'ticketed' }], []]);
});
