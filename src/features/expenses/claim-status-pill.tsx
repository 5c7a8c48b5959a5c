import type { ReactNode } from 'react';

import type { ClaimStatus } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Record<ClaimStatus, Tone> = {
  draft: 'muted',
  submitted: 'warning',
  approved: 'primary',
  rejected: 'error',
  paid: 'success',
};

export function ClaimStatusPill({ status }: { status: ClaimStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`expenses.statuses.${status}`)} />;
}
