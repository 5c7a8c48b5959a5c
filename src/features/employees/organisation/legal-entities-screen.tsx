import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { LegalEntityView } from '@/api/schema';
import { FormTextField } from '@/components/form/form-text-field';
import { ListRow, RowGroup } from '@/components/list-row';
import { RecordListScreen } from '@/components/record-list-screen';
import { useTranslation } from '@/locales/use-translation';

import { createLegalEntityForm, useDeleteLegalEntity, useLegalEntities, useSaveLegalEntity } from './queries';
import { RecordSheet } from './record-sheet';

function LegalEntitySheet({ entity, onClose }: { entity?: LegalEntityView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: createLegalEntityForm(entity) });
  return (
    <RecordSheet
      kind="legalEntities"
      record={entity}
      form={form}
      saveRecord={useSaveLegalEntity(entity)}
      deleteRecord={useDeleteLegalEntity()}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        isRequired
        label={t('billing.settings.legalName')}
        hint={t('admin.legalEntities.nameHint')}
      />
      <FormTextField
        control={form.control}
        name="credit_code"
        isRequired
        label={t('billing.settings.creditCode')}
        hint={t('admin.legalEntities.creditCodeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </RecordSheet>
  );
}

export function LegalEntitiesScreen(): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ entity?: LegalEntityView } | null>(null);
  return (
    <>
      <RecordListScreen
        kind="legalEntities"
        icon="account-balance"
        query={useLegalEntities()}
        renderItem={(entity) => (
          <RowGroup>
            <ListRow
              icon="account-balance"
              title={entity.name}
              subtitle={`${entity.credit_code} · ${t('admin.employeeCount', { count: entity.employee_count })}`}
              onPress={() => setSheet({ entity })}
            />
          </RowGroup>
        )}
        onAdd={() => setSheet({})}
      />
      {sheet && <LegalEntitySheet entity={sheet.entity} onClose={() => setSheet(null)} />}
    </>
  );
}
