import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createApprovedClaim, saveBankAccount } from '../../dev/factories/accounting';
import { createCompany, type Member } from '../../dev/factories/common';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

/** Zhang Wei has two approved claims of ¥60, and Li Na has one. */
async function createCompanyWithClaims() {
  const { admin, approver, traveller } = await createCompany(server);
  for (const claimant of [traveller, approver]) await saveBankAccount(claimant);
  for (const claimant of [traveller, traveller, approver]) await createApprovedClaim(server, claimant, admin);
  return { admin, traveller };
}

async function listPayeeNames(admin: Member) {
  const queue = await admin.api.get('/admin/expenses', {});
  return queue.items.map((claim) => claim.claimant.name);
}

test('an employee enters a bank account, and then sees only its last digits', async () => {
  await launchApp(server, (await createCompany(server)).traveller);
  for (const name of ['Profile', 'Bank account']) await press(name);

  await typeText('Account holder', '张伟');
  await typeText('Card or account number', '6225 8801 0000 1234');
  await typeText('Bank', '招商银行');
  await press('Save');

  await expectText('•••• 1234');
  expect(screen.queryByText(/6225/)).toBeNull();
});

test('finance batches, exports and pays every claim in four taps', async () => {
  const { admin } = await createCompanyWithClaims();
  const app = await launchApp(server, admin, 'admin/payouts');

  await press(/^Create batch: .*¥180/);
  await press('CMB');
  await waitFor(() => expect(app.sharedFiles.map((file) => file.name)).toEqual(['PAY-000001-cmb.xlsx']));
  await press('Mark as paid');
  await press('Confirm payment');

  await expectText('Payment recorded');
  expect((await admin.api.get('/admin/expenses', { query: { status: 'paid' } })).claim_count).toBe(3);
});

test('the paying account is entered once, and sent with the request for a bank file', async () => {
  const { admin } = await createCompanyWithClaims();
  const app = await launchApp(server, admin, 'admin/payouts');
  await press(/^Create batch/);
  await press(/Paying account/);
  await typeText('Card or account number', '0200 0045 0902 4612 345');
  await press('Save');
  const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

  await press('ICBC');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(openRequest.mock.calls.map(([, url]) => url)).toContainEqual(
    expect.stringContaining('paying_account=0200004509024612345'),
  );
  openRequest.mockRestore();
});

test('a paying account that is too short is refused', async () => {
  const { admin } = await createCompanyWithClaims();
  await launchApp(server, admin, 'admin/payouts');
  await press(/^Create batch/);
  await press(/Paying account/);

  await typeText('Card or account number', '12345');
  await press('Save');

  await expectText('Enter the account number, which has 10 to 30 digits.');
});

test("a failed row's claims return to the queue, while the others are paid", async () => {
  const { admin } = await createCompanyWithClaims();
  await launchApp(server, admin, 'admin/payouts');
  await press(/^Create batch/);
  await expectText('1. Li Na');

  await userEvent.press(screen.getAllByText('Failed')[0]);
  await press('Mark as paid');
  await press('Confirm payment');

  await expectText('1 person · ¥60');
  expect(await listPayeeNames(admin)).toEqual(['Li Na']);
});

test('a claim that finance unticks stays out of the batch', async () => {
  const { admin } = await createCompanyWithClaims();
  await launchApp(server, admin, 'admin/payouts');

  await press('In batch: Li Na, ¥60');
  await press(/^Create batch: .*¥120/);

  await findControl('Mark as paid');
  expect(await listPayeeNames(admin)).toEqual(['Li Na']);
});
