import { addDays, getToday } from '@/lib/dates';

import {
  bookFlight,
  createAdmin,
  createCompany,
  createTrip,
  decideApproval,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
} from '../../factories/common';
import { bookWholeTrip, createCompanyWithTrip, requestTripChange } from '../../factories/trip';
import type { Scene } from '../scene';
import { chooseFromPicker } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async form({ server, openApp, press, capture }) {
    await openApp(await createAdmin(server));
    await press('Trips');
    await capture('trips-empty', 'Rejected');
    await press('New trip');
    await press('Submit');
    await capture('trip-form-errors', 'Check the highlighted fields.');
    await press('Add a traveller');
    await capture('trip-travellers', 'admin@');
  },

  async list({ page, server, openApp, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    await createTrip(traveller, {
      purpose: 'Factory audits with the quality team before the spring product launch',
      destination_city_ids: ['guangzhou', 'shenzhen', 'hangzhou'],
      start_date: addDays(TRAVEL_DATE, 14),
      end_date: addDays(TRAVEL_DATE, 20),
      traveller_ids: [traveller.id, admin.id],
      budget_fen: 18_500_00,
      is_draft: true,
    });
    await createTrip(traveller, { purpose: 'Partner summit', destination_city_ids: ['chengdu'] });
    await decideApproval(approver, await createTrip(traveller, { budget_fen: 1200_00 }));
    await bookFlight(traveller, 1480_00);
    await openApp(traveller);
    await press('Trips');
    await capture('trips', 'Rejected');
    await press('Factory audits');
    await capture('trip-draft', 'Only you can see it.');
    await press('Edit');
    await capture('trip-form', 'Add a destination');
    await press('Back');
    await press('Back');
    await page.context().setOffline(true);
    await press('Partner summit');
    await capture('trip-offline', 'back online');
  },

  async proposal({ page, server, openApp, press, capture }) {
    const { approver, traveller, trip: previousTrip } = await createCompanyWithTrip(server);
    await bookWholeTrip(traveller, previousTrip);
    const trip = await createTrip(traveller, {
      start_date: addDays(TRAVEL_DATE, 7),
      end_date: addDays(TRAVEL_DATE, 9),
    });
    await decideApproval(approver, trip);
    await openApp(traveller, `trips/${trip.id}`);
    await capture('trip-unbooked', 'Book the whole trip');
    await press('Book the whole trip');
    await capture('trip-proposal', 'Stayed before');
    await press('Swap: Beijing');
    await capture('trip-proposal-swap', 'Book this later');
  },

  async change({ server, openApp, press, capture }) {
    const { approver, traveller, trip } = await createCompanyWithTrip(server);
    const { approval } = await requestTripChange(traveller, trip, {
      destination_city_ids: ['shanghai', 'hangzhou'],
      budget_fen: 4800_00,
      reason: 'The client asked for a visit to their Hangzhou plant.',
    });
    await openApp(traveller, `trips/${trip.id}`);
    await capture('trip-change-pending', 'Requested change');
    await press('Change trip');
    await capture('trip-change-form', 'Meals and rides');
    await openApp(approver, `approvals/${approval?.id}`);
    await capture('trip-change-approval', 'Requested change');
  },

  async locator(context) {
    const { server, openApp, press, capture } = context;
    const { admin, approver, traveller, trip } = await createCompanyWithTrip(server, {
      start_date: getToday(),
    });
    await bookWholeTrip(traveller, trip);
    await decideApproval(admin, await createTrip(approver, { start_date: addDays(getToday(), -1) }));
    await openApp(admin);
    await press('Profile');
    await press('Admin console');
    await press('Who is where');
    await capture('locator-empty', 'Each lookup is recorded');
    await chooseFromPicker(context, 'City', 'Shanghai');
    await capture('locator', 'In the city');
  },

  async cancellation({ server, openApp, press, capture }) {
    const { approver, traveller } = await createCompany(server);
    const trip = await createTrip(traveller);
    await decideApproval(approver, trip);
    await bookFlight(traveller, 900_00);
    await requestOutOfPolicyRoom(traveller);
    await openApp(traveller, `trips/${trip.id}`);
    await capture('trip-approved', 'Itinerary');
    await press('Cancel trip');
    await press('Fee ¥90');
    await capture('trip-cancellation', 'Cancel this trip?');
    await press('Withdraw');
    await server.control.setGatewayModes({ write: 'reject' });
    await press('Cancel trip');
    await capture('trip-cancellation-failure', 'needs your attention');
    await server.control.setGatewayModes({});
  },
};
