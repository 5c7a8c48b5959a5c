import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Grouping, ReportDefinition } from '@/api/schema';
import { Button } from '@/components/button';
import { Chip, ChipBar } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { toggleValue } from '@/features/offers/filter-values';
import { useTranslation } from '@/locales/use-translation';

import { createPeriod, DEFAULT_PERIOD, PERIODS, type ReportPeriod } from './definition';

const GROUPINGS: Grouping[] = [
  'month',
  'category',
  'department',
  'cost_centre',
  'traveller',
  'route',
  'trip',
];

interface DefinitionBarProps {
  definition: ReportDefinition;
  /** The dates that a custom period starts with. */
  currentDates: ReportPeriod;
  onChange(changes: ReportDefinition): void;
}

/** Chooses the period, the grouping, the travellers, and whether claims count as spend. */
export function DefinitionBar({ definition, currentDates, onChange }: DefinitionBarProps): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'period' | 'grouping' | 'travellers' | null>(null);
  const {
    period = DEFAULT_PERIOD,
    group_by: grouping = 'month',
    traveller_ids: travellerIds = [],
  } = definition;
  const travellerCount = travellerIds.length;
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ChipBar>
        <Chip icon="date-range" label={t(`reports.periods.${period}`)} onPress={() => setSheet('period')} />
        <Chip
          icon="segment"
          label={t(`reports.custom.groupings.${grouping}`)}
          onPress={() => setSheet('grouping')}
        />
        <Chip
          icon="group"
          isSelected={travellerCount > 0}
          label={
            travellerCount
              ? t('reports.filters.travellerCount', { count: travellerCount })
              : t('reports.filters.allTravellers')
          }
          onPress={() => setSheet('travellers')}
        />
        <Chip
          icon="receipt-long"
          isSelected={definition.includes_reimbursed}
          label={t('reports.filters.includesReimbursed')}
          onPress={() => onChange({ includes_reimbursed: !definition.includes_reimbursed })}
        />
      </ChipBar>
      {sheet === 'period' && (
        <OptionSheet
          title={t('reports.custom.period')}
          options={PERIODS.map((value) => ({ value, label: t(`reports.periods.${value}`) }))}
          value={period}
          onChange={(value) => onChange(createPeriod(value, currentDates))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'grouping' && (
        <OptionSheet
          title={t('reports.custom.groupBy')}
          options={GROUPINGS.map((value) => ({ value, label: t(`reports.custom.groupings.${value}`) }))}
          value={grouping}
          onChange={(group_by) => onChange({ group_by })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'travellers' && (
        <ColleaguePicker
          isInReports
          title={t('reports.filters.travellers')}
          control="checkbox"
          selectedIds={travellerIds}
          onPressColleague={({ id }) => onChange({ traveller_ids: toggleValue(travellerIds, id) })}
          onClose={closeSheet}
          footer={
            <View className="flex-row gap-3">
              <Button
                variant="outline"
                title={t('common.clear')}
                onPress={() => onChange({ traveller_ids: [] })}
              />
              <Button className="flex-1" title={t('common.done')} onPress={closeSheet} />
            </View>
          }
        />
      )}
    </>
  );
}
