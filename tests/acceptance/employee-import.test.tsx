import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAdmin, createCompany, type Member, signIn } from '../../dev/factories/common';
import { createAddress, inviteEmployee, submitFlightClaim } from '../../dev/factories/employee';
import { expectText, findControl, launchApp, press, setUpServer, typeText } from '../support/app-driver';

const server = setUpServer();

async function openConsole(admin: Member) {
  const app = await launchApp(server, admin);
  await press('Profile');
  await press('Admin console');
  return app;
}

function openEmployees(admin: Member) {
  return launchApp(server, admin, 'admin/employees');
}

async function previewFile(admin: Member, content: Buffer | string) {
  const app = await openEmployees(admin);
  await press('Import / export');
  app.queueFile('staff.csv', content);
  await press('Choose a file');
}

async function listNames(admin: Member) {
  return (await admin.api.get('/admin/employees')).items.map(({ name }) => name).sort();
}

describe('import', () => {
  test('a previewed file invites new people and updates existing ones once it is applied', async () => {
    const { admin, traveller } = await createCompany(server);
    const rows = [
      '姓名,邮箱,部门',
      `王芳,${createAddress(admin, 'wf')},财务部`,
      `Zhang Wei,${traveller.email},Sales`,
    ];
    await previewFile(admin, rows.join('\r\n'));
    await expectText('王芳');
    await press('Updated');
    await expectText('None → Sales');
    expect(await listNames(admin)).not.toContain('王芳');

    await press('Import 2 changes');
    await expectText('1 invitation is on its way.');
    await press('View employees');

    expect(await findControl(/王芳.*Invited/)).toBeVisible();
    await expectText('Sales');
    await expectText('Approver: Li Na');
  });

  test('a double tap imports the file once', async () => {
    const admin = await createAdmin(server);
    await previewFile(admin, `Name,E-mail\nWang Fang,${createAddress(admin, 'wf')}`);
    const { onClick } = (await findControl('Import 1 change')).props;
    const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

    await act(() => [1, 2].forEach(() => onClick({})));

    await expectText('Import complete');
    expect(openRequest.mock.calls.filter(([, url]) => url.includes('mode=apply'))).toHaveLength(1);
  });

  test('a GBK file that also reads as UTF-8 is imported once its encoding is chosen', async () => {
    const admin = await createAdmin(server);
    const name = Buffer.from('c7aec6bd', 'hex');
    await previewFile(
      admin,
      Buffer.concat([Buffer.from(`E-mail,Name\n${createAddress(admin, 'qp')},`), name]),
    );

    await press('Read as GBK');
    await press('Import 1 change');

    await expectText('Import complete');
    expect(await listNames(admin)).toContain('钱平');
  });

  test('a leaver whom the file lists as active is invited only after a confirmation', async () => {
    const { admin, traveller } = await createCompany(server);
    await admin.api.post('/admin/employees/{employee_id}/deactivate', {
      path: { employee_id: traveller.id },
    });
    await previewFile(admin, `Name,E-mail,Status\nZhang Wei,${traveller.email},Active`);
    await expectText('This file changes nothing.');

    await fireEvent(screen.getByLabelText('Invite them again'), 'valueChange', true);

    await expectText('Deactivated → Invited');
  });

  test('an invalid cell is listed by row and column, and the file cannot be applied', async () => {
    const admin = await createAdmin(server);

    await previewFile(admin, `Name,E-mail\nWang Fang,${createAddress(admin, 'wf')}\nLiu Yang,liu.yang`);

    await expectText('Row 3, column B');
    await expectText('liu.yang');
    expect(screen.queryByText(/^Import \d+ change/)).toBeNull();
  });

  test('a cost centre deactivated after the preview refuses the whole file', async () => {
    const admin = await createAdmin(server);
    const body = { code: 'CC-100', name: 'East region' };
    const { id } = await admin.api.post('/admin/cost-centres', { body });
    await previewFile(admin, `Name,E-mail,Cost centre\nWang Fang,${createAddress(admin, 'wf')},CC-100`);
    await findControl('Import 1 change');
    await admin.api.put('/admin/cost-centres/{cost_centre_id}', {
      path: { cost_centre_id: id },
      body: { ...body, is_active: false },
    });

    await press('Import 1 change');

    await expectText('Row 2, column C');
    expect(await listNames(admin)).toEqual(['Chen Jing']);
  });

  test('a file that is not a spreadsheet gets a message that names the cause', async () => {
    await previewFile(await createAdmin(server), Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'));

    await expectText(/This isn't a readable spreadsheet/);
  });

  test.each([
    ['Export all employees', 'employees.csv'],
    ['Get the template', 'employee-template.csv'],
  ])('the file from "%s" imports back without changes', async (buttonTitle, expectedName) => {
    const app = await openEmployees((await createCompany(server)).admin);
    await press('Import / export');
    await press(buttonTitle);
    await waitFor(() => expect(app.sharedFiles.map(({ name }) => name)).toEqual([expectedName]));

    app.queueFile(expectedName, Buffer.from(app.sharedFiles[0].bytes));
    await press('Choose a file');

    await expectText('Already up to date');
  });
});

describe('invitations', () => {
  test('an added employee is invited, with an approver who is only invited too', async () => {
    const admin = await createAdmin(server);
    await inviteEmployee(admin, { role: 'approver' });
    const email = createAddress(admin, 'liu.yang');
    await openEmployees(admin);
    await press('Add employee');
    await typeText('Work e-mail', email);
    await typeText('Name', 'Liu Yang');
    await press(/^Approver:/);
    await press(/Wang Fang.*Invited/);
    await press('Send invitation');

    expect(await findControl(/Liu Yang.*Invited/)).toBeVisible();
    await expectText('Approver: Wang Fang');
  });

  test('an accepted invitation keeps its approver', async () => {
    const admin = await createAdmin(server);
    const approver = await inviteEmployee(admin, { role: 'approver' });
    const email = createAddress(admin, 'liu.yang');
    await inviteEmployee(admin, { email, name: 'Liu Yang', approver_id: approver.id });
    const invitee = await signIn(server, email);
    await launchApp(server, invitee);

    await press('Accept invitation from Xinghe Technology');

    await findControl('Profile');
    expect((await invitee.api.get('/me')).profile?.approver?.name).toBe('Wang Fang');
  });

  test('resending mails the invitation a second time', async () => {
    const admin = await createAdmin(server);
    const { email } = await inviteEmployee(admin);
    await server.control.runJobs();
    await openEmployees(admin);
    await press(/Wang Fang/);

    await press('Resend invitation');

    await expectText(`Invitation sent to ${email}`);
    await server.control.runJobs();
    await waitFor(async () => expect(await server.control.listMails(email)).toHaveLength(2));
  });
});

describe('deactivation', () => {
  test('confirming after the preview of bookings and claims ends the access', async () => {
    const { admin, traveller } = await createCompany(server);
    await submitFlightClaim(traveller);
    await openEmployees(admin);
    await press(/Zhang Wei/);
    await press('Deactivate employee');
    await expectText('1 future booking');
    await findControl(/Client visit in Shanghai.*Awaiting approval/);

    await press('Deactivate');

    await findControl(/Zhang Wei.*Deactivated/);
    await expect(traveller.api.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('a reactivated employee leaves the Deactivated filter', async () => {
    const { admin, traveller } = await createCompany(server);
    await admin.api.post('/admin/employees/{employee_id}/deactivate', {
      path: { employee_id: traveller.id },
    });
    await openEmployees(admin);
    await press('Deactivated');
    await press(/Zhang Wei/);

    await press('Reactivate');
    await expectText('Zhang Wei has access again');
    await press('Back');

    await expectText('Nobody is deactivated');
  });
});

describe('setup checklist', () => {
  test('completing a step marks it as done', async () => {
    await openConsole(await createAdmin(server));
    await expectText('0 of 5 done');

    await press('Say how to reach support');
    await typeText('Hotline', '400-820-1234');
    await press('Save');

    expect(await findControl('Say how to reach support: done')).toBeVisible();
  });

  test('saving the policy marks its step as done', async () => {
    await openConsole(await createAdmin(server));
    await press('Set your spending limits');
    await typeText('Domestic fare', '1500');

    await press('Save policy');

    expect(await findControl('Set your spending limits: done')).toBeVisible();
  });

  test('dismissing hides the checklist', async () => {
    const admin = await createAdmin(server);
    await openConsole(admin);

    await press('Hide the checklist');

    await waitFor(() => expect(screen.queryByText('Get set up')).toBeNull());
    expect((await admin.api.get('/admin/overview')).setup_checklist.is_visible).toBe(false);
  });
});
