import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AmendmentView, ApprovalDetail, ChangeTerms, OrderView } from '@/api/schema';
import { Divider } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { ClaimLines } from '@/features/expenses/detail/claim-lines';
import { ClaimBreakdown } from '@/features/expenses/detail/claim-overview';
import { AlternativeCard } from '@/features/offers/alternative-card';
import { DetailsCard } from '@/features/offers/details-card';
import { getPassenger } from '@/features/orders/describe-order';
import { TripCard } from '@/features/trips/trip-card';
import { TripChangeCard } from '@/features/trips/trip-change-card';
import { TripSummary } from '@/features/trips/trip-summary';
import { formatMoney, formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

function OrderSubject({
  order,
  excessFen = 0,
  showsLowestPrice,
  showsPassenger,
}: {
  order: OrderView;
  excessFen?: number;
  showsLowestPrice?: boolean;
  showsPassenger?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DetailsCard
      details={order.offer.details}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Divider className="-mx-4" />
      {(showsPassenger || order.guest_id) && (
        <DetailRow
          label={t(order.guest_id ? 'travellers.guests.label' : 'orders.detail.traveller')}
          value={getPassenger(order).name}
        />
      )}
      <DetailRow
        label={t(order.shared_room_id ? 'checkout.sharedRoom.share' : 'approvals.amounts.order')}
        value={formatMoney(order.price_fen)}
      />
      {order.verdict.traveller_paid_fen > 0 && (
        <DetailRow
          label={t('orders.detail.travellerPaid')}
          value={formatMoney(order.verdict.traveller_paid_fen)}
        />
      )}
      {excessFen > 0 && (
        <DetailRow tone="warning" label={t('approvals.excess')} value={formatMoney(excessFen)} />
      )}
      {showsLowestPrice && (
        <DetailRow label={t('approvals.lowestPrice')} value={formatMoney(order.lowest_price_fen)} />
      )}
      {order.cost_centre_name && (
        <DetailRow label={t('trips.fields.costCentre')} value={order.cost_centre_name} />
      )}
    </DetailsCard>
  );
}

function ChangeSubject({ amendment, change }: { amendment: AmendmentView; change: ChangeTerms }): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailsCard details={change.offer.details}>
      <Divider className="-mx-4" />
      <DetailRow label={t('approvals.amounts.order')} value={formatMoney(change.offer.price_fen)} />
      <DetailRow label={t('approvals.lowestPrice')} value={formatMoney(change.lowest_price_fen)} />
      <Divider />
      <DetailRow
        label={t('approvals.fareDifference')}
        value={formatSignedMoney(change.fare_difference_fen)}
      />
      <DetailRow label={t('approvals.changeFee')} value={formatMoney(amendment.fee_fen)} />
      <DetailRow isTotal label={t('approvals.amounts.change')} value={formatMoney(amendment.total_fen)} />
      {change.verdict.fees_fen > 0 && (
        <Text className="text-caption text-muted">
          {t('orders.change.feesCounted', { fees: formatMoney(change.verdict.fees_fen) })}
        </Text>
      )}
    </DetailsCard>
  );
}

/** The trip, order, change or claim that an approval is about. */
export function ApprovalSubject({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t, localize } = useTranslation();
  const { trip, order, amendment } = approval;
  if (!order) {
    if (approval.claim)
      return (
        <>
          <ClaimBreakdown claim={approval.claim} />
          <ClaimLines claim={approval.claim} />
        </>
      );
    if (trip)
      return (
        <>
          {approval.trip_change && <TripChangeCard change={approval.trip_change} />}
          <TripSummary trip={trip} hidesBudget={!approval.trip_change && trip.status !== 'approved'} />
        </>
      );
    return <DetailRow label={localize(approval.title)} value={formatMoney(approval.amount_fen)} />;
  }
  return (
    <>
      {amendment?.change ? (
        <>
          {/* Once the change has completed, the order holds the new offer. */}
          {amendment.status !== 'completed' && (
            <Section title={t('approvals.currentBooking')}>
              <OrderSubject order={order} />
            </Section>
          )}
          <Section title={t('approvals.requestedChange')}>
            <ChangeSubject amendment={amendment} change={amendment.change} />
          </Section>
        </>
      ) : approval.orders.length > 1 ? (
        <Section title={t('checkout.items.covered', { count: approval.orders.length })}>
          {approval.orders.map((coveredOrder) => (
            <OrderSubject key={coveredOrder.id} showsPassenger order={coveredOrder} />
          ))}
        </Section>
      ) : (
        <OrderSubject showsLowestPrice order={order} excessFen={approval.excess_fen} />
      )}
      {approval.alternative && (
        <AlternativeCard
          title={
            approval.is_alternative_suggested
              ? t('alternatives.suggestedTo', { name: approval.requester.name })
              : t('alternatives.closest')
          }
          alternative={approval.alternative}
        >
          <Text className="text-caption text-muted">{t('alternatives.priceNote')}</Text>
        </AlternativeCard>
      )}
      {trip && (
        <Section title={t('approvals.trip')}>
          <TripCard trip={trip} />
        </Section>
      )}
    </>
  );
}
