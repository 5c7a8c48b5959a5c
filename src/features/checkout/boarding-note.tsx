import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

export function BoardingNote(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="primary" icon="badge" message={t('checkout.train.boarding')} />;
}
