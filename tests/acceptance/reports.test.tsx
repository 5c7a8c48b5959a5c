import { screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';

import { bookFlightOn } from '../../dev/factories/billing';
import {
  addTravellerDetails,
  bookFlight,
  createAdmin,
  createCompany,
  decideApproval,
  refundOrder,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
  updateEmployee,
} from '../../dev/factories/common';
import {
  chooseDate,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';

const server = setUpServer();

/** The traveller has a flight, an approved exception and a refunded flight. The admin has a flight. */
async function createCompanyWithOrders() {
  const { admin, approver, traveller } = await createCompany(server);
  await updateEmployee(admin, traveller, { department: 'Sales' });
  await addTravellerDetails(admin);
  const flight = await bookFlight(traveller);
  const room = await requestOutOfPolicyRoom(traveller);
  await decideApproval(approver, room);
  const refundedFlight = await refundOrder(
    traveller,
    await bookFlightOn(traveller, addDays(TRAVEL_DATE, 1), 900_00),
  );
  const adminFlight = await bookFlight(admin, 1480_00);
  return { admin, approver, flight, room, refundedFlight, adminFlight };
}

function sumFen(orders, getAmountFen) {
  return orders.reduce((sum, order) => sum + getAmountFen(order), 0);
}

async function openReports(admin) {
  const app = await launchApp(server, admin);
  await press(/Profile/);
  await press('Admin console');
  await press(/Spend, savings and compliance/);
  return app;
}

async function saveExceptionsReport() {
  await expectText('No saved reports');
  await press('Customise a report');
  await press('Filters');
  await press('Out of policy');
  await press('Show report');
  await press('Save report');
  await typeText('Report name', 'Exceptions');
  await press('Save');
  await expectText('Exceptions');
  await press('Back');
}

async function expectLabel(label: string | RegExp) {
  expect(await screen.findByLabelText(label)).toBeVisible();
}

test('a possible saving opens the orders that cost more than the lowest price', async () => {
  const admin = await createAdmin(server);
  await addTravellerDetails(admin);
  await bookFlight(admin, 900_00);
  await openReports(admin);

  await press(/Beijing to Shanghai.*1 order above the lowest price.*¥280/);

  await expectText('Lowest on offer: ¥620');
});

test('check 12: the compliance rate and the savings chart match the orders', async () => {
  const { admin, flight, room, refundedFlight, adminFlight } = await createCompanyWithOrders();
  const orders = [flight, room, adminFlight];
  const spend = formatMoney(sumFen(orders, (order) => order.price_fen) + refundedFlight.net_cost_fen);
  const savings = formatMoney(
    sumFen(orders, (order) => Math.max(0, order.verdict.cap_fen - order.price_fen)),
  );
  const missedSavings = formatMoney(sumFen(orders, (order) => order.price_fen - order.lowest_price_fen));

  await openReports(admin);

  await expectLabel(`Travel spend: ${spend}`);
  await expectLabel('Orders: 3');
  await expectLabel('Compliance rate: 66.7%');
  await expectLabel(`Savings: ${savings}`);
  await expectLabel(new RegExp(`: Savings ${savings}, Missed savings ${missedSavings}$`));
  await findControl('In policy: 2 orders');
  await press('Show figures: Savings by month');
  await findControl(new RegExp(`: ${savings}, Missed savings: ${missedSavings}$`));
});

test('a violation opens only the orders that have it', async () => {
  const { admin, flight, room } = await createCompanyWithOrders();
  await openReports(admin);

  await press('Hotels over the limit: 1 order');

  await findControl(new RegExp(`${formatMoney(room.price_fen)}.*${room.reference}`));
  expect(screen.queryByText(new RegExp(flight.reference))).toBeNull();
});

test("an approver's report covers only their team", async () => {
  const { approver, flight, room, refundedFlight } = await createCompanyWithOrders();
  await launchApp(server, approver);
  await press(/Profile/);

  await press('Team reports');

  await expectLabel(
    `Travel spend: ${formatMoney(flight.price_fen + room.price_fen + refundedFlight.net_cost_fen)}`,
  );
  await expectLabel('Compliance rate: 50%');
  expect(screen.queryByText('Chen Jing')).toBeNull();
});

test('a date range without orders shows no compliance rate', async () => {
  const { admin } = await createCompanyWithOrders();
  await openReports(admin);
  await expectLabel('Orders: 3');

  await press('Choose dates');
  await chooseDate('To', addDays(getToday(), -2));

  await expectText('No travel in this period');
  await expectLabel('Compliance rate: –');
});

test('a filtered report exports the rows that it shows', async () => {
  const { admin, flight, refundedFlight, adminFlight } = await createCompanyWithOrders();
  const app = await openReports(admin);
  await press('Customise a report');
  await press('By department');
  await press('By traveller');
  await press('Filters');
  await press('Flight');
  await press('Show report');
  const travellerSpendFen = flight.price_fen + refundedFlight.net_cost_fen;
  await findControl(new RegExp(`^Zhang Wei: ${formatMoney(travellerSpendFen)}, 1 order`));

  await press('Export CSV');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  const rows = Buffer.from(app.sharedFiles[0].bytes).toString().trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',').slice(0, 2))).toEqual([
    ['Chen Jing', (adminFlight.price_fen / 100).toFixed(2)],
    ['Zhang Wei', (travellerSpendFen / 100).toFixed(2)],
  ]);
});

test('a saved report reopens with its filters', async () => {
  const { admin, room } = await createCompanyWithOrders();
  await openReports(admin);
  await press('Saved reports');
  await saveExceptionsReport();

  await press(/Exceptions.*By department · 1 filter/);

  await findControl(new RegExp(`^Sales: ${formatMoney(room.price_fen)}, 1 order · 0% in policy`));
});

test('a confirmed deletion removes a saved report', async () => {
  await openReports(await createAdmin(server));
  await press('Saved reports');
  await saveExceptionsReport();

  await press('Delete Exceptions');
  await press('Delete');

  await expectText('No saved reports');
});
