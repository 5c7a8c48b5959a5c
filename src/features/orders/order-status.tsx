import type { ReactNode } from 'react';

import type { OrderStatus } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

export const BOOKED_STATUSES: OrderStatus[] = ['confirmed', 'ticketed', 'changed'];

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  pending_approval: 'warning',
  processing: 'primary',
  confirmed: 'success',
  ticketed: 'success',
  changed: 'success',
  refunded: 'muted',
  cancelled: 'muted',
  failed: 'error',
};

export function OrderStatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={ORDER_STATUS_TONES[status]} label={t(`travel.statuses.${status}`)} />;
}
