import { screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import {
  bookFlight,
  bookOffer,
  createCompany,
  createMember,
  createTrip,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  type Member,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
  updatePolicy,
} from '../../dev/factories/common';
import {
  chooseCity,
  chooseDate,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { selectFare } from '../support/booking-steps';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function addDestination(cityName: string) {
  await press('Add a destination');
  await typeText('City, pinyin or code', cityName);
  await press(new RegExp(`^${cityName}`));
}

async function fillTripForm() {
  await press('Start a trip request');
  await typeText('Purpose', 'Supplier audit');
  await chooseCity('From', 'Beijing');
  await addDestination('Shanghai');
  await typeText('Estimated budget', '4,200.50');
}

async function listTrips({ api }: Member) {
  return (await api.get('/trips')).items;
}

async function getOrderStatus({ api }: Member, order: { id: string }) {
  return (await api.get('/orders/{order_id}', { path: { order_id: order.id } })).status;
}

async function createApprovedTrip() {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  return { traveller, trip };
}

describe('the request form', () => {
  test('a submitted request is pending with all that was entered', async () => {
    const { admin, traveller } = await createCompany(server);
    await createMember(server, admin, { name: 'Wang Fang' });
    await launchApp(server, traveller);
    await fillTripForm();
    await addDestination('Hangzhou');
    await chooseDate('Start date', TRAVEL_DATE);
    await chooseDate('End date', addDays(TRAVEL_DATE, 3));
    await press('Add a traveller');
    await press(/Wang Fang/);
    await press('Done');

    await press('Submit');

    await expectText('Waiting for Li Na');
    await expectText('Beijing → Shanghai → Hangzhou');
    const [trip] = await listTrips(traveller);
    expect(trip).toMatchObject({
      status: 'pending',
      purpose: 'Supplier audit',
      start_date: TRAVEL_DATE,
      end_date: addDays(TRAVEL_DATE, 3),
      budget_fen: 4200_50,
    });
    expect(trip?.travellers.map(({ name }) => name).sort()).toEqual(['Wang Fang', 'Zhang Wei']);
  });

  test('a saved draft is submitted from its detail screen', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await fillTripForm();
    await press('Save draft');
    await expectText("This draft hasn't been submitted");

    await press('Submit');

    await expectText('Waiting for Li Na');
    expect(await listTrips(traveller)).toMatchObject([{ status: 'pending', budget_fen: 4200_50 }]);
  });

  test('an empty form marks each required field', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await press('Start a trip request');

    await press('Submit');

    await expectText('Check the highlighted fields.');
    expect(screen.getAllByText('This is required.')).toHaveLength(4);
  });

  test('a retry after a lost response creates one trip', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await fillTripForm();
    faults.isResponseLost = (method) => method === 'POST';
    await press('Submit');
    await findControl('Retry');
    faults.isResponseLost = () => false;

    await press('Retry');

    await expectText('Waiting for Li Na');
    expect(await listTrips(traveller)).toHaveLength(1);
  });

  test('going back from typed input asks first', async () => {
    const { traveller } = await createCompany(server);
    await launchApp(server, traveller);
    await press('Start a trip request');
    await typeText('Purpose', 'Supplier audit');

    await press('Back');

    await expectText('Discard your changes?');
  });

  test('a rejected trip is edited and resubmitted', async () => {
    const { approver, traveller } = await createCompany(server);
    const trip = await createTrip(traveller);
    await decideApproval(approver, trip, 'reject', 'Halve the budget.');
    await launchApp(server, traveller, `trips/${trip.id}`);
    await expectText('Halve the budget.');

    await press('Edit and resubmit');
    await typeText('Estimated budget', '2000');
    await press('Submit');

    await expectText('Waiting for Li Na');
    await expectText('¥2,000');
  });

  test('with require_request, flight results offer a prefilled request', async () => {
    const { admin, traveller } = await createCompany(server);
    await updatePolicy(admin, { require_request: true });
    await launchApp(server, traveller);
    await press('Flight');
    await chooseCity('From', 'Beijing');
    await chooseCity('To', 'Shanghai');
    await chooseDate('Date', TRAVEL_DATE);
    await press('Search flights');

    await press('Request this trip');
    await typeText('Purpose', 'Supplier audit');
    await typeText('Estimated budget', '3000');
    await press('Submit');

    await expectText('Waiting for Li Na');
    expect(await listTrips(traveller)).toMatchObject([
      { origin: { id: 'beijing' }, destinations: [{ id: 'shanghai' }], start_date: TRAVEL_DATE },
    ]);
  });
});

describe('an approved trip', () => {
  test('its outbound flight is booked in three taps', async () => {
    const { traveller, trip } = await createApprovedTrip();
    await launchApp(server, traveller, `trips/${trip.id}`);

    await press(/Outbound flight/);
    await selectFare('¥800');
    await press(/^Book/);

    await waitFor(async () => expect(await listTrips(traveller)).toMatchObject([{ spent_fen: 800_00 }]));
  });

  test('it opens offline from Home without its detail in the cache', async () => {
    const { traveller } = await createApprovedTrip();
    const app = await launchApp(server, traveller);
    await expectText('Upcoming trips');
    await app.setOnline(false);

    await press(/Contract renewal in Lujiazui/);

    await expectText('¥4,000 left');
  });

  test('cancelling refunds, withdraws and keeps its orders as chosen', async () => {
    const { traveller, trip } = await createApprovedTrip();
    const orders = [
      await bookFlight(traveller, 800_00),
      await bookFlight(traveller, 900_00),
      await requestOutOfPolicyRoom(traveller),
    ];
    await launchApp(server, traveller, `trips/${trip.id}`);
    await press('Cancel trip');

    await press(/Keep.*¥800/);
    await press(/Refund.*Fee ¥90 · ¥810 back/);
    await press(/Withdraw/);
    await press('Cancel trip');

    await expectText('Trip cancelled');
    await expectText('¥890 spent');
    const statuses = await Promise.all(orders.map((order) => getOrderStatus(traveller, order)));
    expect(statuses).toEqual(['ticketed', 'refunded', 'cancelled']);
  });

  test("cancelling shows the company's share of an order that points paid for in part", async () => {
    const { traveller, trip } = await createApprovedTrip();
    const query = { ...FLIGHT_QUERY, departure_date: addDays(TRAVEL_DATE, 10) };
    await bookOffer(traveller, await findOffer(traveller, query, 620_00));
    await bookOffer(traveller, await findOffer(traveller, FLIGHT_QUERY, 900_00), { points_spent: 100 });
    await launchApp(server, traveller, `trips/${trip.id}`);

    await press('Cancel trip');

    await findControl(/Keep.*¥899/);
    await findControl(/Refund.*Fee ¥90 · ¥809 back/);
  });

  test('cancelling a trip that has started warns about its per diem', async () => {
    const { approver, traveller } = await createCompany(server);
    const trip = await createTrip(traveller, { start_date: getToday() });
    await decideApproval(approver, trip);
    await launchApp(server, traveller, `trips/${trip.id}`);

    await press('Cancel trip');

    await expectText(/no per diem can be claimed/);
  });

  test('cancelling reports a refund that the supplier declined', async () => {
    const { traveller, trip } = await createApprovedTrip();
    const order = await bookFlight(traveller, 900_00);
    await launchApp(server, traveller, `trips/${trip.id}`);
    await press('Cancel trip');
    await press(/Refund.*Fee ¥90/);
    await server.control.setGatewayModes({ write: 'reject' });

    await press('Cancel trip');

    await expectText('1 booking needs your attention');
    await expectText(/The supplier declined the request/);
    expect(await getOrderStatus(traveller, order)).toBe('ticketed');
    expect(await listTrips(traveller)).toMatchObject([{ status: 'cancelled' }]);
  });
});
