import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IntegrationSystem } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';

import { useResolveFailures } from '../queries';

interface FailureCardProps {
  system: IntegrationSystem;
  flaggedCount: number;
}

export function FailureCard({ system, flaggedCount }: FailureCardProps): ReactNode {
  const { t } = useTranslation();
  const redeliverFailures = useResolveFailures(system, 'redeliver');
  const { openSheet, sheetProps } = useConfirmation(useResolveFailures(system, 'dismiss'), undefined);

  function requestRedelivery(): void {
    redeliverFailures.mutate(undefined, { onSuccess: () => showToast(t('integrations.log.queued')) });
  }

  return (
    <Card className="border-error">
      <View className="gap-1">
        <Text role="alert" className="font-bold text-row text-error">
          {t('integrations.failures.title', { count: flaggedCount })}
        </Text>
        <Text>{t('integrations.failures.message')}</Text>
      </View>
      <ErrorBanner error={redeliverFailures.error} onRetry={requestRedelivery} />
      <View className="flex-row flex-wrap gap-3">
        <Button
          variant="outline"
          size="small"
          className="grow"
          title={t('integrations.failures.dismiss')}
          onPress={openSheet}
        />
        <Button
          size="small"
          className="grow"
          title={t('integrations.failures.redeliver')}
          isLoading={redeliverFailures.isPending}
          onPress={requestRedelivery}
        />
      </View>
      {sheetProps && (
        <ConfirmSheet
          title={t('integrations.failures.dismissTitle')}
          message={t('integrations.failures.dismissMessage')}
          confirmTitle={t('integrations.failures.dismiss')}
          {...sheetProps}
        />
      )}
    </Card>
  );
}
