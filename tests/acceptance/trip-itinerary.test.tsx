import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';
import { TRANSLATORS } from '@/locales/use-translation';

import {
  bookFlight,
  createCompany,
  createTrip,
  decideApproval,
  TRAVEL_DATE,
} from '../../dev/factories/common';
import { bookMeal, bookTrain, joinWaitlist, listOrders, requestRide } from '../../dev/factories/travel';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

async function createApprovedTrip() {
  const { approver, traveller } = await createCompany(server);
  const trip = await createTrip(traveller);
  await decideApproval(approver, trip);
  return { traveller, trip, launchAtTrip: () => launchApp(server, traveller, `trips/${trip.id}`) };
}

test('a train booked from the outbound gap replaces it and counts against the budget', async () => {
  await (await createApprovedTrip()).launchAtTrip();

  await press('Outbound train');
  await press('Book G1 Second class');
  await press('Book');
  await press('Done');

  await expectText('08:00 – 12:30');
  await expectText('¥553 spent');
  expect(screen.queryByText('Outbound')).toBeNull();
});

test("a meal from a future trip is searched on the trip's first day", async () => {
  const { trip, launchAtTrip } = await createApprovedTrip();
  await launchAtTrip();

  await press(/Book a meal/);

  const expectedDate = TRANSLATORS.en.formatDateWithWeekday(trip.start_date);
  expect(await findControl(/^Date:/)).toHaveAccessibleName(`Date: ${expectedDate}`);
});

test('a trip does not show its cost centre once that is deactivated', async () => {
  const { admin, traveller } = await createCompany(server);
  const body = { code: 'FAIR', name: 'Trade fairs' };
  const { id } = await admin.api.post('/admin/cost-centres', { body });
  const trip = await createTrip(traveller, { cost_centre_id: id });
  const path = { cost_centre_id: id };
  await admin.api.put('/admin/cost-centres/{cost_centre_id}', { path, body: { ...body, is_active: false } });

  await launchApp(server, traveller, `trips/${trip.id}`);

  await expectText('Travellers');
  expect(screen.queryByText('Trade fairs')).toBeNull();
});

test('a hotel booked from its gap covers each night of the trip', async () => {
  const { traveller, launchAtTrip } = await createApprovedTrip();
  await launchAtTrip();

  await press('Find a hotel');
  await press(/Harbourlight Hotel Lujiazui/);
  await press(/¥450/);
  await press('Book');
  await press('Done');

  await expectText('Staying another night');
  expect(screen.queryByText('Hotel in Shanghai')).toBeNull();
  expect(await listOrders(traveller)).toMatchObject([{ net_cost_fen: 900_00 }]);
});

test('the return gap books the reverse route on the last day', async () => {
  const { traveller, trip, launchAtTrip } = await createApprovedTrip();
  await launchAtTrip();

  await press('Return train');
  await press(/^Book \w+ Second class$/);
  await press('Book');

  await expectText("You're booked");
  const departure = {
    city: { id: 'shanghai' },
    local_time: expect.stringContaining(addDays(TRAVEL_DATE, 2)),
  };
  expect(await listOrders(traveller)).toMatchObject([
    { trip_id: trip.id, offer: { details: { departure } } },
  ]);
});

test("the return shortcut of a trip's flight searches the trip's last day", async () => {
  const { traveller, trip } = await createApprovedTrip();
  await launchApp(server, traveller, `orders/${(await bookFlight(traveller)).id}`);

  await press(/Book the return flight/);

  const expectedDate = TRANSLATORS.en.formatDateWithWeekday(trip.end_date);
  expect(await findControl(/^Date:/)).toHaveAccessibleName(`Date: ${expectedDate}`);
});

test("during a trip, Home's ride search lists the places of the trip's city", async () => {
  const { approver, traveller } = await createCompany(server);
  await decideApproval(approver, await createTrip(traveller, { start_date: getToday() }));
  await launchApp(server, traveller);
  await expectText('Upcoming trips');

  await press('Car');
  await press(/^Pickup:/);

  await expectText('In Shanghai');
});

test('an itinerary that was never opened is readable after an offline restart', async () => {
  const { traveller, trip } = await createApprovedTrip();
  const meal = await bookMeal(traveller);
  await bookTrain(traveller);
  const app = await launchApp(server, traveller);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('offline-cache')).toContain(
      JSON.stringify(['trips', 'detail', trip.id]),
    ),
  );
  await app.setOnline(false);
  await app.restart();

  await press('Trips');
  await press(/Contract renewal in Lujiazui/);

  for (const text of ['08:00 – 12:30', 'Hotel in Shanghai', 'Day 3']) await expectText(text);
  await press(/Reed Lantern Kitchen/);
  await expectText(meal.booking.voucher_code);
});

test('Claim expenses opens a claim for the trip', async () => {
  await (await createApprovedTrip()).launchAtTrip();

  await press(/Claim expenses/);

  await waitFor(() => expect(screen.queryByText('Itinerary')).toBeNull());
  await expectText(/Contract renewal in Lujiazui/);
});

test('cancelling the trip cancels a waitlist and an unmatched ride for free', async () => {
  const { traveller, launchAtTrip } = await createApprovedTrip();
  await server.control.setGatewayModes({ waitlist_delay_seconds: null, has_no_driver: true });
  await server.control.setClock(new Date(`${TRAVEL_DATE}T10:00:00+08:00`));
  await joinWaitlist(traveller);
  await requestRide(traveller);
  await launchAtTrip();
  await press('Cancel trip');

  await press(/Cancel waitlist/);
  await press(/Cancel ride/);
  await press('Cancel trip');

  await expectText('Trip cancelled');
  const cancelledOrder = { cancellation_reason: 'waitlist_cancelled', net_cost_fen: 0 };
  expect(await listOrders(traveller)).toMatchObject([cancelledOrder, cancelledOrder]);
});

test('cancelling the trip reports a waitlist that the supplier did not cancel', async () => {
  const { traveller, launchAtTrip } = await createApprovedTrip();
  await server.control.setGatewayModes({ waitlist_delay_seconds: null });
  await joinWaitlist(traveller);
  await launchAtTrip();
  await press('Cancel trip');
  await press(/Cancel waitlist/);
  await server.control.setGatewayModes({ waitlist_delay_seconds: null, write: 'reject' });

  await press('Cancel trip');

  await expectText('1 booking needs your attention');
  await findControl('Done');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'waitlisted' }]);
});
