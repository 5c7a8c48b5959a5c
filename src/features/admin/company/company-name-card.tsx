import { type ReactNode, useState } from 'react';

import type { CompanySettings } from '@/api/schema';
import { TextEditSheet } from '@/components/form/text-edit-sheet';
import { ListRow, RowGroup } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';

import { useUpdateCompanySettings } from './queries';

export function CompanyNameCard({ settings }: { settings: CompanySettings }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateCompanySettings();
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
