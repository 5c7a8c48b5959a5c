import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import type { OrderDetail, OrderView } from '@/api/schema';
import { Icon, type IconName } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { describeBrokenConnection, describeOrderStatus } from '@/features/orders/describe-order';
import { ACTIVE_STATUSES } from '@/features/orders/order-status';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import { useReducedMotion } from '@/lib/use-reduced-motion';
import { useTranslation } from '@/locales/use-translation';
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

/** Returns both legs of a transfer if only one of them is active. */
export function findBrokenConnection(
  order: OrderDetail,
): { activeLeg: OrderView; failedLeg: OrderView } | undefined {
  const legs = order.linked_order ? [order, order.linked_order] : [];
  const activeLeg = legs.find(({ status }) => ACTIVE_STATUSES.includes(status));
  const failedLeg = legs.find(({ status }) => status === 'failed' || status === 'cancelled');
  return activeLeg && failedLeg && { activeLeg, failedLeg };
}

/** What became of an order that was just placed. */
export function OrderOutcome({ order }: { order: OrderDetail }): ReactNode {
  const translator = useTranslation();
  const isOwnOrder = useProfile().id === order.traveller.id;
  const failedLeg = findBrokenConnection(order)?.failedLeg;
  // A transfer is complete only once the supplier has answered for both legs.
  const describedOrder = order.linked_order?.status === 'processing' ? order.linked_order : order;
  const { tone, icon, title, message } = failedLeg
    ? describeBrokenConnection(translator, failedLeg)
    : describeOrderStatus(translator, describedOrder, isOwnOrder);
  const pointsKey = isOwnOrder ? 'checkout.confirmation.pointsEarned' : 'companyOrders.booking.pointsEarned';
  const pointsEarned = order.points_earned + (order.linked_order?.points_earned ?? 0);
  useEffect(() => {
    if (tone === 'error') playErrorHaptic();
    else if (tone === 'success' || tone === 'warning' || tone === 'accent') playSuccessHaptic();
  }, [tone]);
  return (
    <View aria-live="polite" className="items-center gap-2 px-2 pb-1">
      <StatusDisc key={order.status} tone={tone} icon={icon} />
      <Text role="heading" className="text-center font-bold text-hero">
        {title}
      </Text>
      <Text className="text-center text-muted">{message}</Text>
      {pointsEarned > 0 && (
        <Pill
          tone="accent"
          icon="stars"
          label={translator.t(pointsKey, {
            name: order.traveller.name,
            count: pointsEarned,
            points: translator.formatNumber(pointsEarned),
          })}
        />
      )}
    </View>
  );
}
