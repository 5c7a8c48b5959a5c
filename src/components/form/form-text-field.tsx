import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { parseYuan } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useErrorInLanguage } from '@/session/language';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  isRequired?: boolean;
  /** Returns an error message. The server declares the rules; this is for text that cannot be sent at all. */
  validate?(text: string): string | undefined;
}

export function FormTextField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const { control, name, isRequired, validate, ...fieldProps } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: (text: string) =>
        isRequired && !text.trim() ? t('common.errors.required') : validate?.(text),
    },
  });
  const error = useErrorInLanguage(fieldState.error?.message);
  const { ref, value, onChange } = field;
  return <TextField ref={ref} value={value} onChangeText={onChange} error={error} {...fieldProps} />;
}

/** The form holds the typed text. `readFen` converts it once the form is valid. */
export function FormMoneyField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const validate = (text: string): string | undefined =>
    text.trim() && parseYuan(text) === null ? t('common.errors.amount') : undefined;
  return <FormTextField prefix="¥" inputMode="decimal" isRequired validate={validate} {...props} />;
}

export function readFen(validatedText: string): number {
  const amountFen = parseYuan(validatedText);
  if (amountFen === null) throw new Error(`readFen expects a validated amount, got "${validatedText}"`);
  return amountFen;
}
