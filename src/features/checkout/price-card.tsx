import type { ReactNode } from 'react';

import type { Checkout } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { SwitchRow } from '@/components/form/switch-row';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

interface PriceCardProps {
  checkout: Checkout;
  totalFen: number;
  isSpendingPoints: boolean;
  isDisabled: boolean;
  onSpendingChange(isSpendingPoints: boolean): void;
}

export function PriceCard({ checkout, totalFen, isSpendingPoints, ...props }: PriceCardProps): ReactNode {
  const { t, formatNumber } = useTranslation();
  // One point is one fen.
  const points = checkout.spendable_points;
  return (
    <Card title={t('checkout.price.title')}>
      {checkout.offer.price_components.map(({ kind, amount_fen }) => (
        <DetailRow
          key={kind}
          label={t(`checkout.price.components.${kind}`)}
          value={formatMoney(amount_fen)}
        />
      ))}
      {points > 0 && isSpendingPoints && (
        <DetailRow tone="accent" label={t('checkout.price.points')} value={formatMoney(-points)} />
      )}
      <Divider />
      <DetailRow isTotal label={t('checkout.price.total')} value={formatMoney(totalFen)} />
      {points > 0 && (
        <>
          <Divider className="-mx-4" />
          <SwitchRow
            label={t('checkout.points.spend', { count: points, points: formatNumber(points) })}
            description={t('checkout.points.description', {
              amount: formatMoney(points),
              balance: formatNumber(checkout.points_balance),
            })}
            value={isSpendingPoints}
            isDisabled={props.isDisabled}
            onChange={props.onSpendingChange}
          />
        </>
      )}
    </Card>
  );
}
