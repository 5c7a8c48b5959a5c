import { getCancellationTerms } from './cancellation-terms';

const FREE_TIER = { until: '2027-03-04T18:00:00+08:00', fee_fen: 0 };
const FEE_TIER = { until: '2027-03-05T18:00:00+08:00', fee_fen: 100_00 };
const FREE_UNTIL_MS = Date.parse(FREE_TIER.until);

function getTerms(tiers: (typeof FREE_TIER)[], nowMs: number) {
  return getCancellationTerms({ price_fen: 450_00, refund_fee_tiers: tiers }, nowMs);
}

test('cancellation is free up to and including the end of the free tier', () => {
  expect(getTerms([FREE_TIER, FEE_TIER], FREE_UNTIL_MS)).toEqual({ kind: 'free', until: FREE_TIER.until });
});

test('a free tier that has ended is not advertised', () => {
  expect(getTerms([FREE_TIER, FEE_TIER], FREE_UNTIL_MS + 1)).toEqual({ kind: 'fee' });
});

test('a rate without tiers is non-refundable', () => {
  expect(getTerms([], FREE_UNTIL_MS)).toEqual({ kind: 'nonRefundable' });
});

test('a fee of the whole price is non-refundable', () => {
  expect(getTerms([{ ...FEE_TIER, fee_fen: 450_00 }], FREE_UNTIL_MS)).toEqual({ kind: 'nonRefundable' });
});
