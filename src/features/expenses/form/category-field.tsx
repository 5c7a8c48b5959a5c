import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { ExpenseCategory } from '@/api/schema';
import { Chip, ChipGroup } from '@/components/chip';
import { FieldError } from '@/components/form/field';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORY_ICONS, getCategoryLabelKey, RECEIPT_CATEGORIES } from '../categories';
import { useClaimOptions } from '../queries';
import type { ClaimFormValues } from './form-values';

export function CategoryField({
  control,
  index,
}: {
  control: Control<ClaimFormValues>;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const category = useController({ control, name: `items.${index}.category` });
  const { field: companyCategoryId } = useController({ control, name: `items.${index}.company_category_id` });
  const companyCategories = useClaimOptions().data?.company_categories ?? [];

  function selectCategory(value: ExpenseCategory, id: string | null): void {
    category.field.onChange(value);
    companyCategoryId.onChange(id);
  }

  return (
    <View className="gap-1.5">
      <ChipGroup label={t('expenses.fields.category')}>
        {RECEIPT_CATEGORIES.map((option) => (
          <Chip
            key={option}
            icon={CATEGORY_ICONS[option]}
            label={t(getCategoryLabelKey(option))}
            isSelected={option === category.field.value && !companyCategoryId.value}
            onPress={() => selectCategory(option, null)}
          />
        ))}
        {companyCategories
          .filter((option) => !option.is_archived)
          .map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === companyCategoryId.value}
              onPress={() => selectCategory('other', id)}
            />
          ))}
      </ChipGroup>
      <FieldError error={category.fieldState.error?.message} />
    </View>
  );
}
