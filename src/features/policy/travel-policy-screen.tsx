import type { ReactNode } from 'react';

import type { PolicyRules } from '@/api/schema';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { PointsRules } from '@/features/points/points-rules';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { ApproverRows } from './approver-rows';
import { PolicyLimits } from './policy-limits';
import { usePolicy } from './queries';

function RequestRule({ rules }: { rules: PolicyRules }): ReactNode {
  const { t, formatList } = useTranslation();
  const isRequestRequired = rules.require_request;
  const exemptTypes = isRequestRequired ? (rules.request_exempt_types ?? []) : [];
  const exemptNote =
    exemptTypes.length > 0 &&
    t('policies.requestExempt', { types: formatList(exemptTypes.map((type) => t(`travel.types.${type}`))) });
  const requestKey = isRequestRequired ? 'requestRequired' : 'requestOptional';
  return (
    <RowGroup>
      <ListRow
        icon="assignment"
        tone={isRequestRequired ? 'warning' : 'primary'}
        title={t(`profile.policy.${requestKey}`)}
        subtitle={[t(`profile.policy.${requestKey}Note`), exemptNote].filter(Boolean).join(' ')}
      />
    </RowGroup>
  );
}

export function TravelPolicyScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useProfile();
  const query = usePolicy();
  return (
    <Screen header={<Header title={t('profile.policy.title')} subtitle={query.data?.name || company.name} />}>
      <QueryContent query={query}>
        {(rules) => (
          <ScrollContent onRefresh={query.refetch}>
            <PolicyLimits rules={rules} />
            <Section title={t('profile.policy.approval')}>
              <ApproverRows />
              <RequestRule rules={rules} />
            </Section>
            <Section title={t('points.rules.title')}>
              <PointsRules />
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
