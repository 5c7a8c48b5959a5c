import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { AmendmentView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { DetailRow } from '@/components/detail-row';
import { Section } from '@/components/section';
import { DetailsCard } from '@/features/offers/details-card';
import type { PartialOrder } from '@/features/orders/cached-order';
import {
  describeBrokenConnection,
  describeOrderStatus,
  getWaitlistTextGroup,
} from '@/features/orders/describe-order';
import { BOOKED_STATUSES, getChangeTextGroup } from '@/features/orders/order-status';
import { getRideStep } from '@/features/orders/ride-state';
import { createReplacementAction, createSearchAction } from '@/features/orders/search-routes';
import { ApprovalBanner } from '@/features/requests/approval-banner';
import { formatSignedMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

function AmendmentBanner({ amendment }: { amendment: AmendmentView }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, failure_reason } = amendment;
  if (status === 'failed') {
    const reason = t(`orders.failureReasons.${failure_reason ?? 'declined'}`);
    const message = t('orders.notices.unchanged', { reason });
    return <Banner tone="error" title={t(`orders.notices.${kind}.failed`)} message={message} />;
  }
  const title = t(`orders.notices.${kind}.processing`);
  return <Banner tone="primary" icon="sync" title={title} message={t('orders.notices.stillValid')} />;
}

/** The one banner that heads an order. A booking with nothing open needs none. */
export function OrderBanner({ order }: { order: PartialOrder }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const { status, approval } = order;
  const amendment = BOOKED_STATUSES.includes(status) ? order.amendment : null;

  if (amendment?.status === 'processing' || amendment?.status === 'failed') {
    return <AmendmentBanner amendment={amendment} />;
  }
  const isRejected = order.cancellation_reason === 'rejected' || amendment?.status === 'cancelled';
  const canSearchAgain = isOwnOrder && (status === 'failed' || status === 'cancelled');
  const searchAction = {
    title: translator.t('orders.detail.searchAgain'),
    onPress: () => navigation.dispatch(createSearchAction(order)),
  };
  if (approval?.status === 'pending' || (isRejected && approval?.status === 'rejected')) {
    return (
      <>
        <ApprovalBanner approval={approval} />
        {amendment?.status === 'pending_approval' && (
          <Banner tone="muted" message={translator.t('orders.change.stillValid')} />
        )}
        {canSearchAgain && !order.suggested_alternative && (
          <Button variant="outline" size="small" {...searchAction} />
        )}
      </>
    );
  }
  if (order.is_cancelling_waitlist) {
    const group = getWaitlistTextGroup(order);
    return (
      <Banner
        tone="primary"
        icon="sync"
        title={translator.t(`${group}.cancelling`)}
        message={translator.t(`${group}.cancellingHint`)}
      />
    );
  }
  if (status === 'confirmed' || status === 'ticketed' || getRideStep(order)) return null;

  return (
    <Banner
      {...describeOrderStatus(translator, order, isOwnOrder)}
      action={canSearchAgain ? searchAction : undefined}
    />
  );
}

/** Warns that the other leg of a transfer was not booked. The refund is among the order's actions. */
export function BrokenConnectionBanner({ order }: { order: PartialOrder }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const failedLeg = order.linked_order;
  if (!order.is_connection_broken || !failedLeg) return null;
  const action = {
    title: translator.t('orders.connection.findTrain'),
    onPress: () => navigation.dispatch(createReplacementAction(failedLeg)),
  };
  return (
    <Banner {...describeBrokenConnection(translator, failedLeg)} action={isOwnOrder ? action : undefined} />
  );
}

/** What the order becomes if its open change completes. */
export function RequestedChangeCard({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const { amendment } = order;
  if (!amendment?.change || !['pending_approval', 'processing'].includes(amendment.status)) return null;
  return (
    <Section title={t('orders.notices.requestedChange')}>
      <DetailsCard details={amendment.change.offer.details}>
        <DetailRow
          label={t(`${getChangeTextGroup(order)}.cost`)}
          value={formatSignedMoney(amendment.total_fen)}
        />
      </DetailsCard>
    </Section>
  );
}
