import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { FieldError } from '@/components/form/field';
import { getFormError } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';

interface RequestFormBarProps {
  /** The mutation that `onSave` starts. */
  mutation: { isPending: boolean; error: unknown; variables?: { is_draft?: boolean } };
  hasFieldErrors: boolean;
  /** The error of a field without an input. It replaces the general message of `hasFieldErrors`. */
  fieldError?: string;
  isDisabled?: boolean;
  onSave(isDraft: boolean): void;
}

/** Saves the form of a trip or a claim as a draft, or submits it for approval. */
export function RequestFormBar({ mutation, onSave, ...props }: RequestFormBarProps): ReactNode {
  const { t } = useTranslation();
  const wasDraftSent = mutation.variables?.is_draft ?? false;
  return (
    <BottomBar>
      {props.hasFieldErrors && <FieldError error={props.fieldError ?? t('approvals.request.checkFields')} />}
      <ErrorBanner error={getFormError(mutation.error)} onRetry={() => onSave(wasDraftSent)} />
      <View className="flex-row gap-3">
        {[true, false].map((isDraft) => (
          <Button
            key={String(isDraft)}
            className="flex-1 px-3"
            variant={isDraft ? 'outline' : 'primary'}
            title={t(isDraft ? 'approvals.request.saveDraft' : 'approvals.request.submit')}
            isLoading={mutation.isPending && wasDraftSent === isDraft}
            isDisabled={mutation.isPending || props.isDisabled}
            onPress={() => onSave(isDraft)}
          />
        ))}
      </View>
    </BottomBar>
  );
}
