import type { ReactNode } from 'react';

import { getApiUrl, getRequestHeaders } from '@/api/client';
import type { MonthEnd } from '@/api/schema';
import { useExclusiveMutation } from '@/api/use-exclusive-mutation';
import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FactRow } from '@/components/detail-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useDevice } from '@/device/device';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

function DownloadButton({ month }: { month: string }): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const device = useDevice();
  const isOnline = useIsOnline();
  const shareArchive = useExclusiveMutation({
    mutationFn: () =>
      device.shareRemoteFile({
        name: t('accounting.archive.fileName', { company: company.name, month }),
        mimeType: 'application/zip',
        url: getApiUrl(`/admin/month-end/${month}/archive`),
        headers: getRequestHeaders(),
      }),
  });
  return (
    <>
      {shareArchive.isError && <Banner tone="error" message={t('accounting.archive.failed')} />}
      <Button
        variant="outline"
        size="small"
        icon="folder-zip"
        title={t('accounting.archive.download')}
        isLoading={shareArchive.isPending}
        isDisabled={!isOnline}
        onPress={shareArchive.mutate}
      />
    </>
  );
}

export function ArchiveSection({ monthEnd }: { monthEnd: MonthEnd }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { month, receipt_count: receiptCount } = monthEnd;
  return (
    <Section title={t('accounting.archive.title')}>
      <Card>
        <FactRow
          facts={[
            { label: t('accounting.archive.fileCount'), value: formatNumber(receiptCount) },
            { label: t('accounting.archive.tax'), value: formatMoney(monthEnd.claim_tax_fen) },
          ]}
        />
        <Text className="text-caption text-muted">{t('accounting.archive.note')}</Text>
        {receiptCount > 0 && <DownloadButton month={month} />}
      </Card>
    </Section>
  );
}
