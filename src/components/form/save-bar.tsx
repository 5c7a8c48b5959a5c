import type { PropsWithChildren, ReactNode } from 'react';

import { useTranslation } from '@/locales/use-translation';

import { ErrorBanner } from '../banner';
import { Button } from '../button';
import { DiscardGuard } from './discard-guard';
import { FieldError } from './field';
import { getFormError } from './field-errors';
import { BottomBar } from '../screen';

interface SaveBarProps extends PropsWithChildren {
  /** Defaults to "Save". */
  title?: string;
  /** The mutation that `onSave` starts. */
  mutation: { isPending: boolean; error: unknown };
  /** True while going back would lose the user's input. */
  hasChanges: boolean;
  onSave(): void;
}

/** The end of a form: `children`, the save's error, its button, and the guard against losing input. */
export function SaveBar({ title, mutation, onSave, hasChanges, children }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  const formError = getFormError(mutation.error);
  return (
    <>
      <BottomBar>
        {children}
        {/* A refused field can be outside the viewport. */}
        {mutation.error !== formError && <FieldError error={t('common.errors.fields')} />}
        <ErrorBanner error={formError} onRetry={onSave} />
        <Button title={title ?? t('common.save')} isLoading={mutation.isPending} onPress={onSave} />
      </BottomBar>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}
