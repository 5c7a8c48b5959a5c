import { rejectRoomWithAlternative } from '../../factories/alternative';
import { createCompany, createTrip, decideApproval, requestOutOfPolicyRoom } from '../../factories/common';
import type { Scene } from '../scene';

export const scenes: Record<string, Scene> = {
  async approval({ server, openApp, press, setViewportHeight, capture }) {
    const { approver, traveller } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller));
    await requestOutOfPolicyRoom(traveller);
    await openApp(approver);
    await press(/(is|are) waiting/);
    await press('Zhang Wei');
    await press('Reject');
    await capture('alternative-rejection', 'Suggest the');
    await press('Close');
    await setViewportHeight(1400);
    await capture('alternative-approval', 'Closest option');
  },

  async traveller({ server, openApp, press, setViewportHeight, capture }) {
    const company = await createCompany(server);
    const order = await rejectRoomWithAlternative(company);
    await openApp(company.traveller, `orders/${order.id}`);
    await server.control.setGatewayModes({ is_sold_out: true });
    await capture('alternative-suggested', 'suggests this instead');
    await press('Check price and book');
    await capture('alternative-sold-out', 'This option is sold out');
    await server.control.setGatewayModes({});
    await press('Search again');
    await press('Search hotels');
    // The list renders only the rows near the viewport.
    await setViewportHeight(6000);
    await press('Harbourlight Hotel Lujiazui');
    await setViewportHeight(844);
    await press('Book ¥650');
    await press('Request approval');
    await capture('alternative-reason', 'Choose this instead');
  },
};
