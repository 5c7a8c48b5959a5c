import dayjs from 'dayjs';

import type { Booking, OrderView } from '@/api/schema';
import type { LabelledValue } from '@/components/detail-row';
import { getStartTime } from '@/features/offers/describe-details';
import type { Translator } from '@/locales/use-translation';

import { getFlightStatus } from '../delay-notice';
import { BOOKED_STATUSES } from '../order-status';
import { getRideStep } from '../ride-state';

const MINUTES_PER_DAY = 24 * 60;

/** Undefined unless `order` is booked and has not started at `nowMs`. */
export function describeCountdown(
  { t, formatDuration }: Translator,
  order: OrderView,
  nowMs: number,
): string | undefined {
  const rideStep = getRideStep(order);
  if (rideStep && rideStep !== 'scheduled' && rideStep !== 'driver_en_route') return undefined;
  const startTime =
    getFlightStatus(order)?.estimated_departure_time ??
    order.booking?.ride_status?.estimated_pickup_time ??
    getStartTime(order.offer.details);
  const minutes = Math.ceil(dayjs(startTime).diff(nowMs, 'minute', true));
  if (minutes <= 0 || !BOOKED_STATUSES.includes(order.status)) return undefined;
  if (minutes < MINUTES_PER_DAY) return t('orders.ticket.startsIn', { duration: formatDuration(minutes) });
  const dayCount = dayjs(startTime).startOf('day').diff(dayjs(nowMs).startOf('day'), 'day');
  return t('orders.ticket.startsInDays', { count: dayCount });
}

/** A train's seat or a meal's voucher. */
export function listCredentials({ t }: Translator, { seat, voucher_code }: Booking): LabelledValue[] {
  if (voucher_code) return [{ label: t('orders.meal.voucher'), value: voucher_code }];
  if (!seat) return [];
  return [
    { label: t('orders.train.carriage'), value: seat.carriage },
    { label: t('orders.train.seat'), value: seat.number },
  ];
}

/** What the traveller needs at the gate or the desk. Empty unless `order` is booked. */
export function listTicketFields(translator: Translator, order: OrderView): LabelledValue[] {
  const { t } = translator;
  const { booking, offer } = order;
  if (!booking || !BOOKED_STATUSES.includes(order.status)) return [];
  const fields = listCredentials(translator, booking);
  if (offer.details.type === 'flight') {
    const { terminal } = offer.details.departure;
    if (terminal) fields.push({ label: t('orders.ticket.terminal'), value: terminal });
    fields.push({ label: t('orders.flightStatus.gate'), value: booking.flight_status?.gate ?? '–' });
  }
  if (booking.voucher_code) return fields;
  return [...fields, { label: t('orders.detail.confirmationNumber'), value: booking.confirmation_number }];
}
