import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { SupplierOffer } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Text } from '@/components/text';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

import { getOfferName, listOpenTiers } from './describe-details';

interface FeeRowProps {
  label: string;
  feeFen: number;
  isCurrent?: boolean;
}

function FeeRow({ label, feeFen, isCurrent }: FeeRowProps): ReactNode {
  const { t } = useTranslation();
  const row = (
    <DetailRow
      label={label}
      value={feeFen ? formatMoney(feeFen) : t('checkout.free')}
      tone={feeFen ? undefined : 'success'}
    />
  );
  if (!isCurrent) return row;
  return (
    <View accessible className="-mx-2 gap-0.5 rounded-field bg-primary/10 p-2">
      <Text className="font-bold text-caption text-primary">{t('checkout.refundRules.current')}</Text>
      {row}
    </View>
  );
}

/** Lists the fee tiers that have not ended and marks the first. An immediate ride's fee depends on its state. */
export function RefundRulesCard({
  offer: { details, refund_fee_tiers: tiers },
  showsName,
}: {
  offer: SupplierOffer;
  showsName?: boolean;
}): ReactNode {
  const translator = useTranslation();
  const { t, formatLocalTime } = translator;
  const [nowMs] = useState(Date.now);
  const openTiers = listOpenTiers(tiers, nowMs);
  if (details.type === 'car' && !details.pickup_time) {
    return (
      <Card title={t('checkout.refundRules.cancellationTitle')}>
        <FeeRow label={t('checkout.refundRules.beforeDriver')} feeFen={0} />
        {tiers[0] && <FeeRow label={t('checkout.refundRules.beforeBoarding')} feeFen={tiers[0].fee_fen} />}
      </Card>
    );
  }
  const title =
    showsName || details.type === 'train'
      ? t(`checkout.refundRules.${details.type === 'hotel' ? 'stayTitle' : 'ticketTitle'}`, {
          name: getOfferName(translator, details),
        })
      : t(
          details.type === 'meal' || details.type === 'car'
            ? 'checkout.refundRules.cancellationTitle'
            : 'checkout.refundRules.title',
        );
  return (
    <Card title={title}>
      {openTiers.map(({ until, fee_fen }, index) => (
        <FeeRow
          key={until}
          label={t('checkout.refundRules.until', { time: formatLocalTime(until) })}
          feeFen={fee_fen}
          isCurrent={index === 0}
        />
      ))}
      {openTiers.length > 0 ? (
        <>
          <DetailRow label={t('checkout.refundRules.after')} value={t('checkout.refundRules.noRefund')} />
          <Text className="text-caption text-muted">{t('checkout.refundRules.localTime')}</Text>
        </>
      ) : (
        <Text className="text-muted">{t('checkout.refundRules.notRefundable')}</Text>
      )}
    </Card>
  );
}
