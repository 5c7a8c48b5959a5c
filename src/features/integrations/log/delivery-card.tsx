import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DeliveryStatus, DeliveryView } from '@/api/schema';
import { Card } from '@/components/card';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { type Tone, TONES } from '@/theme/tones';

const STATUS_TONES: Record<DeliveryStatus, Tone> = {
  pending: 'warning',
  succeeded: 'success',
  failed: 'error',
};

export function DeliveryStatusPill({ status }: { status: DeliveryStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`integrations.log.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function DeliveryCard({ delivery, onPress }: { delivery: DeliveryView; onPress(): void }): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const [heading, summary] = localize(delivery.message).split('\n');
  const { attempts, status } = delivery;
  const error = attempts.at(-1)?.error;
  const captions = [formatInstant(delivery.created_at)];
  if (attempts.length > 0) captions.push(t('integrations.log.attemptCount', { count: attempts.length }));
  return (
    <Card className="gap-1.5" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <Text className="flex-1 font-bold text-row">{heading}</Text>
        <DeliveryStatusPill status={status} />
      </View>
      <Text numberOfLines={2}>{summary}</Text>
      {error && <Text className={TONES[STATUS_TONES[status]].text}>{localize(error)}</Text>}
      <Text className="text-caption text-muted">{captions.join(' · ')}</Text>
    </Card>
  );
}
