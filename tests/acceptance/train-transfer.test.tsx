import { formatMoney } from '@/lib/money';

import { createGuest } from '../../dev/factories/booking';
import { createCompany, type Member, updatePolicy } from '../../dev/factories/common';
import { bookTransfer, findTransfer, listOrders } from '../../dev/factories/travel';
import {
  expectText,
  findControl,
  getReachableElements,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { openTrainResults, searchTrains } from '../support/train-steps';

const OFFER_LIFETIME_SECONDS = 15 * 60;

const server = setUpServer();

async function launchAtCheckout(traveller: Member) {
  await launchApp(server, traveller);
  await openTrainResults('Yangzhou', 'Luoyang');
  await press(/^Book both/);
  await expectText('Price details');
}

async function createTraveller() {
  const { admin, traveller } = await createCompany(server);
  // The generated legs vary with the date, and may have seats only in a higher class.
  await updatePolicy(admin, { train_max_seat: 'business' });
  return traveller;
}

async function listStatuses(traveller: Member) {
  return (await listOrders(traveller)).map((order) => order.status).sort();
}

test('one checkout books both legs', async () => {
  const traveller = await createTraveller();
  const transfer = await findTransfer(traveller);
  await launchAtCheckout(traveller);
  await expectText(new RegExp(`^Change in ${transfer.transfer_city.name.en}`));
  await expectText(formatMoney(transfer.price_fen));

  await press('Book');

  await expectText("You're booked");
  const [second, first] = await listOrders(traveller);
  expect([first.status, second.status, first.booking_id]).toEqual([
    'ticketed',
    'ticketed',
    second.booking_id,
  ]);
});

test('the order of one leg leads to the other', async () => {
  const traveller = await createTraveller();
  await launchApp(server, traveller, `orders/${(await bookTransfer(traveller)).id}`);

  await press(/→ Luoyang/);

  await findControl(/Yangzhou →/);
});

test('a change that misses the other leg is explained, and leads back to the trains', async () => {
  const traveller = await createTraveller();
  await launchApp(server, traveller, `orders/${(await bookTransfer(traveller)).id}`);
  await press('Change');
  await press('Thu 18 Mar');
  await press(/^Book \w+ Second class/);
  await expectText("This change isn't possible");
  await expectText(/^This doesn't connect with/);

  await press('Choose another');

  await expectText('Change your train');
});

test('an out-of-policy transfer requests one approval', async () => {
  const { admin, approver, traveller } = await createCompany(server);
  await updatePolicy(admin, { train_max_seat: 'hard_seat' });
  await launchAtCheckout(traveller);

  await press('Request approval');
  await typeText('Reason', 'There is no direct train');
  await press('Send for approval');

  await expectText('Sent for approval');
  const { items: approvals } = await approver.api.get('/approvals', { query: { status: 'pending' } });
  expect(approvals).toHaveLength(1);
});

test('one approval shows and books both legs', async () => {
  const { admin, approver, traveller } = await createCompany(server);
  await updatePolicy(admin, { train_max_seat: 'hard_seat' });
  const order = await bookTransfer(traveller, 'There is no direct train');
  await launchApp(server, approver, `approvals/${order.approval.id}`);
  await findControl(/Yangzhou →/);
  await findControl(/→ Luoyang/);

  await press('Approve');

  await expectText('Booked');
  expect(await listStatuses(traveller)).toEqual(['ticketed', 'ticketed']);
});

test('a failed second leg is reported, and another train is searched on its route', async () => {
  const traveller = await createTraveller();
  const { transfer_city: transferCity } = await findTransfer(traveller);
  await launchAtCheckout(traveller);
  await server.control.setGatewayModes({ sold_out_arrival_city_id: 'luoyang' });

  await press('Book');

  await expectText('Only partly booked');
  expect(await listStatuses(traveller)).toEqual(['failed', 'ticketed']);
  await press('Choose another');
  await findControl('Earliest');
  await expectText(`${transferCity.name.en} → Luoyang`);
});

test("the refund of a group's remaining legs names the guest, whose legs are withdrawn together", async () => {
  const traveller = await createTraveller();
  await createGuest(traveller);
  await launchApp(server, traveller);
  await press('Train');
  await press(/^Travellers:/);
  await press(/Sun Li\s*Guest/);
  await press('Done');
  await searchTrains('Yangzhou', 'Luoyang');
  await press(/^Book both/);
  await press('Request approval');
  await press('Job interview');
  await server.control.setGatewayModes({ sold_out_arrival_city_id: 'luoyang' });
  await press('Send for approval');

  await press('Refund the rest');

  await expectText(/^Withdrawing cancels every order/);
  expect(getReachableElements().getByText('Sun Li')).toBeVisible();
});

test('the remaining leg of a broken connection is refunded from its order', async () => {
  const traveller = await createTraveller();
  await server.control.setGatewayModes({ sold_out_arrival_city_id: 'luoyang' });
  await launchApp(server, traveller, `orders/${(await bookTransfer(traveller)).id}`);
  await expectText('Only one train was booked');

  await press('Refund');
  await press('Confirm refund');

  await expectText('This order was refunded');
  expect(await listStatuses(traveller)).toEqual(['failed', 'refunded']);
});

test('an expired transfer is booked only after its new price is confirmed', async () => {
  const traveller = await createTraveller();
  await launchAtCheckout(traveller);
  await server.control.advanceClock(OFFER_LIFETIME_SECONDS);
  await server.control.setGatewayModes({ price_change_fen: 10_00 });

  await press('Book');

  await expectText('The price has changed');
  expect(await listStatuses(traveller)).toEqual([]);
  await press('Book');
  await expectText("You're booked");
});

test('a transfer that the supplier declines charges nothing', async () => {
  const traveller = await createTraveller();
  await launchAtCheckout(traveller);
  await server.control.setGatewayModes({ write: 'reject' });

  await press('Book');

  await expectText('Booking failed');
  const failedOrder = { status: 'failed', net_cost_fen: 0 };
  expect(await listOrders(traveller)).toMatchObject([failedOrder, failedOrder]);
});
