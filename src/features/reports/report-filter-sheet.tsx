import { type ReactNode, useState } from 'react';

import type { ReportDefinition } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { FilterGroup, FilterSheet } from '@/features/offers/filter-sheet';
import { TRAVEL_TYPES } from '@/features/policy/describe-policy';
import { useTranslation } from '@/locales/use-translation';

import { EMPTY_FILTERS } from './definition';
import { useFilterOptions } from './queries';

const POLICY_OPTIONS = [
  { value: null, label: 'common.all' },
  { value: true, label: 'travel.inPolicy' },
  { value: false, label: 'travel.outOfPolicy' },
] as const;

interface ReportFilterSheetProps {
  definition: ReportDefinition;
  onApply(definition: ReportDefinition): void;
  onClose(): void;
}

export function ReportFilterSheet({ definition, onApply, onClose }: ReportFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const optionsQuery = useFilterOptions();
  const [draft, setDraft] = useState(definition);
  const { departments = [], cost_centres: costCentres = [] } = optionsQuery.data ?? {};
  const updateDraft = (changes: ReportDefinition): void => setDraft({ ...draft, ...changes });
  return (
    <FilterSheet
      applyTitle={t('reports.filters.apply')}
      onApply={() => onApply(draft)}
      onReset={() => updateDraft(EMPTY_FILTERS)}
      onClose={onClose}
    >
      <FilterGroup
        label={t('reports.filters.travelTypes')}
        options={TRAVEL_TYPES.map((value) => ({ value, label: t(`travel.types.${value}`) }))}
        selection={draft.travel_types ?? []}
        onChange={(travel_types) => updateDraft({ travel_types })}
      />
      <ChipGroup label={t('reports.filters.policy')}>
        {POLICY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={t(label)}
            isSelected={(draft.in_policy ?? null) === value}
            onPress={() => updateDraft({ in_policy: value })}
          />
        ))}
      </ChipGroup>
      <QueryErrorBanner query={optionsQuery} />
      <FilterGroup
        label={t('reports.filters.departments')}
        options={departments.map((name) => ({ value: name, label: name }))}
        selection={draft.departments ?? []}
        onChange={(selection) => updateDraft({ departments: selection })}
      />
      <FilterGroup
        label={t('reports.filters.costCentres')}
        options={costCentres.map(({ id, name }) => ({ value: id, label: name }))}
        selection={draft.cost_centre_ids ?? []}
        onChange={(cost_centre_ids) => updateDraft({ cost_centre_ids })}
      />
    </FilterSheet>
  );
}
