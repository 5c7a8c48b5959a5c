import type { Page } from 'playwright-core';

import type { ClaimDetail } from '@/api/schema';

import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../expense-factories';
import {
  bookFlight,
  bookOffer,
  createCompany,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
  type Member,
  refundOrder,
} from '../../factories';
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

async function chooseFile({ page, press }: SceneContext, buttonName: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(buttonName)]);
  await chooser.setFiles({ name: 'receipt', mimeType: 'application/octet-stream', buffer });
}

async function createFlaggedClaim({ page, server }: SceneContext, member: Member): Promise<ClaimDetail> {
  const photo = await uploadReceipt(server, member, await drawReceipt(page));
  const pdf = await uploadReceipt(server, member, createPdf());
  const invoice = { invoice_number: '27312000000048213356' };
  await createClaim(member, {
    purpose: 'Team dinner',
    items: [createClaimItem(pdf, invoice)],
    is_draft: true,
  });
  const [flight, refundedFlight] = [await bookFlight(member), await bookFlight(member, 900_00)];
  const claim = await createClaim(member, {
    order_ids: [flight.id, refundedFlight.id],
    items: [
      createClaimItem(photo, { description: 'Hongqiao to the client' }),
      createClaimItem(pdf, {
        ...invoice,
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
    const { page, server, openApp, press, resizeViewport, capture } = context;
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
    await press('Camera');
    await capture('claim-camera-blocked', 'Camera access is off');
    await press('Close');
    await page.evaluate(() => localStorage.removeItem('camera-permission'));
    await press('Camera');
    await capture('claim-camera', 'Lay it flat');
    await chooseFile(context, 'Take photo', photo);
    await page.getByText('Photo attached').waitFor();
    await page.getByLabel('Amount').fill('60');
    await page.route('**/receipts', (route) => route.abort());
    await chooseFile(context, 'PDF', createPdf());
    await page.getByText("The receipt wasn't uploaded").waitFor();
    await page.getByRole('button', { name: 'Meal', exact: true }).click();
    await press('Submit');
    await resizeViewport({ height: 1950 });
    await capture('claim-form-receipts', 'Check the highlighted fields');
  },

  async detail(context) {
    const { server, openApp, press, resizeViewport, capture } = context;
    const { approver, traveller } = await createCompany(server);
    const claim = await createFlaggedClaim(context, traveller);
    await openApp(traveller, `expenses/${claim.id}`);
    await resizeViewport({ height: 1400 });
    await capture('claim-detail', 'Waiting for Li Na');
    await resizeViewport({ height: 844 });
    await press('Withdraw claim');
    await capture('claim-withdrawal', 'Withdraw this claim?');
    await openApp(approver, `approvals/${claim.approval?.id}`);
    await capture('approval-claim', 'Worth a second look');
    await press('View receipt photo');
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
