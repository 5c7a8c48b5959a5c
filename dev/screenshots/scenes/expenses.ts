import type { Page } from 'playwright-core';

import type { ClaimDetail } from '@/api/schema';
import { getToday } from '@/lib/dates';

import {
  bookFlight,
  bookOffer,
  createCompany,
  createTrip,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
  type Member,
  refundOrder,
  updatePolicy,
} from '../../factories/common';
import {
  createClaim,
  createClaimItem,
  createPdf,
  PER_DIEM_RULES,
  uploadReceipt,
} from '../../factories/expense';
import { openConsole } from '../admin-steps';
import type { Scene, SceneContext } from '../scene';

/** Call before `openApp`, because it replaces the page's content. */
async function drawReceipt(page: Page): Promise<Buffer> {
  await page.setContent(
    `<pre style="width:220px;margin:0;padding:32px;background:ivory;font:18px/1.8 monospace">${[
      'SHANGHAI TAXI',
      '--------------------',
      'Start          09:12',
      'End            09:47',
      'Distance     16.4 km',
      'Waiting        06:10',
      '--------------------',
      'TOTAL      CNY 60.00',
    ].join('\n')}</pre>`,
  );
  return page.locator('pre').screenshot();
}

async function chooseFiles(
  { page, press }: SceneContext,
  buttonName: string,
  ...contents: Uint8Array[]
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
  await chooser.setFiles(
    contents.map((content) => ({
      name: 'dzfp_20270226.pdf',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Returns a hotel's PDF, another passenger's rail PDF and a ride's OFD. */
function createInvoices({ server }: SceneContext): Promise<[Uint8Array, Uint8Array, Uint8Array]> {
  const dates = { issue_date: getToday(), travel_date: getToday() };
  const rail = {
    kind: 'rail',
    number: '27119110010000123456',
    net_fen: 507_34,
    tax_fen: 45_66,
    rate_percent: 9,
    passenger_name: '林晓',
  };
  const ride = {
    kind: 'ordinary',
    number: '27312000000087654321',
    net_fen: 53_40,
    tax_fen: 1_60,
    rate_percent: 3,
    item_name: '*运输服务*客运服务费',
    seller_name: '上海畅行出行科技有限公司',
  };
  return Promise.all([
    server.control.createInvoice('pdf', dates),
    server.control.createInvoice('pdf', { ...dates, ...rail }),
    server.control.createInvoice('ofd', { ...dates, ...ride }),
  ]);
}

async function createFlaggedClaim({ page, server }: SceneContext, member: Member): Promise<ClaimDetail> {
  const photo = await uploadReceipt(server, member, await drawReceipt(page));
  const pdf = await uploadReceipt(server, member, await server.control.createInvoice('pdf'));
  await createClaim(member, {
    purpose: 'Team dinner',
    items: [createClaimItem(pdf)],
    is_draft: true,
  });
  const [stay, refundedFlight] = [
    await bookOffer(member, await findOffer(member, HOTEL_QUERY, 450_00)),
    await bookFlight(member, 900_00),
  ];
  const claim = await createClaim(member, {
    order_ids: [stay.id, refundedFlight.id],
    items: [
      createClaimItem(photo, { description: 'Hongqiao to the client' }),
      createClaimItem(pdf, {
        category: 'hotel',
        amount_fen: 1288_50,
        unit_count: 2,
        city_id: 'shanghai',
      }),
    ],
  });
  await refundOrder(member, refundedFlight);
  return claim;
}

export const scenes: Record<string, Scene> = {
  async form(context) {
    const { page, server, openApp, press, setViewportHeight, capture } = context;
    const { traveller } = await createCompany(server);
    await bookFlight(traveller);
    await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
    const photo = await drawReceipt(page);
    await openApp(traveller);
    await press('Expenses');
    await capture('expenses-empty', 'No claims yet');
    await press('New claim');
    await capture('claim-form', 'Harbourlight');
    await page.evaluate(() => localStorage.setItem('camera-permission', 'blocked'));
    await press('Scan a receipt');
    await capture('claim-camera-blocked', 'Camera access is off');
    await press('Close');
    await page.evaluate(() => localStorage.removeItem('camera-permission'));
    await press('Scan a receipt');
    await capture('claim-camera', 'Lay it flat');
    await chooseFiles(context, 'Take photo', photo);
    await page.getByText('Receipt attached').waitFor();
    await page.getByLabel('Amount').fill('60');
    await page.route('**/receipts', (route) => route.abort());
    await chooseFiles(context, 'Files', createPdf());
    await page.getByText("The receipt wasn't uploaded").waitFor();
    await page.getByRole('button', { name: 'Meal', exact: true }).click();
    await press('Submit');
    await setViewportHeight(1950);
    await capture('claim-form-receipts', 'Check the highlighted fields');
  },

  async invoices(context) {
    const { page, server, openApp, press, capture } = context;
    const { traveller } = await createCompany(server);
    await openApp(traveller, 'receipts');
    await capture('receipt-inbox-empty', 'No receipts to claim');
    await chooseFiles(context, 'Files', ...(await createInvoices(context)), Buffer.from('text'));
    await capture('receipt-inbox', "The receipt wasn't uploaded");
    await page.getByRole('button', { name: 'View receipt' }).filter({ hasText: 'PDF' }).last().click();
    await capture('receipt-pdf', 'Original');
    await press('Details');
    await capture('receipt-invoice', 'Invoice number');
    await press('Close');
    await press('Claim these 3 receipts');
    await capture('claim-form-invoices', /The passenger is/);
  },

  async allowances(context) {
    const { page, server, openApp, press, setViewportHeight, capture } = context;
    const { admin, approver, traveller } = await createCompany(server);
    await updatePolicy(admin, { per_diem: PER_DIEM_RULES, mileage_fen_per_km: 1_20 });
    await admin.api.put('/admin/exchange-rates', {
      body: { currency: 'EUR', valid_from: getToday(), yuan_per_unit: '7.85' },
    });
    await decideApproval(approver, await createTrip(traveller, { start_date: getToday() }));
    await bookFlight(traveller);
    await uploadReceipt(server, traveller, await drawReceipt(page));
    await openApp(traveller);
    await press('Expenses');
    await press('New claim');
    await press('Trip:');
    await press('Contract renewal');
    await press('Add mileage');
    await page.getByLabel('Distance').fill('42.5');
    await setViewportHeight(1500);
    await capture('claim-form-allowances', '42.5 km');
    await press('Add to claim');
    await press('Currency:');
    await press('EUR');
    await page.getByLabel('Amount in EUR').fill('45.50');
    await capture('claim-form-foreign', 'at 7.85');
    await press('Submit');
    await setViewportHeight(1100);
    await capture('claim-allowances', 'Waiting for Li Na');
    await openConsole(context, admin, 'Travel policy');
    await page.getByLabel('Own car, per km').scrollIntoViewIfNeeded();
    await capture('policy-allowances', 'Own car, per km');
  },

  async settings(context) {
    const { page, server, press, capture } = context;
    const { admin } = await createCompany(server);
    await openConsole(context, admin, 'Expense categories');
    await capture('expense-categories-empty', 'No categories of your own');
    await press('Add a category');
    await page.getByLabel('Name', { exact: true }).fill('Conference fee');
    await capture('expense-category-sheet', 'Input VAT is deductible');
    await press(/^Save$/);
    await capture('expense-categories', 'Conference fee');
    await press('Back');
    await press('Exchange rates');
    await press('Add a rate');
    await page.getByLabel('Yuan for 1 USD').fill('7.1');
    await capture('exchange-rate-sheet', 'Applies from');
    await press(/^Save$/);
    await capture('exchange-rates', 'USD 1');
  },

  async detail(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    const { approver, traveller } = await createCompany(server);
    const claim = await createFlaggedClaim(context, traveller);
    await openApp(traveller, `expenses/${claim.id}`);
    await setViewportHeight(1400);
    await capture('claim-detail', 'Waiting for Li Na');
    await setViewportHeight(844);
    await press('Withdraw claim');
    await capture('claim-withdrawal', 'Withdraw this claim?');
    await openApp(approver, `approvals/${claim.approval?.id}`);
    await capture('approval-claim', 'Worth a second look');
    await press('View receipt');
    await press('Zoom in');
    await capture('claim-receipt-viewer', /^Receipt$/);
  },

  async payouts(context) {
    const { page, server, openApp, press, capture } = context;
    const { admin, approver, traveller } = await createCompany(server);
    await decideApproval(approver, await createFlaggedClaim(context, traveller));
    const items = [createClaimItem(await uploadReceipt(server, traveller, createPdf()))];
    await decideApproval(approver, await createClaim(traveller, { purpose: 'Airport taxi', items }));
    await openApp(traveller);
    await press('Expenses');
    await capture('expenses', 'Airport taxi');
    await openConsole(context, admin);
    await press('Reimbursements');
    await capture('payouts', 'Total to pay');
    await press('Record payment');
    await capture('payout-payment', 'Pay to');
    await press('Mark as paid');
    await page.getByText('Payment recorded').waitFor();
    await press(/^Paid$/);
    await capture('payouts-paid', 'Total paid');
    await press('Zhang Wei');
    await capture('claim-paid', 'Recorded by');
  },

  async draft(context) {
    const { server, press, capture } = context;
    const { admin } = await createCompany(server);
    const items = [createClaimItem(await uploadReceipt(server, admin, createPdf()))];
    await createClaim(admin, { purpose: 'Airport taxi', items, is_draft: true });
    await openConsole(context, admin, 'Reimbursements');
    await capture('payouts-empty', 'Nothing to pay');
    await press('Back');
    await press('Back');
    await press('Expenses');
    await press('Airport taxi');
    await capture('claim-draft', 'Only you can see it.');
    await press('Delete claim');
    await capture('claim-deletion', 'Delete this claim?');
    await press('Close');
    await press('Back');
    await press('Rejected');
    await capture('expenses-no-match', 'No claims with this status');
  },
};
