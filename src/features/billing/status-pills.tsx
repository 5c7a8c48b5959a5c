import type { ReactNode } from 'react';

import type { BillStatus, TicketBatchStatus } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const BILL_TONES: Record<BillStatus, Tone> = { preview: 'muted', pending: 'warning', issued: 'success' };
const BATCH_TONES: Record<TicketBatchStatus, Tone> = {
  preparing: 'warning',
  mailed: 'primary',
  received: 'success',
};

export function BillStatusPill({ status }: { status: BillStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={BILL_TONES[status]} label={t(`billing.statuses.${status}`)} />;
}

export function BatchStatusPill({ status }: { status: TicketBatchStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={BATCH_TONES[status]} label={t(`billing.batches.statuses.${status}`)} />;
}
