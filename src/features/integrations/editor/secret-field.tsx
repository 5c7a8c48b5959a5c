import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/form/text-field';
import { OptionRow } from '@/components/option-row';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { generateStandardSecret, type IntegrationValues } from './form-values';

interface SecretFieldProps {
  control: Control<IntegrationValues>;
  /** A required secret can be generated here. An optional one comes from the chat robot. */
  isRequired: boolean;
  maskedSecret?: string | null;
}

export function SecretField({ control, isRequired, maskedSecret }: SecretFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'secret' });
  const { ref, value, onChange } = field;
  const removal = useController({ control, name: 'removesSecret' }).field;
  const copySecret = useMutation({
    mutationFn: () => setStringAsync(value),
    onSuccess: () => showToast(t('integrations.editor.copied')),
  });
  const newSecretHint = isRequired ? 'secretHint' : 'robotSecretHint';
  return (
    <View className="gap-3">
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        label={t(isRequired ? 'integrations.editor.secret' : 'integrations.editor.optionalSecret')}
        hint={t(`integrations.editor.${maskedSecret && !value ? 'keepHint' : newSecretHint}`)}
        error={fieldState.error?.message}
        placeholder={maskedSecret ?? undefined}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorBanner error={copySecret.error} />
      {isRequired && (
        <View className="flex-row flex-wrap gap-3">
          <Button
            variant="outline"
            size="small"
            className="grow"
            icon="key"
            title={t('integrations.editor.generate')}
            onPress={() => onChange(generateStandardSecret())}
          />
          <Button
            variant="outline"
            size="small"
            className="grow"
            icon="content-copy"
            title={t('integrations.editor.copy')}
            isDisabled={!value}
            onPress={copySecret.mutate}
          />
        </View>
      )}
      {!isRequired && maskedSecret && !value ? (
        <OptionRow
          control="checkbox"
          label={t('integrations.editor.removeSecret')}
          isSelected={removal.value}
          onPress={() => removal.onChange(!removal.value)}
        />
      ) : null}
    </View>
  );
}
