import { getToday } from '@/lib/dates';

import { bookFlight, createAdmin, createCompany, createTrip, decideApproval } from '../../factories/common';
import type { Scene, SceneContext } from '../scene';
import { chooseFromPicker, selectFare } from '../search-steps';

const OFFER_LIFETIME_SECONDS = 15 * 60;

/** Chooses a Beijing to Shanghai fare from Home. */
async function openCheckout(context: SceneContext, price: string): Promise<void> {
  const { press, setViewportHeight } = context;
  await press(/^Flight/);
  await chooseFromPicker(context, 'From', 'Beijing');
  await chooseFromPicker(context, 'To', 'Shanghai');
  await press('Search flights');
  // The list renders only the rows near the viewport.
  await setViewportHeight(6000);
  await selectFare(context, price);
  await setViewportHeight(844);
}

export const scenes: Record<string, Scene> = {
  async inPolicy(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    const { traveller, approver } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller, { start_date: getToday() }));
    await bookFlight(traveller, 620_00);
    await openApp(traveller);
    await openCheckout(context, '¥800');
    await setViewportHeight(1300);
    await press(/^Use \d+ points/);
    await capture('checkout-flight', 'Paid with points');
    await setViewportHeight(844);
    await press(/^Book$/);
    await capture('checkout-booked', "You're booked");
  },

  async outOfPolicy(context) {
    const { server, openApp, press, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await openCheckout(context, '¥2,180');
    await press('Request approval');
    await press('Send for approval');
    await capture('checkout-reason', 'This is required.');
    await press('Meeting times');
    await press('Send for approval');
    await capture('checkout-pending', 'Sent for approval');
  },

  async requote(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await openCheckout(context, '¥800');
    await page.getByText('Price details').waitFor();
    await server.control.advanceClock(OFFER_LIFETIME_SECONDS);
    await server.control.setGatewayModes({ price_change_fen: 60_00 });
    await press(/^Book$/);
    await capture('checkout-requote', 'The price has changed');
    await server.control.setGatewayModes({ price_change_fen: 60_00, write: 'pending' });
    await press(/^Book$/);
    await capture('checkout-processing', 'Waiting for the supplier');
  },

  async failure(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await openCheckout(context, '¥800');
    await page.route('**/bookings', (route) => route.abort(), { times: 1 });
    await press(/^Book$/);
    await capture('checkout-error', "We couldn't reach the server");
    await server.control.setGatewayModes({ write: 'reject' });
    await press('Retry');
    await capture('checkout-failed', 'Booking failed');
  },

  async blocked(context) {
    const { page, server, openApp, capture } = context;
    await openApp(await createAdmin(server));
    await openCheckout(context, '¥2,180');
    await page.getByText('Price details').waitFor();
    await page.context().setOffline(true);
    await capture('checkout-blocked-offline', 'booking needs a connection');
  },
};
