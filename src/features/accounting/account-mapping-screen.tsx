import { type ReactNode, useState } from 'react';

import type { MappingEntry, MappingSection } from '@/api/schema';
import { Banner } from '@/components/banner';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { useTranslation } from '@/locales/use-translation';

import { useAccountMapping, useSaveMappingEntry } from './queries';

const SECTIONS: MappingSection[] = ['account', 'cost_centre', 'category', 'book'];
const VAT_KEYS = ['account:input_vat', 'account:estimated_vat'];

export function AccountMappingScreen(): ReactNode {
  const { t, localize } = useTranslation();
  const query = useAccountMapping();
  const saveEntry = useSaveMappingEntry();
  const [editedEntry, setEditedEntry] = useState<MappingEntry | null>(null);

  function renderSection(section: MappingSection, entries: MappingEntry[]): ReactNode {
    if (entries.length === 0) return null;
    return (
      <Section key={section} title={t(`accounting.mapping.sections.${section}`)}>
        <RowGroup>
          {entries.map((entry) => (
            <ListRow
              key={entry.key}
              title={localize(entry.name)}
              subtitle={entry.is_custom ? t('accounting.mapping.custom') : undefined}
              value={entry.code || t('common.none')}
              onPress={() => setEditedEntry(entry)}
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen header={<Header title={t('admin.accountMapping.title')} />}>
      <QueryContent query={query}>
        {(entries) => (
          <ScrollContent onRefresh={query.refetch}>
            <Banner tone="primary" message={t('accounting.mapping.note')} />
            {SECTIONS.map((section) =>
              renderSection(
                section,
                entries.filter((entry) => entry.section === section),
              ),
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {editedEntry && (
        <TextEditSheet
          title={localize(editedEntry.name)}
          field={{
            label: t('accounting.mapping.code'),
            hint: t(
              VAT_KEYS.includes(editedEntry.key)
                ? 'accounting.mapping.vatHint'
                : 'accounting.mapping.codeHint',
            ),
            autoCapitalize: 'none',
            autoCorrect: false,
            isRequired: false,
          }}
          initialText={editedEntry.code}
          mutation={saveEntry}
          createBody={(code) => ({ key: editedEntry.key, code })}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Screen>
  );
}
