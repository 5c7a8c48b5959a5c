import { createAdmin, createCompany, signIn } from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async signIn({ page, server, openApp, press, capture }) {
    await openApp();
    await capture('auth-email', 'Work e-mail');
    await page.getByLabel('Work e-mail').fill('chen.jing@newco.example');
    await press('Send code');
    await page.getByLabel('Six-digit code').fill('000000');
    await capture('auth-code-error', 'That code is wrong');
    await page
      .getByLabel('Six-digit code')
      .fill(await server.control.getSignInCode('chen.jing@newco.example'));
    await capture('auth-join', 'Invite code');
    await press('Create a company');
    await press('Create company');
    await capture('auth-create-errors', 'This is required.');
  },

  async deactivated({ server, openApp, capture }) {
    const { admin, traveller } = await createCompany(server);
    await admin.api.post('/admin/employees/{employee_id}/deactivate', {
      path: { employee_id: traveller.id },
    });
    await openApp(await signIn(server, traveller.email));
    await capture('auth-deactivated', 'Account deactivated');
  },

  async joinPending({ server, openApp, capture }) {
    const { invite_code } = await (await createAdmin(server)).api.get('/admin/company');
    const user = await signIn(server, 'farelane.test@qq.com');
    await user.api.post('/companies/join', { body: { invite_code, name: 'Liu Yang' } });
    await openApp(user);
    await capture('auth-join-pending', 'Waiting for');
  },
};
