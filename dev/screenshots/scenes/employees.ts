import { createAdmin, createCompany, signIn, updateEmployee } from '../../factories/common';
import { createAddress, inviteEmployee, submitFlightClaim } from '../../factories/employee';
import { openConsole } from '../admin-steps';
import type { Scene, SceneContext } from '../scene';

async function chooseFile({ page, press }: SceneContext, rows: string[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(/^Choose (a|another) file/)]);
  await chooser.setFiles({
    name: 'HR roster.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  });
}

export const scenes: Record<string, Scene> = {
  async management(context) {
    const { server, press, capture } = context;
    const { admin, traveller, approver } = await createCompany(server);
    await submitFlightClaim(traveller);
    await updateEmployee(admin, traveller, { role: 'approver' });
    await inviteEmployee(admin, { department: 'Finance', role: 'approver', approver_id: traveller.id });
    await admin.api.post('/admin/employees/{employee_id}/deactivate', { path: { employee_id: approver.id } });
    await openConsole(context, admin);
    await capture('employees-checklist', 'Get set up');
    await press('Bring in your colleagues');
    await capture('employees-list', 'Wang Fang');
    await press('Wang Fang');
    await capture('employees-invited', 'Invitation not accepted yet');
    await press('Withdraw invitation');
    await capture('employees-withdrawal', /^Withdraw .*\?$/);
    await press('Cancel');
    await press('Back');
    await press(/^\W*(LN)?\W*Li Na/);
    await capture('employees-deactivated', 'Reactivate');
    await press('Back');
    await press(/^Zhang Wei/);
    await press('Deactivate employee');
    await capture('employees-deactivation', '1 future booking');
    await press('Cancel');
    await press('Back');
    await press('Add employee');
    await press('Send invitation');
    await capture('employees-new', 'This is required.');
  },

  async import(context) {
    const { server, openApp, press, capture } = context;
    const { admin, traveller, approver } = await createCompany(server);
    const validRows = [
      'Name,E-mail,Department,Approver,Status,Staff number',
      `Wang Fang,${createAddress(admin, 'wang.fang')},Finance,Chen Jing,,1041`,
      `Zhang Wei,${traveller.email},International business development,Wang Fang,,1042`,
      `Li Na,${approver.email},,,Deactivated,1043`,
    ];
    await openApp(admin, 'admin/employees');
    await press('Import / export');
    await capture('employees-import', 'Use the spreadsheet from HR');
    await chooseFile(context, [
      ...validRows,
      'Liu Yang,liu.yang,Sales,,,1044',
      `,${createAddress(admin, 'x')},,,,`,
    ]);
    await capture('employees-import-errors', 'Row 5, column B');
    await chooseFile(context, validRows);
    await press(/^Updated$/);
    await capture('employees-import-preview', 'Import 3 changes');
    await press('Import 3 changes');
    await capture('employees-import-result', 'Import complete');
  },

  async invitation({ server, openApp, capture }) {
    const { email } = await inviteEmployee(await createAdmin(server));
    await openApp(await signIn(server, email));
    await capture('employees-invitation', "You're invited");
  },
};
