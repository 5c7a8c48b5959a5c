import type { OrderView } from '@/api/schema';
import type { IconName } from '@/components/icon';
import type { Translator } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { ORDER_STATUS_TONES } from './order-status';

export interface StatusDescription {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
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
        message: t('orders.notices.changed'),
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

/** What the status of `order` means for the traveller. */
export function describeOrderStatus(translator: Translator, order: OrderView): StatusDescription {
  return { tone: ORDER_STATUS_TONES[order.status], ...describeStatusText(translator, order) };
}
