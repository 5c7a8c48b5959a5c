import {
  bookFlight,
  createAdmin,
  createCompany,
  createTrip,
  decideApproval,
  requestOutOfPolicyRoom,
  addTravellerDetails,
} from '../../factories';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async empty({ server, openApp, press, capture }) {
    await openApp(await createAdmin(server));
    await capture('home-empty', 'No trips yet');
    await press('Notifications');
    await capture('notifications-empty', 'No notifications yet');
  },

  async populated({ page, server, openApp, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    await addTravellerDetails(approver);
    await decideApproval(admin, await createTrip(approver), 'approve', 'Bring the signed copy back.');
    await bookFlight(approver);
    await requestOutOfPolicyRoom(traveller);
    await openApp(approver);
    await capture('home', 'Upcoming trips');
    await press('Notifications');
    await press('was approved');
    await press('Back');
    await capture('notifications', 'Mark all as read');
    await press('Back');
    await page.context().setOffline(true);
    await capture('home-offline', 'Offline');
  },

  async error({ page, server, openApp, capture }) {
    await page.route('**/home', (route) => route.abort());
    await openApp(await createAdmin(server));
    await capture('home-error', "That didn't load");
  },
};
