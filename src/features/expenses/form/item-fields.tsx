import type { ReactNode } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/chip';
import { DateField } from '@/components/form/date-field';
import { FormMoneyField, FormTextField } from '@/components/form/form-text-field';
import { CityField } from '@/features/cities/city-field';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { CATEGORIES, CATEGORY_ICONS, getCategoryLabelKey, hasCity, hasUnitCount } from '../categories';
import { type ClaimFormValues, parseUnitCount } from './form-values';

export function ItemFields({
  control,
  index,
}: {
  control: Control<ClaimFormValues>;
  index: number;
}): ReactNode {
  const { t } = useTranslation();
  const { field: categoryField } = useController({ control, name: `items.${index}.category` });
  const category = categoryField.value;
  return (
    <>
      <ChipGroup label={t('expenses.fields.category')}>
        {CATEGORIES.map((option) => (
          <Chip
            key={option}
            icon={CATEGORY_ICONS[option]}
            label={t(getCategoryLabelKey(option))}
            isSelected={option === category}
            onPress={() => categoryField.onChange(option)}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-3">
        <FormMoneyField
          className="flex-[2]"
          control={control}
          name={`items.${index}.amount_fen`}
          label={t('expenses.fields.amount')}
        />
        {hasUnitCount(category) && (
          <FormTextField
            className="flex-1"
            control={control}
            name={`items.${index}.unit_count`}
            inputMode="numeric"
            label={t(category === 'hotel' ? 'expenses.fields.nights' : 'expenses.fields.diners')}
            validate={(text) => (parseUnitCount(text) === null ? t('expenses.form.wholeNumber') : undefined)}
          />
        )}
      </View>
      <Controller
        control={control}
        name={`items.${index}.expense_date`}
        render={({ field, fieldState }) => (
          <DateField
            label={t('expenses.fields.date')}
            value={field.value}
            maxDate={getToday()}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      {hasCity(category) && (
        <Controller
          control={control}
          name={`items.${index}.city_id`}
          render={({ field, fieldState }) => (
            <CityField
              label={t(`expenses.fields.${category}City`)}
              value={field.value ?? undefined}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name={`items.${index}.invoice_number`}
        label={t('expenses.fields.invoiceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name={`items.${index}.description`}
        label={t('expenses.fields.description')}
      />
    </>
  );
}
