import type { ReactNode } from 'react';

import type { ApprovalStep, Assignee, StepStatus } from '@/api/schema';
import { Timeline, type TimelineStep } from '@/components/timeline';
import { formatMoney } from '@/lib/money';
import { type Translator, useTranslation } from '@/locales/use-translation';
import type { Tone } from '@/theme/tones';

const STATUS_TONES: Partial<Record<StepStatus, Tone>> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
};

export function describeAssignees({ t, formatList }: Translator, assignees: Assignee[]): string {
  return formatList(
    assignees.map(({ name, on_behalf_of: principal }) =>
      principal ? t('approvals.onBehalfOf', { name, principal: principal.name }) : name,
    ),
  );
}

/** The steps that take a decision. */
export function filterActiveSteps(steps: ApprovalStep[]): ApprovalStep[] {
  return steps.filter(({ status }) => status !== 'not_required' && status !== 'merged');
}

function describeStep(translator: Translator, step: ApprovalStep, index: number): TimelineStep {
  const { t, formatInstant } = translator;
  const { status, forwarding } = step;
  const captions = [
    step.type !== 'person' && t(`approvals.path.types.${step.type}`),
    step.above_fen !== null && t('approvals.path.above', { amount: formatMoney(step.above_fen) }),
    step.is_fallback && t('approvals.path.fallback'),
    forwarding && t('approvals.path.forwarded', { name: forwarding.sender.name }),
    status !== 'waiting' && t(`approvals.path.statuses.${status}`),
    step.decided_at && formatInstant(step.decided_at),
  ];
  return {
    id: String(index),
    title:
      describeAssignees(translator, step.decider ? [step.decider] : step.assignees) ||
      t('approvals.path.nobody'),
    caption: captions.filter(Boolean).join(' · '),
    note: step.decider ? step.comment : forwarding?.comment,
    tone: STATUS_TONES[status] ?? 'muted',
    isUpcoming: !(status in STATUS_TONES),
  };
}

export function ApprovalPath({ steps }: { steps: ApprovalStep[] }): ReactNode {
  const translator = useTranslation();
  return <Timeline steps={steps.map((step, index) => describeStep(translator, step, index))} />;
}
