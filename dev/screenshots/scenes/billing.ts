import { createCompanyWithHistory, CREDIT_CODE } from '../../billing-factories';
import { createAdmin, type Member } from '../../factories';
import type { Scene, SceneContext } from '../scene';

async function openConsoleRow({ openApp, press }: SceneContext, admin: Member, title: string): Promise<void> {
  await openApp(admin);
  await press('Profile');
  await press('Admin console');
  await press(title);
}

export const scenes: Record<string, Scene> = {
  async settlement(context) {
    const { page, server, press, capture } = context;
    const setHeight = (height: number): Promise<void> =>
      page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height });
    const { admin } = await createCompanyWithHistory(server, 3);
    await openConsoleRow(context, admin, 'Bills and invoices');
    await capture('billing-bills', 'INV-000002');
    await press('INV-000002');
    await press('Mark as issued');
    await page.getByRole('textbox').fill('1234');
    await press('Mark as issued');
    await capture('billing-issue-error', "isn't a fapiao number");
    await page.getByRole('textbox').fill('27112000000012345678');
    await press('Mark as issued');
    await setHeight(2000);
    await capture('billing-bill', 'Edit fapiao numbers');
    await setHeight(844);
    await press(/^Flights:/);
    await capture('billing-lines', 'Supplier fee');
    for (let count = 0; count < 3; count++) await press('Back');

    await press('Paper tickets');
    await press('Preparing');
    await capture('billing-batch-no-address', 'Add mailing address');
    await press('Add mailing address');
    await page.getByLabel('Unified social credit code').fill(CREDIT_CODE);
    await page.getByLabel('Recipient').fill('Chen Jing');
    await page.getByLabel('Address', { exact: true }).fill('18F, Tower B, 8 Jianguomen Avenue, Beijing');
    await press('Save');
    await setHeight(1150);
    await capture('billing-settings', 'This is required');
    await setHeight(844);
    await page.getByLabel('Phone').fill('13800138000');
    await press('Save');
    await page.getByText('Saved').waitFor();
    await press('Back');
    await press('Add tracking number');
    await page.getByRole('textbox', { name: 'Tracking number' }).fill('SF1234567890123');
    await press('Save');
    await capture('billing-batch', 'Edit tracking number');
  },

  async unavailable(context) {
    const { page, server, press, capture } = context;
    await page.route(`${server.apiUrl}/bills`, (route) => route.abort());
    await openConsoleRow(context, await createAdmin(server), 'Bills and invoices');
    await capture('billing-bills-error', "That didn't load");
    await page.unroute(`${server.apiUrl}/bills`);
    await press('Retry');
    await press('Preview');
    await capture('billing-preview-empty', 'Nothing charged');
    await press('Back');
    await press('Back');
    await press('Paper tickets');
    await capture('billing-batches-empty', 'No batches yet');
    await page.context().setOffline(true);
    await press('Billing settings');
    await capture('billing-offline', "when you're back online");
    await page.context().setOffline(false);
  },
};
