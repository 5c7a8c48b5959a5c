import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';

import type { OrderView } from '@/api/schema';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { listOrderChoices, OrderChoice, type OrderChoiceHandle } from '@/features/trips/order-choice';
import { useTranslation } from '@/locales/use-translation';

/** Quotes the refund of each order that a partly failed booking left, and ends those that the user chooses. */
export function RefundRestSheet({ onClose, ...props }: { orders: OrderView[]; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  // Fixed when the sheet opens, so that an order stays listed after its refund.
  const [orders] = useState(() => listOrderChoices(props.orders));
  const choices = useRef<(OrderChoiceHandle | null)[]>([]);
  const confirmation = useMutation({
    mutationFn: () => Promise.all(choices.current.map((choice) => choice?.applyChoice())),
    onSuccess(results) {
      if (!results.includes(false)) onClose();
    },
  });
  const footer = confirmation.isSuccess ? (
    <Button title={t('common.done')} onPress={onClose} />
  ) : (
    <Button
      title={t('checkout.partial.confirm')}
      isLoading={confirmation.isPending}
      onPress={confirmation.mutate}
    />
  );
  return (
    <Sheet title={t('checkout.partial.refundRest')} footer={footer} onClose={onClose}>
      <Text className="text-row text-muted">{t('checkout.partial.refundHint')}</Text>
      {orders.map((order, index) => (
        <OrderChoice
          key={order.id}
          ref={(choice) => {
            choices.current[index] = choice;
          }}
          order={order}
          isLocked={!confirmation.isIdle}
        />
      ))}
    </Sheet>
  );
}
