import { addDays, getToday } from '@/lib/dates';

import { createAdmin, createCompany, createMember, signIn } from '../../factories/common';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async employees(context) {
    const { page, server, press, setViewportHeight, capture } = context;
    const { admin, approver } = await createCompany(server);
    await createMember(server, admin, {
      name: 'Alexandra Featherstonehaugh',
      department: 'International business development',
      approver_id: approver.id,
    });
    const { invite_code } = await admin.api.get('/admin/company');
    const applicant = await signIn(server, 'liu.yang.test@qq.com');
    await applicant.api.post('/companies/join', { body: { invite_code, name: 'Liu Yang' } });
    await openConsole(context, admin);
    await setViewportHeight(1500);
    await capture('admin-console', 'Asking to join');
    await setViewportHeight(844);
    await press('Asking to join');
    await capture('admin-employees', 'Alexandra');
    await page.getByRole('searchbox').fill('nobody');
    await capture('admin-employees-empty', 'No colleague matches');
    await press('Clear');
    await press('Chen Jing');
    await press(/^Role:/);
    await capture('admin-employee-role', 'Books their own travel');
    await press('Traveller');
    await press('Save');
    await capture('admin-employee-error', 'The company needs an admin');
    await press(/^Approver:/);
    await capture('admin-employee-approver', 'li.na@');
  },

  async policy(context) {
    const { page, server, press, setViewportHeight, capture } = context;
    await openConsole(context, await createAdmin(server));
    await press('Limits and trip requests');
    await setViewportHeight(1850);
    await page.getByLabel('Tier 2 cities').fill('200000');
    await press('Save policy');
    await capture('admin-policy', '¥100,000');
  },

  async company(context) {
    const { page, server, press, capture } = context;
    await openConsole(context, await createAdmin(server));
    await press('Company and invite code');
    await capture('admin-company', 'Allowed e-mail domains');
    await press('Get a new code');
    await capture('admin-company-rotation', 'Replace the invite code?');
    await press('Close');
    await press('Company name');
    await capture('admin-company-name', 'Rename the company');
    await press('Close');
    await press(/^Remove /);
    await capture('admin-company-domain-removal', 'Current employees keep');
    await press('Close');
    await press('Add a domain');
    await page.getByRole('textbox', { name: 'E-mail domain' }).fill('qq.com');
    await press('Save');
    await capture('admin-company-domain-error', 'Anyone can get');
  },

  async costCentres(context) {
    const { server, press, capture } = context;
    const admin = await createAdmin(server);
    await openConsole(context, admin);
    await press(/^Cost centres:/);
    await capture('admin-cost-centres-empty', 'No cost centres yet');
    for (const body of [
      { code: 'CC-100', name: 'East China sales' },
      { code: 'CC-210', name: 'Research and development' },
      { code: 'CC-900', name: 'Trade fair project', is_active: false },
    ]) {
      await admin.api.post('/admin/cost-centres', { body });
    }
    await press('Back');
    await press(/^Cost centres:/);
    await press('East China sales');
    await capture('admin-cost-centres', 'Edit cost centre');
  },

  async agreements(context) {
    const { server, press, capture } = context;
    const admin = await createAdmin(server);
    await openConsole(context, admin);
    await press(/^Agreement rates:/);
    await capture('admin-agreements-empty', 'No agreements yet');
    for (const [travel_type, supplier_id, startOffset] of [
      ['flight', '8J', -30],
      ['hotel', 'harbourlight', 20],
      ['flight', '7Z', -400],
    ] as const) {
      const valid_from = addDays(getToday(), startOffset);
      const body = {
        travel_type,
        supplier_id,
        code: 'XH-20418',
        valid_from,
        valid_until: addDays(valid_from, 364),
      };
      await admin.api.post('/admin/agreements', { body });
    }
    await press('Back');
    await press(/^Agreement rates:/);
    await capture('admin-agreements', 'Upcoming');
    await press('Amberwing');
    await capture('admin-agreement-editor', 'Agreement code');
    await press('Delete agreement');
    await capture('admin-agreement-delete', 'Delete this agreement?');
  },
};
