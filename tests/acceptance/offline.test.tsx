import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import type { FlightDetails } from '@/api/schema';
import { formatMoney } from '@/lib/money';

import {
  bookFlight,
  bookOffer,
  createCompany,
  createTrip,
  findOffer,
  FLIGHT_QUERY,
  refundOrder,
  requestOutOfPolicyRoom,
  RESIDENT_ID,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';
import { faults } from '../support/node-networking';

const OFFLINE_MESSAGE = 'Offline – booking needs a connection';

const server = setUpServer();

async function readStorage() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join('\n');
}

/** Writes to the offline cache are throttled. */
function waitUntilStored(...texts: string[]) {
  return waitFor(async () => {
    const storedText = await readStorage();
    expect(texts.filter((text) => !storedText.includes(text))).toEqual([]);
  });
}

test('check 7: offline, flight search is disabled with its message and orders stay visible', async () => {
  const { traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  const app = await launchApp(server, traveller);
  await waitUntilStored(order.id);

  await app.setOnline(false);

  await press('Flight');
  await expectText(OFFLINE_MESSAGE);
  expect(screen.getByRole('button', { name: 'Search flights' })).toBeDisabled();
  await press('Back');
  await press('Orders');
  await expectText(order.reference);
});

test('an open checkout cannot book offline', async () => {
  const app = await launchApp(server, (await createCompany(server)).traveller);
  await openFlightCheckout('¥800');

  await app.setOnline(false);

  await expectText(OFFLINE_MESSAGE);
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('orders and trips are readable after a restart without a connection', async () => {
  const { traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  const draft = await createTrip(traveller, { purpose: 'Factory audit', is_draft: true });
  const app = await launchApp(server, traveller);
  await waitUntilStored(order.id, draft.id);
  await app.setOnline(false);

  await app.restart();

  await press('Trips');
  await expectText('Factory audit');
  await press('Orders');
  await press(new RegExp(order.reference));
  await expectText(order.policy_reason);
});

async function openEarlierOrderOffline() {
  const { traveller } = await createCompany(server);
  const order = await refundOrder(traveller, await bookFlight(traveller));
  const app = await launchApp(server, traveller);
  await waitUntilStored(`"items":[{"id":"${order.id}"`);
  await app.setOnline(false);
  await app.openLink(`orders/${order.id}`);
  await expectText(/^Only this summary is saved/);
  return { app, order };
}

test('offline, an earlier order that was never opened shows its summary', async () => {
  const { order } = await openEarlierOrderOffline();

  for (const text of [
    `Order ${order.reference}`,
    order.title.en,
    'Refunded',
    formatMoney(order.net_cost_fen),
  ]) {
    await expectText(text);
  }
});

test('the whole order replaces its summary on reconnection', async () => {
  const { app } = await openEarlierOrderOffline();

  await app.setOnline(true);

  await expectText('History');
});

test('Home and Orders render from the cache before any request returns', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookFlight(traveller);
  const app = await launchApp(server, traveller);
  await waitUntilStored('"queryKey":["home"]', `"items":[{"id":"${order.id}"`);
  faults.isResponseWithheld = () => true;

  await app.restart();

  await expectText('Next booking');
  await press('Orders');
  await expectText(order.reference);
});

test('the filters apply to the cached list offline', async () => {
  const { traveller } = await createCompany(server);
  const [flight, room] = [await bookFlight(traveller), await requestOutOfPolicyRoom(traveller)];
  const app = await launchApp(server, traveller);
  await press('Orders');
  await expectText(flight.reference);
  await app.setOnline(false);

  await press('In progress');

  await expectText(room.reference);
  expect(screen.queryByText(flight.reference)).toBeNull();
});

test('Refund and Change are disabled offline', async () => {
  const { traveller } = await createCompany(server);
  const app = await launchApp(server, traveller, `orders/${(await bookFlight(traveller)).id}`);
  await findControl('Refund');

  await app.setOnline(false);

  expect(screen.getByRole('button', { name: 'Refund' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Change' })).toBeDisabled();
});

test('a booking leaves no document or mobile number in storage, whole or masked', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');
  await press('Book');
  await expectText("You're booked");
  await waitUntilStored((await traveller.api.get('/orders')).items[0].id);

  const storedText = await readStorage();

  for (const secret of [RESIDENT_ID, '13800138000', '••••']) expect(storedText).not.toContain(secret);
});

test('a flight from Shanghai to Los Angeles shows the local time of each city offline', async () => {
  const { traveller } = await createCompany(server);
  const document = { type: 'passport', legal_name: 'ZHANG WEI', number: 'E12345678' } as const;
  await traveller.api.patch('/me/traveller-details', { body: { document } });
  const query = { ...FLIGHT_QUERY, origin_city_id: 'shanghai', destination_city_id: 'los-angeles' };
  const order = await bookOffer(traveller, await findOffer(traveller, query, 6800_00));
  const app = await launchApp(server, traveller);
  await waitUntilStored(`"items":[{"id":"${order.id}"`);
  await app.setOnline(false);
  await app.restart();

  await press('Orders');
  await press(new RegExp(order.reference));

  // The two UTC offsets differ, so a conversion to any one time zone would alter at least one of the times.
  const { arrival } = order.offer.details as FlightDetails;
  const arrivalTime = /T(\d\d:\d\d):00-0[78]:00$/.exec(arrival.local_time)?.[1];
  await expectText('Order details');
  expect(
    screen.getByLabelText(new RegExp(`^Departs PVG.* at 13:00, arrives LAX.* at ${arrivalTime}$`)),
  ).toBeVisible();
});
