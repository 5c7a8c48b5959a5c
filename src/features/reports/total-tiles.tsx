import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CustomReport, ReportOverview } from '@/api/schema';
import { Card } from '@/components/card';
import { IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { TONES } from '@/theme/tones';

import { formatPeriod, formatRate } from './format-figures';

export function TotalTiles({ report }: { report: ReportOverview | CustomReport }): ReactNode {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const { totals } = report;
  const [spendLabel, spend] = [t('reports.totals.spend'), formatMoney(totals.spend_fen)];
  const tiles = [
    { label: t('reports.totals.orders'), value: formatNumber(totals.order_count), tone: 'primary' },
    { label: t('reports.totals.compliance'), value: formatRate(totals.compliance_rate), tone: 'primary' },
    { label: t('reports.totals.savings'), value: formatMoney(totals.savings_fen), tone: 'success' },
    {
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
      <View className="flex-row flex-wrap gap-2">
        {tiles.map(({ label, value, tone }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            className="grow basis-[40%] gap-0.5 rounded-field bg-background p-3"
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
        ))}
      </View>
    </Card>
  );
}
