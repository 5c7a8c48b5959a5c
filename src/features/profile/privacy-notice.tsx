import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

export function PrivacyNotice(): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="primary" icon="lock" message={t('profile.details.privacy')} />;
}
