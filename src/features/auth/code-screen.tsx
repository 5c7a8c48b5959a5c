import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import type { SignInScreenProps } from '@/navigation/routes';
import { useErrorInLanguage } from '@/session/language';

import { AuthLayout } from './auth-layout';
import { CODE_LENGTH, CodeInput } from './code-input';
import { useRequestCode, useVerifyCode } from './queries';

const RESEND_DELAY_SECONDS = 60;

/** Reads the clock, because timers stop while the user is in their mail app. */
function useResendCountdown(): { remainingSeconds: number; restart(): void } {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const remainingSeconds = Math.max(0, RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000));
  return { remainingSeconds, restart: () => setSentAt(now) };
}

export function CodeScreen({ navigation, route }: SignInScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { remainingSeconds, restart } = useResendCountdown();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode();
  const codeError = useErrorInLanguage(getFieldErrors(verifyCode.error).code);

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: newCode });
  }

  function resendCode(): void {
    const onSuccess = (): void => {
      changeCode('');
      restart();
      showToast(t('auth.code.resent'));
    };
    requestCode.mutate({ email }, { onSuccess });
  }

  const submit = (): void => verifyCode.mutate({ email, code });
  return (
    <AuthLayout title={t('auth.code.title')} hint={t('auth.code.hint', { email })}>
      <CodeInput code={code} error={codeError} onChange={changeCode} />
      <ErrorBanner error={getFormError(verifyCode.error)} onRetry={submit} />
      <ErrorBanner error={requestCode.error} onRetry={resendCode} />
      <Button
        title={t('auth.code.submit')}
        isLoading={verifyCode.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={submit}
      />
      <View>
        {remainingSeconds > 0 ? (
          <Text isTabular className="min-h-11 py-3 text-center text-muted">
            {t('auth.code.resendIn', { seconds: remainingSeconds })}
          </Text>
        ) : (
          <Button
            variant="link"
            title={t('auth.code.resend')}
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
        <Button variant="link" title={t('auth.code.changeEmail')} onPress={navigation.goBack} />
      </View>
    </AuthLayout>
  );
}
