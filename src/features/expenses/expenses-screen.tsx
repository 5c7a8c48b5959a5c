import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { ClaimStatus, ClaimSummary } from '@/api/schema';
import { Card } from '@/components/card';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header, HeaderButton } from '@/components/header';
import { IconSquare } from '@/components/icon';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { ClaimStatusPill } from './claim-status-pill';
import { getOwedLabelKey } from './claim-totals';
import { InboxShortcut } from './inbox/inbox-shortcut';
import { useClaims } from './queries';

function ClaimRow({ claim }: { claim: ClaimSummary }): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  const caption =
    claim.company_paid_fen === 0
      ? claim.reference
      : `${t('common.paidByCompany')} ${formatMoney(claim.company_paid_fen)}`;
  return (
    <Card onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}>
      <View className="flex-row items-center gap-3">
        <IconSquare name="receipt-long" />
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-bold text-row">
            {localize(claim.title)}
          </Text>
          <Text className="text-caption text-muted">{`${formatInstant(claim.submitted_at ?? claim.created_at)} · ${caption}`}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <ClaimStatusPill claim={claim} />
        <View className="ml-auto shrink flex-row flex-wrap items-baseline justify-end gap-x-1.5">
          <Text className="text-caption text-muted">{t(getOwedLabelKey(claim.status, true))}</Text>
          <Text isTabular className="font-bold text-header text-primary">
            {formatMoney(claim.reimbursable_fen)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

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
        header={status ? undefined : <InboxShortcut />}
        renderItem={(claim) => <ClaimRow claim={claim} />}
        empty={empty}
      />
    </Screen>
  );
}
