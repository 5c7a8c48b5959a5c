import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { InboxFilter } from '@/api/schema';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { ApprovalRow } from './approval-row';
import { useApprovals } from './queries';

const FILTERS: InboxFilter[] = ['pending', 'decided'];

export function ApprovalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>('pending');
  const query = useApprovals(filter);
  return (
    <Screen header={<Header title={t('approvals.title')} />}>
      <View className="border-b border-border bg-surface px-4 py-2">
        <SegmentedControl
          options={FILTERS.map((value) => ({ value, label: t(`approvals.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        key={filter}
        query={query}
        renderItem={(approval) => <ApprovalRow approval={approval} />}
        empty={
          <EmptyState
            icon="fact-check"
            title={t(`approvals.empty.${filter}`)}
            message={t(`approvals.empty.${filter}Hint`)}
          />
        }
      />
    </Screen>
  );
}
