import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BudgetStatus, BudgetView, CostCentreUsageView } from '@/api/schema';
import { FactRow } from '@/components/detail-row';
import { ListRow, RowGroup } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

const STATUS_TONES: Record<BudgetStatus, Tone> = { available: 'primary', low: 'warning', exhausted: 'error' };

interface BudgetBarProps {
  budget: BudgetView;
  spentFen: number;
  pendingFen: number;
}

function BudgetBar({ budget, spentFen, pendingFen }: BudgetBarProps): ReactNode {
  const { t } = useTranslation();
  const tone = TONES[STATUS_TONES[budget.status]];
  const scaleFen = Math.max(1, budget.amount_fen, spentFen + pendingFen);
  // Refunds of an earlier month's orders can make `spentFen` negative.
  const getWidth = (amountFen: number): `${number}%` => `${(Math.max(0, amountFen) / scaleFen) * 100}%`;
  const amount = formatMoney(Math.abs(budget.remaining_fen));
  return (
    <View className="gap-2">
      <Text isTabular className={mergeClasses('font-bold text-title', tone.text)}>
        {t(budget.remaining_fen < 0 ? 'admin.costCentres.excess' : 'admin.costCentres.remaining', { amount })}
      </Text>
      <View className="h-2 flex-row overflow-hidden rounded-full bg-border">
        <View className={tone.fill} style={{ width: getWidth(spentFen) }} />
        <View className={tone.fill} style={{ width: getWidth(pendingFen), opacity: 0.45 }} />
      </View>
    </View>
  );
}

interface CostCentreCardProps {
  costCentre: CostCentreUsageView;
  onPress(): void;
}

export function CostCentreCard({ costCentre, onPress }: CostCentreCardProps): ReactNode {
  const { t } = useTranslation();
  const { budget, is_active: isActive, spent_fen: spentFen, pending_fen: pendingFen } = costCentre;
  const facts = [
    { label: t('admin.costCentres.spent'), value: formatMoney(spentFen) },
    { label: t('admin.costCentres.pending'), value: formatMoney(pendingFen) },
    {
      label: t('admin.costCentres.budget'),
      value: budget ? formatMoney(budget.amount_fen) : t('admin.costCentres.noBudget'),
    },
  ];
  return (
    <RowGroup>
      <ListRow
        icon="account-tree"
        tone={isActive ? 'primary' : 'muted'}
        title={costCentre.name}
        subtitle={costCentre.code}
        trailing={!isActive && <Pill label={t('admin.inactive')} />}
        onPress={onPress}
      />
      {(isActive || spentFen !== 0 || pendingFen !== 0) && (
        <View accessible className="gap-3 px-4 py-3">
          {budget && <BudgetBar budget={budget} spentFen={spentFen} pendingFen={pendingFen} />}
          <FactRow facts={facts} />
        </View>
      )}
    </RowGroup>
  );
}
