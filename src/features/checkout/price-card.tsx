import type { ReactNode } from 'react';

import type { BookingCheckout } from '@/api/schema';
import { Card, Divider } from '@/components/card';
import { DetailRow, type LabelledValue } from '@/components/detail-row';
import { SwitchRow } from '@/components/form/switch-row';
import { Text } from '@/components/text';
import { getOfferName } from '@/features/offers/describe-details';
import { getFirst } from '@/lib/lists';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { getCompanyPaidFen, listItemOrders, sumCompanyPaidFen } from './checkout-terms';

interface PriceCardProps {
  checkout: BookingCheckout;
  isSpendingPoints: boolean;
  isDisabled: boolean;
  onSpendingChange(isSpendingPoints: boolean): void;
}

/** The price components of a single order, or else the total of each item. */
function listPriceLines(translator: Translator, checkout: BookingCheckout): LabelledValue[] {
  if (checkout.orders.length > 1) {
    return checkout.items.map(({ offer }, index) => {
      const orders = listItemOrders(checkout, index);
      const count = orders.length - orders.filter((order) => order.roommate_name).length / 2;
      const name = getOfferName(translator, offer.details);
      return {
        label: count > 1 ? `${name} × ${count}` : name,
        value: formatMoney(sumCompanyPaidFen(orders)),
      };
    });
  }
  const { offer } = getFirst(checkout.items);
  if (offer.details.type === 'car') {
    return [{ label: translator.t('checkout.price.quotedFare'), value: formatMoney(offer.price_fen) }];
  }
  return offer.price_components.map(({ kind, amount_fen }) => ({
    label: translator.t(`checkout.price.components.${kind}`),
    value: formatMoney(amount_fen),
  }));
}

export function PriceCard({ checkout, isSpendingPoints, ...props }: PriceCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const travellerPaidFen = checkout.traveller_paid_fen;
  const isEstimate = checkout.items.some(({ offer }) => offer.details.type === 'car');
  const pointsBalance = Math.max(...checkout.orders.map((order) => order.points_balance));
  // One point is one fen.
  const points = checkout.spendable_points;
  return (
    <Card title={t('checkout.price.title')}>
      {listPriceLines(translator, checkout).map((line, index) => (
        <DetailRow key={index} {...line} />
      ))}
      {points > 0 && isSpendingPoints && (
        <DetailRow tone="accent" label={t('checkout.price.points')} value={formatMoney(-points)} />
      )}
      <Divider />
      <DetailRow
        isTotal
        label={t(travellerPaidFen ? 'checkout.price.companyPays' : 'checkout.price.total')}
        value={formatMoney(getCompanyPaidFen(checkout, isSpendingPoints))}
      />
      {travellerPaidFen > 0 && (
        <DetailRow
          isTotal
          tone="warning"
          label={t('checkout.price.travellerPays')}
          value={formatMoney(travellerPaidFen)}
        />
      )}
      {isEstimate && <Text className="text-caption text-muted">{t('checkout.price.estimate')}</Text>}
      {points > 0 && (
        <>
          <Divider className="-mx-4" />
          <SwitchRow
            label={t('checkout.points.spend', { count: points, points: formatNumber(points) })}
            description={t('checkout.points.description', {
              amount: formatMoney(points),
              balance: formatNumber(pointsBalance),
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
