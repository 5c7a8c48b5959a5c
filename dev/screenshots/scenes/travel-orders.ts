import { addDays } from '@/lib/dates';

import {
  addTravellerDetails,
  bookOffer,
  createCompany,
  createTrip,
  decideApproval,
  findOffer,
  HOTEL_QUERY,
  TRAVEL_DATE,
  updatePolicy,
} from '../../factories/common';
import {
  advanceBookings,
  bookMeal,
  bookTrain,
  bookTransfer,
  RIDE_MATCHING_SECONDS,
  WAITLIST_DELAY_SECONDS,
} from '../../factories/travel';
import type { Scene } from '../scene';
import { chooseFromPicker, searchTrains } from '../search-steps';

export const scenes: Record<string, Scene> = {
  async waitlist(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    await server.control.setGatewayModes({ waitlist_delay_seconds: null });
    await openApp((await createCompany(server)).traveller);
    await press(/^Train/);
    await searchTrains(context, 'Beijing', 'Shanghai');
    // The list renders only the rows near the viewport.
    await setViewportHeight(6000);
    await press('Waitlist G7 Second class');
    await setViewportHeight(1500);
    await capture('train-checkout', 'Charged if ticketed');
    await setViewportHeight(844);
    await press('Join waitlist');
    await capture('train-waitlisted', "You're on the waitlist");
    await press('View order');
    await press('Cancel waitlist');
    await capture('train-waitlist-cancel', 'Leave the waitlist?');
    await server.control.setGatewayModes({});
    await server.control.advanceClock(WAITLIST_DELAY_SECONDS);
    await press('Leave the waitlist');
    await capture('train-waitlist-confirmed', 'The ticket was issued first');
  },

  async transfer(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    const { admin, approver, traveller } = await createCompany(server);
    await updatePolicy(admin, { train_max_seat: 'business' });
    await openApp(traveller);
    await press(/^Train/);
    await searchTrains(context, 'Yangzhou', 'Luoyang');
    await press(/^Book both/);
    await setViewportHeight(1200);
    await capture('transfer-checkout', 'Price details');
    await server.control.setGatewayModes({ sold_out_arrival_city_id: 'luoyang' });
    await press(/^Book$/);
    await capture('transfer-broken', 'Only partly booked');
    await press('View order');
    await capture('transfer-order', 'Connecting train');
    await server.control.setGatewayModes({});
    await updatePolicy(admin, { train_max_seat: 'hard_seat' });
    await addTravellerDetails(approver);
    const order = await bookTransfer(approver, 'There is no direct train.');
    await openApp(admin, `approvals/${order.approval?.id}`);
    await capture('transfer-approval', '2 orders, one decision');
  },

  async ride(context) {
    const { page, server, openApp, press, setViewportHeight, capture } = context;
    await server.control.setGatewayModes({ has_no_driver: true });
    await openApp((await createCompany(server)).traveller);
    await press(/^Car/);
    await chooseFromPicker(context, 'Pickup', 'Shanghai Hongqiao Airport');
    await chooseFromPicker(context, 'Drop-off', 'Lujiazui');
    await press('Request ¥68');
    await setViewportHeight(1100);
    await capture('ride-checkout', 'Price details');
    await setViewportHeight(844);
    await press('Request ride');
    await capture('ride-matching', 'Nothing is charged until a driver accepts.');
    await server.control.setGatewayModes({ final_fare_change_fen: 12_00 });
    await advanceBookings(server, RIDE_MATCHING_SECONDS);
    await page.getByRole('heading', { name: 'Driver on the way' }).waitFor();
    await page.context().setOffline(true);
    await capture('ride-offline', 'Last known status');
    await page.context().setOffline(false);
    await advanceBookings(server, 45 * 60);
    await capture('ride-completed', 'Final fare ¥80');
    await server.control.setGatewayModes({});
  },

  async meal(context) {
    const { server, openApp, press, setViewportHeight, capture } = context;
    await openApp((await createCompany(server)).traveller);
    await press(/^Meal/);
    await chooseFromPicker(context, 'Near', 'Lujiazui');
    await setViewportHeight(3000);
    await press(/^Book Copper Cloud Hotpot/);
    await press('Continue');
    await setViewportHeight(1000);
    await capture('meal-checkout', 'Diner pays at the table');
    await press(/^Book$/);
    await press('View order');
    await capture('meal-order', 'Net cost to company');
    await press('Cancel booking');
    await capture('meal-cancel', 'Cancellation fee');
  },

  async itinerary(context) {
    const { server, openApp, setViewportHeight, capture } = context;
    const { approver, traveller } = await createCompany(server);
    const trip = await createTrip(traveller);
    await decideApproval(approver, trip);
    await bookTrain(traveller);
    await bookMeal(traveller);
    const hotelQuery = { ...HOTEL_QUERY, check_out_date: addDays(TRAVEL_DATE, 2) };
    await bookOffer(traveller, await findOffer(traveller, hotelQuery, 900_00));
    await openApp(traveller, `trips/${trip.id}`);
    await setViewportHeight(1700);
    await capture('trip-itinerary', 'Staying another night');
  },
};
