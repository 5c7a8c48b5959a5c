import type { ReactNode } from 'react';

import { Pill } from '@/components/pill';
import { getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

import { type AgreementStatus, getAgreementStatus, type Validity } from './agreement-status';

const STATUS_TONES: Record<AgreementStatus, Tone> = {
  upcoming: 'primary',
  active: 'success',
  expired: 'muted',
};

export function AgreementStatusPill({ validity }: { validity: Validity }): ReactNode {
  const { t } = useTranslation();
  const status = getAgreementStatus(validity, getToday());
  return <Pill tone={STATUS_TONES[status]} label={t(`admin.agreements.statuses.${status}`)} />;
}
