import { createApprovedClaim, createClosedMonth, saveBankAccount } from '../../factories/accounting';
import { createCompany, createMember } from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async bankAccount({ server, openApp, press, capture }) {
    const { traveller } = await createCompany(server);
    await saveBankAccount(traveller);
    await openApp(traveller, 'bank-account');
    await capture('bank-account', '•••• 1234');
    await press('Change account');
    await capture('bank-account-form', 'Card or account number');
  },

  async paymentBatch({ page, server, openApp, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    const newcomer = await createMember(server, admin, { name: 'Chen Jie' });
    for (const member of [traveller, approver]) await saveBankAccount(member);
    await saveBankAccount(traveller, '6222020200009999');
    for (const member of [newcomer, approver, traveller]) await createApprovedClaim(server, member, admin);
    await openApp(admin, 'admin/payouts');
    await capture('payout-selection', 'Create batch');
    await press('Create batch');
    await page.getByText('Failed', { exact: true }).first().click();
    await capture('payment-batch', 'Bank file');
    await press('Paying account');
    await capture('payment-batch-account', 'This phone remembers');
    await press('Save');
    await press('Mark as paid');
    await capture('payment-batch-confirmation', 'Confirm payment');
    await press('Confirm payment');
    await page.getByText('Payment recorded').waitFor();
    await press('Back');
    await press('Batches');
    await capture('payment-batches', 'PAY-000001');
  },

  async monthEnd({ server, openApp, press, capture, setViewportHeight }) {
    await openApp((await createClosedMonth(server)).admin, 'admin/month-end');
    await press('Export: Bill');
    await capture('voucher-export', 'Yonyou U8');
    await press('Close');
    await setViewportHeight(1100);

    await capture('month-end', 'Original invoices');
    await press('Account mapping');
    await capture('account-mapping', 'Payable to employees');
  },
};
