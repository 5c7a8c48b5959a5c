import { fireEvent, screen } from '@testing-library/react-native';

import { bookFlight, createCompany, updatePolicy } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';

const server = setUpServer();

async function createTravellerWithCap(capFen: number) {
  const { admin, traveller } = await createCompany(server);
  await updatePolicy(admin, { flight_max_domestic_price_fen: capFen });
  return traveller;
}

test('check 4: an ¥800 flight under a ¥1,000 cap puts 20 points in the wallet', async () => {
  await launchApp(server, await createTravellerWithCap(1000_00));
  await openFlightCheckout('¥800');

  await press('Book');

  await expectText('You earned 20 points');
  await press('Done');
  await press('20 points');
  await expectText('Your balance');
  await expectText('20 points');
});

test('check 5: a refund marks the order Refunded and restores the earlier balance', async () => {
  const traveller = await createTravellerWithCap(1000_00);
  await bookFlight(traveller, 900_00);
  await bookFlight(traveller, 800_00);
  await launchApp(server, traveller);
  await findControl('30 points');
  await press('Orders');
  await press(/¥800/);
  await press('Refund');
  await expectText('The 20 points earned on this order will be taken back.');
  await expectText('¥720');

  await press('Confirm refund');

  await expectText('Refunded');
  await press('Back');
  await press('Home');
  await press('10 points');
  await expectText('Your balance');
  await expectText('10 points');
});

test('spent points reduce what the company pays', async () => {
  const traveller = await createTravellerWithCap(1000_00);
  await bookFlight(traveller, 620_00);
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');

  await fireEvent(screen.getByLabelText('Use 38 points'), 'valueChange', true);
  await expectText('¥799.62');
  await press('Book');

  await expectText("You're booked");
  const [order] = (await traveller.api.get('/orders')).items;
  expect(order).toMatchObject({ points_spent: 38, net_cost_fen: 799_62 });
});

test('Back from the confirmation leads to Home, not to checkout', async () => {
  await launchApp(server, (await createCompany(server)).traveller);
  await openFlightCheckout('¥800');
  await press('Book');
  await expectText("You're booked");

  await press('Back');

  await expectText('Next booking');
});

test('the return shortcut opens the search with the cities reversed', async () => {
  await launchApp(server, (await createCompany(server)).traveller);
  await openFlightCheckout('¥800');
  await press('Book');

  await press(/Book the return flight/);

  expect(await findControl(/^From: Shanghai/)).toBeVisible();
  expect(await findControl(/^To: Beijing/)).toBeVisible();
});
