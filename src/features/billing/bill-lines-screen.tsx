import type { ReactNode } from 'react';

import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { BillLineCard } from './bill-line-card';
import { useBillLines } from './queries';

export function BillLinesScreen({ route }: ScreenProps<'BillLines'>): ReactNode {
  const { t, localize, formatPattern } = useTranslation();
  const { month, filter, filterName } = route.params;
  const title = filterName ? localize(filterName) : t('billing.bill.lines');
  return (
    <Screen header={<Header title={title} subtitle={formatPattern(month, t('reports.formats.month'))} />}>
      <PagedList
        query={useBillLines(month, filter)}
        empty={
          <EmptyState
            icon="receipt-long"
            title={t('billing.bill.noLinesTitle')}
            message={t('billing.bill.noLinesMessage')}
          />
        }
        renderItem={(line) => <BillLineCard line={line} />}
      />
    </Screen>
  );
}
