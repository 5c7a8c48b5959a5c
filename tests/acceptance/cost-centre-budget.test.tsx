import { createCostCentre } from '../../dev/factories/budget';
import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createCompany,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  type Member,
  requestOutOfPolicyRoom,
} from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';
import { openFlightCheckout, selectFare } from '../support/booking-steps';

const server = setUpServer();

/** The admin and the traveller share the cost centre. */
async function createCompanyWithBudget(budgetFen: number | null) {
  const company = await createCompany(server);
  const { admin, traveller } = company;
  await addTravellerDetails(admin);
  await createCostCentre(admin, [admin, traveller], { monthly_budget_fen: budgetFen });
  return company;
}

async function listBudgets({ api }: Member) {
  return (await api.get('/admin/cost-centres')).map((costCentre) => costCentre.budget);
}

async function submitBudget(admin: Member, text: string) {
  await launchApp(server, admin, 'admin/cost-centres');
  await press(/East China sales/);
  await typeText('Monthly budget (optional)', text);
  await press('Save');
}

async function submitReason() {
  await typeText('Reason', 'The client moved the meeting.');
  await press('Send for approval');
}

test('a saved budget shows the spent, pending and remaining amounts', async () => {
  const { admin, traveller } = await createCompanyWithBudget(null);
  await bookFlight(traveller, 800_00);
  await requestOutOfPolicyRoom(traveller);

  await submitBudget(admin, '5000');

  for (const text of ['¥3,550 left this month', '¥800', '¥650', '¥5,000']) await expectText(text);
});

test('an emptied field removes the budget', async () => {
  const { admin } = await createCompanyWithBudget(5000_00);

  await submitBudget(admin, '');

  await expectText('Not set');
  expect(await listBudgets(admin)).toEqual([null]);
});

test('a budget above the maximum is refused beside its field', async () => {
  const { admin } = await createCompanyWithBudget(null);

  await submitBudget(admin, '100000001');

  await expectText('Enter an amount from ¥0 to ¥100,000,000.');
  expect(await listBudgets(admin)).toEqual([null]);
});

test("the admin's notification at 80% opens the cost centres", async () => {
  const { admin, traveller } = await createCompanyWithBudget(1000_00);
  await bookFlight(traveller, 800_00);
  await server.control.runJobs();
  await launchApp(server, admin);

  await press(/^Notifications, \d unread/);
  await press(/East China sales has used 80% of its monthly budget/);

  await expectText('¥200 left this month');
});

test('an order above the remainder names the budget and awaits approval', async () => {
  const { traveller } = await createCompanyWithBudget(500_00);
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');
  await expectText('¥800 requested, with ¥500 left for East China sales');

  await press('Request approval');
  await submitReason();

  await expectText('Sent for approval');
  expect((await traveller.api.get('/orders')).items).toMatchObject([
    { status: 'pending_approval', verdict: { points: 0, violations: [{ kind: 'budget' }] } },
  ]);
});

test('an offer within the limit and above the remainder is tagged as over budget', async () => {
  const { traveller } = await createCompanyWithBudget(500_00);
  await launchApp(server, traveller);

  await openFlightCheckout('¥800');

  await expectText('Over budget');
});

test('the results for a change compare only the extra cost with the remainder', async () => {
  const { traveller } = await createCompanyWithBudget(900_00);
  const order = await bookFlight(traveller, 800_00);
  await launchApp(server, traveller, `orders/${order.id}`);

  await press('Change');

  await expectText('East China sales has ¥100 left this month. Spending more needs approval.');
  await findControl(/¥620.*In policy/);
});

test('a cheaper change of an order approved over budget needs no approval and says what it keeps', async () => {
  const { approver, traveller } = await createCompanyWithBudget(0);
  const offer = await findOffer(traveller, FLIGHT_QUERY, 800_00);
  const order = await bookOffer(traveller, offer, { policy_reason: 'The client is waiting.' });
  await decideApproval(approver, order);
  await launchApp(server, traveller, `orders/${order.id}`);
  await press('Change');
  await selectFare('¥620');
  await expectText('This booking was approved over budget. It stays an exception and earns no points.');

  await press('Confirm change');

  await expectText('This order was changed');
});

test('a budget that is spent after the checkout opened leads to the reason sheet', async () => {
  const { admin, traveller } = await createCompanyWithBudget(1000_00);
  await launchApp(server, traveller);
  await openFlightCheckout('¥800');
  await bookFlight(admin, 900_00);

  await press('Book');

  await expectText('Ask for approval');
  await expectText('¥800 requested, with ¥100 left for East China sales');
  await expectText(/Goes to Li Na/);
  await submitReason();
  await expectText('Sent for approval');
});

test('a budget that is spent after a change was quoted leads to the reason sheet', async () => {
  const { admin, traveller } = await createCompanyWithBudget(1800_00);
  const order = await bookFlight(traveller, 800_00);
  await launchApp(server, traveller, `orders/${order.id}`);
  await press('Change');
  await selectFare('¥900');
  await expectText('Cost of the change');
  await bookFlight(admin, 900_00);

  await press('Confirm change');

  await expectText('Ask for approval');
  await expectText('¥140 requested, with ¥100 left for East China sales');
  await submitReason();
  await expectText('Waiting for Li Na');
});
