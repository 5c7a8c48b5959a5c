import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RemainingBudgetView } from '@/api/schema';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface AmountBarProps {
  label: string;
  /** What `amountFen` is measured against. */
  allowanceFen: number;
  amountFen: number;
  caption?: string;
}

/** The part of the amount that fits its allowance, then either the excess or the unused rest. */
function AmountBar({ label, allowanceFen, amountFen, caption }: AmountBarProps): ReactNode {
  const availableFen = Math.max(0, allowanceFen);
  const segments = [
    { sizeFen: Math.min(amountFen, availableFen), className: 'bg-primary' },
    { sizeFen: amountFen - availableFen, className: 'bg-warning' },
    { sizeFen: availableFen - Math.max(0, amountFen), className: 'bg-border' },
  ].filter(({ sizeFen }) => sizeFen > 0);
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row items-baseline justify-between gap-3">
        <Text className="shrink text-muted">{label}</Text>
        <Text isTabular className="font-semibold">
          {formatMoney(allowanceFen)}
        </Text>
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5 overflow-hidden rounded-full">
        {segments.map(({ sizeFen, className }) => (
          <View key={className} className={`min-w-1 ${className}`} style={{ flex: sizeFen }} />
        ))}
      </View>
      {caption && (
        <Text
          className={
            amountFen > allowanceFen ? 'font-semibold text-caption text-warning' : 'text-caption text-muted'
          }
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

export function LimitBar({ amountFen, limitFen }: { amountFen: number; limitFen: number }): ReactNode {
  const { t } = useTranslation();
  return <AmountBar label={t('approvals.bars.limit')} allowanceFen={limitFen} amountFen={amountFen} />;
}

export function RemainingBudgetBar({
  amountFen,
  budget,
}: {
  amountFen: number;
  budget: RemainingBudgetView;
}): ReactNode {
  const { t } = useTranslation();
  const restFen = budget.remaining_fen - amountFen;
  return (
    <AmountBar
      label={t('approvals.bars.budget', { name: budget.cost_centre_name })}
      allowanceFen={budget.remaining_fen}
      amountFen={amountFen}
      caption={t(restFen < 0 ? 'approvals.bars.overBudget' : 'approvals.bars.afterBudget', {
        amount: formatMoney(Math.abs(restFen)),
        budget: formatMoney(budget.budget_fen),
      })}
    />
  );
}
