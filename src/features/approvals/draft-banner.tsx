import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

/** Heads a trip or a claim that has not been submitted. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="primary"
      icon="edit-note"
      title={t('approvals.request.draft')}
      message={t('approvals.request.draftHint')}
    />
  );
}
