import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';

import { describeViolation, type Violation } from './describe-policy';

/** One banner for each policy violation, with its limit and actual value. */
export function ViolationList({ violations }: { violations: Violation[] }): ReactNode {
  const translator = useTranslation();
  return violations.map((violation) => {
    const { title, comparison } = describeViolation(translator, violation);
    return <Banner key={comparison} tone="warning" title={title} message={comparison} />;
  });
}
