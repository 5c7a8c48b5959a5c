import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DeliveryView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { showToast } from '@/components/toast';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { DeliveryStatusPill } from './delivery-card';
import { useRedeliverEvent } from '../queries';

function buildSteps(
  { attempts, due_at }: DeliveryView,
  { t, localize, formatInstant }: Translator,
): TimelineStep[] {
  const steps = attempts.map(({ attempted_at, status_code, error }, index): TimelineStep => ({
    id: String(index),
    title: `${t('integrations.log.attempt', { number: index + 1 })} · ${formatInstant(attempted_at)}`,
    caption: error ? localize(error) : t('integrations.log.accepted', { status: String(status_code) }),
    tone: error ? 'error' : 'success',
  }));
  if (!due_at) return steps;
  const title = `${t('integrations.log.nextAttempt')} · ${formatInstant(due_at)}`;
  return [...steps, { id: 'next', title, tone: 'muted', isUpcoming: true }];
}

export function DeliverySheet({ delivery, onClose }: { delivery: DeliveryView; onClose(): void }): ReactNode {
  const translator = useTranslation();
  const { t, localize } = translator;
  const redeliverEvent = useRedeliverEvent(delivery.id);
  const [heading = '', ...lines] = localize(delivery.message).split('\n');
  function requestRedelivery(): void {
    redeliverEvent.mutate(undefined, {
      onSuccess() {
        onClose();
        showToast(t('integrations.log.queued'));
      },
    });
  }
  const footer = delivery.attempts.length > 0 && (
    <>
      <ErrorBanner error={redeliverEvent.error} onRetry={requestRedelivery} />
      <Button
        icon="replay"
        variant={delivery.status === 'succeeded' ? 'outline' : 'primary'}
        title={t(delivery.status === 'pending' ? 'integrations.log.retryNow' : 'integrations.log.redeliver')}
        isLoading={redeliverEvent.isPending}
        onPress={requestRedelivery}
      />
    </>
  );
  return (
    <Sheet title={heading} onClose={onClose} footer={footer}>
      <View className="items-start gap-2 rounded-field bg-background p-3">
        <DeliveryStatusPill status={delivery.status} />
        <Text>{lines.join('\n')}</Text>
      </View>
      <Timeline steps={buildSteps(delivery, translator)} />
      <View className="gap-0.5">
        <Text className="text-caption text-muted">{t('integrations.log.messageId')}</Text>
        <Text selectable className="text-caption">
          {delivery.id}
        </Text>
      </View>
    </Sheet>
  );
}
