import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { api } from '@/api/client';
import type { ApprovalStep } from '@/api/schema';
import { ListRow, RowGroup } from '@/components/list-row';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';

function describeSteps({ t, formatList }: Translator, steps: ApprovalStep[]): string {
  return steps
    .filter(({ status }) => status !== 'merged')
    .map(({ assignees, above_fen: aboveFen }) => {
      const names = formatList(assignees.map(({ name }) => name)) || t('approvals.path.nobody');
      return aboveFen === null ? names : t('policies.stepAbove', { names, amount: formatMoney(aboveFen) });
    })
    .join(' → ');
}

/** Who would decide the user's requests today: one row if that is the same single step for every kind. */
export function ApproverRows(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { data: paths } = useQuery({
    queryKey: ['approvals', 'paths'],
    queryFn: () => api.get('/me/approval-paths'),
  });
  if (!paths) return null;
  const texts = paths.map(({ steps }) => describeSteps(translator, steps));
  const firstStep = paths[0]?.steps[0];
  const isUniform = new Set(texts).size === 1 && paths.every(({ steps }) => steps.length === 1);
  return (
    <RowGroup>
      {isUniform ? (
        <ListRow
          icon="how-to-reg"
          title={
            firstStep?.is_fallback
              ? t('profile.policy.adminApprover')
              : t('profile.policy.approver', { name: texts[0] ?? '' })
          }
          subtitle={t('profile.policy.approverNote')}
        />
      ) : (
        paths.map(({ kind }, index) => (
          <ListRow
            key={kind}
            icon="how-to-reg"
            title={t(`approvals.kinds.${kind}`)}
            subtitle={texts[index]}
          />
        ))
      )}
    </RowGroup>
  );
}
