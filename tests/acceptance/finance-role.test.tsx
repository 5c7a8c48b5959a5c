import { screen } from '@testing-library/react-native';

import { createCompany, createMember, decideApproval, type Member } from '../../dev/factories/common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

async function createApprovedClaim() {
  const { admin, approver, traveller } = await createCompany(server);
  const finance = await createMember(server, admin, { name: 'Sun Li', role: 'finance' });
  const receipt = await uploadReceipt(server, traveller, createPdf());
  const claim = await createClaim(traveller, { items: [createClaimItem(receipt)] });
  await decideApproval(approver, claim);
  return { finance, traveller, claim };
}

async function openConsole(finance: Member) {
  await launchApp(server, finance);
  await press('Profile');
  await press('Finance console');
}

test("finance's console has the waiting payouts, bills and reports, but no policy, employees or integrations", async () => {
  await openConsole((await createApprovedClaim()).finance);

  await findControl('Claims to pay: 1, ¥60');
  await findControl(/^Bills and invoices:/);
  await findControl(/^Reports:/);
  expect(screen.queryByRole('button', { name: /^(Travel policy|Employees|Integrations):/ })).toBeNull();
});

test("finance's Home leads to the claims that await payment", async () => {
  await launchApp(server, (await createApprovedClaim()).finance);

  await press('Claims to pay: 1, ¥60');

  await expectText(/^Total to pay/);
});

test('a claim that finance returns goes back to its claimant with the reason', async () => {
  const { finance, traveller } = await createApprovedClaim();
  await openConsole(finance);
  for (const name of [/^Claims to pay/, /Client visit in Shanghai/, 'Return to claimant']) await press(name);

  await typeText('What needs correcting', 'The fapiao names another buyer.');
  await press('Return claim');
  await expectText('Claim returned');
  await launchApp(server, traveller);
  await press('Expenses');
  await press(/Client visit in Shanghai/);

  await expectText('Returned by Sun Li');
  await expectText('Returned');
  await expectText('The fapiao names another buyer.');
  await findControl(/^\W*Edit/);
});
