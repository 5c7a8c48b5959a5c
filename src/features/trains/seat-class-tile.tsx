import { memo, type ReactNode } from 'react';

import type { TrainDetails } from '@/api/schema';
import { type FareCaption, FareTile } from '@/features/offers/fare-tile';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { isBookable, type TrainOffer } from './filter-trains';

export interface SeatSelection {
  /** False during a change, which needs a seat that is available now. */
  allowsWaitlist: boolean;
  onSelect(offerId: string): void;
}

export function describeAvailability(
  { t }: Translator,
  train: TrainDetails,
  allowsWaitlist: boolean,
): FareCaption {
  const seatCount = train.remaining_seat_count;
  if (!isBookable(train, allowsWaitlist)) return { label: t('trains.seats.soldOut'), tone: 'muted' };
  if (train.availability === 'waitlist') return { label: t('trains.seats.waitlist'), tone: 'primary' };
  if (seatCount === null) return { label: t('trains.seats.available'), tone: 'muted' };
  return { label: t('trains.seats.remaining', { count: seatCount }), tone: 'error' };
}

/** One seat class of a train. Pressing it books a seat or joins the waitlist. */
export const SeatClassTile = memo(function SeatClassTile({
  view,
  isLead,
  allowsWaitlist,
  onSelect,
}: SeatSelection & { view: TrainOffer; isLead?: boolean }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const train = view.offer.details;
  const hasSeats = train.availability === 'available';
  const seatClass = t(`travel.seatClasses.${train.seat_class}`);
  return (
    <FareTile
      view={view}
      heading={{ label: seatClass, tone: 'muted' }}
      availability={isLead && hasSeats ? undefined : describeAvailability(translator, train, allowsWaitlist)}
      accessibilityLabel={t(hasSeats ? 'trains.seats.bookLabel' : 'trains.seats.waitlistLabel', {
        train: train.train_number,
        seatClass,
      })}
      isLead={isLead}
      onSelect={isBookable(train, allowsWaitlist) ? onSelect : undefined}
    />
  );
});
