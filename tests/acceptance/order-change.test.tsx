import {
  bookFlight,
  bookOffer,
  createCompany,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
} from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { selectFare } from '../support/booking-steps';

const QUOTE_LIFETIME_SECONDS = 10 * 60;

const server = setUpServer();

/** Books the ¥800 flight, whose change fee is ¥40, and opens the quote for a change to the fare at `price`. */
async function launchAtChangeQuote(price: string) {
  const company = await createCompany(server);
  const order = await bookFlight(company.traveller);
  await launchApp(server, company.traveller, `orders/${order.id}`);
  await press('Change');
  await selectFare(price);
  await expectText('Cost of the change');
  const fetchOrder = () => company.traveller.api.get('/orders/{order_id}', { path: { order_id: order.id } });
  return { ...company, fetchOrder };
}

test('a change shows its fee and fare difference, then charges their sum', async () => {
  const { fetchOrder } = await launchAtChangeQuote('¥900');
  for (const amount of ['+¥100', '+¥40', '¥140']) await expectText(amount);

  await press('Confirm change');

  await expectText('This order was changed');
  await expectText('20:30');
  expect(await fetchOrder()).toMatchObject({ status: 'changed', net_cost_fen: 940_00 });
});

test('a change to a cheaper fare shows what the company gets back', async () => {
  await launchAtChangeQuote('¥620');

  await expectText('Back to the company');
  await expectText('−\u2060¥140');
});

test('an out-of-policy change keeps the booking until it is approved', async () => {
  const { approver, fetchOrder } = await launchAtChangeQuote('¥2,180');

  await press('Request approval');
  await typeText('Reason', 'The dinner was moved forward');
  await press('Send for approval');

  await expectText('Waiting for Li Na');
  const pendingOrder = await fetchOrder();
  expect(pendingOrder).toMatchObject({ status: 'ticketed', price_fen: 800_00 });
  await decideApproval(approver, pendingOrder);
  await expectText('This order was changed');
});

test('an expired change quote is applied only after its new total is confirmed', async () => {
  const { fetchOrder } = await launchAtChangeQuote('¥900');
  await server.control.advanceClock(QUOTE_LIFETIME_SECONDS);
  await server.control.setGatewayModes({ price_change_fen: 50_00 });

  await press('Confirm change');

  await expectText('The price has changed');
  await expectText('¥190');
  expect(await fetchOrder()).toMatchObject({ status: 'ticketed' });
  await press('Confirm change');
  await expectText('This order was changed');
  expect(await fetchOrder()).toMatchObject({ net_cost_fen: 990_00 });
});

test('a declined change returns to the order and says that it is unchanged', async () => {
  await launchAtChangeQuote('¥900');
  await server.control.setGatewayModes({ write: 'reject' });

  await press('Confirm change');

  await expectText('Change failed');
  await expectText(/The booking is unchanged/);
});

test('a hotel change quotes the price difference to another room', async () => {
  const { traveller } = await createCompany(server);
  const order = await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
  await launchApp(server, traveller, `orders/${order.id}`);

  await press('Change');
  await press(/Harbourlight Hotel Lujiazui/);
  await press(/¥650/);

  await expectText('Cost of the change');
  await expectText('+¥200');
});
