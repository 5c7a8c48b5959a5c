import { type ReactNode, useEffect, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';

import { isRetryable } from '@/api/api-error';
import { useReducedMotion } from '@/lib/use-reduced-motion';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { Button, type ButtonProps } from './button';
import { Card } from './card';
import type { IconName } from './icon';
import { Illustration } from './illustration';
import { Text } from './text';
import { useFontScale } from './text-scale';

/** At the default font size. In a lower window, the illustration would push the action off screen. */
const MIN_ILLUSTRATED_HEIGHT = 600;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  const hasIllustration = useWindowDimensions().height / useFontScale() >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      {hasIllustration && <Illustration icon={icon} tone={tone} />}
      <Text className="mt-2 text-center font-bold text-title">{title}</Text>
      {message ? <Text className="max-w-80 text-center text-muted">{message}</Text> : null}
      {action && <Button size="small" className="mt-3 px-6" {...action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  return (
    <EmptyState
      icon="error-outline"
      tone="error"
      title={t('common.errors.title')}
      message={getErrorMessage(error)}
      action={
        isRetryable(error) ? { title: t('common.retry'), icon: 'refresh', onPress: onRetry } : undefined
      }
    />
  );
}

export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off"
      tone="muted"
      title={t('common.offline.banner')}
      message={t('common.offline.message')}
    />
  );
}

/** Skeleton cards. */
export function LoadingState({ cardCount = 4 }: { cardCount?: number }): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.45, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, padding: 16, gap: 16 }}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <View className="h-11 w-11 rounded-field bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-border" />
            </View>
          </View>
          <View className="h-3 rounded-full bg-border" />
          <View className="h-3 w-4/5 rounded-full bg-border" />
        </Card>
      ))}
    </Animated.View>
  );
}
