import type { ReactNode } from 'react';

import type { ClaimStatus, ClaimSummary } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { isReturned } from './detail/claim-return';

const STATUS_TONES: Record<ClaimStatus | 'returned', Tone> = {
  draft: 'muted',
  submitted: 'warning',
  approved: 'primary',
  rejected: 'error',
  returned: 'warning',
  paid: 'success',
};

export function ClaimStatusPill({ claim }: { claim: ClaimSummary }): ReactNode {
  const { t } = useTranslation();
  const status = claim.status === 'rejected' && isReturned(claim) ? 'returned' : claim.status;
  return <Pill tone={STATUS_TONES[status]} label={t(`expenses.statuses.${status}`)} />;
}
