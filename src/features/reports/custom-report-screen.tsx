import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/api/client';
import type { ReportDefinition } from '@/api/schema';
import { DateRangeFields } from '@/components/form/date-range-fields';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ShareButton } from '@/components/share-button';
import { FilterButton } from '@/features/offers/filter-sheet';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { CustomReportRows } from './custom-report-rows';
import { countFilters, EMPTY_FILTERS } from './definition';
import { DefinitionBar } from './definition-bar';
import { useCustomReport, useSaveReport } from './queries';
import { ReportFilterSheet } from './report-filter-sheet';

export function CustomReportScreen({ route }: ScreenProps<'CustomReport'>): ReactNode {
  const { t } = useTranslation();
  const [definition, setDefinition] = useState(route.params.definition);
  const [view, setView] = useState(route.params.view);
  const [sheet, setSheet] = useState<'filters' | 'save' | null>(null);
  const query = useCustomReport(definition);
  const saveReport = useSaveReport(view, setView);
  const updateDefinition = (changes: ReportDefinition): void => setDefinition({ ...definition, ...changes });
  const closeSheet = (): void => setSheet(null);
  const header = (
    <Header
      title={view?.name ?? t('reports.custom.title')}
      actions={
        <>
          <FilterButton activeCount={countFilters(definition)} onPress={() => setSheet('filters')} />
          <HeaderButton
            icon={view ? 'bookmark' : 'bookmark-add'}
            label={t('reports.views.save')}
            onPress={() => setSheet('save')}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <DefinitionBar
        definition={definition}
        currentDates={query.data ?? definition}
        onChange={updateDefinition}
      />
      <DateRangeFields value={definition} error={query.error} onChange={updateDefinition} />
      <View className="flex-1 overflow-hidden">
        <QueryContent query={query}>
          {(report) => (
            <CustomReportRows
              report={report}
              definition={definition}
              onRefresh={query.refetch}
              onClearFilters={() => updateDefinition(EMPTY_FILTERS)}
            />
          )}
        </QueryContent>
      </View>
      {query.data && (
        <BottomBar>
          <ShareButton
            variant="primary"
            title={t('reports.custom.export')}
            downloadFile={() => api.download('/reports/custom.csv', { query: definition })}
          />
        </BottomBar>
      )}
      {sheet === 'filters' && (
        <ReportFilterSheet definition={definition} onApply={setDefinition} onClose={closeSheet} />
      )}
      {sheet === 'save' && (
        <TextEditSheet
          title={t('reports.views.save')}
          field={{ label: t('reports.views.name'), hint: t('reports.views.nameHint') }}
          initialText={view?.name}
          mutation={saveReport}
          createBody={(name) => ({ name, definition })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
