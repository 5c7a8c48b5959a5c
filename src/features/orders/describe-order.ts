import type { OrderStatus, OrderView } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { TranslationKey, Translator } from '@/locales/use-translation';
import type { Traveller } from '@/navigation/routes';
import type { Tone } from '@/theme/tones';

import { ORDER_STATUS_TONES } from './order-status';

export interface StatusDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces the titles that address the traveller, for a user who views another employee's order. */
const EMPLOYEE_TITLE_KEYS: Partial<Record<OrderStatus, TranslationKey>> = {
  confirmed: 'companyOrders.booking.booked',
  ticketed: 'companyOrders.booking.booked',
  waitlisted: 'companyOrders.booking.waitlisted',
};

/** The order's guest, or else its employee. */
export function getPassenger({ traveller, guest_id, guest_name }: OrderView): Traveller {
  return guest_id && guest_name ? { id: guest_id, name: guest_name, is_guest: true } : traveller;
}

function describeStatusText({ t }: Translator, order: OrderView): Omit<StatusDescription, 'tone'> {
  switch (order.status) {
    case 'confirmed':
    case 'ticketed':
      return {
        icon: 'check',
        title: t('checkout.confirmation.booked.title'),
        message: t('checkout.confirmation.booked.message'),
      };
    case 'pending_approval':
      return {
        icon: 'hourglass-top',
        title: t('checkout.confirmation.pending.title'),
        message: t('checkout.confirmation.pending.message'),
      };
    case 'waitlisted':
      return {
        icon: 'pending-actions',
        title: t('checkout.confirmation.waitlisted.title'),
        message: t('checkout.confirmation.waitlisted.message'),
      };
    case 'processing':
      return {
        icon: 'sync',
        title: t('orders.notices.processingTitle'),
        message: t('orders.notices.processing'),
      };
    case 'changed':
      return {
        icon: 'swap-horiz',
        title: t('orders.notices.changedTitle'),
        message: t(order.type === 'train' ? 'orders.notices.trainChanged' : 'orders.notices.changed'),
      };
    case 'refunded':
      return {
        icon: 'undo',
        title: t('orders.notices.refundedTitle'),
        message: t('orders.notices.refunded'),
      };
    case 'cancelled':
      return {
        icon: 'block',
        title: t('orders.cancelledTitle'),
        message: order.cancellation_reason
          ? t(`orders.cancellationReasons.${order.cancellation_reason}`)
          : '',
      };
    case 'repriced':
      return {
        icon: 'update',
        title: t('checkout.requote.changedTitle'),
        message: t('checkout.requote.notBooked'),
      };
    case 'failed': {
      const reason = t(`orders.failureReasons.${order.failure_reason ?? 'declined'}`);
      return {
        icon: 'priority-high',
        title: t('orders.notices.failedTitle'),
        message: t('orders.notices.notCharged', { reason }),
      };
    }
  }
}

/** Undefined if the text that all travel types share applies. */
function describeRideText({ t }: Translator, order: OrderView): Omit<StatusDescription, 'tone'> | undefined {
  if (order.type !== 'car') return undefined;
  if (order.status === 'waitlisted') {
    return {
      icon: 'local-taxi',
      title: t('orders.ride.states.matching'),
      message: t('orders.ride.matchingHint'),
    };
  }
  if (order.cancellation_reason === 'no_driver') {
    return {
      icon: 'person-off',
      title: t('orders.ride.states.no_driver'),
      message: t('orders.cancellationReasons.no_driver'),
    };
  }
  if (order.cancellation_reason === 'waitlist_cancelled') {
    return {
      icon: 'block',
      title: t('orders.ride.states.cancelled'),
      message: t('orders.ride.cancelledFree'),
    };
  }
  return undefined;
}

/** What the status of `order` means. `isOwnOrder` is false if its traveller is not the user. */
export function describeOrderStatus(
  translator: Translator,
  order: OrderView,
  isOwnOrder: boolean,
): StatusDescription {
  const tone = ORDER_STATUS_TONES[order.status];
  const rideText = describeRideText(translator, order);
  if (rideText) return { tone, ...rideText };
  const text = describeStatusText(translator, order);
  const titleKey = isOwnOrder ? undefined : EMPLOYEE_TITLE_KEYS[order.status];
  return {
    tone,
    ...text,
    title: titleKey ? translator.t(titleKey, { name: order.traveller.name }) : text.title,
  };
}

/** A transfer whose `failedLeg` was not booked, while its other leg is active. */
export function describeBrokenConnection(
  { t, localize }: Translator,
  failedLeg: OrderView,
): StatusDescription {
  const { details } = failedLeg.offer;
  const message =
    details.type === 'train'
      ? t('orders.connection.broken', {
          train: details.train_number,
          origin: localize(details.departure.city.name),
          destination: localize(details.arrival.city.name),
        })
      : '';
  return { tone: 'warning', icon: 'link-off', title: t('orders.connection.brokenTitle'), message };
}

/** The locale group for cancelling a `waitlisted` order. */
export function getWaitlistTextGroup({ type }: OrderView): `orders.waitlist.${'train' | 'car'}` {
  return type === 'car' ? 'orders.waitlist.car' : 'orders.waitlist.train';
}

/** Users "refund" a ticket or a room, and "cancel" a ride or a meal. The request is the same. */
export function getRefundTexts(
  { t }: Translator,
  { type }: OrderView,
): Record<'action' | 'title' | 'keep' | 'done' | 'fee' | 'confirm', string> {
  const isCancellation = type === 'car' || type === 'meal';
  const group = isCancellation ? 'orders.cancellation' : 'orders.refund';
  const typeGroup = isCancellation ? (`orders.cancellation.${type}` as const) : 'orders.refund';
  return {
    action: t(`${typeGroup}.action`),
    title: t(`${typeGroup}.title`),
    keep: t(`${typeGroup}.keep`),
    done: t(`${typeGroup}.done`),
    fee: t(`${group}.fee`),
    confirm: t(`${group}.confirm`),
  };
}
