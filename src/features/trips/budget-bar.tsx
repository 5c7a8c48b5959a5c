import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TripView } from '@/api/schema';
import { DetailRow } from '@/components/detail-row';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { TONES } from '@/theme/tones';

/** A trip's spend against its budget. `showsBalance` adds the remaining amount; an excess is always shown. */
export function BudgetBar({ trip, showsBalance }: { trip: TripView; showsBalance?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { spent_fen: spentFen, budget_fen: budgetFen } = trip;
  // Only an approved trip takes bookings, so an empty bar would say nothing.
  if (trip.status !== 'approved' && spentFen === 0)
    return <DetailRow isTotal label={t('trips.fields.budget')} value={formatMoney(budgetFen)} />;
  const isExceeded = spentFen > budgetFen;
  const tone = isExceeded ? 'warning' : 'primary';
  return (
    <View accessible className="gap-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text isTabular className={mergeClasses('font-bold text-row', TONES[tone].text)}>
          {t('trips.budget.spent', { amount: formatMoney(spentFen) })}
        </Text>
        <Text isTabular className="text-caption text-muted">
          {t('trips.budget.total', { amount: formatMoney(budgetFen) })}
        </Text>
      </View>
      <ProgressBar fraction={spentFen / Math.max(budgetFen, spentFen, 1)} tone={tone} />
      {(isExceeded || showsBalance) && (
        <Text
          className={mergeClasses('text-caption', isExceeded ? 'font-semibold text-warning' : 'text-muted')}
        >
          {t(isExceeded ? 'trips.budget.exceeded' : 'trips.budget.remaining', {
            amount: formatMoney(Math.abs(budgetFen - spentFen)),
          })}
        </Text>
      )}
    </View>
  );
}
