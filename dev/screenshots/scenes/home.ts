import type { Page } from 'playwright-core';

import { createApprovedClaim } from '../../factories/accounting';
import {
  addTravellerDetails,
  bookFlight,
  bookOffer,
  createAdmin,
  createCompany,
  createMember,
  createTrip,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
  requestOutOfPolicyRoom,
  TRAVEL_DATE,
} from '../../factories/common';
import { bookCancelledFlight, bookMissedConnection } from '../../factories/disruption';
import { createClaim, createClaimItem, createPdf, uploadReceipt } from '../../factories/expense';
import { setSupportContacts } from '../../factories/support';
import { advanceBookings, requestRide, RIDE_MATCHING_SECONDS } from '../../factories/travel';
import type { Scene } from '../scene';

/** Playwright's own clock would also apply to the later scenes, which share the browser context. */
async function setPageClock(page: Page, now: Date): Promise<void> {
  await page.addInitScript(`{
    const readClock = Date.now;
    Date.now = () => readClock() + ${now.getTime() - Date.now()};
    Date = new Proxy(Date, { construct: (Base, values) => new Base(...(values.length ? values : [Date.now()])) });
  }`);
}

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

  async travelDay({ page, server, openApp, press, setViewportHeight, capture }) {
    const { approver, traveller } = await createCompany(server);
    await decideApproval(approver, await createTrip(traveller));
    await bookFlight(traveller);
    await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
    await createClaim(traveller, {
      items: [createClaimItem(await uploadReceipt(server, traveller, createPdf()))],
      is_draft: true,
    });
    const now = new Date(`${TRAVEL_DATE}T17:20+08:00`);
    await server.control.setClock(now);
    await setPageClock(page, now);
    await server.control.setGatewayModes({ flight_delay_minutes: 40 });
    await requestRide(traveller);
    await advanceBookings(server, RIDE_MATCHING_SECONDS);
    await openApp(traveller);
    await setViewportHeight(1650);
    await capture('home-travel-day', "Tonight's hotel");
    await setViewportHeight(844);
    await press(/PEK|PKX/);
    await capture('orders-ticket-delayed', 'Resident ID');
  },

  async disruption({ server, openApp, setViewportHeight, capture }) {
    const { admin, traveller } = await createCompany(server);
    await setSupportContacts(admin);
    await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
    await bookCancelledFlight(server, traveller);
    await openApp(traveller);
    await capture('home-cancelled-flight', 'Also affected');
    const other = (await createCompany(server)).traveller;
    await bookMissedConnection(server, other);
    await openApp(other);
    await setViewportHeight(1200);
    await capture('home-missed-connection', 'You may miss');
  },

  async finance({ server, openApp, capture }) {
    const { admin, traveller } = await createCompany(server);
    await createApprovedClaim(server, traveller, admin);
    await openApp(await createMember(server, admin, { name: 'Sun Li', role: 'finance' }));
    await capture('home-finance', 'Claims to pay');
  },

  async error({ page, server, openApp, capture }) {
    await page.route('**/home', (route) => route.abort());
    await openApp(await createAdmin(server));
    await capture('home-error', "That didn't load");
  },
};
