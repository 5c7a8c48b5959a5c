import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { CodeForm } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { useTranslation } from '@/locales/use-translation';
import type { SignInScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/session/session';

import { AuthLayout } from './auth-layout';
import { useRequestCode } from './queries';

export function EmailScreen({ navigation }: SignInScreenProps<'Email'>): ReactNode {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm<CodeForm>({ defaultValues: { email: '' } });

  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(
      { email },
      {
        onSuccess: () => navigation.navigate('Code', { email: email.trim() }),
        onError: (error) => showFieldErrors(error, setError),
      },
    ),
  );

  return (
    <AuthLayout title={t('auth.email.title')} hint={t('auth.email.hint')}>
      {hasExpired && <Banner tone="primary" message={t('auth.email.expired')} />}
      <FormTextField
        control={control}
        name="email"
        isRequired
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={getFormError(requestCode.error)} onRetry={submit} />
      <Button title={t('auth.email.submit')} isLoading={requestCode.isPending} onPress={submit} />
    </AuthLayout>
  );
}
