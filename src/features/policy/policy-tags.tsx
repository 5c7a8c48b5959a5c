import type { ReactNode } from 'react';

import type { Verdict } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';

export function PolicyTag({ verdict }: { verdict: Pick<Verdict, 'in_policy'> }): ReactNode {
  const { t } = useTranslation();
  if (verdict.in_policy) return <Pill tone="success" icon="check-circle" label={t('travel.inPolicy')} />;
  return <Pill tone="warning" icon="warning" label={t('travel.outOfPolicy')} />;
}

export function PointsTag({ verdict }: { verdict: Pick<Verdict, 'points'> }): ReactNode {
  const { t, formatNumber } = useTranslation();
  if (verdict.points === 0) return null;
  const label = t('travel.earnPoints', { count: verdict.points, points: formatNumber(verdict.points) });
  return <Pill tone="accent" icon="stars" label={label} />;
}
