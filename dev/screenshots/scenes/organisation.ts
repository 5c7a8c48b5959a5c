import {
  createAdmin,
  createCompany,
  createMember,
  decideApproval,
  updateEmployee,
} from '../../factories/common';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../factories/expense';
import { createGroupWithBill } from '../../factories/organisation';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async departments(context) {
    const { server, page, press, capture, setViewportHeight } = context;
    const { admin, approver, traveller } = await createCompany(server);
    const grade = await admin.api.post('/admin/grades', { body: { name: 'P6' } });
    await admin.api.post('/admin/departments', { body: { name: 'Sales', head_id: approver.id } });
    await updateEmployee(admin, approver, { department: 'Sales/International business development' });
    await updateEmployee(admin, admin, { department: '研发中心/平台部' });
    await updateEmployee(admin, traveller, {
      department: 'Sales/East China/Key accounts',
      employee_number: 'XH0042',
      mobile: '13800138000',
      grade_id: grade.id,
    });
    await openConsole(context, admin, /^Departments:/);
    await capture('organisation-departments', 'Key accounts');
    await press('Head: Li Na');
    await capture('organisation-department-editor', 'Delete department');
    for (const name of ['Back', 'Back', /^Grades:/, 'P6']) await press(name);
    await capture('organisation-grades', 'Edit grade');
    for (const name of ['Close', 'Back', /^Employees:/, /^\W*(ZW)?\W*Zhang Wei/]) await press(name);
    await setViewportHeight(1200);
    await capture('organisation-employee', 'Employee number');
    await setViewportHeight(640);
    await press(/^Department:/);
    await page.getByRole('searchbox').fill('East');
    await capture('organisation-department-picker', 'Create “East”');
  },

  async entities(context) {
    const { server, openApp, press, capture, setViewportHeight } = context;
    const { admin, traveller, month } = await createGroupWithBill(server);
    await openConsole(context, admin, /^Legal entities:/);
    await capture('organisation-entities', '91110105MA00EXAM1E');
    for (const name of ['Back', /^Reports:/, 'Customise a report']) await press(name);
    await capture('organisation-report', 'South China');
    await openApp(await createMember(server, admin, { name: 'Sun Li', role: 'finance' }));
    for (const name of ['Profile', 'Finance console']) await press(name);
    await capture('organisation-finance-console', 'Invoices to issue');
    await setViewportHeight(1300);
    await openApp(admin, `admin/bills/${month}`);
    await capture('organisation-bill', 'By legal entity');
    await setViewportHeight(640);
    await openApp(traveller);
    for (const name of ['Profile', 'Invoice title']) await press(name);
    await capture('organisation-invoice-title', 'Tax number');
  },

  async review({ server, openApp, page, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    const receipt = await uploadReceipt(server, traveller, createPdf());
    await decideApproval(approver, await createClaim(traveller, { items: [createClaimItem(receipt)] }));
    await openApp(await createMember(server, admin, { name: 'Sun Li', role: 'finance' }));
    for (const name of ['Profile', 'Finance console', 'Claims to pay', 'Client visit', 'Return to claimant'])
      await press(name);
    await page.getByLabel('What needs correcting').fill('The fapiao names another buyer.');
    await capture('organisation-claim-return', 'need approval again');
    await press('Return claim');
    await capture('organisation-claim-returned', 'Returned by Sun Li');
  },

  async empty(context) {
    const { server, press, capture } = context;
    await openConsole(context, await createAdmin(server), /^Departments:/);
    await capture('organisation-departments-empty', 'No departments yet');
    for (const name of ['Back', /^Legal entities:/, 'Add a legal entity']) await press(name);
    await capture('organisation-entity-new', 'business licence');
  },
};
