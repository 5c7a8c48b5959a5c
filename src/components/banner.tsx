import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasServerMessage, isRetryable } from '@/api/api-error';
import { useAnnouncement } from '@/lib/use-announcement';
import { useTranslation } from '@/locales/use-translation';
import { useErrorInLanguage } from '@/session/language';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  accent: 'stars',
  success: 'check-circle',
  warning: 'warning',
  error: 'error',
  muted: 'info',
};

interface BannerProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { title: string; onPress(): void };
}

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const { color, text, tint } = TONES[tone];
  // A muted action would look disabled.
  const actionTone = TONES[tone === 'muted' ? 'primary' : tone];
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={mergeClasses('flex-row gap-2.5 rounded-field p-3', tint)}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <View className="flex-1 items-start gap-0.5">
        {title ? <Text className={mergeClasses('font-bold text-row', text)}>{title}</Text> : null}
        {message ? <Text>{message}</Text> : null}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            className="-mb-3 -mt-1.5 min-h-11 flex-row items-center py-2.5 pr-4"
          >
            <Text className={mergeClasses('shrink font-bold', actionTone.text)}>{action.title}</Text>
            <Icon name="chevron-right" size={18} color={actionTone.color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows why an action failed, with Retry unless the server refused it. Renders nothing without an error. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?(): void }): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  // The app translates its own messages, but not the server's.
  const isInLanguage = useErrorInLanguage(error) !== undefined;
  if (!error || (!isInLanguage && hasServerMessage(error))) return null;
  const action = onRetry && isRetryable(error) ? { title: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="error" message={getErrorMessage(error)} action={action} />;
}
