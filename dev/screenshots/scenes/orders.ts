import {
  bookFlight,
  createCompany,
  createTrip,
  decideApproval,
  refundOrder,
  requestOutOfPolicyRoom,
} from '../../factories/common';
import type { Scene } from '../scene';

const QUOTE_LIFETIME_SECONDS = 10 * 60;

export const scenes: Record<string, Scene> = {
  async list({ page, server, openApp, press, capture }) {
    const { traveller } = await createCompany(server);
    await openApp(traveller);
    await press('Orders');
    await capture('orders-empty', 'No orders yet');
    await refundOrder(traveller, await bookFlight(traveller, 900_00));
    await requestOutOfPolicyRoom(traveller);
    await bookFlight(traveller);
    await capture('orders-list', 'Ticketed');
    await press(/^Meal$/);
    await capture('orders-no-match', 'No order matches');
    await press('Clear filters');
    await page.context().setOffline(true);
    await press('In progress');
    await press(/Harbourlight/);
    await capture('orders-detail-offline', 'Net cost to company');
    await press('Back');
    await press(/^Refunded$/);
    await press(/Cost after refund/);
    await capture('orders-summary-offline', 'Only this summary');
  },

  async refund({ server, openApp, press, setViewportHeight, capture }) {
    const { traveller, approver } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller));
    const order = await bookFlight(traveller);
    await openApp(traveller, `orders/${order.id}`);
    await setViewportHeight(1750);
    await capture('orders-detail', 'Confirmed by the supplier');
    await setViewportHeight(844);
    await press(/^Refund$/);
    await capture('orders-refund', 'Back to the company');
    await server.control.advanceClock(4 * 24 * 60 * 60);
    await press('Confirm refund');
    await capture('orders-refund-requote', 'That quote expired');
    await press('Confirm refund');
    await capture('orders-refunded', 'This order was refunded');
  },

  async pending({ server, openApp, press, setViewportHeight, capture }) {
    const { traveller } = await createCompany(server);
    await openApp(traveller, `orders/${(await requestOutOfPolicyRoom(traveller)).id}`);
    await setViewportHeight(1400);
    await capture('orders-detail-pending', 'Waiting for Li Na');
    await setViewportHeight(844);
    await press('Withdraw request');
    await capture('orders-withdraw', 'Withdraw this request?');
  },

  async change({ page, server, openApp, press, setViewportHeight, capture }) {
    const { traveller } = await createCompany(server);
    await openApp(traveller, `orders/${(await bookFlight(traveller)).id}`);
    await press(/^Change$/);
    // The list renders only the rows near the viewport.
    await setViewportHeight(6000);
    await page.getByText('¥2,180', { exact: true }).first().click();
    await setViewportHeight(1300);
    await capture('orders-change', 'Cost of the change');
    await setViewportHeight(844);
    await server.control.advanceClock(QUOTE_LIFETIME_SECONDS);
    await server.control.setGatewayModes({ price_change_fen: 50_00 });
    await press('Request approval');
    await press('With a client');
    await press('Send for approval');
    await capture('orders-change-requote', 'The price has changed');
    await press('Send for approval');
    await capture('orders-change-pending', 'Requested change');
  },
};
