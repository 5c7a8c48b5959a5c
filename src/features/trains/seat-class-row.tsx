import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { PointsTag, PolicyTag } from '@/features/policy/policy-tags';
import { formatMoney } from '@/lib/money';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import type { TrainOffer } from './filter-trains';

export interface SeatSelection {
  /** False during a change, which needs a seat that is available now. */
  allowsWaitlist: boolean;
  onSelect(offerId: string): void;
}

export function SeatClassRow({
  view,
  allowsWaitlist,
  onSelect,
}: SeatSelection & { view: TrainOffer }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { offer, verdict } = view;
  const { availability, remaining_seat_count, seat_class, train_number } = offer.details;
  const seatClass = t(`travel.seatClasses.${seat_class}`);
  const hasSeats = availability === 'available';
  const isBookable = hasSeats || (availability === 'waitlist' && allowsWaitlist);
  const action = hasSeats ? 'book' : 'waitlist';

  function describeAvailability(): { text: string; className: string } {
    if (!hasSeats) return { text: t('trains.seats.soldOut'), className: 'text-muted' };
    if (remaining_seat_count === null)
      return { text: t('trains.seats.available'), className: 'text-success' };
    return { text: t('trains.seats.remaining', { count: remaining_seat_count }), className: 'text-error' };
  }

  const { text, className } = describeAvailability();
  return (
    <View className="flex-row items-center gap-3 border-t border-border px-4 py-1">
      <View accessible className="flex-1 pb-0.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <Text className={mergeClasses('shrink font-semibold', !isBookable && 'text-muted')}>
            {seatClass}
          </Text>
          <Text
            isTabular
            className={mergeClasses('font-bold text-button', isBookable ? 'text-primary' : 'text-muted')}
          >
            {formatMoney(offer.price_fen)}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-1">
          <PolicyTag verdict={verdict} />
          <Text className={mergeClasses('ml-auto font-semibold text-caption', className)}>{text}</Text>
        </View>
        {isBookable && verdict.points > 0 && (
          <View className="flex-row pt-1">
            <PointsTag verdict={verdict} />
          </View>
        )}
      </View>
      <View className="min-w-[76px]">
        {isBookable && (
          <Button
            size="small"
            className="px-2"
            variant={hasSeats && verdict.in_policy ? 'primary' : 'outline'}
            title={t(`trains.seats.${action}`)}
            accessibilityLabel={t(`trains.seats.${action}Label`, { train: train_number, seatClass })}
            isDisabled={!isOnline}
            onPress={() => onSelect(view.id)}
          />
        )}
      </View>
    </View>
  );
}
