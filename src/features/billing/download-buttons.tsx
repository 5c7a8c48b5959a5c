import type { ReactNode } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import { ShareButton } from '@/components/share-button';
import { useTranslation } from '@/locales/use-translation';

interface DownloadButtonsProps {
  month: string;
  /** Limits the files to one entity's lines. */
  legalEntityId?: string;
}

export function DownloadButtons({ month, legalEntityId }: DownloadButtonsProps): ReactNode {
  const { t } = useTranslation();
  const parameters = { path: { month }, query: { legal_entity_id: legalEntityId } };
  return (
    <View className="flex-row flex-wrap items-end gap-3">
      <ShareButton
        size="small"
        className="grow basis-36"
        icon="picture-as-pdf"
        title={t(legalEntityId ? 'billing.entities.pdf' : 'billing.invoice.pdf')}
        downloadFile={() => api.download('/bills/{month}/invoice', parameters)}
      />
      <ShareButton
        size="small"
        className="grow basis-36"
        title={t('billing.invoice.csv')}
        downloadFile={() => api.download('/bills/{month}/csv', parameters)}
      />
      <ShareButton
        size="small"
        className="grow basis-36"
        title={t('billing.invoice.xlsx')}
        downloadFile={() => api.download('/bills/{month}/xlsx', parameters)}
      />
    </View>
  );
}
