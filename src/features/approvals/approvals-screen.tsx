import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { InboxFilter, InboxItem } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Header, HeaderButton } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { usePermissionCheck } from '@/session/profile-context';

import { ApprovalRow } from './approval-row';
import { BatchSheet } from './batch-sheet';
import { DelegationBanners } from './delegation/delegation-banners';
import { useDelegations } from './delegation/queries';
import { useApprovals } from './queries';

const FILTERS: InboxFilter[] = ['pending', 'decided'];
const MAX_BATCH_SIZE = 100;

function BatchBar({ approvals }: { approvals: InboxItem[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [batch, setBatch] = useState<InboxItem[] | null>(null);
  const routineApprovals = approvals.filter((approval) => approval.is_routine).slice(0, MAX_BATCH_SIZE);
  return (
    <>
      {routineApprovals.length > 1 && (
        <BottomBar>
          <Text className="text-center text-muted">
            {t('approvals.batch.summary', { count: routineApprovals.length })}
          </Text>
          <Button
            icon="done-all"
            title={t('approvals.batch.title')}
            isDisabled={!isOnline}
            onPress={() => setBatch(routineApprovals)}
          />
        </BottomBar>
      )}
      {batch && <BatchSheet approvals={batch} onClose={() => setBatch(null)} />}
    </>
  );
}

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>): ReactNode {
  const { t } = useTranslation();
  const canDelegate = usePermissionCheck()('decide_requests');
  const [filter, setFilter] = useState<InboxFilter>('pending');
  const query = useApprovals(filter);
  const delegations = useDelegations(canDelegate).data;
  const hasDelegations = delegations && (delegations.own || delegations.received.length > 0);
  const delegationButton = canDelegate && (
    <HeaderButton
      icon="supervisor-account"
      label={t('approvals.delegation.title')}
      onPress={() => navigation.navigate('Delegation')}
    />
  );
  return (
    <Screen header={<Header title={t('approvals.title')} actions={delegationButton} />}>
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
        header={hasDelegations ? <DelegationBanners delegations={delegations} /> : undefined}
        renderItem={(approval) => <ApprovalRow approval={approval} />}
        empty={
          <EmptyState
            icon="fact-check"
            title={t(`approvals.empty.${filter}`)}
            message={t(`approvals.empty.${filter}Hint`)}
          />
        }
      />
      {filter === 'pending' && <BatchBar approvals={query.data ?? []} />}
    </Screen>
  );
}
