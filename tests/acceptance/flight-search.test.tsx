import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/lib/dates';
import { TRANSLATORS } from '@/locales/use-translation';

import { createAgreement } from '../../dev/factories/agreement';
import {
  addTravellerDetails,
  bookFlight,
  createAdmin,
  createCompany,
  createTrip,
  decideApproval,
  FLIGHT_QUERY,
  type Member,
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

const server = setUpServer();
const { formatDateWithWeekday } = TRANSLATORS.en;

async function openSearch(user?: Member) {
  const app = await launchApp(server, user ?? (await createAdmin(server)));
  await press('Flight');
  return app;
}

async function searchFlights(origin = 'Beijing', destination = 'Shanghai') {
  await chooseCity('From', origin);
  await chooseCity('To', destination);
  await chooseDate('Date', TRAVEL_DATE);
  await press('Search flights');
}

/** The list recycles its cells, so their order on screen is that of their offsets, not that of the tree. */
function getCellOffset(element) {
  return element.props.style?.top ?? getCellOffset(element.parent);
}

function listControls(name: RegExp) {
  return screen.getAllByRole('button', { name }).sort((a, b) => getCellOffset(a) - getCellOffset(b));
}

test('searching without cities shows an error beside both fields', async () => {
  await openSearch();

  await press('Search flights');

  expect(await screen.findAllByText('Choose a city to search.')).toHaveLength(2);
});

test("the origin starts as that of the traveller's latest trip", async () => {
  const { traveller } = await createCompany(server);
  await createTrip(traveller);

  await openSearch(traveller);

  expect(await findControl('From: Beijing')).toBeVisible();
});

test('the swap button exchanges the cities', async () => {
  await openSearch();
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');

  await press('Swap cities');

  expect(await findControl(/^From:/)).toHaveAccessibleName('From: Shanghai');
  expect(await findControl(/^To:/)).toHaveAccessibleName('To: Beijing');
});

test('choosing the origin as the destination reverses the route', async () => {
  await openSearch();
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');

  await chooseCity('To', 'Beijing');

  expect(await findControl(/^From:/)).toHaveAccessibleName('From: Shanghai');
});

test('a city without an airport suggests the nearest one', async () => {
  await openSearch();
  await press(/^From:/);

  await typeText('City, pinyin or code', 'Dongguan');

  await expectText(/^No airport. Fly via Shenzhen/);
});

test('going offline disables the search button and says why', async () => {
  const app = await openSearch();

  await app.setOnline(false);

  await expectText('Offline – booking needs a connection');
  expect(screen.getByRole('button', { name: 'Search flights' })).toBeDisabled();
});

test('the cheapest fare is first, with its policy tag, rate type and points', async () => {
  await openSearch();

  await searchFlights();

  await expectText('Your limit: ¥2,000, Economy');
  expect(listControls(/^Book /)[0]).toHaveTextContent(/Lowest price.*¥620.*In policy/);
  expect(listControls(/\d fare/)[0]).toHaveTextContent(/Corporate rate.*Save 138 points/);
});

test('a flight is listed once, and a press shows its fares with their terms', async () => {
  const admin = await createAdmin(server);
  await createAgreement(admin, 'wingpost');
  await openSearch(admin);
  await searchFlights();
  await expectText('Lowest price');
  const flightNumbers = screen.getAllByText(/^[A-Z\d]{2}\d{3,4}$/).map(({ children }) => children[0]);

  await press(/2 fares/);

  expect(new Set(flightNumbers).size).toBe(flightNumbers.length);
  expect(listControls(/^Book .*checked bag.*refund/i)).toHaveLength(2);
});

test("the date strip shows the next day's lowest fare", async () => {
  await openSearch();

  await searchFlights();

  const nextDay = await findControl(formatDateWithWeekday(addDays(TRAVEL_DATE, 1)));
  await fireEvent(nextDay, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await waitFor(() => expect(nextDay).toHaveTextContent(/¥620/));
});

test('the policy filter hides fares above the limit', async () => {
  await openSearch();
  await searchFlights();
  await expectText('¥2,180');

  await press('In policy only');

  await expectText('¥1,480');
  expect(screen.queryByText('Out of policy')).toBeNull();
});

test('sorting by departure puts the earliest flight first', async () => {
  const admin = await createAdmin(server);
  const { offers } = await admin.api.get('/offers', { query: FLIGHT_QUERY });
  const [earliestTime] = offers.map(({ offer }) => offer.details.departure.local_time.slice(11, 16)).sort();
  await openSearch(admin);
  await searchFlights();
  await expectText('Lowest price');

  await press('Earliest');

  expect(listControls(/^Departs/)[0]).toHaveAccessibleName(new RegExp(`Departs [^,]* at ${earliestTime}`));
});

test('clearing filters that match nothing restores the results', async () => {
  await openSearch();
  await searchFlights();
  await expectText('Lowest price');
  await press('Filters');
  await press('Before 06:00');
  await press('Show 0 flights');
  await expectText('No flight matches your filters');

  await press('Clear filters');

  expect(await findControl(/^Book .*¥620/)).toBeVisible();
});

test('choosing business class in the filter sheet lists only out-of-policy fares', async () => {
  await openSearch();
  await searchFlights();
  await expectText('Lowest price');

  await press('Filters');
  await press('Business');
  await press('Show flights');

  await expectText(/^Business · \d+ flights$/);
  await expectText('Out of policy');
  expect(screen.queryByText('In policy')).toBeNull();
});

test('a fare chosen after moving the date strip opens checkout for the new date', async () => {
  const nextDate = formatDateWithWeekday(addDays(TRAVEL_DATE, 1));
  await openSearch();
  await searchFlights();

  await press(nextDate);
  await selectFare('¥800');

  await expectText(`${nextDate} · Economy`);
});

test('a route without flights shows the empty state', async () => {
  await openSearch();

  await searchFlights('Guangzhou', 'Shenzhen');

  await expectText('No flights on this day');
});

test('retrying a failed search shows the fares', async () => {
  await openSearch();
  await server.control.setGatewayModes({ read: 'fail' });
  await searchFlights();
  await expectText("That didn't load");
  await server.control.setGatewayModes({});

  await press('Retry');

  expect(await findControl(/^Book .*¥620/)).toBeVisible();
});

test('results say before a choice that a trip request is required', async () => {
  const admin = await createAdmin(server);
  await updatePolicy(admin, { require_request: true });
  await openSearch(admin);

  await searchFlights();

  expect(await findControl('Request this trip')).toBeVisible();
});

test('a recent search opens its results again', async () => {
  await openSearch();
  await searchFlights('Shanghai', 'Los Angeles');
  await expectText('¥6,800');
  await press('Back');
  await chooseCity('To', 'Beijing');

  await press(/Shanghai → Los Angeles/);

  await expectText('¥6,800');
});

test("the next trip's leg is searched in one tap", async () => {
  const { approver, traveller } = await createCompany(server);
  await decideApproval(approver, await createTrip(traveller));
  await openSearch(traveller);

  await press(/Beijing → Shanghai/);

  expect(await findControl(/^Book .*¥620/)).toBeVisible();
});

test('from an approved trip, an in-policy flight is booked in 3 taps', async () => {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  await launchApp(server, traveller, `trips/${trip.id}`);

  for (const controlName of ['Outbound flight', /¥620.*In policy/, 'Book']) await press(controlName);

  await expectText("You're booked");
  expect((await traveller.api.get('/orders')).items).toMatchObject([
    { status: 'ticketed', trip_id: trip.id },
  ]);
});

test('results opened from an order say that they change it', async () => {
  const admin = await createAdmin(server);
  await addTravellerDetails(admin);
  const order = await bookFlight(admin);
  await launchApp(server, admin, `orders/${order.id}`);

  await press(/^Change/);

  await expectText('Change your flight');
});
