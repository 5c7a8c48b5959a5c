import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/form/field';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  error?: string;
  onChange(code: string): void;
}

/** One transparent input over six boxes, so that paste and autofill work. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={mergeClasses(
                'h-14 flex-1 items-center justify-center rounded-field border border-input-border bg-background',
                index === code.length && 'border-2 border-primary',
                error && 'border-error',
              )}
            >
              <Text className="font-bold text-display">{code[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}
          // iOS sends no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}
