import { createCompanyWithHistory, CREDIT_CODE } from '../../factories/billing';
import { createAdmin } from '../../factories/common';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async settlement(context) {
    const { page, server, press, setViewportHeight, capture } = context;
    const { admin } = await createCompanyWithHistory(server, 3);
    await openConsole(context, admin, 'Bills and invoices');
    await capture('billing-bills', 'INV-000002');
    await press('INV-000002');
    await press('Mark as issued');
    await page.getByRole('textbox').fill('1234');
    await press('Mark as issued');
    await capture('billing-issue-error', "isn't a fapiao number");
    await page.getByRole('textbox').fill('27112000000012345678');
    await press('Mark as issued');
    await setViewportHeight(2000);
    await capture('billing-bill', 'Edit fapiao numbers');
    await setViewportHeight(844);
    await press(/^Flights:/);
    await capture('billing-lines', 'Supplier fee');
    for (let count = 0; count < 3; count++) await press('Back');

    await press('Paper tickets');
    await capture('billing-batches', 'Preparing');
    await press('Preparing');
    await capture('billing-batch-no-address', 'Add mailing address');
    await press('Add mailing address');
    await page.getByLabel('Unified social credit code').fill(CREDIT_CODE);
    await page.getByLabel('Recipient').fill('Chen Jing');
    await page.getByLabel('Address', { exact: true }).fill('18F, Tower B, 8 Jianguomen Avenue, Beijing');
    await press('Save');
    await setViewportHeight(1150);
    await capture('billing-settings', 'This is required');
    await setViewportHeight(844);
    await page.getByLabel('Phone').fill('13800138000');
    await press('Save');
    await page.getByText('Saved').waitFor();
    await press('Back');
    await press('Add tracking number');
    await page.getByRole('textbox', { name: 'Tracking number' }).fill('SF1234567890123');
    await capture('billing-tracking', 'Courier (optional)');
    await press('Save');
    await capture('billing-batch', 'Edit tracking number');
    await press('Confirm receipt');
    await capture('billing-batch-receipt', 'Has the batch arrived?');
  },

  async empty(context) {
    const { server, press, capture } = context;
    await openConsole(context, await createAdmin(server), 'Bills and invoices');
    await capture('billing-first-bill', 'Your first bill');
    await press('Preview');
    await capture('billing-preview-empty', 'Nothing charged');
    await press('Back');
    await press('Back');
    await press('Paper tickets');
    await capture('billing-batches-empty', 'No batches yet');
  },
};
