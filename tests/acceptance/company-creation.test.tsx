import { createAdmin, signIn } from '../../dev/factories/common';
import { expectText, launchApp, press, setUpServer, signInThroughApp, typeText } from '../support/app-driver';

const server = setUpServer();

test('check 1: the first sign-in creates a company and Home shows the empty trips state', async () => {
  await launchApp(server);
  await signInThroughApp(server, 'chen.jing@newco.example');

  await press('Create a company');
  await typeText('Your name', 'Chen Jing');
  await typeText('Company name', 'Newco Robotics');
  await press('Create company');

  await expectText('No trips yet – start a trip request');
  await expectText('Chen Jing');
  const { profile } = await (await signIn(server, 'chen.jing@newco.example')).api.get('/me');
  expect(profile).toMatchObject({ role: 'admin', company: { name: 'Newco Robotics' } });
});

test('a colleague with the invite code joins as a traveller', async () => {
  const admin = await createAdmin(server);
  const { invite_code } = await admin.api.get('/admin/company');
  const email = admin.email.replace('admin', 'liu.yang');
  await launchApp(server);
  await signInThroughApp(server, email);

  await typeText('Your name', 'Liu Yang');
  await typeText('Invite code', invite_code);
  await press('Join');

  await expectText('No trips yet – start a trip request');
  const { items } = await admin.api.get('/admin/employees');
  expect(items).toContainEqual(expect.objectContaining({ email, name: 'Liu Yang', role: 'traveller' }));
});

test("the empty state's button opens the trip request form", async () => {
  await launchApp(server, await createAdmin(server));

  await press('Start a trip request');

  await expectText('Estimated budget');
});

test("a new company's admin reaches the setup checklist from Home", async () => {
  await launchApp(server, await createAdmin(server));

  await press(/Set up your company/);

  await expectText('Set your spending limits');
});
