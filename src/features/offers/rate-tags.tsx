import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SupplierOffer } from '@/api/schema';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

export function RateTags({ offer }: { offer: SupplierOffer }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Pill
        tone={offer.rate_type === 'public' ? 'muted' : 'primary'}
        label={t(`travel.rateTypes.${offer.rate_type}`)}
      />
      {offer.is_direct_store && <Pill tone="primary" label={t('travel.directStore')} />}
    </>
  );
}

/** `rating` is the guests' mean score, out of 5. */
export function RatingBadge({ rating }: { rating: number }): ReactNode {
  const { t } = useTranslation();
  const text = rating.toFixed(1);
  return (
    <View className="rounded-md bg-primary px-1.5 py-px">
      <Text
        isTabular
        aria-label={t('offers.rating', { rating: text })}
        className="font-bold text-caption text-on-primary"
      >
        {text}
      </Text>
    </View>
  );
}
