import type { ReactNode } from 'react';

import type { FieldProps } from '@/components/form/field';
import { SelectField } from '@/components/form/select-field';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { useTranslation } from '@/locales/use-translation';

import { useCostCentres } from './queries';

interface CostCentreFieldProps extends FieldProps {
  value: string | null;
  onChange(costCentreId: string | null): void;
}

export function CostCentreField(props: CostCentreFieldProps): ReactNode {
  const { t } = useTranslation();
  const query = useCostCentres();
  const options = (query.data ?? [])
    .filter((costCentre) => costCentre.is_active || costCentre.id === props.value)
    .map(({ id, name, code }) => ({ value: id, label: name, description: code }));
  return (
    <>
      <SelectField<string | null>
        options={[{ value: null, label: t('common.none') }, ...options]}
        {...props}
      />
      {!query.data && <QueryErrorBanner query={query} />}
    </>
  );
}
