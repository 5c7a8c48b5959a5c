import { fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { addDays } from '@/lib/dates';

import { createCompany, type Member, TRAVEL_DATE } from '../../dev/factories/common';
import { bookTrain, listOrders } from '../../dev/factories/travel';
import {
  chooseCity,
  chooseDate,
  expectText,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { openFlightCheckout, selectFare } from '../support/booking-steps';
import { faults } from '../support/node-networking';
import { openTrainResults } from '../support/train-steps';

const RETURN_DATE = addDays(TRAVEL_DATE, 2);
const IN_POLICY_FLIGHT = /¥.*In policy|In policy.*¥/;
const G1_SECOND_CLASS = 'Book G1 Second class';

const server = setUpServer();

async function searchRoundTrip(tile: 'Flight' | 'Train') {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press(tile);
  await press('Round trip');
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');
  await chooseDate('Outbound', TRAVEL_DATE);
  await chooseDate('Return', RETURN_DATE);
  await press(`Search ${tile.toLowerCase()}s`);
  await expectText('Step 1 of 2: choose the outbound');
  return traveller;
}

async function chooseReturnTrain() {
  await press(G1_SECOND_CLASS);
  await expectText('Step 2 of 2: choose the return');
  await press(/^Book G\d+ Second class/);
  await expectText('Price details');
}

/** Oldest first. */
async function listLegs(traveller: Member) {
  return (await listOrders(traveller)).reverse().map(({ status, offer: { details } }) => {
    return `${status} ${details.departure.city.id} ${details.departure.local_time.slice(0, 10)}`;
  });
}

test('one search and one checkout book both flights of a round trip', async () => {
  const traveller = await searchRoundTrip('Flight');
  await selectFare('¥800');
  await expectText('Step 2 of 2: choose the return');
  await press(IN_POLICY_FLIGHT);

  await press('Book');

  await expectText("You're booked");
  expect(await listLegs(traveller)).toEqual([
    `ticketed beijing ${TRAVEL_DATE}`,
    `ticketed shanghai ${RETURN_DATE}`,
  ]);
});

test("the return's date strip starts on the day of the outbound", async () => {
  await searchRoundTrip('Train');

  await press(G1_SECOND_CLASS);

  await expectText('Step 2 of 2: choose the return');
  expect(screen.getAllByRole('tab')[0]).toHaveAccessibleName(new RegExp(dayjs(TRAVEL_DATE).format('D MMM')));
});

test('a multi-city search books one flight for each leg', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Flight');
  await press('One way');
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');
  await chooseDate('Date', TRAVEL_DATE);
  await press('Multi-city');
  await fireEvent.press(screen.getByRole('button', { name: /^To: Choose/ }));
  await typeText(/^City, .*pinyin/, 'Shenzhen');
  await press(/^Shenzhen/);
  await press('Search flights');
  await selectFare('¥800');
  await expectText('Choose flight 2 of 2');
  await press(IN_POLICY_FLIGHT);

  await press('Book');

  await expectText("You're booked");
  expect((await listOrders(traveller)).map(({ offer }) => offer.details.arrival.city.id)).toEqual([
    'shenzhen',
    'shanghai',
  ]);
});

test('if the return train fails, the confirmation names it and quotes the refund of the rest', async () => {
  const traveller = await searchRoundTrip('Train');
  await chooseReturnTrain();
  await server.control.setGatewayModes({ sold_out_arrival_city_id: 'beijing' });
  await press('Book');
  await expectText(/^Not booked, and not charged: Shanghai to Beijing/);

  await press('Refund the rest');
  await press(/^Refund.*back to the company/);
  await press('Confirm');

  await expectText('Refunded');
  expect(await listLegs(traveller)).toEqual([
    `refunded beijing ${TRAVEL_DATE}`,
    `failed shanghai ${RETURN_DATE}`,
  ]);
});

test('leaving during a booking says that it continues', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');
  faults.isResponseWithheld = (method, url) => method === 'POST' && url.endsWith('/bookings');
  await press('Book');

  await press('Back');

  await expectText('Your booking continues. See Orders for the result.');
});

test('the refusal of an overlapping journey opens the first order', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookTrain(traveller);
  await launchApp(server, traveller);
  await openTrainResults('Beijing', 'Shanghai');
  await press(G1_SECOND_CLASS);

  await press('View that order');

  await expectText(new RegExp(order.reference));
});
