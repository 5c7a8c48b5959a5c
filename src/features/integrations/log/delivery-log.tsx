import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { DeliveryStatus, IntegrationSystem, IntegrationView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Chip, ChipGroup } from '@/components/chip';
import { BottomBar } from '@/components/screen';
import { Section } from '@/components/section';
import { EmptyState } from '@/components/states';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { DeliveryCard } from './delivery-card';
import { DeliverySheet } from './delivery-sheet';
import { FailureCard } from './failure-card';
import { useDeliveries, useSendTest } from '../queries';
import { SystemCard } from '../system-card';

const STATUS_FILTERS = [undefined, 'failed', 'pending', 'succeeded'] as const;

function SendTestBar({ system, onSent }: { system: IntegrationSystem; onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const sendTest = useSendTest(system);
  const sendTestEvent = (): void => sendTest.mutate(undefined, { onSuccess: onSent });
  return (
    <BottomBar>
      <ErrorBanner error={sendTest.error} onRetry={sendTestEvent} />
      <Button
        icon="send"
        title={t('integrations.log.sendTest')}
        isLoading={sendTest.isPending}
        onPress={sendTestEvent}
      />
    </BottomBar>
  );
}

interface DeliveryLogProps {
  system: IntegrationSystem;
  integration: IntegrationView;
  onEdit(): void;
}

export function DeliveryLog({ system, integration, onEdit }: DeliveryLogProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<DeliveryStatus>();
  const [selectedId, setSelectedId] = useState<string>();
  // As the bar's key, this gives each test its own idempotency key.
  const [sentTestCount, setSentTestCount] = useState(0);
  const query = useDeliveries(system, status);
  const selectedDelivery = query.data?.find(({ id }) => id === selectedId);

  function filterByStatus(newStatus?: DeliveryStatus): void {
    setSelectedId(undefined);
    setStatus(newStatus);
  }
  function handleTestSent(): void {
    setSentTestCount((count) => count + 1);
    filterByStatus(undefined);
    showToast(t('integrations.log.queued'));
  }

  const header = (
    <View className="gap-4">
      <SystemCard system={system} integration={integration} actionTitle={t('common.edit')} onPress={onEdit} />
      {integration.flagged_count > 0 && (
        <FailureCard system={system} flaggedCount={integration.flagged_count} />
      )}
      <Section title={t('integrations.log.title')}>
        <ChipGroup>
          {STATUS_FILTERS.map((filter) => (
            <Chip
              key={filter ?? 'all'}
              label={t(filter ? `integrations.log.statuses.${filter}` : 'common.all')}
              isSelected={filter === status}
              onPress={() => filterByStatus(filter)}
            />
          ))}
        </ChipGroup>
      </Section>
    </View>
  );
  return (
    <>
      <View className="flex-1">
        <PagedList
          query={query}
          header={header}
          empty={
            <EmptyState
              icon="outbox"
              title={t(status ? 'integrations.log.noMatch' : 'integrations.log.emptyTitle')}
              message={status ? undefined : t('integrations.log.emptyMessage')}
            />
          }
          renderItem={(delivery) => (
            <DeliveryCard delivery={delivery} onPress={() => setSelectedId(delivery.id)} />
          )}
        />
      </View>
      <SendTestBar key={sentTestCount} system={system} onSent={handleTestSent} />
      {selectedDelivery && (
        <DeliverySheet delivery={selectedDelivery} onClose={() => setSelectedId(undefined)} />
      )}
    </>
  );
}
