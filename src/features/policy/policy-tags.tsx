import type { ReactNode } from 'react';

import type { Verdict } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/locales/use-translation';

import {
  describePoints,
  describeVerdict,
  describeViolation,
  type VerdictSummary,
  type Violation,
} from './describe-policy';

export function PolicyTag({ verdict }: { verdict: VerdictSummary }): ReactNode {
  return <Pill {...describeVerdict(useTranslation(), verdict)} />;
}

export function PointsTag({ verdict }: { verdict: Pick<Verdict, 'points'> }): ReactNode {
  const label = describePoints(useTranslation(), verdict);
  return label && <Pill tone="accent" icon="stars" label={label} />;
}

/** One banner for each policy violation, with its limit and actual value. */
export function ViolationList({ violations }: { violations: Violation[] }): ReactNode {
  const translator = useTranslation();
  return violations.map((violation) => {
    const { title, comparison } = describeViolation(translator, violation);
    return <Banner key={comparison} tone="warning" title={title} message={comparison} />;
  });
}
