import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/card';
import { DetailRow, type LabelledValue } from '@/components/detail-row';
import { SwitchRow } from '@/components/form/switch-row';
import { Text } from '@/components/text';
import { summarizeDetails } from '@/features/offers/describe-details';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { type AnyCheckout, getCompanyPaidFen, isTransfer } from './checkout-terms';

interface PriceCardProps {
  checkout: AnyCheckout;
  isSpendingPoints: boolean;
  isDisabled: boolean;
  onSpendingChange(isSpendingPoints: boolean): void;
}

/** The price components of an offer, or the fare of each leg of a transfer. */
function listPriceLines(translator: Translator, checkout: AnyCheckout): LabelledValue[] {
  if (isTransfer(checkout)) {
    return checkout.legs.map(({ offer }) => ({
      label: summarizeDetails(translator, offer.details).subtitle,
      value: formatMoney(offer.price_fen),
    }));
  }
  if (checkout.offer.details.type === 'car') {
    return [
      { label: translator.t('checkout.price.quotedFare'), value: formatMoney(checkout.offer.price_fen) },
    ];
  }
  return checkout.offer.price_components.map(({ kind, amount_fen }) => ({
    label: translator.t(`checkout.price.components.${kind}`),
    value: formatMoney(amount_fen),
  }));
}

export function PriceCard({ checkout, isSpendingPoints, ...props }: PriceCardProps): ReactNode {
  const translator = useTranslation();
  const { t, formatNumber } = translator;
  const travellerPaidFen = isTransfer(checkout) ? 0 : checkout.verdict.traveller_paid_fen;
  const isEstimate = !isTransfer(checkout) && checkout.offer.details.type === 'car';
  // One point is one fen.
  const points = checkout.spendable_points;
  return (
    <Card title={t('checkout.price.title')}>
      {listPriceLines(translator, checkout).map((line) => (
        <DetailRow key={line.label} {...line} />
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
