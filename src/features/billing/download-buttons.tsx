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
  const formats = [
    {
      title: 'PDF',
      label: legalEntityId ? 'billing.entities.pdf' : 'billing.invoice.pdf',
      path: '/bills/{month}/invoice',
    },
    { title: 'Excel', label: 'billing.invoice.xlsx', path: '/bills/{month}/xlsx' },
    { title: 'CSV', label: 'billing.invoice.csv', path: '/bills/{month}/csv' },
  ] as const;
  return (
    <View className="flex-row flex-wrap items-end gap-2">
      {formats.map(({ title, label, path }) => (
        <ShareButton
          key={title}
          size="small"
          className="shrink grow"
          title={title}
          accessibilityLabel={t(label)}
          downloadFile={() => api.download(path, parameters)}
        />
      ))}
    </View>
  );
}
