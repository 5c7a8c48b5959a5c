/** The densest booking screens with long names and large amounts. */
import { addDays, getToday } from '@/lib/dates';

import {
  addTravellerDetails,
  bookFlight,
  type Company,
  createAdmin,
  createMember,
  createTrip,
  decideApproval,
  requestOutOfPolicyRoom,
} from '../../factories/common';
import { bookTrain } from '../../factories/travel';
import type { Scene, SceneContext } from '../scene';
import { chooseDate, chooseFromPicker, searchTrains } from '../search-steps';

async function createLongNamedCompany({ server }: SceneContext): Promise<Company> {
  const admin = await createAdmin(server);
  const approver = await createMember(server, admin, {
    name: 'Maximilian Oyelaran-Whitcombe',
    role: 'approver',
  });
  const traveller = await createMember(server, admin, {
    name: 'Alexandra Featherstonehaugh',
    approver_id: approver.id,
  });
  await addTravellerDetails(traveller);
  const passport = {
    type: 'passport',
    legal_name: 'FEATHERSTONEHAUGH/ALEXANDRA',
    number: 'E12345678',
  } as const;
  await traveller.api.patch('/me/traveller-details', { body: { document: passport } });
  const trip = await createTrip(traveller, {
    purpose: 'Annual supplier conference and contract renewal with the regional partners',
    start_date: getToday(),
    budget_fen: 188_000_00,
  });
  await decideApproval(approver, trip);
  return { admin, approver, traveller };
}

async function openEmployeeBooking({ openApp, press }: SceneContext, { admin }: Company): Promise<void> {
  await openApp(admin);
  for (const name of ['Profile', 'Admin console', 'Company orders', 'Book for an employee', 'Alexandra'])
    await press(name);
}

export const scenes: Record<string, Scene> = {
  async flight(context) {
    const { openApp, press, setViewportHeight, capture } = context;
    const { traveller } = await createLongNamedCompany(context);
    await openApp(traveller);
    await press(/^Flight$/);
    await chooseFromPicker(context, 'From', 'Shanghai');
    await chooseFromPicker(context, 'To', 'Los Angeles');
    await press(/^Business$/);
    await capture('long-names-flight-search', 'Cabin');
    await press('Search flights');
    await capture('long-names-flight-results', 'Out of policy');
    await press('Out of policy');
    await setViewportHeight(1400);
    await capture('long-names-flight-checkout', 'Price details');
    await setViewportHeight(844);
    await press('Request approval');
    await capture('long-names-flight-reason', 'Goes to');
  },

  async hotelForEmployee(context) {
    const { press, setViewportHeight, capture } = context;
    await openEmployeeBooking(context, await createLongNamedCompany(context));
    await press(/^Hotel$/);
    await chooseFromPicker(context, 'City', 'Shanghai');
    await chooseDate(context, 'Check-out', addDays(getToday(), 30));
    await press('Search hotels');
    await press('Most stars');
    await capture('long-names-hotel-results', 'Out of policy');
    await press('Show map');
    await capture('long-names-hotel-map', 'Out of policy');
    await press('Out of policy');
    await setViewportHeight(1400);
    await capture('long-names-hotel-detail', 'Rooms and rates');
    await press(/^Book ¥/);
    await capture('long-names-hotel-checkout', 'Price details');
  },

  async trainForEmployee(context) {
    const { server, press, setViewportHeight, capture } = context;
    await openEmployeeBooking(context, await createLongNamedCompany(context));
    await server.control.setGatewayModes({ waitlist_delay_seconds: null });
    await press(/^Train$/);
    await searchTrains(context, 'Beijing', 'Shanghai');
    await capture('long-names-train-results', "Traveller's limit");
    await press('Back');
    await searchTrains(context, 'Jinan', 'Hefei');
    await setViewportHeight(1400);
    await capture('long-names-train-transfers', 'Transfer suggestions');
    await press(/^Waitlist \w+ Second class/);
    await capture('long-names-train-checkout', 'Price details');
    await setViewportHeight(844);
    await press('Join waitlist');
    await capture('long-names-train-waitlisted', 'is on the waitlist');
  },

  async homeAndOrders(context) {
    const { openApp, press, setViewportHeight, capture } = context;
    const { traveller } = await createLongNamedCompany(context);
    await bookTrain(traveller);
    await bookFlight(traveller);
    await requestOutOfPolicyRoom(traveller);
    await openApp(traveller);
    await capture('long-names-home', 'Upcoming trips');
    await press(/^\W*Orders$/);
    await capture('long-names-orders', 'Awaiting approval');
    await press('Amberwing');
    await setViewportHeight(1400);
    await capture('long-names-order-detail', 'Net cost to company');
  },

  async rideAndMeal(context) {
    const { openApp, press, capture } = context;
    await openApp((await createLongNamedCompany(context)).traveller);
    await press(/^Car$/);
    await chooseFromPicker(context, 'Pickup', 'Shanghai Hongqiao Railway Station');
    await chooseFromPicker(context, 'Drop-off', 'Shanghai Pudong Airport');
    await capture('long-names-ride-quotes', 'Lowest price');
    await press('Back');
    await press(/^Meal$/);
    await chooseFromPicker(context, 'Near', 'Lujiazui');
    await press('Later');
    await capture('long-names-meal-results', 'Company pays');
  },
};
