import { memo, type ReactNode, useState } from 'react';

import { Divider } from '@/components/card';
import { listOpenTiers } from '@/features/offers/describe-details';
import { type FareCaption, FareLine, FareTile } from '@/features/offers/fare-tile';
import { describeVerdict } from '@/features/policy/describe-policy';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

import type { FlightOffer } from './filter-flights';

interface FlightFareProps {
  view: FlightOffer;
  onSelect(offerId: string): void;
}

function describeFare(translator: Translator, { offer, verdict }: FlightOffer): string {
  return translator.t('flights.bookLabel', {
    flight: offer.details.flight_number,
    price: formatMoney(offer.price_fen),
    policy: describeVerdict(translator, verdict).label,
  });
}

function describeSeats({ t }: Translator, { offer }: FlightOffer): FareCaption | undefined {
  const count = offer.details.remaining_seat_count;
  return count === null ? undefined : { label: t('flights.seatsLeft', { count }), tone: 'error' };
}

function listTerms({ t }: Translator, { offer }: FlightOffer, nowMs: number): FareCaption[] {
  const weight = offer.details.baggage.checked_kg;
  const feeFen = listOpenTiers(offer.refund_fee_tiers, nowMs)[0]?.fee_fen;
  const baggage: FareCaption = weight
    ? { label: t('flights.terms.baggage', { weight }), tone: 'muted' }
    : { label: t('flights.terms.noBaggage'), tone: 'warning' };
  if (feeFen === undefined) return [baggage, { label: t('flights.terms.noRefund'), tone: 'warning' }];
  if (feeFen === 0) return [baggage, { label: t('flights.terms.freeRefund'), tone: 'success' }];
  return [baggage, { label: t('flights.terms.refundFee', { fee: formatMoney(feeFen) }), tone: 'muted' }];
}

export const LowestFareTile = memo(function LowestFareTile({ view, onSelect }: FlightFareProps): ReactNode {
  const translator = useTranslation();
  return (
    <FareTile
      view={view}
      heading={
        view.is_lowest_price
          ? { label: translator.t('offers.lowestPrice'), tone: 'success' }
          : describeSeats(translator, view)
      }
      accessibilityLabel={describeFare(translator, view)}
      isLead
      onSelect={onSelect}
    />
  );
});

export function FlightFareTile({ view, onSelect }: FlightFareProps): ReactNode {
  const translator = useTranslation();
  const { t, localize } = translator;
  const [nowMs] = useState(Date.now);
  const { offer } = view;
  const rateType = t(`travel.rateTypes.${offer.rate_type}`);
  const terms = listTerms(translator, view, nowMs);
  const seller = offer.is_direct_store ? t('travel.directStore') : localize(offer.supplier.name);
  const labels = [describeFare(translator, view), rateType, ...terms.map(({ label }) => label), seller];
  return (
    <FareTile
      view={view}
      heading={{ label: rateType, tone: offer.rate_type === 'public' ? 'muted' : 'primary' }}
      availability={describeSeats(translator, view)}
      accessibilityLabel={labels.join(', ')}
      onSelect={onSelect}
    >
      <Divider className="my-1.5" />
      {terms.map((term) => (
        <FareLine key={term.label} {...term} />
      ))}
      <FareLine label={seller} tone="muted" />
    </FareTile>
  );
}
