import type { PropsWithChildren, ReactNode } from 'react';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';

interface SaveBarProps extends PropsWithChildren {
  /** Defaults to "Save". */
  title?: string;
  /** The mutation that `onSave` starts. */
  mutation: { isPending: boolean; error: unknown };
  /** True while going back would lose the user's input. */
  hasChanges: boolean;
  onSave(): void;
}

/** The end of an admin form: `children`, the save's error, its button, and the guard against losing input. */
export function SaveBar({ title, mutation, onSave, hasChanges, children }: SaveBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <BottomBar>
        {children}
        <ErrorBanner error={getFormError(mutation.error)} onRetry={onSave} />
        <Button title={title ?? t('common.save')} isLoading={mutation.isPending} onPress={onSave} />
      </BottomBar>
      <DiscardGuard hasChanges={hasChanges} />
    </>
  );
}
