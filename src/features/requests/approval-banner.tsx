import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ApprovalProgress } from '@/api/schema';
import { Banner } from '@/components/banner';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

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

/** Who an approval waits for, or how it ended. */
export function ApprovalBanner({ approval }: { approval: ApprovalProgress }): ReactNode {
  const { t, formatList, formatInstant } = useTranslation();
  const { status, assignees, expires_at } = approval;
  if (status === 'pending') {
    if (assignees.length === 0) return <NoApproverBanner />;
    return (
      <Banner
        tone="warning"
        icon="hourglass-top"
        title={t('travel.approval.waitingFor', {
          names: formatList(assignees.map((assignee) => assignee.name)),
        })}
        message={expires_at ? t('travel.approval.expires', { time: formatInstant(expires_at) }) : undefined}
      />
    );
  }
  const tones = { approved: 'success', rejected: 'error', withdrawn: 'muted', expired: 'muted' } as const;
  const title = t(`travel.approval.${status}`, { name: approval.decider?.name ?? '' });
  return <Banner tone={tones[status]} title={title} message={approval.comment} />;
}

/** Heads a trip or a claim that has not been submitted. */
export function DraftBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="primary"
      icon="edit-note"
      title={t('approvals.request.draft')}
      message={t('approvals.request.draftHint')}
    />
  );
}
