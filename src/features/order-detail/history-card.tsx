import type { ReactNode } from 'react';

import type { HistoryEntryKind, HistoryEntryView, TravelType } from '@/api/schema';
import { Card } from '@/components/card';
import { Timeline } from '@/components/timeline';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const ENTRY_TONES: Record<HistoryEntryKind, Tone> = {
  submitted: 'primary',
  approved: 'success',
  rejected: 'error',
  withdrawn: 'muted',
  approval_expired: 'muted',
  waitlisted: 'accent',
  waitlist_cancelled: 'muted',
  waitlist_expired: 'muted',
  no_driver: 'muted',
  booked: 'success',
  fare_adjusted: 'primary',
  booking_failed: 'error',
  refund_requested: 'primary',
  refunded: 'success',
  refund_failed: 'error',
  change_requested: 'primary',
  changed: 'success',
  change_failed: 'error',
  supplier_cancelled: 'error',
  chargeback_settled: 'muted',
};

function getEntryTitleKey(kind: HistoryEntryKind, type: TravelType): TranslationKey {
  const hasRideTitle = kind === 'waitlisted' || kind === 'waitlist_cancelled' || kind === 'booked';
  return type === 'car' && hasRideTitle ? `orders.ride.events.${kind}` : `orders.events.${kind}`;
}

export function HistoryCard({ history, type }: { history: HistoryEntryView[]; type: TravelType }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const steps = history.map((entry) => ({
    id: entry.id,
    title: t(getEntryTitleKey(entry.kind, type)),
    caption: [formatInstant(entry.created_at), entry.actor_name].filter(Boolean).join(' · '),
    note: entry.comment,
    tone: ENTRY_TONES[entry.kind],
  }));
  return (
    <Card title={t('orders.detail.history')}>
      <Timeline steps={steps} />
    </Card>
  );
}
