import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/use-is-online';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { HeaderBand } from '@/components/header';
import { Icon } from '@/components/icon';
import { Logo } from '@/components/logo';
import { Text } from '@/components/text';
import { useIsNarrow } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { useKeyboardHeight } from '@/lib/use-keyboard';
import { useTranslation } from '@/locales/use-translation';
import { LANGUAGE_NAMES, setLanguage } from '@/session/language';

import { useSignOut } from './queries';

function LanguageToggle(): ReactNode {
  const otherLanguage = useTranslation().language === 'en' ? 'zh' : 'en';
  return (
    <Touchable
      onPress={() => setLanguage(otherLanguage)}
      className="min-h-11 flex-row items-center gap-1.5 self-end"
    >
      <Icon name="translate" size={18} color="on-header" />
      <Text className="font-medium text-on-header">{LANGUAGE_NAMES[otherLanguage]}</Text>
    </Touchable>
  );
}

/** The brand band above a rounded panel. */
export function AuthLayout({
  title,
  hint,
  children,
}: PropsWithChildren<{ title?: string; hint?: string }>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  const hasKeyboard = useKeyboardHeight() > 0;
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  return (
    <View className="flex-1 bg-surface">
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <HeaderBand className="px-6 pb-6 pt-0">
          <LanguageToggle />
          {/* On a narrow screen, the brand and the keyboard would leave no room for the form. */}
          <View
            className="flex-row items-center gap-4 pb-8"
            style={{ display: isNarrow && hasKeyboard ? 'none' : 'flex' }}
          >
            <View className="rounded-raised bg-on-header/10 p-1">
              <Logo size={56} />
            </View>
            <View className="flex-1">
              <Text className="font-bold text-hero text-on-header">Farelane</Text>
              <Text className="text-on-header/75">{t('auth.tagline')}</Text>
            </View>
          </View>
        </HeaderBand>
        <View className="-mt-6 flex-1 overflow-hidden rounded-t-sheet bg-surface">
          <FormScrollView contentContainerStyle={{ paddingBottom }}>
            <View className="gap-5 px-6 pt-7">
              {title ? (
                <View className="gap-1.5">
                  <Text role="heading" className="font-bold text-display">
                    {title}
                  </Text>
                  <Text className="text-row text-muted">{hint}</Text>
                </View>
              ) : null}
              {!isOnline && (
                <Banner
                  tone="warning"
                  icon="cloud-off"
                  title={t('common.offline.banner')}
                  message={t('auth.offline')}
                />
              )}
              {children}
            </View>
          </FormScrollView>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export function SignOutLink(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button
      variant="link"
      title={t('common.signOut')}
      isLoading={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
