import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ApprovalProgress, ApprovalStep } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { ApprovalPath, describeAssignees, filterActiveSteps } from './approval-path';

export function NoApproverBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const action = {
    title: t('travel.approval.manageEmployees'),
    onPress: () => navigation.navigate('Employees'),
  };
  return (
    <Banner
      tone="warning"
      title={t('travel.approval.nobody')}
      message={t(isAdmin ? 'travel.approval.nobodyAdmin' : 'travel.approval.nobodyMember')}
      action={isAdmin ? action : undefined}
    />
  );
}

export function EarlierRejectionBanner({
  rejection,
}: {
  rejection: Pick<ApprovalProgress, 'decider' | 'comment'> | null | undefined;
}): ReactNode {
  const { t } = useTranslation();
  if (!rejection?.decider) return null;
  return (
    <Banner
      tone="muted"
      icon="history"
      title={t('approvals.earlierRejection', { name: rejection.decider.name })}
      message={rejection.comment}
    />
  );
}

export function ApprovalPathCard({ steps }: { steps: ApprovalStep[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('approvals.path.title')}>
      <ApprovalPath steps={steps.filter(({ status }) => status !== 'not_required')} />
    </Card>
  );
}

/** Who an approval waits for, or how it ended. */
export function ApprovalStatusBanner({ approval }: { approval: ApprovalProgress }): ReactNode {
  const translator = useTranslation();
  const { t, formatInstant } = translator;
  const { status, assignees, expires_at, decider } = approval;
  if (status === 'pending') {
    if (assignees.length === 0) return <NoApproverBanner />;
    return (
      <Banner
        tone="warning"
        icon="hourglass-top"
        title={t('travel.approval.waitingFor', { names: describeAssignees(translator, assignees) })}
        message={expires_at ? t('travel.approval.expires', { time: formatInstant(expires_at) }) : undefined}
      />
    );
  }
  const tones = { approved: 'success', rejected: 'error', withdrawn: 'muted', expired: 'muted' } as const;
  const assignee = approval.steps.find((step) => step.decider && step.decider.id === decider?.id)?.decider;
  const name = assignee ? describeAssignees(translator, [assignee]) : (decider?.name ?? '');
  return (
    <Banner
      tone={tones[status]}
      title={t(`travel.approval.${status}`, { name })}
      message={approval.comment}
    />
  );
}

/** Heads a trip, order or claim: the state of its approval and, while several steps are under way, their path. */
export function ApprovalBanner({ approval }: { approval: ApprovalProgress }): ReactNode {
  const isPending = approval.status === 'pending';
  return (
    <>
      <ApprovalStatusBanner approval={approval} />
      {isPending && <EarlierRejectionBanner rejection={approval.earlier_rejection} />}
      {isPending && filterActiveSteps(approval.steps).length > 1 && (
        <ApprovalPathCard steps={approval.steps} />
      )}
    </>
  );
}

/** Heads a trip or a claim that has not been submitted. `approval` is its latest, if it was submitted before. */
export function DraftBanner({ approval }: { approval: ApprovalProgress | null }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="primary"
        icon="edit-note"
        title={t('approvals.request.draft')}
        message={t('approvals.request.draftHint')}
      />
      <EarlierRejectionBanner
        rejection={approval?.status === 'rejected' ? approval : approval?.earlier_rejection}
      />
    </>
  );
}
