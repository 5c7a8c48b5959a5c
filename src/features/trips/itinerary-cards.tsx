import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { OrderView, Person, StayReference } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { formatArrivalTime, getStartTime, summarizeDetails } from '@/features/offers/describe-details';
import { type Details, TRAVEL_ICONS } from '@/features/offers/travel-types';
import { DelayNotice } from '@/features/orders/delay-notice';
import { getDisplayedAmountFen } from '@/features/orders/order-card';
import { ACTIVE_STATUSES, OrderStatusPill } from '@/features/orders/order-status';
import { formatClockTime } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';
import { mergeClasses } from '@/theme/merge-classes';

export function formatSchedule(translator: Translator, details: Details): string {
  const { t } = translator;
  const startTime = formatClockTime(getStartTime(details));
  if ('arrival' in details) return `${startTime} – ${formatArrivalTime(translator, details)}`;
  if (details.type !== 'hotel') return startTime;
  return `${t('travel.facts.checkIn')} ${startTime} · ${t('travel.nights', { count: details.night_count })}`;
}

/** Appends the traveller's name to `text` unless the traveller is the user. */
function useTravellerCaption(text: string, traveller: Person): string {
  return useProfile().id === traveller.id ? text : `${text} · ${traveller.name}`;
}

export function ItineraryOrderCard({ order }: { order: OrderView }): ReactNode {
  const translator = useTranslation();
  const navigation = useNavigation();
  const { details } = order.offer;
  const { title, subtitle } = summarizeDetails(translator, details);
  const caption = useTravellerCaption(subtitle, order.traveller);
  const isActive = ACTIVE_STATUSES.includes(order.status);
  return (
    <Card className="flex-row p-3" onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}>
      <IconSquare name={TRAVEL_ICONS[order.type]} tone={isActive ? 'primary' : 'muted'} />
      <View className="flex-1 gap-0.5">
        <Text className={mergeClasses('font-semibold', isActive ? 'text-primary' : 'text-muted')}>
          {formatSchedule(translator, details)}
        </Text>
        <Text className={mergeClasses('font-bold text-row', !isActive && 'text-muted')}>{title}</Text>
        <Text className="text-caption text-muted">{caption}</Text>
        <DelayNotice order={order} />
        <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1.5">
          <OrderStatusPill order={order} />
          {(isActive || order.net_cost_fen > 0) && (
            <Text
              isTabular
              className={mergeClasses(
                'font-bold text-button',
                order.confirmed_at ? 'text-primary' : 'text-muted',
              )}
            >
              {formatMoney(getDisplayedAmountFen(order))}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

export function ContinuingStayCard({ stay }: { stay: StayReference }): ReactNode {
  const { t, localize } = useTranslation();
  const navigation = useNavigation();
  const caption = useTravellerCaption(t('trips.itinerary.continuingStay'), stay.traveller);
  return (
    <Card
      className="flex-row items-center p-3"
      onPress={() => navigation.navigate('OrderDetail', { orderId: stay.id })}
    >
      <IconSquare name="bedtime" tone="muted" />
      <View className="flex-1 gap-0.5">
        <Text className="font-medium">{localize(stay.title)}</Text>
        <Text className="text-caption text-muted">{caption}</Text>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
