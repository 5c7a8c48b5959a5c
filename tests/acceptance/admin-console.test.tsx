import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/lib/dates';

import { createAgreement } from '../../dev/factories/agreement';
import { createAdmin, createCompany, createMember, type Member, signIn } from '../../dev/factories/common';
import {
  chooseCity,
  chooseDate,
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  typeText,
} from '../support/app-driver';
import { faults } from '../support/node-networking';

const server = setUpServer();

async function openConsoleRow(admin: Member, rowName: RegExp) {
  const app = await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  await press(rowName);
  return app;
}

async function searchFlights(member: Member) {
  await launchApp(server, member);
  await press(/Flight/);
  await chooseCity('From', 'Beijing');
  await chooseCity('To', 'Shanghai');
  await press('Search flights');
}

async function requestToJoin(admin: Member, email: string) {
  const { invite_code } = await admin.api.get('/admin/company');
  const applicant = await signIn(server, email);
  await applicant.api.post('/companies/join', { body: { invite_code, name: 'Liu Yang' } });
  return applicant;
}

describe('policy', () => {
  test('a lower fare limit puts a flight that was in policy out of it', async () => {
    const admin = await createAdmin(server);
    await searchFlights(admin);
    await findControl(/¥620.*In policy/);
    await openConsoleRow(admin, /Travel policy/);

    await typeText('Domestic fare', '600.50');
    await press('Save policy');
    await findControl(/Travel policy/);
    await searchFlights(admin);

    await expectText(/Your limit: ¥600\.50, Economy/);
    expect(await findControl(/¥620.*Out of policy/)).toBeVisible();
  });

  test("a hotel limit above the maximum gets the server's message and stays in its field", async () => {
    await openConsoleRow(await createAdmin(server), /Travel policy/);

    await typeText('Tier 2 cities', '100001');
    await press('Save policy');

    await expectText(/¥100,000/);
    expect(screen.getByLabelText('Tier 2 cities')).toHaveDisplayValue('100001');
  });

  test('going back from an edited policy asks before discarding it', async () => {
    await openConsoleRow(await createAdmin(server), /Travel policy/);
    await typeText('Tier 1 cities', '600');

    await press('Back');

    await expectText('Discard your changes?');
  });
});

describe('company', () => {
  test('rotating the invite code shows and shares a new one', async () => {
    const admin = await createAdmin(server);
    const { invite_code: oldCode } = await admin.api.get('/admin/company');
    const app = await openConsoleRow(admin, /Company and invite code/);

    await press('Get a new code');
    await press('Replace code');
    await press('Share');

    const { invite_code: newCode } = await admin.api.get('/admin/company');
    expect(newCode).not.toBe(oldCode);
    await expectText(newCode);
    expect(app.sharedTexts).toEqual([expect.stringContaining(newCode)]);
  });

  test('an added domain joins the allowed domains', async () => {
    const admin = await createAdmin(server);
    await openConsoleRow(admin, /Company and invite code/);

    await press('Add a domain');
    await typeText('E-mail domain', '@Xinghe.example');
    await press('Save');

    await expectText('xinghe.example');
    await expectText(admin.email.split('@')[1]);
  });

  test('a public mail domain is refused beside its field', async () => {
    await openConsoleRow(await createAdmin(server), /Company and invite code/);

    await press('Add a domain');
    await typeText('E-mail domain', 'qq.com');
    await press('Save');

    await expectText(/Anyone can get a qq.com address/);
  });
});

describe('employees', () => {
  test('an employee gets the chosen approver, department and cost centre', async () => {
    const { admin } = await createCompany(server);
    const employee = await createMember(server, admin, { name: 'Wang Fang' });
    await admin.api.post('/admin/cost-centres', { body: { code: 'CC-100', name: 'East region' } });
    await openConsoleRow(admin, /^Employees:/);

    await press(/Wang Fang/);
    await press(/^Department:/);
    await typeText('Search, or type a new name', 'Sales');
    await press('Create “Sales”');
    await press(/^Cost centre:/);
    await press(/East region/);
    await press(/^Approver:/);
    await press(/Li Na/);
    await press('Save');

    await expectText('Sales');
    await expectText('Approver: Li Na');
    expect((await employee.api.get('/me')).profile?.cost_centre?.code).toBe('CC-100');
  });

  test('the approver picker leaves out travellers', async () => {
    const { admin } = await createCompany(server);
    await openConsoleRow(admin, /^Employees:/);
    await press(/Zhang Wei/);

    await press(/^Approver:/);

    await findControl(/Chen Jing/);
    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByRole('radio', { name: /Zhang Wei/ })).toBeNull();
  });

  test('a search lists only the matching employees', async () => {
    await openConsoleRow((await createCompany(server)).admin, /^Employees:/);
    await expectText('Li Na');

    await typeText('Name, number or dept.', 'zhang');

    await waitFor(() => expect(screen.queryByText('Li Na')).toBeNull());
    await expectText('Zhang Wei');
  });

  test('the last admin cannot be demoted', async () => {
    const admin = await createAdmin(server);
    await openConsoleRow(admin, /^Employees:/);

    await press(/Chen Jing/);
    await press(/^Role:/);
    await press(/^Traveller/);
    await press('Save');

    await expectText('The company needs an admin. Appoint another one first.');
    await expectText('Correct the marked fields first.');
    expect((await admin.api.get('/me')).profile?.role).toBe('admin');
  });

  test('an admin who demotes themselves leaves the console', async () => {
    const admin = await createAdmin(server);
    await createMember(server, admin, { name: 'Li Na', role: 'admin' });
    await openConsoleRow(admin, /^Employees:/);

    await press(/Chen Jing/);
    await press(/^Role:/);
    await press(/^Traveller/);
    await press('Save');

    await findControl('Traveller details');
    await waitFor(() => expect(screen.queryByText('Admin console')).toBeNull());
  });

  test('a confirmed join request becomes an employee', async () => {
    const admin = await createAdmin(server);
    const applicant = await requestToJoin(admin, 'confirmed.test@qq.com');
    await openConsoleRow(admin, /^Asking to join: 1/);

    await press('Confirm Liu Yang');

    await findControl(/confirmed\.test@qq\.com/);
    expect((await applicant.api.get('/me')).profile?.role).toBe('traveller');
  });

  test('a declined join request leaves the applicant without a company', async () => {
    const admin = await createAdmin(server);
    const applicant = await requestToJoin(admin, 'declined.test@qq.com');
    await openConsoleRow(admin, /^Asking to join: 1/);

    await press('Decline Liu Yang');

    await waitFor(() => expect(screen.queryByText('Liu Yang')).toBeNull());
    expect(await applicant.api.get('/me')).toMatchObject({ profile: null, requested_company_name: null });
  });
});

describe('cost centres', () => {
  async function submitCostCentre(name: string, code: string) {
    await press('Add a cost centre');
    await typeText('Name', name);
    await typeText('Code', code);
    await press('Save');
  }

  test('an added cost centre appears in the list', async () => {
    await openConsoleRow(await createAdmin(server), /^Cost centres:/);

    await submitCostCentre('East region', 'CC-100');

    expect(await findControl(/East region.*CC-100/)).toBeVisible();
  });

  test('a duplicate code is refused beside its field', async () => {
    const admin = await createAdmin(server);
    await admin.api.post('/admin/cost-centres', { body: { code: 'CC-100', name: 'East region' } });
    await openConsoleRow(admin, /^Cost centres:/);

    await submitCostCentre('West region', 'CC-100');

    await expectText('Another cost centre has this code.');
  });

  test('a deactivated cost centre is marked inactive', async () => {
    const admin = await createAdmin(server);
    await admin.api.post('/admin/cost-centres', { body: { code: 'CC-100', name: 'East region' } });
    await openConsoleRow(admin, /^Cost centres:/);

    await press(/East region/);
    await fireEvent(screen.getByLabelText('Active'), 'valueChange', false);
    await press('Save');

    await expectText('Inactive');
  });
});

describe('agreements', () => {
  test("a recorded agreement adds the supplier's rates to a search", async () => {
    const admin = await createAdmin(server);
    await openConsoleRow(admin, /^Agreement rates:/);

    await press('Add an agreement');
    await press(/^Supplier:/);
    await press('Cloudcrane Air');
    await typeText('Agreement code', 'XH-2041');
    await press('Save');
    await expectText('Flight · XH-2041');
    await searchFlights(admin);

    await expectText('Agreement rate');
    expect(screen.getAllByText('Agreement rate')[0].parent).toHaveTextContent(/^Agreement rateSave/);
  });

  test('an agreement moved to a later start is upcoming', async () => {
    const admin = await createAdmin(server);
    await createAgreement(admin);
    await openConsoleRow(admin, /^Agreement rates:/);

    await press(/Cloudcrane Air/);
    await chooseDate('Valid from', addDays(getToday(), 10));
    await press('Save');

    expect(await findControl(/Cloudcrane Air.*Upcoming/)).toBeVisible();
  });

  test('a confirmed deletion removes the agreement', async () => {
    const admin = await createAdmin(server);
    await createAgreement(admin);
    await openConsoleRow(admin, /^Agreement rates:/);

    await press(/Cloudcrane Air/);
    await press('Delete agreement');
    await press('Delete');

    await expectText('No agreements yet');
  });
});

test("the console's menu works after its overview fails to load", async () => {
  await launchApp(server, await createAdmin(server));
  faults.isConnectionReset = (_method, url) => url.endsWith('/admin/overview');
  await press('Profile');
  await press('Admin console');
  await expectText(/We couldn't reach the server/);

  await press(/Company and invite code/);

  await expectText('Allowed e-mail domains');
});

test('employees and join requests that both fail to load show one error', async () => {
  faults.isConnectionReset = (_method, url) => /\/admin\/(employees|join-requests)/.test(url);

  await launchApp(server, await createAdmin(server), 'admin/employees');

  await expectText("That didn't load");
  expect(screen.getAllByText(/We couldn't reach the server/)).toHaveLength(1);
});
