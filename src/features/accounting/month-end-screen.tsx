import { type ReactNode, useState } from 'react';

import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';

import { ArchiveSection } from './archive-section';
import { Checklist } from './checklist';
import { useMonthEnd } from './queries';
import { VoucherSection } from './voucher-section';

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
