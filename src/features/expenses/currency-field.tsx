import type { ReactNode } from 'react';

import type { Currency } from '@/api/schema';
import { SelectField } from '@/components/form/select-field';
import { useTranslation } from '@/locales/use-translation';

import { useClaimOptions } from './queries';

interface CurrencyFieldProps {
  /** Null stands for yuan. */
  code: string | null;
  offersYuan?: boolean;
  error?: string;
  onChange(currency: Currency | undefined): void;
}

export function CurrencyField({ code, offersYuan, error, onChange }: CurrencyFieldProps): ReactNode {
  const { t, localize } = useTranslation();
  const currencies = useClaimOptions().data?.currencies ?? [];
  const options = currencies.map(({ code: value, name }) => ({
    value,
    label: `${value} · ${localize(name)}`,
  }));
  return (
    <SelectField<string | null>
      label={t('expenses.foreign.currency')}
      options={offersYuan ? [{ value: null, label: t('expenses.foreign.yuan') }, ...options] : options}
      value={code}
      error={error}
      onChange={(value) => onChange(currencies.find((currency) => currency.code === value))}
    />
  );
}
