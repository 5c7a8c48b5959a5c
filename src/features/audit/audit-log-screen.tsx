import { type ReactNode, useState } from 'react';

import type { AuditEntryView } from '@/api/schema';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { EMPTY_FILTER } from './audit-filter';
import { EntryCard } from './entry-card';
import { EntrySheet } from './entry-sheet';
import { FilterBar } from './filter-bar';
import { useAuditEntries } from './queries';

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [openEntry, setOpenEntry] = useState<AuditEntryView | null>(null);
  const query = useAuditEntries(filter);

  function filterByActor({ actor_id: id, actor_name: name }: AuditEntryView): void {
    setOpenEntry(null);
    setFilter({ ...EMPTY_FILTER, employee: { id, name } });
  }

  const isFiltered = Boolean(filter.category ?? filter.employee ?? filter.dates);
  const empty = isFiltered ? (
    <EmptyState
      icon="filter-list"
      title={t('audit.empty.filteredTitle')}
      message={t('audit.empty.filteredMessage')}
      action={{ title: t('audit.filters.clear'), variant: 'outline', onPress: () => setFilter(EMPTY_FILTER) }}
    />
  ) : (
    <EmptyState icon="history" title={t('audit.empty.title')} message={t('audit.empty.message')} />
  );

  return (
    <Screen header={<Header title={t('admin.audit.title')} subtitle={t('admin.audit.summary')} />}>
      <FilterBar filter={filter} onChange={setFilter} />
      <PagedList
        key={JSON.stringify(filter)}
        query={query}
        empty={empty}
        renderItem={(entry) => <EntryCard entry={entry} onPress={() => setOpenEntry(entry)} />}
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          onFilterByActor={() => filterByActor(openEntry)}
          onClose={() => setOpenEntry(null)}
        />
      )}
    </Screen>
  );
}
