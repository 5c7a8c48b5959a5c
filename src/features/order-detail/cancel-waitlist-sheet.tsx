import type { ReactNode } from 'react';

import { getErrorBody } from '@/api/api-error';
import { useIsOnline } from '@/api/use-is-online';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { showToast } from '@/components/toast';
import { DetailsHeading } from '@/features/offers/details-card';
import { getWaitlistTextGroup } from '@/features/orders/describe-order';
import { useCancelWaitlist } from '@/features/orders/queries';
import { useTranslation } from '@/locales/use-translation';

import { BookingCredentials } from './booking-credentials';
import { type OrderSheetProps, useRefundSheetProps } from './refund-sheet';

/**
 * Cancels a train waitlist, or a ride without a driver. If the supplier confirmed first, the same sheet shows
 * the booking and offers its refund, because iOS cannot present a second sheet while it dismisses the first.
 */
export function CancelWaitlistSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cancellation = useCancelWaitlist(order.id);
  const isConfirmed = getErrorBody(cancellation.error, 'waitlist_confirmed') !== undefined;
  const { children: refundTerms, ...refundProps } = useRefundSheetProps({ order, onClose }, isConfirmed);
  const group = getWaitlistTextGroup(order);

  function cancelWaitlist(): void {
    cancellation.mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'cancelled') showToast(t(`${group}.done`));
        onClose();
      },
    });
  }

  if (isConfirmed) {
    return (
      <ConfirmSheet {...refundProps} title={t(`${group}.confirmed`)} message={t(`${group}.confirmedHint`)}>
        <DetailsHeading details={order.offer.details} />
        <BookingCredentials order={order} />
        {refundTerms}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={t(`${group}.title`)}
      message={t(`${group}.message`)}
      confirmTitle={t(`${group}.confirm`)}
      cancelTitle={t('orders.waitlist.keep')}
      isDisabled={!isOnline}
      mutation={cancellation}
      onConfirm={cancelWaitlist}
      onClose={onClose}
    />
  );
}
