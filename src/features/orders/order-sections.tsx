import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderEventKind, OrderEventView, OrderView, TravelType } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ListRow, RowGroup } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { Timeline } from '@/components/timeline';
import { DetailsCard } from '@/features/offers/details-card';
import { describeLimit } from '@/features/policy/describe-policy';
import { PolicyTag } from '@/features/policy/policy-tags';
import { ViolationList } from '@/features/policy/violation-list';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import type { PartialOrder } from './cached-order';
import { OrderStatusPill } from './order-status';

const EVENT_TONES: Record<OrderEventKind, Tone> = {
  submitted: 'primary',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'muted',
  approval_expired: 'muted',
  waitlisted: 'accent',
  waitlist_cancelled: 'muted',
  waitlist_expired: 'muted',
  no_driver: 'muted',
  booked: 'success',
  fare_adjusted: 'primary',
  booking_failed: 'error',
  refund_requested: 'primary',
  refunded: 'success',
  refund_failed: 'error',
  change_requested: 'primary',
  changed: 'success',
  change_failed: 'error',
  supplier_cancelled: 'error',
};

function getEventTitle(kind: OrderEventKind, type: TravelType): TranslationKey {
  const hasRideTitle = kind === 'waitlisted' || kind === 'waitlist_cancelled' || kind === 'booked';
  return type === 'car' && hasRideTitle ? `orders.ride.events.${kind}` : `orders.events.${kind}`;
}

/** The other leg of a transfer. */
export function LinkedOrderSection({ order }: { order: OrderView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('orders.connection.title')}>
      <DetailsCard
        details={order.offer.details}
        trailing={<OrderStatusPill order={order} />}
        // `navigate` would replace the params of the current screen, which has the same name.
        onPress={() => navigation.dispatch(StackActions.push('OrderDetail', { orderId: order.id }))}
      />
    </Section>
  );
}

export function BookingCard({ order }: { order: OrderView }): ReactNode {
  const { t, localize } = useTranslation();
  const { details } = order.offer;
  const { seat_preference: seatPreference, driver_note: driverNote } = order.options;
  return (
    <Card title={t('orders.detail.booking')}>
      {details.type === 'hotel' && (
        <DetailRow label={t('orders.detail.address')} value={localize(details.hotel.address)} />
      )}
      <DetailRow label={t('orders.detail.traveller')} value={order.traveller.name} />
      {seatPreference && (
        <DetailRow
          label={t('orders.train.seatPreference')}
          value={t(`travel.seatPreferences.${seatPreference}`)}
        />
      )}
      {order.mail_to_company && (
        <DetailRow label={t('orders.train.paperTicket')} value={t('orders.train.mailed')} />
      )}
      {driverNote ? <DetailRow label={t('orders.ride.note')} value={driverNote} /> : null}
      <DetailRow label={t('orders.detail.supplier')} value={localize(order.offer.supplier.name)} />
      {order.cost_centre_name ? (
        <DetailRow label={t('orders.detail.costCentre')} value={order.cost_centre_name} />
      ) : null}
    </Card>
  );
}

export function TripLink({ order }: { order: PartialOrder }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tripId = order.trip_id;
  if (!tripId) return null;
  return (
    <RowGroup>
      <ListRow
        icon="work"
        title={order.trip?.purpose ?? t('orders.detail.openTrip')}
        subtitle={order.trip ? t('orders.detail.trip') : undefined}
        onPress={() => navigation.navigate('TripDetail', { tripId })}
      />
    </RowGroup>
  );
}

export function PolicyCard({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { verdict } = order;
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" className="shrink font-bold text-button">
          {t('orders.detail.policy')}
        </Text>
        <PolicyTag verdict={verdict} />
      </View>
      {verdict.in_policy && <Text className="text-muted">{describeLimit(translator, verdict.limit)}</Text>}
      <ViolationList violations={verdict.violations} />
      {order.policy_reason ? (
        <View className="gap-0.5">
          <Text className="text-caption text-muted">{t('orders.detail.reason')}</Text>
          <Text>{order.policy_reason}</Text>
        </View>
      ) : null}
    </Card>
  );
}

export function HistoryCard({ history, type }: { history: OrderEventView[]; type: TravelType }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const steps = history.map((event) => ({
    id: event.id,
    title: t(getEventTitle(event.kind, type)),
    caption: [formatInstant(event.created_at), event.actor_name].filter(Boolean).join(' · '),
    note: event.comment,
    tone: EVENT_TONES[event.kind],
  }));
  return (
    <Card title={t('orders.detail.history')}>
      <Timeline steps={steps} />
    </Card>
  );
}
