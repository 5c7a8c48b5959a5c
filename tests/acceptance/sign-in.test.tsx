import { createAdmin, signIn } from '../../dev/factories/common';
import {
  expectText,
  findControl,
  launchApp,
  press,
  setUpServer,
  signInThroughApp,
  typeText,
} from '../support/app-driver';

const server = setUpServer();

test('a malformed address gets the server message beside its field', async () => {
  await launchApp(server);

  await typeText('Work e-mail', 'not-an-address');
  await press('Send code');

  await expectText('Enter a valid e-mail address.');
});

test('a wrong code is refused', async () => {
  await launchApp(server);
  await typeText('Work e-mail', 'someone@newco.example');
  await press('Send code');
  await expectText('Check your mail');
  const code = await server.control.getSignInCode('someone@newco.example');

  await typeText('Six-digit code', code === '000000' ? '000001' : '000000');

  await expectText(/That code is wrong/);
});

test('the session survives a restart', async () => {
  const admin = await createAdmin(server);
  const app = await launchApp(server);
  await signInThroughApp(server, admin.email);
  await findControl('Orders');

  await app.restart();

  expect(await findControl('Orders')).toBeVisible();
});

test('a token with a forged signature is discarded at startup', async () => {
  const [victim, other] = [await createAdmin(server), await createAdmin(server)];
  const forgedToken = victim.credentials.token.replace(/[^.]+$/, other.credentials.token.split('.')[2]);

  const app = await launchApp(server, {
    ...victim,
    credentials: { ...victim.credentials, token: forgedToken },
  });

  await expectText('Work e-mail');
  expect(app.secureItems.size).toBe(0);
});

test('a session that the server has ended returns to sign-in', async () => {
  const admin = await createAdmin(server);
  await admin.api.post('/auth/sign-out');

  await launchApp(server, admin);

  await expectText("You've been signed out. Sign in again to continue.");
});

test('a personal address waits for an admin to confirm its join', async () => {
  const { invite_code } = await (await createAdmin(server)).api.get('/admin/company');
  await launchApp(server, await signIn(server, 'farelane.test@qq.com'));

  await typeText('Your name', 'Liu Yang');
  await typeText('Invite code', invite_code);
  await press('Join');

  await expectText('Waiting for Xinghe Technology');
});
