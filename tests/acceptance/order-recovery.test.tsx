import { screen } from '@testing-library/react-native';

import { bookFlight, createCompany, type Member, requestOutOfPolicyRoom } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';
import { expiredTimeoutsMs, faults } from '../support/node-networking';

const OFFER_LIFETIME_SECONDS = 15 * 60;
const DAY_SECONDS = 24 * 60 * 60;

const server = setUpServer();

async function launchAtCheckout(price: string) {
  const company = await createCompany(server);
  await launchApp(server, company.traveller);
  await openFlightCheckout(price);
  return company;
}

async function expireOffer(priceChangeFen: number) {
  await server.control.advanceClock(OFFER_LIFETIME_SECONDS);
  await server.control.setGatewayModes({ price_change_fen: priceChangeFen });
}

function isOrderCreation(method: string, url: string) {
  return method === 'POST' && url.endsWith('/bookings');
}

async function listOrders(member: Member) {
  return (await member.api.get('/orders')).items;
}

test('an expired offer is booked only after its new price is confirmed', async () => {
  const { traveller } = await launchAtCheckout('¥800');
  await expireOffer(60_00);

  await press('Book');

  await expectText('The price has changed');
  await expectText('¥800');
  await expectText('¥860');
  expect(await listOrders(traveller)).toEqual([]);
  await press('Book');
  await expectText("You're booked");
  expect(await listOrders(traveller)).toMatchObject([{ status: 'ticketed', price_fen: 860_00 }]);
});

test('a price that changes before the offer expires is booked after one confirmation', async () => {
  const { traveller } = await launchAtCheckout('¥800');
  await server.control.setGatewayModes({ price_change_fen: 60_00 });

  await press('Book');
  await expectText('¥860');
  await press('Book');

  await expectText("You're booked");
  expect(await listOrders(traveller)).toMatchObject([{ status: 'ticketed', price_fen: 860_00 }]);
});

test('an offer that sells out after its fresh quote no longer shows that quote', async () => {
  await launchAtCheckout('¥800');
  await expireOffer(0);
  await press('Book');
  await expectText('The price is the same');
  await expireOffer(0);
  await server.control.setGatewayModes({ is_sold_out: true });

  await press('Book');

  await expectText(/sold out/i);
  expect(screen.queryByText('The price is the same')).toBeNull();
});

test('a fresh quote above the cap asks for a reason and goes to approval', async () => {
  const { traveller } = await launchAtCheckout('¥1,480');
  await expireOffer(600_00);

  await press('Book');
  await expectText('¥80 over the limit');
  await press('Short notice');
  await press('Send for approval');

  await expectText('Sent for approval');
  expect(await listOrders(traveller)).toMatchObject([
    { status: 'pending_approval', price_fen: 2080_00, policy_reason: 'Short notice' },
  ]);
});

test('a booking without a response times out after 15 seconds', async () => {
  await launchAtCheckout('¥800');
  faults.isResponseLost = isOrderCreation;

  await press('Book');

  await expectText('The server took too long to answer.');
  expect(expiredTimeoutsMs).toEqual([15_000]);
});

test('Retry after a lost response yields one order', async () => {
  const { traveller } = await launchAtCheckout('¥800');
  faults.isResponseLost = isOrderCreation;
  await press('Book');
  await expectText('The server took too long to answer.');
  faults.isResponseLost = () => false;

  await press('Retry');

  await expectText("You're booked");
  expect(await listOrders(traveller)).toHaveLength(1);
});

test('a processing order turns into a booking without user action', async () => {
  await launchAtCheckout('¥800');
  await server.control.setGatewayModes({ write: 'pending' });
  await press('Book');
  await expectText('Waiting for the supplier');

  await server.control.setGatewayModes({});
  await server.control.advanceClock(60);
  await server.control.runJobs();

  await expectText("You're booked");
});

test("a supplier's rejection shows its reason and leads back to the search", async () => {
  await launchAtCheckout('¥800');
  await server.control.setGatewayModes({ write: 'reject' });

  await press('Book');

  await expectText(/The supplier declined the request. Nothing was charged/);
  await press('Search again');
  expect(await findControl(/^From: Beijing/)).toBeVisible();
});

test('the reason survives a refusal and closing its sheet', async () => {
  await launchAtCheckout('¥2,180');
  await press('Request approval');
  await typeText('Reason', 'The board meets at 20:00');
  await expireOffer(0);
  await server.control.setGatewayModes({ is_sold_out: true });
  await press('Send for approval');
  await expectText(/sold out/i);

  await press('Close');
  await press('Request approval');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The board meets at 20:00');
});

test('an expired refund quote shows the fee of the next tier before refunding', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller, `orders/${(await bookFlight(traveller)).id}`);
  await press('Refund');
  await expectText('¥720');
  await server.control.advanceClock(4 * DAY_SECONDS);

  await press('Confirm refund');

  await expectText(/That quote expired/);
  await expectText('¥640');
  expect(await listOrders(traveller)).toMatchObject([{ status: 'ticketed' }]);
  await press('Confirm refund');
  await expectText('This order was refunded');
  expect(await listOrders(traveller)).toMatchObject([{ net_cost_fen: 160_00 }]);
});

test('a declined refund says that the booking is unchanged', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller, `orders/${(await bookFlight(traveller)).id}`);
  await press('Refund');
  await server.control.setGatewayModes({ write: 'reject' });

  await press('Confirm refund');

  await expectText('The supplier declined the request. The booking is unchanged.');
});

test('withdrawing a pending order cancels it', async () => {
  const { traveller } = await createCompany(server);
  await launchApp(server, traveller, `orders/${(await requestOutOfPolicyRoom(traveller)).id}`);

  await press('Withdraw request');
  await press('Withdraw');

  await expectText('It was withdrawn from approval. Nothing was charged.');
});
