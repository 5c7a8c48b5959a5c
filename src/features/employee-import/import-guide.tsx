import type { ReactNode } from 'react';

import { api } from '@/api/client';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ScrollContent } from '@/components/scroll-content';
import { ShareButton } from '@/components/share-button';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

export function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollContent className="pt-0">
      <EmptyState
        icon="table-chart"
        title={t('employees.import.introTitle')}
        message={t('employees.import.introMessage')}
      />
      <Card title={t('employees.import.columns')} className="-mt-4">
        <DetailRow label={t('employees.import.required')} value={t('employees.import.requiredColumns')} />
        <DetailRow label={t('employees.import.optional')} value={t('employees.import.optionalColumns')} />
        <Text className="text-caption text-muted">{t('employees.import.rules')}</Text>
        <Divider className="-mx-4" />
        <ShareButton
          size="small"
          icon="description"
          title={t('employees.import.template')}
          downloadFile={() => api.download('/admin/employee-import/template', {})}
        />
        <ShareButton
          size="small"
          title={t('employees.import.export')}
          downloadFile={() => api.download('/admin/employee-export', {})}
        />
      </Card>
    </ScrollContent>
  );
}
