import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import type { OrderStatus, OrderView } from '@/api/schema';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { describeOrderStatus, getPassenger, type StatusDescription } from '@/features/orders/describe-order';
import { ACTIVE_STATUSES, BOOKED_STATUSES } from '@/features/orders/order-status';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { getFirst } from '@/lib/lists';
import { useReducedMotion } from '@/lib/use-reduced-motion';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

/** Scales in when it mounts. */
function StatusDisc({ tone, icon }: { tone: Tone; icon: IconName }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.4));
  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <View className={mergeClasses('rounded-full p-2.5', TONES[tone].tint)}>
        <View
          className={mergeClasses('h-16 w-16 items-center justify-center rounded-full', TONES[tone].fill)}
        >
          <Icon name={icon} size={36} color="on-primary" />
        </View>
      </View>
    </Animated.View>
  );
}

export function isUnbooked({ status }: OrderView): boolean {
  return status === 'failed' || status === 'cancelled';
}

/** The least settled first: a booking is complete only once all of its orders are. */
const OUTCOME_STATUSES: OrderStatus[] = ['processing', 'pending_approval', 'waitlisted'];

function describeBooking(translator: Translator, orders: OrderView[], userId: string): StatusDescription {
  const { t, localize, formatList } = translator;
  const unbookedOrders = orders.filter(isUnbooked);
  const activeOrders = orders.filter(({ status }) => ACTIVE_STATUSES.includes(status));
  if (unbookedOrders.length > 0 && activeOrders.length > 0) {
    const titles = [...new Set(unbookedOrders.map(({ title }) => localize(title)))];
    return {
      tone: 'warning',
      icon: 'priority-high',
      title: t('checkout.partial.title'),
      message: t('checkout.partial.message', { items: formatList(titles) }),
    };
  }
  const order = getFirst([
    ...OUTCOME_STATUSES.flatMap((status) => orders.filter((candidate) => candidate.status === status)),
    ...activeOrders,
    ...orders,
  ]);
  const isUserTravelling = orders.some((candidate) => getPassenger(candidate).id === userId);
  const formatPassengers = (candidates: OrderView[]): string =>
    formatList([...new Set(candidates.map((candidate) => getPassenger(candidate).name))]);
  const description = describeOrderStatus(
    translator,
    { ...order, traveller: { ...order.traveller, name: formatPassengers(orders) } },
    isUserTravelling,
  );
  const bookedNames = formatPassengers(orders.filter(({ status }) => BOOKED_STATUSES.includes(status)));
  return order.status === 'pending_approval' && bookedNames
    ? { ...description, message: t('checkout.confirmation.restPending', { names: bookedNames }) }
    : description;
}

/** What became of the orders of a booking that was just made. */
export function BookingOutcome({ orders }: { orders: OrderView[] }): ReactNode {
  const translator = useTranslation();
  const userId = useProfile().id;
  const { tone, icon, title, message } = describeBooking(translator, orders, userId);
  const { traveller } = orders.find((order) => order.traveller.id === userId) ?? getFirst(orders);
  const pointsKey =
    traveller.id === userId ? 'checkout.confirmation.pointsEarned' : 'companyOrders.booking.pointsEarned';
  const pointsEarned = orders
    .filter((order) => order.traveller.id === traveller.id)
    .reduce((total, order) => total + order.points_earned, 0);
  useEffect(() => {
    if (tone === 'error') playErrorHaptic();
    else if (tone === 'success' || tone === 'warning' || tone === 'accent') playSuccessHaptic();
  }, [tone]);
  return (
    <View aria-live="polite" className="items-center gap-2 px-2 pb-1">
      <StatusDisc key={title} tone={tone} icon={icon} />
      <Text role="heading" maxFontSizeMultiplier={1} className="max-w-full text-center font-bold text-hero">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {pointsEarned > 0 && (
        <Pill
          tone="accent"
          icon="stars"
          label={translator.t(pointsKey, {
            name: traveller.name,
            count: pointsEarned,
            points: translator.formatNumber(pointsEarned),
          })}
        />
      )}
    </View>
  );
}
