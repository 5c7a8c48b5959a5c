import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { TrainDetails } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describePoints, describeVerdict } from '@/features/policy/describe-policy';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

import type { TrainOffer } from './filter-trains';

const TILE_CLASSES = 'w-[104px] grow rounded-field border py-1.5 pl-2 pr-1';

export interface SeatSelection {
  /** False during a change, which needs a seat that is available now. */
  allowsWaitlist: boolean;
  onSelect(offerId: string): void;
}

function describeAvailability(
  { t }: Translator,
  { availability, remaining_seat_count: seatCount }: TrainDetails,
  isBookable: boolean,
): { label: string; tone: Tone } {
  if (!isBookable) return { label: t('trains.seats.soldOut'), tone: 'muted' };
  if (availability === 'waitlist') return { label: t('trains.seats.waitlist'), tone: 'primary' };
  if (seatCount === null) return { label: t('trains.seats.available'), tone: 'muted' };
  return { label: t('trains.seats.remaining', { count: seatCount }), tone: 'error' };
}

/** One seat class of a train. Pressing it books a seat or joins the waitlist. */
export const SeatClassTile = memo(function SeatClassTile({
  view: { id, offer, verdict },
  allowsWaitlist,
  onSelect,
}: SeatSelection & { view: TrainOffer }): ReactNode {
  const translator = useTranslation();
  const { t, formatList } = translator;
  const isOnline = useIsOnline();
  const train = offer.details;
  const hasSeats = train.availability === 'available';
  const isBookable = hasSeats || (train.availability === 'waitlist' && allowsWaitlist);
  const seatClass = t(`travel.seatClasses.${train.seat_class}`);
  const price = formatMoney(offer.price_fen);
  const availability = describeAvailability(translator, train, isBookable);

  const summary = (
    <>
      <Text className={mergeClasses('font-semibold text-caption', !isBookable && 'text-muted')}>
        {seatClass}
      </Text>
      <Text
        isTabular
        className={mergeClasses('font-bold text-button', isBookable ? 'text-primary' : 'text-muted')}
      >
        {price}
      </Text>
      <Text className={mergeClasses('font-medium text-caption', TONES[availability.tone].text)}>
        {availability.label}
      </Text>
    </>
  );
  if (!isBookable) {
    return (
      <View accessible className={mergeClasses(TILE_CLASSES, 'border-border')}>
        {summary}
      </View>
    );
  }

  const policy = describeVerdict(translator, verdict);
  const points = describePoints(translator, verdict);
  return (
    <Touchable
      aria-label={t(hasSeats ? 'trains.seats.bookLabel' : 'trains.seats.waitlistLabel', {
        train: train.train_number,
        seatClass,
      })}
      aria-valuetext={formatList([price, availability.label, policy.label, points ?? []].flat())}
      disabled={!isOnline}
      onPress={() => onSelect(id)}
      className={mergeClasses(
        TILE_CLASSES,
        hasSeats && verdict.in_policy
          ? 'border-primary bg-primary/10'
          : 'border-input-border/50 bg-background',
      )}
    >
      {summary}
      <View className="mt-0.5 flex-row items-center gap-0.5">
        <Icon name={policy.icon} size={12} color={TONES[policy.tone].color} />
        <Text className={mergeClasses('shrink font-medium text-caption', TONES[policy.tone].text)}>
          {policy.label}
        </Text>
      </View>
      {points ? <Text className="font-medium text-caption text-accent-text">{points}</Text> : null}
    </Touchable>
  );
});
