import type { ReactNode } from 'react';

import type { PolicyView } from '@/api/schema';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/locales/use-translation';

import { useGrades } from '../queries';

/** A named policy, with its grades and the number of their employees. */
export function PolicyRow({ policy, onPress }: { policy: PolicyView; onPress(): void }): ReactNode {
  const { t, formatList } = useTranslation();
  const grades = useGrades().data?.filter(({ id }) => policy.grade_ids.includes(id)) ?? [];
  const captions = [
    policy.grade_ids.length > 0 ? formatList(grades.map(({ name }) => name)) : t('policies.noGrades'),
    t('policies.employeeCount', { count: policy.employee_count }),
  ];
  return (
    <ListRow
      icon="workspace-premium"
      title={policy.name}
      subtitle={captions.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
