import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { BookingCheckout, Checkout } from '@/api/schema';
import { Banner } from '@/components/banner';
import { BlockerBanner, isSharedBlocker } from '@/features/offers/blocker-banner';
import { listDistinct } from '@/lib/lists';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { getCheckoutTripPrefill, hasWaitlistItem } from './checkout-terms';

function ConflictBanner({ order }: { order: Checkout }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const { overlap_message: message, overlap_order_id: orderId } = order;
  if (!message) return null;
  const action = orderId && {
    title: t('checkout.conflict.viewOrder'),
    onPress: () => navigation.navigate('OrderDetail', { orderId }),
  };
  return (
    <Banner
      tone="error"
      title={t(isOwnOrder ? 'checkout.conflict.title' : 'checkout.conflict.titleFor', {
        name: order.traveller.name,
      })}
      message={localize(message)}
      action={action || undefined}
    />
  );
}

/** Heads the checkout: what prevents the booking, and what makes it other than a plain one. */
export function CheckoutNotices({ checkout }: { checkout: BookingCheckout }): ReactNode {
  const { t } = useTranslation();
  const { orders } = checkout;
  const blockedOrders = listDistinct(orders, ({ blocker, traveller }) =>
    blocker && !isSharedBlocker(blocker) ? `${blocker} ${traveller.id}` : blocker,
  );
  const conflictingOrders = listDistinct(
    orders,
    (order) => `${order.overlap_message?.en} ${order.traveller.id}`,
  );
  return (
    <>
      {blockedOrders.map(({ blocker, traveller }, index) => (
        <BlockerBanner
          key={index}
          blocker={blocker}
          traveller={traveller}
          tripPrefill={getCheckoutTripPrefill(checkout)}
        />
      ))}
      {conflictingOrders.map((order, index) => (
        <ConflictBanner key={index} order={order} />
      ))}
      {hasWaitlistItem(checkout) && (
        <Banner
          tone="primary"
          icon="pending-actions"
          title={t('checkout.train.waitlistTitle')}
          message={t('checkout.train.waitlist')}
        />
      )}
    </>
  );
}
