import { screen } from '@testing-library/react-native';

import { createAdmin } from '../../dev/factories/common';
import { advanceBookings, listOrders, requestRide, RIDE_MATCHING_SECONDS } from '../../dev/factories/travel';
import { expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { choosePlace } from '../support/place-steps';

const server = setUpServer();

// The supplier matches a driver only once a test calls `matchDriver`.
beforeEach(() => server.control.setGatewayModes({ has_no_driver: true }));

async function matchDriver() {
  await server.control.setGatewayModes({});
  await advanceBookings(server, RIDE_MATCHING_SECONDS);
}

async function launchAtCheckout() {
  const user = await createAdmin(server);
  await launchApp(server, user);
  await press('Car');
  await choosePlace('Pickup', 'Shanghai Hongqiao Airport');
  await choosePlace('Drop-off', 'Lujiazui');
  await press('Request ¥68');
  await expectText('Price details');
  return user;
}

async function launchAtRide() {
  const user = await createAdmin(server);
  const app = await launchApp(server, user, `orders/${(await requestRide(user)).id}`);
  await expectText('Finding a driver');
  return { user, app };
}

function expectNoWaitlistText() {
  expect(screen.queryAllByText(/waitlist/i, { includeHiddenElements: true })).toEqual([]);
}

test('a requested ride shows its note and route while a driver is sought', async () => {
  await launchAtCheckout();
  await typeText('Note for the driver (optional)', 'Door 5');

  await press('Request ride');

  await expectText('Finding a driver');
  await expectText('Door 5');
  expect(await screen.findByLabelText(/^Drop-off at .*Lujiazui/)).toBeVisible();
  expectNoWaitlistText();
});

test('a matched driver appears live, with their plate', async () => {
  const { user } = await launchAtRide();

  await matchDriver();

  await expectText('Driver on the way');
  const { driver } = (await listOrders(user))[0].booking.ride_status;
  await expectText(driver.plate);
  await expectText(driver.name.en);
});

test('a ride is followed live to its completion', async () => {
  const { user } = await launchAtRide();
  await matchDriver();

  await advanceBookings(server, 6 * 60);
  await expectText('On the road');
  await advanceBookings(server, 40 * 60);
  await expectText('Ride completed');
  expect(await listOrders(user)).toMatchObject([{ status: 'confirmed', net_cost_fen: 68_00 }]);
});

test('cancelling before a driver accepts is free', async () => {
  const { user } = await launchAtRide();

  await press('Cancel ride');
  await press('Cancel for free');

  await expectText('It was cancelled before a driver accepted. Nothing was charged.');
  expectNoWaitlistText();
  expect(await listOrders(user)).toMatchObject([{ status: 'cancelled', net_cost_fen: 0 }]);
});

test('cancelling after a driver accepts shows the fee first', async () => {
  const { user } = await launchAtRide();
  await matchDriver();
  await expectText('Driver on the way');

  await press('Cancel ride');
  await expectText('−\u2060¥5');
  await press('Confirm cancellation');

  await expectText('Ride cancelled');
  expect(await listOrders(user)).toMatchObject([{ status: 'refunded', net_cost_fen: 5_00 }]);
});

test('without a driver nothing is charged, and the search opens again', async () => {
  await launchAtRide();

  await advanceBookings(server, 60);

  await expectText('No driver accepted in time. Nothing was charged.');
  expectNoWaitlistText();
  await press('Search again');
  await expectText('Where to?');
});

test('a different final fare is shown beside the quote', async () => {
  const { user } = await launchAtRide();
  await matchDriver();
  await server.control.setGatewayModes({ final_fare_change_fen: 12_00 });

  await advanceBookings(server, 45 * 60);

  await expectText('Final fare ¥80');
  await expectText(/The quote was ¥68/);
  expect(await listOrders(user)).toMatchObject([{ net_cost_fen: 80_00 }]);
});

test('the last known state stays while disconnected, and updates on reconnection', async () => {
  const { app } = await launchAtRide();
  await matchDriver();
  await expectText('Driver on the way');

  await app.setOnline(false);
  await advanceBookings(server, 6 * 60);

  await expectText(/^Last known status/);
  await expectText('Driver on the way');
  await app.setOnline(true);
  await expectText('On the road');
});

test('a request that never reaches the provider fails without a charge', async () => {
  const user = await launchAtCheckout();
  await server.control.setGatewayModes({ write: 'timeout_before_booking' });

  await press('Request ride');

  await expectText('Waiting for the supplier');
  await server.control.setGatewayModes({});
  await advanceBookings(server, 120);
  await expectText('Booking failed');
  expect(await listOrders(user)).toMatchObject([{ status: 'failed', net_cost_fen: 0 }]);
});
