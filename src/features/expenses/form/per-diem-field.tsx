import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { OptionRow } from '@/components/option-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { describePerDiem } from '../describe-item';
import type { PerDiemSelection } from './use-selection';

export function PerDiemField({ selection }: { selection: PerDiemSelection }): ReactNode {
  const translator = useTranslation();
  const { t, localize, formatDate } = translator;
  const { query, lines, selectedLines } = selection;
  if (!query.data?.length && !query.error) return null;
  return (
    <Card title={t('expenses.categories.per_diem')} className="gap-1">
      <QueryErrorBanner query={query} />
      <View>
        {query.data?.map((day) => {
          const label = `${formatDate(day.expense_date)} · ${localize(day.city.name)}`;
          const description = day.claim_reference
            ? t('expenses.perDiem.inOtherClaim', { reference: day.claim_reference })
            : describePerDiem(translator, day.per_diem);
          const isSelected = selectedLines.includes(day);
          return lines.includes(day) ? (
            <OptionRow
              key={day.expense_date}
              control="checkbox"
              label={label}
              description={description}
              trailing={
                <Text isTabular className="font-semibold text-row">
                  {formatMoney(day.amount_fen)}
                </Text>
              }
              isSelected={isSelected}
              onPress={() => selection.setSelected([day], !isSelected)}
            />
          ) : (
            <View key={day.expense_date} accessible className="py-2">
              <Text className="text-row text-muted">{label}</Text>
              <Text className="text-caption text-muted">{description}</Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
