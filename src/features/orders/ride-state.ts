import type { OrderView, RideState } from '@/api/schema';

/** The states of a ride that goes ahead, in order. */
export const RIDE_STEPS = [
  'matching',
  'driver_en_route',
  'driver_arrived',
  'in_progress',
  'completed',
] as const satisfies RideState[];

export type RideStep = (typeof RIDE_STEPS)[number];

/** Undefined unless `order` is a ride that is being matched or has a driver. */
export function getRideStep({ type, status, booking }: OrderView): RideStep | undefined {
  if (type !== 'car') return undefined;
  if (status === 'waitlisted') return 'matching';
  return status === 'confirmed' ? RIDE_STEPS.find((step) => step === booking?.ride_status?.state) : undefined;
}

export function isRideActive(order: OrderView): boolean {
  const step = getRideStep(order);
  return step !== undefined && step !== 'completed';
}
