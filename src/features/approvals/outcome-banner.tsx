import type { ReactNode } from 'react';

import type { ApprovalDetail } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { type BookingOutcome, getBookingOutcome } from './booking-outcome';

const OUTCOME_TONES: Record<BookingOutcome, Tone> = {
  succeeded: 'success',
  processing: 'primary',
  waitlisted: 'accent',
  partial: 'warning',
  failed: 'error',
};

/** Says whether an approved order or change was booked. */
export function OutcomeBanner({ approval }: { approval: ApprovalDetail }): ReactNode {
  const { t } = useTranslation();
  const outcome = getBookingOutcome(approval);
  if (!outcome) return null;
  const kind = approval.amendment ? 'change' : 'order';
  const key = outcome === 'waitlisted' || outcome === 'partial' ? outcome : (`${kind}.${outcome}` as const);
  const isSoldOut =
    outcome === 'failed' && (approval.amendment ?? approval.order)?.failure_reason === 'sold_out';
  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      icon={outcome === 'succeeded' ? 'confirmation-number' : undefined}
      title={t(isSoldOut ? 'approvals.outcomes.soldOut' : `approvals.outcomes.${key}`)}
      message={t(`approvals.outcomes.${key}Hint`, { name: approval.requester.name })}
    />
  );
}
