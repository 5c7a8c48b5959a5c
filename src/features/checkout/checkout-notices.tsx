import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { BlockerBanner } from '@/features/offers/blocker-banner';
import { useTranslation } from '@/locales/use-translation';

import { type AnyCheckout, getCheckoutTripPrefill, isWaitlistOffer } from './checkout-terms';

/** Heads the checkout: what prevents the order, and what makes it other than a plain booking. */
export function CheckoutNotices({ checkout }: { checkout: AnyCheckout }): ReactNode {
  const { t, localize } = useTranslation();
  return (
    <>
      <BlockerBanner blocker={checkout.blocker} tripPrefill={getCheckoutTripPrefill(checkout)} />
      {checkout.overlap_message && (
        <Banner
          tone="error"
          title={t('checkout.train.overlapTitle')}
          message={localize(checkout.overlap_message)}
        />
      )}
      {isWaitlistOffer(checkout) && (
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
