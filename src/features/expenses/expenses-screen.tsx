import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ClaimStatus } from '@/api/schema';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header, HeaderButton } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { ClaimRow } from './claim-row';
import { useClaims } from './queries';

const STATUSES: ClaimStatus[] = ['draft', 'submitted', 'approved', 'paid', 'rejected'];

export function ExpensesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<ClaimStatus | null>(null);
  const query = useClaims(status);
  const openForm = (): void => navigation.navigate('ClaimForm');

  const empty = status ? (
    <EmptyState
      icon="filter-list"
      title={t('expenses.noMatches')}
      action={{ title: t('expenses.showAll'), variant: 'outline', onPress: () => setStatus(null) }}
    />
  ) : (
    <EmptyState
      icon="receipt-long"
      title={t('expenses.empty')}
      message={t('expenses.emptyHint')}
      action={{ title: t('expenses.newClaim'), icon: 'add', onPress: openForm }}
    />
  );
  const newClaimButton = <HeaderButton icon="add" label={t('expenses.newClaim')} onPress={openForm} />;
  return (
    <Screen
      header={<Header isTab title={t('common.tabs.Expenses')} actions={newClaimButton} />}
      cachedAt={query.dataUpdatedAt}
    >
      <ChipBar>
        {[null, ...STATUSES].map((option) => (
          <Chip
            key={option}
            label={option ? t(`expenses.statuses.${option}`) : t('common.all')}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipBar>
      <PagedList
        key={status}
        query={query}
        renderItem={(claim) => <ClaimRow claim={claim} />}
        empty={empty}
      />
    </Screen>
  );
}
