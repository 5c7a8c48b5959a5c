import { screen, waitFor } from '@testing-library/react-native';

import { createCompany } from '../../dev/factories/common';
import { bookMeal, bookTrain, listOrders } from '../../dev/factories/travel';
import { expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { choosePlace } from '../support/place-steps';

const server = setUpServer();

async function chooseRestaurant(name: string) {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await press('Meal');
  await choosePlace('Near', 'Lujiazui');
  await press(new RegExp(`^Book ${name}`));
  return traveller;
}

test('a meal in policy is booked with a voucher code', async () => {
  const traveller = await chooseRestaurant('Reed Lantern Kitchen');

  await press('Book');

  await expectText('Show this code when paying. It covers ¥68.');
  const [order] = await listOrders(traveller);
  await expectText(order.booking.voucher_code);
  expect(order).toMatchObject({ status: 'confirmed', net_cost_fen: 68_00 });
});

test('paying the excess charges the company its cap, without approval', async () => {
  const traveller = await chooseRestaurant('Copper Cloud Hotpot');
  await press('Continue');
  for (const text of ['Diner pays at the table', '¥38', '¥100']) await expectText(text);

  await press('Book');

  await expectText(/It covers ¥100\. The other ¥38 is paid personally/);
  expect(await listOrders(traveller)).toMatchObject([{ status: 'confirmed', net_cost_fen: 100_00 }]);
});

test("a reprice that raises only the diner's share shows the rise before booking", async () => {
  const traveller = await chooseRestaurant('Copper Cloud Hotpot');
  await press('Continue');
  await expectText('¥38');
  await server.control.setGatewayModes({ price_change_fen: 80_00 });

  await press('Book');

  for (const text of ["The diner's share has changed", '¥38', '¥118']) await expectText(text);
  expect(await listOrders(traveller)).toEqual([]);
});

test('asking for the full amount needs approval', async () => {
  const traveller = await chooseRestaurant('Copper Cloud Hotpot');
  await press(/Request approval for the full amount/);
  await press('Continue');

  await press('Request approval');
  await typeText('Reason', 'Dinner with the client');
  await press('Send for approval');

  await expectText('Waiting for Li Na');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'pending_approval', price_fen: 138_00 }]);
});

test('cancelling a meal is free and removes its voucher', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookMeal(traveller);
  await launchApp(server, traveller, `orders/${order.id}`);
  await expectText(order.booking.voucher_code);

  await press('Cancel booking');
  await press('Confirm cancellation');

  await expectText('The booking is no longer valid.');
  expect(screen.queryByText(order.booking.voucher_code)).toBeNull();
  expect(await listOrders(traveller)).toMatchObject([{ status: 'refunded', net_cost_fen: 0 }]);
});

test('a declined meal has no voucher and no charge', async () => {
  const traveller = await chooseRestaurant('Reed Lantern Kitchen');
  await server.control.setGatewayModes({ write: 'reject' });

  await press('Book');

  await expectText('Booking failed');
  expect(screen.queryByText('Voucher code')).toBeNull();
  expect(await listOrders(traveller)).toMatchObject([{ status: 'failed', net_cost_fen: 0 }]);
});

test('the Meal filter of the order list hides other types', async () => {
  const { traveller } = await createCompany(server);
  const [meal, train] = [await bookMeal(traveller), await bookTrain(traveller)];
  await launchApp(server, traveller);
  await press('Orders');
  await expectText(train.reference);

  await press('Meal');

  await waitFor(() => expect(screen.queryByText(train.reference)).toBeNull());
  await expectText(meal.reference);
});
