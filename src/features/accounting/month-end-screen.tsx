import { type ReactNode, useState } from 'react';

import { api } from '@/api/client';
import type { MonthEnd } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { ShareButton } from '@/components/share-button';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { Checklist } from './checklist';
import { useMonthEnd } from './queries';
import { VoucherSection } from './voucher-section';

function ArchiveSection({ monthEnd }: { monthEnd: MonthEnd }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const { month, receipt_count: receiptCount } = monthEnd;
  return (
    <Section title={t('accounting.archive.title')}>
      <Card>
        <Text className="text-caption text-muted">{t('accounting.archive.note')}</Text>
        <DetailRow label={t('accounting.archive.fileCount')} value={formatNumber(receiptCount)} />
        <DetailRow label={t('accounting.archive.tax')} value={formatMoney(monthEnd.claim_tax_fen)} />
        {receiptCount > 0 && (
          <ShareButton
            size="small"
            icon="folder-zip"
            title={t('accounting.archive.download')}
            downloadFile={() => api.download('/admin/month-end/{month}/archive', { path: { month } })}
          />
        )}
      </Card>
    </Section>
  );
}

export function MonthEndScreen(): ReactNode {
  const { t, localize } = useTranslation();
  const [month, setMonth] = useState<string | null>(null);
  const query = useMonthEnd(month);
  const { title, previous_month: previousMonth, next_month: nextMonth } = query.data ?? {};
  const monthButtons = (
    <>
      {previousMonth && (
        <HeaderButton
          icon="chevron-left"
          label={t('accounting.previousMonth')}
          onPress={() => setMonth(previousMonth)}
        />
      )}
      {nextMonth && (
        <HeaderButton
          icon="chevron-right"
          label={t('accounting.nextMonth')}
          onPress={() => setMonth(nextMonth)}
        />
      )}
    </>
  );
  return (
    <Screen
      header={
        <Header
          title={t('admin.monthEnd.title')}
          subtitle={title && localize(title)}
          actions={monthButtons}
        />
      }
    >
      <QueryContent query={query}>
        {(monthEnd) => (
          <ScrollContent key={monthEnd.month} onRefresh={query.refetch}>
            <Checklist monthEnd={monthEnd} />
            <VoucherSection monthEnd={monthEnd} />
            <ArchiveSection monthEnd={monthEnd} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
