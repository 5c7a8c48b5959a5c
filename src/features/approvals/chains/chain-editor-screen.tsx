import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { ChainView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PreviewCard } from './preview-card';
import { useChains, useUpdateChain } from './queries';
import { StepCard } from './step-card';
import { createStepValues, hasInvalidThreshold, readChainStep, type StepValues } from './step-values';

const MAX_STEP_COUNT = 8;
const NEW_STEP: StepValues = { type: 'department_head', person: null, above: '' };

function ChainEditor({ chain }: { chain: ChainView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedSteps = useMemo(() => chain.steps.map(createStepValues), [chain]);
  const [editedSteps, setEditedSteps] = useState<StepValues[] | null>(null);
  const steps = editedSteps ?? savedSteps;
  const mutation = useUpdateChain(chain.kind);
  const fieldErrors = getFieldErrors(mutation.error);

  /** Replaces `count` steps from `index` with `replacements`. */
  function spliceSteps(index: number, count: number, ...replacements: StepValues[]): void {
    mutation.reset();
    setEditedSteps([...steps.slice(0, index), ...replacements, ...steps.slice(index + count)]);
  }

  function saveChain(): void {
    if (steps.some(hasInvalidThreshold)) return;
    const onSuccess = (): void => {
      showToast(t('approvals.chains.saved'));
      navigation.dispatch(StackActions.popTo('ApprovalChains'));
    };
    mutation.mutate({ steps: steps.map(readChainStep) }, { onSuccess });
  }

  const [firstError] = Object.values(fieldErrors);
  return (
    <>
      <ScrollContent>
        <Banner tone="primary" message={t('approvals.chains.pendingNote')} />
        {steps.map((step, index) => {
          const previous = steps[index - 1];
          return (
            <StepCard
              key={index}
              index={index}
              step={step}
              fieldErrors={fieldErrors}
              onChange={(changed) => spliceSteps(index, 1, changed)}
              onMoveUp={previous && (() => spliceSteps(index - 1, 2, step, previous))}
              onRemove={steps.length > 1 ? () => spliceSteps(index, 1) : undefined}
            />
          );
        })}
        {steps.length < MAX_STEP_COUNT && (
          <Button
            variant="outline"
            icon="add"
            title={t('approvals.chains.add')}
            onPress={() => spliceSteps(steps.length, 0, NEW_STEP)}
          />
        )}
        <PreviewCard steps={steps} />
      </ScrollContent>
      <SaveBar mutation={mutation} hasChanges={editedSteps !== null} onSave={saveChain}>
        {firstError && (
          <Banner tone="error" message={fieldErrors.steps ?? t('approvals.request.checkFields')} />
        )}
      </SaveBar>
    </>
  );
}

export function ChainEditorScreen({ route }: ScreenProps<'ApprovalChainEditor'>): ReactNode {
  const { t } = useTranslation();
  const { kind } = route.params;
  const query = useChains();
  return (
    <Screen header={<Header title={t(`approvals.kinds.${kind}`)} subtitle={t('approvals.path.title')} />}>
      <QueryContent query={query}>
        {(chains) => chains.map((chain) => chain.kind === kind && <ChainEditor key={kind} chain={chain} />)}
      </QueryContent>
    </Screen>
  );
}
