import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { Currency } from '@/api/schema';
import { FormMoneyField, FormTextField } from '@/components/form/form-text-field';
import { parseDecimal } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { CurrencyField } from '../currency-field';
import type { ClaimFormValues, ItemValues } from './form-values';

export interface ItemFieldsProps {
  control: Control<ClaimFormValues>;
  index: number;
  item: ItemValues;
}

/** An amount may stay empty in a draft. The server asks for it on submission. */
export function AmountFields({ control, index, item }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const name = `items.${index}.foreign_amount` as const;
  // `deps` clears the server's error that the previous currency has no rate.
  const { field: foreignAmount } = useController({
    control,
    name,
    rules: { deps: `items.${index}.amount_fen` },
  });
  const { field: yuanAmount } = useController({ control, name: `items.${index}.amount_fen` });
  const { currency, decimalCount, amount_minor: foreignText } = item.foreign_amount;

  /** The typed number moves with the currency, so that "45" in euros is never claimed as ¥45. */
  function changeCurrency(next: Currency | undefined): void {
    const text = currency ? foreignText : item.amount_fen;
    foreignAmount.onChange({
      currency: next?.code ?? null,
      decimalCount: next?.decimal_count ?? 2,
      amount_minor: next ? text : '',
    });
    if (!currency || !next) yuanAmount.onChange(next ? '' : text);
  }

  return (
    <>
      {currency ? (
        <FormTextField
          key="foreign"
          control={control}
          name={`${name}.amount_minor`}
          label={t('expenses.foreign.amount', { currency })}
          prefix={currency}
          inputMode="decimal"
          isRequired
          validate={(text) =>
            parseDecimal(text, decimalCount) === null
              ? t('expenses.foreign.invalidAmount', { currency })
              : undefined
          }
        />
      ) : null}
      <FormMoneyField
        control={control}
        name={`items.${index}.amount_fen`}
        isRequired={false}
        label={t(currency ? 'expenses.foreign.statementAmount' : 'expenses.fields.amount')}
        hint={currency ? t('expenses.foreign.statementHint') : undefined}
      />
      {(currency || !item.receipt?.invoice) && (
        <CurrencyField offersYuan code={currency} onChange={changeCurrency} />
      )}
    </>
  );
}
