import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { useIsOnline } from '@/api/use-is-online';
import { Card } from '@/components/card';
import { Field } from '@/components/form/field';
import { SelectField } from '@/components/form/select-field';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { CostCentreField } from '@/features/cost-centres/cost-centre-field';
import { useGrades } from '@/features/policy/queries';
import { useTranslation } from '@/locales/use-translation';

import { DepartmentField } from './organisation/department-field';
import { useLegalEntities } from './organisation/queries';
import type { EmployeeValues } from './queries';

interface RecordFieldProps {
  control: Control<EmployeeValues>;
  name: 'grade_id' | 'legal_entity_id';
  label: string;
  query: UseQueryResult<{ id: string; name: string }[]>;
}

/** Absent in a company that has no such records. */
function RecordField({ control, name, label, query }: RecordFieldProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name });
  if (!query.data) {
    if (!isOnline || !query.error) return null;
    return (
      <Field label={label}>
        <QueryErrorBanner query={query} />
      </Field>
    );
  }
  if (query.data.length === 0 && !field.value) return null;
  const options = query.data.map((record) => ({ value: record.id, label: record.name }));
  return (
    <SelectField<string | null>
      label={label}
      error={fieldState.error?.message}
      options={[{ value: null, label: t('common.none') }, ...options]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** The fields that place an employee in the organisation. */
export function PlacementCard({ control }: { control: Control<EmployeeValues> }): ReactNode {
  const { t } = useTranslation();
  const department = useController({ control, name: 'department' });
  const costCentre = useController({ control, name: 'cost_centre_id' });
  return (
    <Card className="gap-4">
      <DepartmentField
        allowsNew
        label={t('admin.employee.department')}
        error={department.fieldState.error?.message}
        path={department.field.value}
        onChange={({ path }) => department.field.onChange(path)}
      />
      <RecordField control={control} name="grade_id" label={t('admin.employee.grade')} query={useGrades()} />
      <RecordField
        control={control}
        name="legal_entity_id"
        label={t('admin.employee.legalEntity')}
        query={useLegalEntities()}
      />
      <CostCentreField
        label={t('admin.employee.costCentre')}
        error={costCentre.fieldState.error?.message}
        value={costCentre.field.value}
        onChange={costCentre.field.onChange}
      />
    </Card>
  );
}
