import { addDays } from '@/lib/dates';

import { addArranger, createGuest, createSharedTrip } from '../../factories/booking';
import {
  bookFlight,
  bookOffer,
  createCompany,
  findOffer,
  HOTEL_QUERY,
  TRAVEL_DATE,
} from '../../factories/common';
import type { Scene, SceneContext } from '../scene';
import { chooseDate, chooseFromPicker } from '../search-steps';

async function chooseRoute(context: SceneContext): Promise<void> {
  await chooseFromPicker(context, 'From', 'Beijing');
  await chooseFromPicker(context, 'To', 'Shanghai');
  await chooseDate(context, 'Date', TRAVEL_DATE);
}

export const scenes: Record<string, Scene> = {
  async searchForms(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    const { traveller } = await createSharedTrip(server);
    await createGuest(traveller);
    await openApp(traveller);
    await press(/^Flight$/);
    await chooseRoute(context);
    await press('Round trip');
    await press(/^Travellers:/);
    await press(/Wang Fang/);
    await capture('booking-travellers', 'On a trip with you');
    await press('Done');
    await capture('booking-round-trip-search', 'Outbound');
    await press('Multi-city');
    await setViewportHeight(1150);
    await capture('booking-multi-city-search', 'Flight 2');
  },

  async returnTrains(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await press(/^Train$/);
    await chooseRoute(context);
    await press('Round trip');
    await press('Search trains');
    await press('Book G1 Second class');
    await capture('booking-return-results', 'choose the return');
    await press(/^Book G\d+ Second class/);
    await setViewportHeight(1500);
    await capture('booking-round-trip-checkout', 'Price details');
    await setViewportHeight(844);
    await server.control.setGatewayModes({ sold_out_arrival_city_id: 'beijing' });
    await press(/^Book$/);
    await capture('booking-partial', 'Only partly booked');
    await press('Refund the rest');
    await capture('booking-refund-rest', 'back to the company');
  },

  async sharedRoom(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    await openApp((await createSharedTrip(server)).traveller);
    await press(/^Hotel$/);
    await chooseFromPicker(context, 'City', 'Shanghai');
    await chooseDate(context, 'Check-in', TRAVEL_DATE);
    await chooseDate(context, 'Check-out', addDays(TRAVEL_DATE, 1));
    await press(/^Travellers:/);
    await press(/Wang Fang/);
    await press('Done');
    await press('Two to a room');
    await capture('booking-shared-room-search', 'Two to a room');
    await press('Search hotels');
    await setViewportHeight(6000);
    await press(/Harbourlight Hotel Lujiazui/);
    await press(/¥650/);
    await setViewportHeight(1400);
    await capture('booking-shared-room-checkout', 'share a room');
    await press(/^Book$/);
    await setViewportHeight(1100);
    await capture('booking-shared-room-booked', "You're booked");
  },

  async guest(context) {
    const { page, server, openApp, press, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await press(/^Train$/);
    await chooseRoute(context);
    await press(/^Travellers:/);
    await press('Add a guest');
    await page.getByLabel('Name', { exact: true }).fill('Sun Li');
    await page.getByLabel(/^Mobile/).fill('13900139000');
    await page.getByLabel(/^Legal name/).fill('孙丽');
    await page.getByLabel(/^Document number/).fill('11010519491231002X');
    await capture('booking-guest-form', 'A guest travels under your policy');
    await press('Save');
    await press('Search trains');
    await press('Book G1 Second class');
    await press('Request approval');
    await capture('booking-guest-reason', 'Job interview');
  },

  async companions({ server, openApp, setViewportHeight, capture }) {
    const { traveller, companion, trip } = await createSharedTrip(server);
    await bookFlight(traveller);
    await bookOffer(traveller, await findOffer(traveller, HOTEL_QUERY, 450_00));
    await openApp(companion, `trips/${trip.id}`);
    await setViewportHeight(1900);
    await capture('booking-companions', 'Book the same');
  },

  async arrangers({ server, openApp, press, capture }) {
    const { admin, approver, traveller } = await createCompany(server);
    await addArranger(traveller, approver);
    await addArranger(approver, admin);
    await bookFlight(traveller);
    await openApp(approver);
    await press('Profile');
    await press('Arrangers');
    await capture('booking-arrangers', 'You book for');
    await press(/Zhang Wei/);
    await capture('booking-arranged-employee', 'Their orders');
  },
};
