import { type ReactNode, useState } from 'react';

import type { CompanySettings } from '@/api/schema';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';

import { DomainsCard } from './domains-card';
import { InviteCodeCard } from './invite-code-card';
import { useCompanySettings, useUpdateCompanySettings } from './queries';

function CompanyNameCard({ settings }: { settings: CompanySettings }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateCompanySettings(settings);
  const [isEditing, setIsEditing] = useState(false);
  const label = t('admin.company.name');
  return (
    <>
      <RowGroup>
        <ListRow icon="apartment" title={label} subtitle={settings.name} onPress={() => setIsEditing(true)} />
      </RowGroup>
      {isEditing && (
        <TextEditSheet
          title={t('admin.company.rename')}
          field={{ label, autoCapitalize: 'words' }}
          initialText={settings.name}
          mutation={updateSettings}
          createBody={(name) => ({ ...settings, name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useCompanySettings();
  return (
    <Screen header={<Header title={t('admin.company.title')} />}>
      <QueryContent query={query}>
        {(settings) => (
          <ScrollContent onRefresh={query.refetch}>
            <InviteCodeCard settings={settings} />
            <CompanyNameCard settings={settings} />
            <DomainsCard settings={settings} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
