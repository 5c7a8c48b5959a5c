import { createAdmin, createCompany, signIn } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer, signInThroughApp } from '../support/app-driver';

const server = setUpServer();

test("the next user's account keeps its language after the previous user chose another", async () => {
  const { admin, traveller } = await createCompany(server);
  await traveller.api.patch('/me', { body: { language: 'zh' } });
  await launchApp(server, admin);
  await press('Profile');
  await press('Sign out');
  await press('Sign out');

  await signInThroughApp(server, traveller.email);

  await expectText('我的');
  expect((await traveller.api.get('/me')).profile?.language).toBe('zh');
});

test('a deactivated employee who signs in is told so', async () => {
  const { admin, traveller } = await createCompany(server);
  await admin.api.post('/admin/employees/{employee_id}/deactivate', { path: { employee_id: traveller.id } });

  await launchApp(server, await signIn(server, traveller.email));

  await expectText(/^Your account at .* was deactivated/);
});

test('an applicant whose request was declined is told so', async () => {
  const admin = await createAdmin(server);
  const { invite_code } = await admin.api.get('/admin/company');
  const applicant = await signIn(server, 'declined@qq.com');
  await applicant.api.post('/companies/join', { body: { invite_code, name: 'Liu Yang' } });
  const [request] = (await admin.api.get('/admin/join-requests')).items;
  await admin.api.delete('/admin/join-requests/{join_request_id}', { path: { join_request_id: request.id } });

  await launchApp(server, applicant);

  await expectText(/declined your request to join/);
});
