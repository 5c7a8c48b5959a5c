import { advanceToDate, bookFlightOn, createCompanyWithHistory, getMonthDate } from '../../billing-factories';
import { createCompany, refundOrder } from '../../factories';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async company({ page, server, openApp, press, capture }) {
    const setHeight = (height: number): Promise<void> =>
      page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height });
    const { admin } = await createCompanyWithHistory(server, 3);
    await openApp(admin);
    await press('Profile');
    await press('Admin console');
    await press('Spend, savings and compliance');
    await setHeight(1500);
    await capture('reports-overview', 'Spend by month');
    await page.getByText('Top travellers').scrollIntoViewIfNeeded();
    await capture('reports-rankings', 'Top travellers');
    await setHeight(844);
    await press('Customise a report');
    await capture('reports-custom', 'All orders');
    await press('Filters');
    await capture('reports-filters', 'Show report');
    await press('Close');
    await press(/^International business development:/);
    await capture('reports-orders', 'Refunded');
    await press('Back');
    await press('Save report');
    await page.getByLabel('Report name').fill('Half-year spend by department');
    await press('Save');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await press('Back');
    await press('Saved reports');
    await capture('reports-saved', 'Half-year spend');
  },

  async negativeMonth({ page, server, openApp, press, capture }) {
    const { approver, traveller } = await createCompany(server);
    const flight = await bookFlightOn(traveller, getMonthDate(1, 20), 1480_00);
    await bookFlightOn(traveller, getMonthDate(1, 22));
    await advanceToDate(server, getMonthDate(1, 3), [approver, traveller]);
    await refundOrder(traveller, flight);
    await openApp(approver);
    await press('Profile');
    await press('Team reports');
    await press('12 months');
    await page.setViewportSize({ width: page.viewportSize()?.width ?? 390, height: 1400 });
    await capture('reports-negative-month', 'Spend by month');
    await press('This month');
    await capture('reports-refunds-only', 'No savings or missed savings');
    await press('Choose dates');
    await press('Customise a report');
    await capture('reports-custom-dates', 'All orders');
  },

  async unavailable({ page, server, openApp, press, capture }) {
    const { approver } = await createCompany(server);
    await page.route('**/reports/overview*', (route) => route.abort());
    await openApp(approver);
    await press('Profile');
    await press('Team reports');
    await capture('reports-error', "That didn't load");
    await page.unroute('**/reports/overview*');
    await press('Retry');
    await capture('reports-empty', 'No travel in this period');
    await page.context().setOffline(true);
    await press('This month');
    await capture('reports-offline', "when you're back online");
    await page.context().setOffline(false);
  },
};
