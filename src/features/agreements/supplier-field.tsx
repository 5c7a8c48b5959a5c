import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { AgreementForm, Supplier, TravelType } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { SelectField } from '@/components/form/select-field';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { TRAVEL_TYPES } from '@/features/policy/describe-policy';
import { useTranslation } from '@/locales/use-translation';

interface SupplierFieldProps {
  control: Control<AgreementForm>;
  suppliers: Supplier[];
}

/** A travel type, then one of its suppliers. */
export function SupplierField({ control, suppliers }: SupplierFieldProps): ReactNode {
  const { t, localize } = useTranslation();
  const travelType = useController({ control, name: 'travel_type' }).field;
  const { field: supplierId, fieldState } = useController({
    control,
    name: 'supplier_id',
    rules: { required: t('common.errors.required') },
  });
  function selectTravelType(type: TravelType): void {
    if (type === travelType.value) return;
    travelType.onChange(type);
    supplierId.onChange('');
  }
  return (
    <>
      <ChipGroup label={t('admin.agreements.travelType')}>
        {TRAVEL_TYPES.filter((type) => suppliers.some((supplier) => supplier.travel_type === type)).map(
          (type) => (
            <Chip
              key={type}
              icon={TRAVEL_ICONS[type]}
              label={t(`travel.types.${type}`)}
              isSelected={type === travelType.value}
              onPress={() => selectTravelType(type)}
            />
          ),
        )}
      </ChipGroup>
      <SelectField
        label={t('admin.agreements.supplier')}
        error={fieldState.error?.message}
        options={suppliers
          .filter((supplier) => supplier.travel_type === travelType.value)
          .map((supplier) => ({ value: supplier.id, label: localize(supplier.name) }))}
        value={supplierId.value}
        onChange={supplierId.onChange}
      />
    </>
  );
}
