import type { ReactNode } from 'react';

import type { OrderStatus } from '@/api/schema';
import { Pill } from '@/components/pill';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import type { ListedOrder } from './listed-order';
import { getRideStep } from './ride-state';

export const BOOKED_STATUSES: OrderStatus[] = ['confirmed', 'ticketed', 'changed'];
/** Neither booked nor ended. */
export const OPEN_STATUSES: OrderStatus[] = ['pending_approval', 'processing', 'waitlisted'];
export const ACTIVE_STATUSES: OrderStatus[] = [...BOOKED_STATUSES, ...OPEN_STATUSES];

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_approval: 'warning',
  processing: 'primary',
  waitlisted: 'accent',
  confirmed: 'success',
  ticketed: 'success',
  changed: 'success',
  refunded: 'muted',
  cancelled: 'muted',
  failed: 'error',
  repriced: 'muted',
};

/** The locale group for changing `order`. Chinese has one verb for a ticket and another for a stay. */
export function getChangeTextGroup({ type }: ListedOrder): `orders.change.${'ticket' | 'hotel'}` {
  return type === 'hotel' ? 'orders.change.hotel' : 'orders.change.ticket';
}

/** A ride is labelled by its progress. Without a driver its status is `waitlisted`, which users never see. */
export function getStatusLabel(order: ListedOrder): TranslationKey {
  const rideStep = getRideStep(order);
  if (rideStep) return `orders.ride.states.${rideStep}`;
  return order.status === 'changed'
    ? `${getChangeTextGroup(order)}.status`
    : `travel.statuses.${order.status}`;
}

export function OrderStatusPill({ order }: { order: ListedOrder }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={ORDER_STATUS_TONES[order.status]} label={t(getStatusLabel(order))} />;
}
