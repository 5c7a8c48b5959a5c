/** Creates train, ride and meal orders through the API, for acceptance tests and screenshots. */
import type { OrderDetail, OrderForm, OrderView, TransferView } from '@/api/schema';

import type { DevServer } from '../dev-server';
import {
  bookOffer,
  bookOnFreeDate,
  createIdempotencyHeader,
  findOffer,
  FLIGHT_QUERY,
  type Member,
  TRAVEL_DATE,
} from './common';

export const TRAIN_QUERY = { ...FLIGHT_QUERY, type: 'train' } as const;
/** These cities have no direct train. */
export const TRANSFER_QUERY = {
  ...TRAIN_QUERY,
  origin_city_id: 'yangzhou',
  destination_city_id: 'luoyang',
} as const;
export const RIDE_QUERY = { type: 'car', place_id: 'SHA', drop_off_place_id: 'shanghai-lujiazui' } as const;
export const MEAL_QUERY = {
  type: 'meal',
  place_id: 'shanghai-lujiazui',
  dining_date: TRAVEL_DATE,
  dining_time: '18:30',
} as const;

/** The fake gateway's timings, counted from the booking. */
export const WAITLIST_DELAY_SECONDS = 30;
export const RIDE_MATCHING_SECONDS = 10;

/** G1, second class, by default. */
export function bookTrain(member: Member, priceFen = 553_00): Promise<OrderDetail> {
  return bookOnFreeDate(member, TRAIN_QUERY, priceFen);
}

/** G7, second class. */
export function joinWaitlist(member: Member): Promise<OrderDetail> {
  return bookTrain(member, 626_00);
}

export async function requestRide(member: Member, fields?: Partial<OrderForm>): Promise<OrderDetail> {
  return bookOffer(member, await findOffer(member, RIDE_QUERY, 68_00), fields);
}

export async function bookMeal(
  member: Member,
  priceFen = 68_00,
  fields?: Partial<OrderForm>,
): Promise<OrderDetail> {
  return bookOffer(member, await findOffer(member, MEAL_QUERY, priceFen), fields);
}

export async function findTransfer({ api }: Member): Promise<TransferView> {
  const [transfer] = (await api.get('/offers', { query: TRANSFER_QUERY })).transfers;
  if (!transfer) throw new Error(`No transfer exists on departure_date=${TRANSFER_QUERY.departure_date}`);
  return transfer;
}

/** Returns the first leg. */
export async function bookTransfer(member: Member, policyReason = ''): Promise<OrderDetail> {
  const items = (await findTransfer(member)).legs.map(({ id, offer }, index) => ({
    offer_id: id,
    price_fen: offer.price_fen,
    is_connection: index > 0,
  }));
  const body = { items, policy_reason: policyReason };
  const { id } = await member.api.post('/bookings', { header: createIdempotencyHeader(), body });
  return member.api.get('/orders/{order_id}', { path: { order_id: id } });
}

/** Newest first. */
export async function listOrders({ api }: Member): Promise<OrderView[]> {
  return (await api.get('/orders')).items;
}

/** Advances the clock, then lets the server read its bookings from the supplier. */
export async function advanceBookings({ control }: DevServer, seconds: number): Promise<void> {
  await control.advanceClock(seconds);
  await control.runJobs();
}
