import { fireEvent, screen } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createAdmin,
  findOffer,
  HOTEL_QUERY,
} from '../../dev/factories/common';
import { advanceBookings, listOrders } from '../../dev/factories/travel';
import { chooseDate, expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';
import { choosePlace } from '../support/place-steps';

const server = setUpServer();
const ADDRESS = '世纪大道100号';
const HOTEL_NAME = 'Harbourlight Hotel Lujiazui';

async function openRideFromAirport(user) {
  const app = await launchApp(server, user);
  await press('Car');
  await choosePlace('Pickup', 'Shanghai Hongqiao Airport');
  return app;
}

async function requestCheapestRide(user) {
  await fireEvent.press((await screen.findAllByRole('button', { name: /^Request ¥/ }))[0]);
  await press('Request ride');
  await expectText(/Finding a driver|Driver on the way|Ride scheduled|Booking confirmed/);
  return (await listOrders(user))[0];
}

async function bookRoom(user) {
  return bookOffer(user, await findOffer(user, HOTEL_QUERY, 450_00));
}

test('without a map or a location, the supplier gets the typed address with an approximate point', async () => {
  const user = await createAdmin(server);
  const app = await openRideFromAirport(user);
  app.device.Map = null;

  await choosePlace('Drop-off', ADDRESS);
  await expectText('Approximate pin. The driver goes by the address.');
  const order = await requestCheapestRide(user);

  expect(order.offer.details).toMatchObject({ drop_off: { address: ADDRESS, is_approximate: true } });
});

test('moving the pin makes a typed address exact', async () => {
  const user = await createAdmin(server);
  await openRideFromAirport(user);
  await choosePlace('Drop-off', ADDRESS);

  await press('Move the pin, Drop-off');
  await fireEvent(screen.getByTestId('map-surface'), 'responderRelease', {
    nativeEvent: { locationX: 300, locationY: 40 },
  });
  await press('Use this spot');
  await findControl(`Drop-off: ${ADDRESS}`);
  const order = await requestCheapestRide(user);

  expect(order.offer.details).toMatchObject({ drop_off: { address: ADDRESS, is_approximate: false } });
});

test('the booked hotel is one tap away as the drop-off', async () => {
  const user = await createAdmin(server);
  await bookRoom(user);
  await openRideFromAirport(user);

  await press(HOTEL_NAME);

  expect(await findControl(`Drop-off at ${HOTEL_NAME}`)).toBeVisible();
});

test('an office saved for a ride is offered for a meal', async () => {
  await openRideFromAirport(await createAdmin(server));
  await press(/^Drop-off:/);
  await press('Office, Add an address');
  await fireEvent.changeText(screen.getByRole('searchbox'), ADDRESS);
  await press(new RegExp(`^${ADDRESS}`));
  await findControl('Edit office');
  await press('Close');
  await press('Back');

  await press('Meal');
  await press(/^Near:/);
  await press(new RegExp(`^Office, ${ADDRESS}`));

  expect(await findControl(`Near: ${ADDRESS}`)).toBeVisible();
  expect(await findControl(/^Book Reed Lantern Kitchen/)).toBeVisible();
});

test('a ride is scheduled for a later day', async () => {
  const user = await createAdmin(server);
  const date = addDays(getToday(), 7);
  await openRideFromAirport(user);
  await press('Later');
  await chooseDate('Date', date);
  await press(/^Time:/);
  await press('07:45');
  await choosePlace('Drop-off', 'Lujiazui');

  const order = await requestCheapestRide(user);

  expect(order.offer.details).toMatchObject({ pickup_time: `${date}T07:45:00+08:00` });
});

test('an airport pickup booked from a flight follows its delay', async () => {
  const user = await createAdmin(server);
  await bookRoom(user);
  await addTravellerDetails(user);
  const flight = await bookFlight(user);
  const app = await launchApp(server, user, `orders/${flight.id}`);
  await press(/Book an airport pickup/);
  await findControl(`Drop-off: ${HOTEL_NAME}`);
  const ride = await requestCheapestRide(user);
  const delayedTime = new Date(Date.parse(ride.booking.ride_status.estimated_pickup_time) + 40 * 60_000);
  const expectedTime = delayedTime.toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Shanghai',
    timeStyle: 'short',
  });

  await server.control.setGatewayModes({ flight_delay_minutes: 40 });
  await advanceBookings(server, 31 * 60);
  await app.openLink(`orders/${ride.id}`);

  await expectText(new RegExp(`^Pickup .*${expectedTime}\\. It follows flight`));
});

test('a booked hotel can be called and opens in the map app', async () => {
  const user = await createAdmin(server);
  const app = await launchApp(server, user, `orders/${(await bookRoom(user)).id}`);

  await press(/^Call the hotel/);
  await press('Directions');

  expect(app.openedUrls).toEqual([expect.stringMatching(/^tel:\+86\d{10}$/), `map:${HOTEL_NAME}`]);
});
