import { screen } from '@testing-library/react-native';

import { formatMoney } from '@/lib/money';

import { advanceToDate, bookFlightOn, getMonthDate } from '../../dev/factories/billing';
import {
  bookOffer,
  createCompany,
  createIdempotencyHeader,
  findOffer,
  FLIGHT_QUERY,
  refundOrder,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer } from '../support/app-driver';

const server = setUpServer();

const FIRST_MONTH = getMonthDate(1, 1).slice(0, 7);
const SECOND_MONTH = getMonthDate(2, 1).slice(0, 7);
const DEPARTURE_DATE = getMonthDate(2, 20);
const QUERY = { ...FLIGHT_QUERY, departure_date: DEPARTURE_DATE };
// A ¥1,480 order, less the ¥900 refund, plus its ¥90 fee, less 100 points.
const SECOND_MONTH_TOTAL = '¥669';

/** Bills a ¥900 and an ¥800 flight in `FIRST_MONTH`, and leaves the clock in `SECOND_MONTH`. */
async function createSettledCompany() {
  const { admin, traveller } = await createCompany(server);
  await advanceToDate(server, getMonthDate(1, 3), [admin, traveller]);
  const orders = [
    await bookFlightOn(traveller, getMonthDate(2, 21), 900_00),
    await bookFlightOn(traveller, getMonthDate(2, 22), 800_00),
  ];
  await advanceToDate(server, getMonthDate(2, 1), [admin, traveller]);
  return { admin, traveller, orders };
}

/** Closes `SECOND_MONTH` with a refund of the earlier ¥900 flight and a new order that spends points. */
async function createCompanyWithTwoBills() {
  const { admin, traveller, orders } = await createSettledCompany();
  const refundedOrder = await refundOrder(traveller, orders[0]);
  const newOrder = await bookOffer(traveller, await findOffer(traveller, QUERY, 1480_00), {
    points_spent: 100,
  });
  await advanceToDate(server, getMonthDate(3, 1), [admin]);
  return { admin, refundedOrder, newOrder };
}

test("orders, an earlier month's refund, a fee and points add up to the total and the report's spend", async () => {
  const { admin } = await createCompanyWithTwoBills();

  await launchApp(server, admin, `admin/bills/${SECOND_MONTH}`);

  await findControl("This month's orders: ¥1,480");
  await findControl(`Refunds of earlier orders: ${formatMoney(-900_00)}`);
  await findControl('Refund and change fees: ¥90');
  await findControl(`Points: ${formatMoney(-1_00)}`);
  expect(screen.getAllByLabelText(`Bill total: ${SECOND_MONTH_TOTAL}`)[0]).toBeVisible();
  await findControl(`Spend in reports: ${SECOND_MONTH_TOTAL}`);
  await expectText('Matches the report');
});

test("the report that a bill opens shows the bill's total as its spend", async () => {
  const { admin } = await createCompanyWithTwoBills();
  await launchApp(server, admin, `admin/bills/${SECOND_MONTH}`);

  await press(/^Spend in reports/);

  await findControl(new RegExp(`^Flight.*${SECOND_MONTH_TOTAL}`));
  expect(screen.queryByText('Reconciliation')).toBeNull();
});

test('a reconciliation row opens only its own lines', async () => {
  const { admin, refundedOrder, newOrder } = await createCompanyWithTwoBills();
  await launchApp(server, admin, `admin/bills/${SECOND_MONTH}`);

  await press(/^Refunds of earlier orders/);

  await findControl(new RegExp(refundedOrder.reference));
  expect(screen.queryByText(new RegExp(newOrder.reference))).toBeNull();
});

test("a later refund leaves the earlier month's bill and spend unchanged", async () => {
  const { admin } = await createCompanyWithTwoBills();

  await launchApp(server, admin, `admin/bills/${FIRST_MONTH}`);

  await findControl('Spend in reports: ¥1,700');
  expect(screen.getAllByLabelText('Bill total: ¥1,700')[0]).toBeVisible();
});

test("a change to an earlier month's order lists its fare difference and its fee", async () => {
  const { admin, traveller, orders } = await createSettledCompany();
  const path = { order_id: orders[0].id };
  const body = { offer_id: (await findOffer(traveller, QUERY, 1480_00)).id };
  const quote = await traveller.api.post('/orders/{order_id}/change-quote', { path, body });
  await traveller.api.post('/orders/{order_id}/change', {
    path,
    header: createIdempotencyHeader(),
    body: { quote_id: quote.id },
  });

  await launchApp(server, admin, `admin/bills/${SECOND_MONTH}`);

  await findControl('Changes to earlier orders: ¥580');
  await findControl(`Refund and change fees: ${formatMoney(quote.fee_fen)}`);
  expect(screen.getByLabelText(`Total so far: ${formatMoney(580_00 + quote.fee_fen)}`)).toBeVisible();
});

test("a refund after settlement is a credit on the next month's preview, which has no invoice", async () => {
  const { admin, traveller, orders } = await createSettledCompany();
  const refundedOrder = await refundOrder(traveller, orders[0]);

  await launchApp(server, admin, `admin/bills/${SECOND_MONTH}`);

  await findControl(`Refunds of earlier orders: ${formatMoney(-orders[0].price_fen)}`);
  await findControl(`Refund and change fees: ${formatMoney(refundedOrder.net_cost_fen)}`);
  expect(
    screen.getByLabelText(`Total so far: ${formatMoney(refundedOrder.net_cost_fen - orders[0].price_fen)}`),
  ).toBeVisible();
  expect(screen.queryByLabelText(/^(Invoice PDF|Export CSV|Mark as issued)$/)).toBeNull();
});
