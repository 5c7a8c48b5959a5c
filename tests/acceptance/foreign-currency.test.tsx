import { screen, waitFor } from '@testing-library/react-native';

import { createCompany, type Member } from '../../dev/factories/common';
import { createPdf } from '../../dev/factories/expense';
import { chooseDate, expectText, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

async function enterEuroReceipt(member: Member) {
  const app = await launchApp(server, member);
  await press(/Expenses/);
  await press('New claim');
  app.queueFile('taxi.pdf', createPdf());
  await press('Files');
  await expectText('Receipt attached');
  await press(/^Currency:/);
  await press('EUR · Euro');
  await typeText('Amount in EUR', '45,50');
}

async function openConsoleRow(admin: Member, name: RegExp) {
  await launchApp(server, admin);
  await press(/Profile/);
  await press(/Admin console/);
  await press(name);
}

test("a euro receipt is converted at the company's rate", async () => {
  const { admin, traveller } = await createCompany(server);
  await openConsoleRow(admin, /Exchange rates/);
  await press('Add a rate');
  await press(/^Currency:/);
  await press('EUR · Euro');
  await typeText('Yuan for 1 EUR', '7.85');
  await press('Save');
  await expectText('EUR 1 = ¥7.85');
  await enterEuroReceipt(traveller);
  await screen.findByLabelText('You get back: ¥357.18');

  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('EUR 45.50 at 7.85');
});

test('without a company rate, the amount on the card statement is asked for and claimed', async () => {
  const { traveller } = await createCompany(server);
  await enterEuroReceipt(traveller);
  await press('Submit');
  await expectText(/Your company has no EUR rate for this date/);

  await typeText('Yuan on your card statement (optional)', '361.20');
  await press('Submit');

  await expectText('Waiting for Li Na');
  await expectText('EUR 45.50, as on the card statement');
  expect((await traveller.api.get('/expenses')).items).toMatchObject([{ reimbursable_fen: 361_20 }]);
});

test.each([
  ['currency', () => press(/^Currency:/).then(() => press('USD · US dollar'))],
  ['date', () => chooseDate('Date', '2027-03-09')],
])('the error about a missing rate is cleared by another %s', async (_field, changeField) => {
  await enterEuroReceipt((await createCompany(server)).traveller);
  await press('Submit');
  await expectText(/Your company has no EUR rate/);

  await changeField();

  await waitFor(() => expect(screen.queryByText(/Your company has no EUR rate/)).toBeNull());
});

test('a category that the company adds can be chosen for a receipt', async () => {
  const { admin, traveller } = await createCompany(server);
  await openConsoleRow(admin, /Expense categories/);
  await press('Add a category');
  await typeText('Name', 'Visa fee');
  await press('Save');
  await expectText('Visa fee');
  await enterEuroReceipt(traveller);

  await press('Visa fee');
  await press('Save draft');

  await expectText('Only you can see it.');
  await expectText('Visa fee');
});
