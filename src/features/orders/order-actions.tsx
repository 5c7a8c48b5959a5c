import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { OrderView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { BottomBar } from '@/components/screen';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

import type { PartialOrder } from './cached-order';
import { useWithdrawOrder } from './queries';
import { RefundSheet } from './refund-sheet';
import { createChangeAction } from './search-routes';

function WithdrawSheet({ order, onClose }: { order: OrderView; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withdraw = useWithdrawOrder(order.id);
  return (
    <ConfirmSheet
      isDestructive
      title={t('orders.withdraw.title')}
      message={t(order.confirmed_at ? 'orders.withdraw.changeMessage' : 'orders.withdraw.orderMessage')}
      confirmTitle={t('orders.withdraw.confirm')}
      cancelTitle={t('orders.withdraw.keep')}
      isDisabled={!isOnline}
      mutation={withdraw}
      onConfirm={() => withdraw.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

/** The actions that the server allows on `order`, and their sheets. */
export function OrderActions({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState<'refund' | 'withdraw' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const buttonProps = { className: 'flex-1', size: 'small', isDisabled: !isOnline } as const;
  return (
    <>
      {(order.can_change || order.can_withdraw || order.can_refund) && (
        <BottomBar>
          {!isOnline && (
            <Text className="text-center text-caption text-muted">{t('orders.detail.actionsOffline')}</Text>
          )}
          <View className="flex-row gap-3">
            {order.can_change && (
              <Button
                {...buttonProps}
                variant="outline"
                title={t('orders.change.action')}
                onPress={() => navigation.dispatch(createChangeAction(order))}
              />
            )}
            {order.can_withdraw && (
              <Button
                {...buttonProps}
                variant="destructiveOutline"
                title={t('orders.withdraw.action')}
                onPress={() => setOpenSheet('withdraw')}
              />
            )}
            {order.can_refund && (
              <Button
                {...buttonProps}
                variant="destructiveOutline"
                title={t('orders.refund.action')}
                onPress={() => setOpenSheet('refund')}
              />
            )}
          </View>
        </BottomBar>
      )}
      {openSheet === 'refund' && <RefundSheet order={order} onClose={closeSheet} />}
      {openSheet === 'withdraw' && <WithdrawSheet order={order} onClose={closeSheet} />}
    </>
  );
}
