import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReportSummary } from '@/api/schema';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { TONES } from '@/theme/tones';

import { ChangeLabel, describeChange } from './change-label';
import { calculateChange } from './changes';
import { formatPeriod, formatRate } from './format-figures';

interface TotalTilesProps {
  report: ReportSummary;
  /** Adds each figure's change. */
  previous?: ReportSummary | null;
  includesReimbursed?: boolean;
}

export function TotalTiles({ report, previous, includesReimbursed }: TotalTilesProps): ReactNode {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const isNarrow = useIsNarrow();
  const { totals } = report;
  const spendLabel = t(includesReimbursed ? 'reports.totals.spendWithReimbursed' : 'reports.totals.spend');
  const spend = formatMoney(totals.spend_fen);
  const spendChange = calculateChange('spend_fen', totals, previous?.totals);
  const tiles = [
    {
      measure: 'order_count',
      label: t('reports.totals.orders'),
      value: formatNumber(totals.order_count),
      tone: 'primary',
    },
    {
      measure: 'compliance_rate',
      label: t('reports.totals.compliance'),
      value: formatRate(totals.compliance_rate),
      tone: 'primary',
    },
    {
      measure: 'savings_fen',
      label: t('reports.totals.savings'),
      value: formatMoney(totals.savings_fen),
      tone: 'success',
    },
    {
      measure: 'missed_savings_fen',
      label: t('reports.totals.missedSavings'),
      value: formatMoney(totals.missed_savings_fen),
      tone: 'warning',
    },
  ] as const;
  return (
    <Card>
      <View accessible aria-label={`${spendLabel}: ${spend}`} className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text className="text-muted">{spendLabel}</Text>
          <Text isTabular numberOfLines={1} adjustsFontSizeToFit className="font-bold text-hero text-primary">
            {spend}
          </Text>
        </View>
        <IconSquare name="account-balance-wallet" size="card" />
      </View>
      <Text className="-mt-2 text-caption text-muted">{formatPeriod(translator, report)}</Text>
      {previous && spendChange && (
        <View accessible className="-mt-2 flex-row flex-wrap items-center gap-x-1.5">
          <ChangeLabel change={spendChange} />
          <Text className="shrink text-caption text-muted">
            {t('reports.change.previous', {
              amount: formatMoney(previous.totals.spend_fen),
              period: formatPeriod(translator, previous),
            })}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ measure, label, value, tone }) => {
          const change = calculateChange(measure, totals, previous?.totals);
          return (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              aria-valuetext={change && describeChange(translator, change)}
              className={`gap-0.5 rounded-field bg-background ${isNarrow ? 'w-full px-3 py-2' : 'grow basis-[40%] p-3'}`}
            >
              <View
                className={isNarrow ? 'flex-row flex-wrap items-baseline justify-between gap-x-2' : 'gap-0.5'}
              >
                <Text className="text-caption text-muted">{label}</Text>
                <Text
                  isTabular
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  className={`font-bold text-header ${TONES[tone].text}`}
                >
                  {value}
                </Text>
              </View>
              {change && <ChangeLabel change={change} />}
            </View>
          );
        })}
      </View>
    </Card>
  );
}
