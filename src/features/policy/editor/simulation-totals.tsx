import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { PolicySimulation } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

export function formatChange(change: number, formatValue: (value: number) => string): string {
  return `${change > 0 ? '+' : ''}${formatValue(change)}`;
}

export function SimulationTotals({ simulation }: { simulation: PolicySimulation }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const rows = [
    { field: 'out_of_policy_count', label: t('policySimulation.outOfPolicy'), formatValue: formatNumber },
    { field: 'excess_fen', label: t('policySimulation.excess'), formatValue: formatMoney },
    { field: 'points', label: t('policySimulation.points'), formatValue: formatNumber },
    {
      field: 'missing_request_count',
      label: t('policySimulation.missingRequest'),
      formatValue: formatNumber,
    },
  ] as const;
  const involvesRequests =
    simulation.current.missing_request_count + simulation.proposed.missing_request_count > 0;
  const shownRows = rows.filter(({ field }) => involvesRequests || field !== 'missing_request_count');
  return (
    <Card>
      {shownRows.map(({ field, label, formatValue }, index) => {
        const change = simulation.change[field];
        const proposedText = formatValue(simulation.proposed[field]);
        const currentText = t('policySimulation.current', { value: formatValue(simulation.current[field]) });
        const changeText = change ? formatChange(change, formatValue) : t('policySimulation.unchanged');
        return (
          <Fragment key={field}>
            {index > 0 && <Divider />}
            <View
              accessible
              aria-label={`${label}: ${proposedText}, ${changeText}. ${currentText}`}
              className="gap-1"
            >
              <View className="flex-row items-baseline gap-3">
                <Text className="flex-1 font-semibold text-row">{label}</Text>
                <Text isTabular className="font-bold text-header text-primary">
                  {proposedText}
                </Text>
              </View>
              <View className="flex-row items-center gap-3">
                <Text className="flex-1 text-caption text-muted">{currentText}</Text>
                <Pill label={changeText} tone={change ? 'primary' : 'muted'} />
              </View>
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}
