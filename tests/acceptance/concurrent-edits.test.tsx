import { screen } from '@testing-library/react-native';

import { api } from '@/api/client';

import { createCostCentre } from '../../dev/factories/budget';
import { createAdmin, createCompany, createMember, updateEmployee } from '../../dev/factories/common';
import { createClaim } from '../../dev/factories/expense';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

test("saving an employee's name keeps the role that another admin changed", async () => {
  const admin = await createAdmin(server);
  const employee = await createMember(server, admin, { name: 'Wang Fang', role: 'admin' });
  await launchApp(server, admin, 'admin/employees');
  await press(/Wang Fang/);
  await typeText('Name', 'Wang Fei');
  await updateEmployee(admin, employee, { role: 'traveller' });

  await press('Save');

  await expectText('Wang Fei');
  expect((await employee.api.get('/me')).profile).toMatchObject({ name: 'Wang Fei', role: 'traveller' });
});

test("a save keeps a change that another admin makes between the app's read and its write", async () => {
  const admin = await createAdmin(server);
  const employee = await createMember(server, admin, { name: 'Wang Fang', role: 'admin' });
  await launchApp(server, admin, 'admin/employees');
  await press(/Wang Fang/);
  await typeText('Name', 'Wang Fei');
  const sendPut = api.put;
  jest.spyOn(api, 'put').mockImplementationOnce(async (...parameters) => {
    await updateEmployee(admin, employee, { role: 'traveller' });
    return sendPut(...parameters);
  });

  await press('Save');

  await expectText('Wang Fei');
  expect((await employee.api.get('/me')).profile).toMatchObject({ name: 'Wang Fei', role: 'traveller' });
});

test('renaming a cost centre keeps the budget that another admin changed', async () => {
  const admin = await createAdmin(server);
  await createCostCentre(admin, [], { monthly_budget_fen: 1000_00 });
  const [{ id, code, name }] = await admin.api.get('/admin/cost-centres');
  await launchApp(server, admin, 'admin/cost-centres');
  await press(/East China sales/);
  await typeText('Name', 'East region');
  await admin.api.put('/admin/cost-centres/{cost_centre_id}', {
    path: { cost_centre_id: id },
    body: { code, name, monthly_budget_fen: 2000_00 },
  });

  await press('Save');

  await expectText('East region');
  expect(await admin.api.get('/admin/cost-centres')).toMatchObject([{ budget: { amount_fen: 2000_00 } }]);
});

test('adding a domain does not restore one that another admin removed', async () => {
  const admin = await createAdmin(server);
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(/Company and invite code/);
  await press('Add a domain');
  await typeText('E-mail domain', 'xinghe.example');
  await admin.api.put('/admin/company', { body: { name: 'Xinghe', allowed_email_domains: [] } });

  await press('Save');

  await expectText('xinghe.example');
  expect(await admin.api.get('/admin/company')).toMatchObject({
    name: 'Xinghe',
    allowed_email_domains: ['xinghe.example'],
  });
});

test('a report that is saved under a new name keeps the first', async () => {
  const admin = await createAdmin(server);
  await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(/Spend, savings and compliance/);
  await press('Saved reports');
  await press('Customise a report');

  for (const name of ['First', 'Second']) {
    await press('Save report');
    await typeText('Report name', name);
    await press('Save');
    await expectText(name);
  }

  expect((await admin.api.get('/reports/views')).map((view) => view.name).sort()).toEqual([
    'First',
    'Second',
  ]);
});

test('a claim that was deleted on another phone loses its content and buttons', async () => {
  const { traveller } = await createCompany(server);
  const claim = await createClaim(traveller, { is_draft: true, purpose: 'Client visit' });
  await launchApp(server, traveller, `expenses/${claim.id}`);
  await findControl('Submit');
  await traveller.api.delete('/expenses/{claim_id}', { path: { claim_id: claim.id } });

  await press('Submit');

  await expectText("That didn't load");
  expect(screen.queryByText('Client visit')).toBeNull();
  expect(screen.queryByText('Submit')).toBeNull();
});
