import { fireEvent, screen } from '@testing-library/react-native';

import { formatMoney } from '@/lib/money';

import { rejectRoomWithAlternative, rejectWithAlternative } from '../../dev/factories/alternative';
import {
  createCompany,
  createTrip,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  HOTEL_QUERY,
  type Member,
  requestOutOfPolicyRoom,
  updatePolicy,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { openFlightCheckout } from '../support/booking-steps';

const server = setUpServer();

const TWO_DAYS_SECONDS = 2 * 24 * 3600;

async function listOrders({ api }: Member) {
  return (await api.get('/orders')).items;
}

async function openApproval(approver: Member) {
  await launchApp(server, approver);
  await press(/1 request is waiting/);
  await press(/Zhang Wei.*Harbourlight Hotel Lujiazui/);
}

test('one tap in the reason sheet replaces a ¥2,180 flight with its alternative within policy', async () => {
  const { traveller } = await createCompany(server);
  const path = { offer_id: (await findOffer(traveller, FLIGHT_QUERY, 2180_00)).id };
  const { offer, verdict } = (await traveller.api.get('/offers/{offer_id}', { path })).alternative;
  await launchApp(server, traveller);
  await openFlightCheckout('¥2,180');
  await press('Request approval');
  await expectText(`Saves ${formatMoney(2180_00 - offer.price_fen)}`);

  await press('Choose this instead');
  await press('Book');

  await expectText("You're booked");
  expect(await listOrders(traveller)).toMatchObject([
    { status: 'ticketed', price_fen: offer.price_fen, points_earned: verdict.points },
  ]);
});

test('the reason sheet offers nothing when no flight is within policy', async () => {
  const { admin, traveller } = await createCompany(server);
  await updatePolicy(admin, { flight_max_domestic_price_fen: 100_00 });
  await launchApp(server, traveller);
  await openFlightCheckout('¥2,180');

  await press('Request approval');

  await findControl('Send for approval');
  expect(screen.queryByText('Choose this instead')).toBeNull();
});

test("the approver sees the alternative, the excess, the trip's budget and the expiry", async () => {
  const { approver, traveller } = await createCompany(server);
  await decideApproval(approver, await createTrip(traveller));
  await requestOutOfPolicyRoom(traveller);

  await openApproval(approver);

  for (const text of [
    'Closest option within policy',
    'Saves ¥200',
    'Save 5 points for later',
    '¥150',
    'Budget ¥4,000',
    'Expires',
  ])
    await expectText(text);
});

test('the approver attaches the alternative to a rejection', async () => {
  const { approver, traveller } = await createCompany(server);
  await requestOutOfPolicyRoom(traveller);
  await openApproval(approver);

  await press('Reject');
  await fireEvent(screen.getByLabelText('Suggest the ¥450 option'), 'valueChange', true);
  await typeText('Reason for rejecting', 'The smaller room will do.');
  await press('Reject request');

  await expectText('Suggested to Zhang Wei');
});

test('the traveller books the alternative of a rejection', async () => {
  const company = await createCompany(server);
  const { traveller } = company;
  await launchApp(server, traveller, `orders/${(await rejectRoomWithAlternative(company)).id}`);
  await expectText('Li Na suggests this instead');

  await press('Check price and book');
  await press('Book');

  await expectText("You're booked");
  expect(await listOrders(traveller)).toMatchObject([
    { status: 'confirmed', price_fen: 450_00 },
    { status: 'cancelled', price_fen: 650_00 },
  ]);
});

test("the suggestion appears on the traveller's open confirmation", async () => {
  const { approver, traveller } = await createCompany(server);
  await launchApp(server, traveller);
  await openFlightCheckout('¥2,180');
  await press('Request approval');
  await press('Meeting times');
  await press('Send for approval');
  await expectText('Waiting for Li Na');
  const [{ id }] = await listOrders(traveller);

  await rejectWithAlternative(
    approver,
    await traveller.api.get('/orders/{order_id}', { path: { order_id: id } }),
  );

  await expectText('Li Na suggests this instead');
});

test('a rejection without the alternative suggests nothing', async () => {
  const { approver, traveller } = await createCompany(server);
  const order = await requestOutOfPolicyRoom(traveller);
  await decideApproval(approver, order, 'reject', 'Join by video.');

  await launchApp(server, traveller, `orders/${order.id}`);

  await expectText('Rejected by Li Na');
  expect(screen.queryByText('Check price and book')).toBeNull();
});

test('the alternative opens at its current price after its search has been deleted', async () => {
  const company = await createCompany(server);
  const { traveller } = company;
  const order = await rejectRoomWithAlternative(company);
  const path = { offer_id: (await findOffer(traveller, HOTEL_QUERY, 450_00)).id };
  await server.control.advanceClock(TWO_DAYS_SECONDS);
  await server.control.runJobs();
  await expect(traveller.api.get('/offers/{offer_id}', { path })).rejects.toThrow();
  await server.control.setGatewayModes({ price_change_fen: 30_00 });
  await launchApp(server, traveller, `orders/${order.id}`);

  await press('Check price and book');
  await expectText('¥480');
  await press('Book');

  await expectText("You're booked");
  expect((await listOrders(traveller))[0]).toMatchObject({ status: 'confirmed', price_fen: 480_00 });
});

test('a sold-out alternative is reported on the order, which offers a new search', async () => {
  const company = await createCompany(server);
  const order = await rejectRoomWithAlternative(company);
  await server.control.setGatewayModes({ is_sold_out: true });
  await launchApp(server, company.traveller, `orders/${order.id}`);

  await press('Check price and book');

  await expectText('This option is sold out.');
  await press('Search again');
  expect(await findControl('Search hotels')).toBeVisible();
});
