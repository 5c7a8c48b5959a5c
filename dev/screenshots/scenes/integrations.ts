import { bookFlight, createAdmin, createCompany, createTrip } from '../../factories/common';
import {
  connectSystem,
  createReceiverUrl,
  exhaustRetries,
  waitForAttempts,
} from '../../factories/integration';
import { openConsole } from '../admin-steps';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async editor({ page, server, openApp, press, setViewportHeight, capture }) {
    await openApp(await createAdmin(server), 'admin/integrations');
    await capture('integrations-empty', 'Not connected');
    await press('Finance');
    await setViewportHeight(1350);
    await press('Generate');
    await page.getByLabel('Webhook address').fill('finance system');
    await press('Save');
    await capture('integration-editor', 'Enter a full web address');
    await setViewportHeight(844);
    await press(/^Format:/);
    await capture('integration-format', 'Signed JSON');
    await press('DingTalk');
    await page.getByLabel('Webhook address').fill(await createReceiverUrl(server));
    await press('Save');
    await capture('integration-log-empty', 'Nothing sent yet');
    await page.route('**/admin/integrations/finance/test', (route) => route.abort());
    await press('Send test');
    await capture('integration-test-error', "couldn't reach the server");
  },

  async failure(context) {
    const { server, press, capture } = context;
    const { admin, traveller } = await createCompany(server);
    await server.control.setReceiverResponse(200);
    await connectSystem(server, admin, 'finance', { events: ['order.booked', 'trip.submitted'] });
    await connectSystem(server, admin, 'collaboration', { format: 'feishu', events: ['bill.closed'] });
    await bookFlight(traveller);
    await waitForAttempts(admin, 'finance', 1);
    await server.control.setReceiverResponse(500);
    await createTrip(traveller);
    await exhaustRetries(server, admin, 'finance');
    await openConsole(context, admin);
    await capture('integrations-console', "wasn't delivered");
    await press('Review');
    await capture('integrations', 'Delivery failed');
    await press('Finance');
    await capture('integration-log', 'HTTP 500');
    await press('Trip requested');
    await capture('integration-delivery', 'Attempt 4');
    await press('Close');
    await press('Dismiss');
    await capture('integration-dismissal', /^Dismiss .*\?$/);
    await press('Close');
    await press('Edit');
    await press('Disconnect');
    await capture('integration-disconnection', /^Disconnect .*\?$/);
  },
};
