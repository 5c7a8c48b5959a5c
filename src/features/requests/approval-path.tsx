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

function describeStep(
  translator: Translator,
  step: ApprovalStep,
  isPreview: boolean,
): Omit<TimelineStep, 'id'> {
  const { t, formatInstant } = translator;
  const { status, forwarding } = step;
  const isPlanned = status === 'waiting' || (isPreview && status === 'pending');
  const captions = [
    step.type !== 'person' && t(`approvals.path.types.${step.type}`),
    step.above_fen !== null && t('approvals.path.above', { amount: formatMoney(step.above_fen) }),
    step.is_fallback && t('approvals.path.fallback'),
    forwarding && t('approvals.path.forwarded', { name: forwarding.sender.name }),
    !isPlanned && t(`approvals.path.statuses.${status}`),
    step.decided_at && formatInstant(step.decided_at),
  ];
  return {
    title:
      describeAssignees(translator, step.decider ? [step.decider] : step.assignees) ||
      t('approvals.path.nobody'),
    caption: captions.filter(Boolean).join(' · '),
    note: step.decider ? step.comment : forwarding?.comment,
    tone: isPreview ? 'primary' : (STATUS_TONES[status] ?? 'muted'),
    isUpcoming: isPreview ? !isPlanned : !(status in STATUS_TONES),
  };
}

/** `isPreview` draws the steps of a request that has not been made. */
export function ApprovalPath({
  steps,
  isPreview = false,
}: {
  steps: ApprovalStep[];
  isPreview?: boolean;
}): ReactNode {
  const translator = useTranslation();
  return (
    <Timeline
      steps={steps.map((step, index) => ({
        id: String(index),
        ...describeStep(translator, step, isPreview),
      }))}
    />
  );
}
