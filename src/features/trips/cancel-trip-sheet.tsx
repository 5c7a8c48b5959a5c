import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';

import type { TripDetail } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { listOrderChoices, OrderChoice, type OrderChoiceHandle } from './order-choice';
import { useCancelTrip } from './queries';

/** Cancels the trip, then ends the orders that the user chose. It stays open to report failures. */
export function CancelTripSheet({ trip, onClose }: { trip: TripDetail; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const isAdmin = profile.role === 'admin';
  const hasStarted = trip.status === 'approved' && trip.start_date <= getToday();
  // Fixed when the sheet opens, so that an order stays listed after its refund.
  const [orders] = useState(() =>
    listOrderChoices(trip.orders.filter((order) => isAdmin || order.traveller.id === profile.id)),
  );
  const choices = useRef<(OrderChoiceHandle | null)[]>([]);
  const cancelTrip = useCancelTrip(trip.id);
  const cancellation = useMutation({
    async mutationFn() {
      await cancelTrip.mutateAsync();
      const results = await Promise.all(choices.current.map((choice) => choice?.applyChoice()));
      return results.filter((isApplied) => isApplied === false).length;
    },
    onSuccess(count) {
      if (count > 0) return;
      showToast(t('trips.cancellation.done'));
      onClose();
    },
  });
  const { isPending, data: failureCount } = cancellation;

  function closeSheet(): void {
    if (!isPending) onClose();
  }

  const footer = failureCount ? (
    <Button title={t('common.done')} onPress={onClose} />
  ) : (
    <>
      <ErrorBanner error={cancellation.error} onRetry={cancellation.mutate} />
      <Button
        variant="destructive"
        title={t('trips.cancellation.action')}
        isLoading={isPending}
        onPress={cancellation.mutate}
      />
      <Button
        variant="link"
        className="-mt-1"
        title={t('trips.cancellation.keepTrip')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      title={t(failureCount ? 'trips.cancellation.done' : 'trips.cancellation.title')}
      onClose={closeSheet}
      footer={footer}
    >
      {failureCount ? (
        <Banner
          tone="warning"
          title={t('trips.cancellation.partial', { count: failureCount })}
          message={t('trips.cancellation.partialHint')}
        />
      ) : (
        <Text className="text-row text-muted">
          {t(orders.length > 0 ? 'trips.cancellation.chooseMessage' : 'trips.cancellation.message')}
        </Text>
      )}
      {hasStarted && <Banner tone="warning" message={t('trips.cancellation.perDiem')} />}
      {orders.map((order, index) => (
        <OrderChoice
          key={order.id}
          ref={(choice) => {
            choices.current[index] = choice;
          }}
          order={order}
          isLocked={cancelTrip.isSuccess}
        />
      ))}
      {!isAdmin && trip.travellers.some(({ id }) => id !== profile.id) && (
        <Text className="text-muted">{t('trips.cancellation.colleagueOrders')}</Text>
      )}
    </Sheet>
  );
}
