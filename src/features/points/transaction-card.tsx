import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PointsTransactionView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

const ICONS = { earn: 'savings', spend: 'redeem', reverse: 'undo' } as const;

export function TransactionCard({ transaction }: { transaction: PointsTransactionView }): ReactNode {
  const { t, localize, formatInstant, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const { kind, delta } = transaction;
  const isCredit = delta > 0;
  const reversalKey = isCredit ? 'returned' : 'reversed';
  const kindName = t(`points.kinds.${kind === 'reverse' ? reversalKey : kind}`);
  return (
    <RowGroup>
      <ListRow
        icon={ICONS[kind]}
        tone={isCredit ? 'accent' : 'muted'}
        title={localize(transaction.order_title)}
        subtitle={`${kindName} · ${formatInstant(transaction.created_at)}`}
        trailing={
          <Text
            isTabular
            className={mergeClasses('-mr-2 font-bold text-title', isCredit && 'text-accent-text')}
          >
            {`${isCredit ? '+' : ''}${formatNumber(delta)}`}
          </Text>
        }
        onPress={() => navigation.navigate('OrderDetail', { orderId: transaction.order_id })}
      />
    </RowGroup>
  );
}
