import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { DateField } from '@/components/form/date-field';
import { FormTextField } from '@/components/form/form-text-field';
import { CityField } from '@/features/cities/city-field';
import { getToday } from '@/lib/dates';
import { parseDecimal } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { hasCity, hasUnitCount } from '../categories';
import { KM_DECIMAL_COUNT } from '../describe-item';
import { AmountFields, type ItemFieldsProps } from './amount-fields';
import { CategoryField } from './category-field';

export function ItemFields({ control, index, item }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { category } = item;
  const isMileage = category === 'mileage';
  return (
    <>
      {isMileage ? (
        <FormTextField
          control={control}
          name={`items.${index}.distance_metres`}
          label={t('expenses.mileage.distance')}
          suffix={t('expenses.mileage.unit')}
          inputMode="decimal"
          isRequired
          validate={(text) =>
            parseDecimal(text, KM_DECIMAL_COUNT) === null ? t('expenses.mileage.invalidDistance') : undefined
          }
        />
      ) : (
        <>
          <CategoryField control={control} index={index} />
          <AmountFields control={control} index={index} item={item} />
        </>
      )}
      {hasUnitCount(category) && (
        <FormTextField
          control={control}
          name={`items.${index}.unit_count`}
          inputMode="numeric"
          label={t(category === 'hotel' ? 'expenses.fields.nights' : 'expenses.fields.diners')}
          validate={(text) => (parseDecimal(text, 0) === null ? t('expenses.form.wholeNumber') : undefined)}
        />
      )}
      <Controller
        control={control}
        name={`items.${index}.expense_date`}
        rules={{ deps: `items.${index}.amount_fen` }}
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
      {!isMileage && !item.receipt?.invoice && !item.foreign_amount.currency && (
        <FormTextField
          control={control}
          name={`items.${index}.invoice_number`}
          label={t('expenses.fields.invoiceNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name={`items.${index}.description`}
        label={t(isMileage ? 'expenses.mileage.route' : 'expenses.fields.description')}
      />
    </>
  );
}
