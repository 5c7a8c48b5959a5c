import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { FlightState, OrderView } from '@/api/schema';
import { FactRow } from '@/components/detail-row';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { summarizeDetails } from '@/features/offers/describe-details';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { getLocalDate } from '@/lib/dates';
import { useCurrentTime } from '@/lib/use-current-time';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { DelayNotice, getFlightStatus } from '../delay-notice';
import { ACTIVE_STATUSES, OrderStatusPill } from '../order-status';
import { describeCountdown, listTicketFields } from './describe-ticket';
import { TicketFields, TicketFrame } from './ticket-frame';
import { TicketLeg } from './ticket-leg';

/** A delay has its own notice, and a cancellation ends the order. */
const FLIGHT_STATE_TONES = { on_time: 'success', departed: 'primary', landed: 'muted' } satisfies Partial<
  Record<FlightState, Tone>
>;

function FlightStatePill({ state }: { state: FlightState }): ReactNode {
  const { t } = useTranslation();
  if (state === 'delayed' || state === 'cancelled') return null;
  return <Pill tone={FLIGHT_STATE_TONES[state]} label={t(`orders.flightStatus.${state}`)} />;
}

function TicketBody({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const { details } = order.offer;
  if (details.type === 'flight' || details.type === 'train') {
    const status = getFlightStatus(order);
    const date = translator.formatDateWithWeekday(getLocalDate(details.departure.local_time));
    return (
      <>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Text className="grow font-semibold text-muted">
            {details.type === 'flight' ? `${date} · ${translator.t(`travel.cabins.${details.cabin}`)}` : date}
          </Text>
          <View className="flex-row gap-1.5">
            {status && <FlightStatePill state={status.state} />}
            <OrderStatusPill order={order} />
          </View>
        </View>
        <TicketLeg leg={details} status={status} />
        <DelayNotice order={order} />
      </>
    );
  }
  const { title, facts } = summarizeDetails(translator, details);
  const venue = details.type === 'hotel' ? details.hotel : details.type === 'meal' && details.restaurant;
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
          <Text className="shrink grow basis-48 font-bold text-figure">{title}</Text>
          {details.type !== 'car' && <OrderStatusPill order={order} />}
        </View>
        {venue ? <Text className="text-muted">{translator.localize(venue.address)}</Text> : null}
      </View>
      <FactRow facts={facts} />
    </>
  );
}

/** An order as a ticket. `children` follow the large fields on its stub. */
export function OrderTicket({
  order,
  onPress,
  children,
}: PropsWithChildren<{ order: OrderView; onPress?(): void }>): ReactNode {
  const translator = useTranslation();
  const nowMs = useCurrentTime();
  const fields = listTicketFields(translator, order);
  const stub = (fields.length > 0 || children) && (
    <>
      {fields.length > 0 && <TicketFields fields={fields} />}
      {children}
    </>
  );
  return (
    <TicketFrame
      icon={TRAVEL_ICONS[order.type]}
      heading={summarizeDetails(translator, order.offer.details).subtitle}
      badge={describeCountdown(translator, order, nowMs)}
      isVoid={!ACTIVE_STATUSES.includes(order.status)}
      stub={stub}
      onPress={onPress}
    >
      <TicketBody order={order} />
    </TicketFrame>
  );
}
