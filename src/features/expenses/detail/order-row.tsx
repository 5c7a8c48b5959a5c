import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ClaimOrderView } from '@/api/schema';
import { ListRow } from '@/components/list-row';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { describeClaimOrder } from '../describe-claim-order';

export function OrderRow({ line }: { line: ClaimOrderView }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const { title, subtitle } = describeClaimOrder(translator, line.order);
  const adjustment = translator.t('expenses.detail.orderAdjustment', {
    amount: formatSignedMoney(line.adjustment_fen),
  });
  return (
    <ListRow
      icon={TRAVEL_ICONS[line.order.type]}
      title={title}
      subtitle={line.adjustment_fen === 0 ? subtitle : `${subtitle}\n${adjustment}`}
      value={formatMoney(line.amount_fen)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: line.order.id })}
    />
  );
}
