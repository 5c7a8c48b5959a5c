import type { ReactNode } from 'react';

import type { Verdict } from '@/api/schema';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';

import { describePoints, describeVerdict } from './describe-policy';

export function PolicyTag({ verdict }: { verdict: Pick<Verdict, 'in_policy'> }): ReactNode {
  return <Pill {...describeVerdict(useTranslation(), verdict)} />;
}

export function PointsTag({ verdict }: { verdict: Pick<Verdict, 'points'> }): ReactNode {
  const label = describePoints(useTranslation(), verdict);
  return label && <Pill tone="accent" icon="stars" label={label} />;
}
