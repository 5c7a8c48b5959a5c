import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ClaimSummary, Home, OrderView } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { HotelActions } from '@/features/hotels/hotel-actions';
import { getStartTime } from '@/features/offers/describe-details';
import { OrderTicket } from '@/features/orders/ticket/order-ticket';
import { getLocalDate, getToday } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';

function TicketSection({ title, order }: { title: string; order: OrderView }): ReactNode {
  const navigation = useNavigation();
  const { details } = order.offer;
  return (
    <Section title={title}>
      <OrderTicket order={order} onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
        {details.type === 'hotel' && <HotelActions hotel={details.hotel} />}
      </OrderTicket>
    </Section>
  );
}

function UnsubmittedClaimRow({ claim }: { claim: ClaimSummary }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const amount = claim.reimbursable_fen
    ? t('home.claim.amount', { amount: formatMoney(claim.reimbursable_fen) })
    : '';
  return (
    <RowGroup>
      <ListRow
        icon="receipt-long"
        tone={claim.status === 'rejected' ? 'warning' : 'success'}
        title={t(claim.status === 'rejected' ? 'home.claim.correct' : 'home.claim.submit')}
        subtitle={[localize(claim.title), amount].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('ClaimDetail', { claimId: claim.id })}
      />
    </RowGroup>
  );
}

/** The next booking and tonight's hotel, in the order in which they are needed, and then the claim. */
export function TravelDay({ home }: { home: Home }): ReactNode {
  const { t } = useTranslation();
  const { next_order: nextOrder, tonights_stay: stay, unsubmitted_claim: claim } = home;
  const startsAfterToday = nextOrder && getLocalDate(getStartTime(nextOrder.offer.details)) > getToday();
  const sections = [
    nextOrder && <TicketSection key="next" title={t('home.nextBooking')} order={nextOrder} />,
    stay && <TicketSection key="stay" title={t('home.tonight')} order={stay} />,
  ];
  return (
    <>
      {startsAfterToday ? sections.reverse() : sections}
      {claim && <UnsubmittedClaimRow claim={claim} />}
    </>
  );
}
