import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { Button } from '@/components/button';
import { Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { getStartTime, summarizeDetails } from '@/features/offers/describe-details';
import { DetailsCard } from '@/features/offers/details-card';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { OrderStatusPill } from '@/features/orders/order-status';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

/** A row above the thread. It opens a sheet, because an agent has no access to the order's own screen. */
export function LinkedOrder({ order, canOpen }: { order: OrderView; canOpen: boolean }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { details } = order.offer;
  const { title } = summarizeDetails(translator, details);
  const subtitle = `${translator.formatLocalTime(getStartTime(details))} · ${order.reference}`;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function openOrder(): void {
    setIsOpen(false);
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  return (
    <View className="border-b border-border bg-surface">
      <ListRow icon={TRAVEL_ICONS[order.type]} title={title} subtitle={subtitle} onPress={openSheet} />
      {isOpen && (
        <Sheet
          title={t('support.thread.order', { reference: order.reference })}
          footer={canOpen && <Button title={t('support.thread.openOrder')} onPress={openOrder} />}
          onClose={() => setIsOpen(false)}
        >
          <DetailsCard details={details} trailing={<OrderStatusPill order={order} />}>
            <Divider className="-mx-4" />
            <DetailRow label={t('support.thread.traveller')} value={order.traveller.name} />
            {order.booking && (
              <DetailRow
                label={t('support.thread.confirmationNumber')}
                value={order.booking.confirmation_number}
              />
            )}
            <DetailRow label={t('support.thread.price')} value={formatMoney(order.price_fen)} />
            {order.net_cost_fen !== order.price_fen && (
              <DetailRow label={t('common.paidByCompany')} value={formatMoney(order.net_cost_fen)} />
            )}
          </DetailsCard>
        </Sheet>
      )}
    </View>
  );
}
