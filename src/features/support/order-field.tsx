import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PagedList } from '@/components/card-list';
import { Field } from '@/components/form/field';
import { PickerField } from '@/components/form/picker-field';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { DetailsHeading } from '@/features/offers/details-card';
import { OrderRow } from '@/features/orders/order-row';
import { useOrder } from '@/features/orders/queries';
import { useOrderList } from '@/features/orders/use-order-list';
import { useTranslation } from '@/locales/use-translation';

function OrderPicker({ onSelect, onClose }: { onSelect(orderId: string): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const query = useOrderList({});
  return (
    <Sheet isFullHeight title={t('support.form.orderTitle')} onClose={onClose}>
      <PagedList
        query={query}
        empty={<EmptyState icon="receipt-long" title={t('support.form.noOrders')} />}
        renderItem={(order) => <OrderRow order={order} onPress={() => onSelect(order.id)} />}
      />
    </Sheet>
  );
}

function SelectedOrder({ orderId, onRemove }: { orderId: string; onRemove(): void }): ReactNode {
  const { t, getErrorMessage } = useTranslation();
  const { data: order, error } = useOrder(orderId);
  return (
    <View className="flex-row items-center rounded-field border border-input-border bg-background py-2.5 pl-3">
      <View className="flex-1">
        {order ? (
          <DetailsHeading details={order.offer.details} />
        ) : (
          <Text className="text-muted">{error ? getErrorMessage(error) : t('common.loading')}</Text>
        )}
      </View>
      <Touchable
        aria-label={t('support.form.removeOrder')}
        onPress={onRemove}
        className="h-11 w-11 items-center justify-center"
      >
        <Icon name="cancel" />
      </Touchable>
    </View>
  );
}

interface OrderFieldProps {
  orderId: string | null | undefined;
  error?: string;
  onChange(orderId: string | null): void;
}

export function OrderField({ orderId, error, onChange }: OrderFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const field = { label: t('support.form.order'), error };
  function selectOrder(selectedId: string): void {
    setIsOpen(false);
    onChange(selectedId);
  }
  return (
    <>
      {orderId ? (
        <Field {...field} hint={t('support.form.orderHint')}>
          <SelectedOrder orderId={orderId} onRemove={() => onChange(null)} />
        </Field>
      ) : (
        <PickerField {...field} text={undefined} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <OrderPicker onSelect={selectOrder} onClose={() => setIsOpen(false)} />}
    </>
  );
}
