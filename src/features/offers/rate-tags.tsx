import type { ReactNode } from 'react';

import type { SupplierOffer } from '@/api/schema';
import { Pill } from '@/components/pill';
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
