import {
  bookFlight,
  createCompany,
  createIdempotencyHeader,
  createTrip,
  decideApproval,
  findOffer,
  FLIGHT_QUERY,
  requestOutOfPolicyRoom,
} from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async inbox({ server, openApp, press, setViewportHeight, capture }) {
    const { approver, traveller } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller));
    const path = { order_id: (await bookFlight(traveller)).id };
    const offer = await findOffer(traveller, FLIGHT_QUERY, 2180_00);
    const quote = await traveller.api.post('/orders/{order_id}/change-quote', {
      path,
      body: { offer_id: offer.id },
    });
    await traveller.api.post('/orders/{order_id}/change', {
      path,
      header: createIdempotencyHeader(),
      body: { quote_id: quote.id, policy_reason: 'The meeting now starts with a dinner.' },
    });
    await createTrip(traveller, { purpose: 'Partner summit', destination_city_ids: ['chengdu'] });
    await requestOutOfPolicyRoom(traveller);
    await openApp(approver);
    await press(/(is|are) waiting/);
    await capture('approvals', 'Out-of-policy change');
    await press('Partner summit');
    await capture('approval-trip', 'Comment (optional)');
    await press('Reject');
    await press('Reject request');
    await capture('approval-rejection', 'Say why');
    await press('Close');
    await press('Back');
    await press('Out-of-policy change');
    await setViewportHeight(1400);
    await capture('approval-change', 'Current booking');
  },

  async order({ server, openApp, press, capture }) {
    const { approver, traveller } = await createCompany(server);
    await requestOutOfPolicyRoom(traveller);
    await openApp(approver);
    await press(/(is|are) waiting/);
    await press('Zhang Wei');
    await capture('approval-order', 'Lowest comparable price');
    await server.control.setGatewayModes({ price_change_fen: 40_00 });
    await press('Approve');
    await capture('approval-price-increase', 'The price has gone up');
    await press('Approve at');
    await capture('approval-booked', 'The supplier confirmed it');
    await server.control.setGatewayModes({});
    await press('Back');
    await capture('approvals-empty', 'Nothing is waiting for you');
    await press('Decided');
    await capture('approvals-decided', 'over the limit');
  },
};
