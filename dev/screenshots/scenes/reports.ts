import { advanceToDate, bookFlightOn, createCompanyWithHistory, getMonthDate } from '../../factories/billing';
import { createCompany, refundOrder } from '../../factories/common';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async company(context) {
    const { page, server, press, setViewportHeight, capture } = context;
    const { admin } = await createCompanyWithHistory(server, 3);
    await openConsole(context, admin);
    await press('Spend, savings and compliance');
    await setViewportHeight(1500);
    await capture('reports-overview', 'Spend by month');
    await press('Last month');
    await setViewportHeight(900);
    await capture('reports-changes', 'Where you could save most');
    await press('above the lowest price');
    await capture('reports-saving-orders', 'Lowest on offer');
    await press('Back');
    await setViewportHeight(1500);
    await press('6 months');
    await page.getByText('Top travellers').scrollIntoViewIfNeeded();
    await capture('reports-rankings', 'Top travellers');
    await setViewportHeight(844);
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
    await capture('reports-saving', 'Only you can see it.');
    await press('Save');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await press('Back');
    await press('Saved reports');
    await capture('reports-saved', 'Half-year spend');
    await press('Delete Half-year');
    await capture('reports-deletion', 'Delete this report?');
  },

  async negativeMonth({ server, openApp, press, setViewportHeight, capture }) {
    const { approver, traveller } = await createCompany(server);
    const flight = await bookFlightOn(traveller, getMonthDate(1, 20), 1480_00);
    await bookFlightOn(traveller, getMonthDate(1, 22));
    await advanceToDate(server, getMonthDate(1, 3), [approver, traveller]);
    await refundOrder(traveller, flight);
    await openApp(approver);
    await press('Profile');
    await press('Team reports');
    await press('12 months');
    await setViewportHeight(1400);
    await capture('reports-negative-month', 'Spend by month');
    await press('This month');
    await capture('reports-refunds-only', 'No savings or missed savings');
    await press('Choose dates');
    await press('Customise a report');
    await capture('reports-custom-dates', 'All orders');
  },

  async empty({ server, openApp, press, capture }) {
    await openApp((await createCompany(server)).approver);
    await press('Profile');
    await press('Team reports');
    await capture('reports-empty', 'No travel in this period');
    await press('Saved reports');
    await capture('reports-saved-empty', 'No saved reports');
    await press('Customise a report');
    await press('By department');
    await capture('reports-grouping', 'Group by');
  },
};
