import type { OrderView, RideState } from '@/api/schema';

import { isWholeOrder, type ListedOrder } from './listed-order';

/** The states of a ride that goes ahead, in order. */
export const RIDE_STEPS = [
  'matching',
  'driver_en_route',
  'driver_arrived',
  'in_progress',
  'completed',
] as const satisfies RideState[];

export type RideStep = (typeof RIDE_STEPS)[number] | 'scheduled';

/** Undefined unless `order` is a ride that is scheduled, is being matched or has a driver. */
export function getRideStep(order: ListedOrder): RideStep | undefined {
  const { type, status } = order;
  if (type !== 'car') return undefined;
  if (status === 'waitlisted') return 'matching';
  if (status !== 'confirmed') return undefined;
  const state = isWholeOrder(order) ? order.booking?.ride_status?.state : order.ride_state;
  return state === 'scheduled' ? state : RIDE_STEPS.find((step) => step === state);
}

export function isRideActive(order: OrderView): boolean {
  const step = getRideStep(order);
  return step !== undefined && step !== 'scheduled' && step !== 'completed';
}
