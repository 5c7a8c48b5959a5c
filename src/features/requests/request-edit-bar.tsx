import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { useTranslation } from '@/locales/use-translation';

interface RequestEditBarProps {
  isDraft: boolean;
  /** The mutation that `onSubmit` starts. */
  mutation: { isPending: boolean; error: unknown; reset(): void };
  onEdit(): void;
  onSubmit(): void;
}

/** The requester's actions on a draft or rejected trip or claim. */
export function RequestEditBar({ isDraft, mutation, onEdit, onSubmit }: RequestEditBarProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const fieldMessages = Object.values(getFieldErrors(mutation.error));

  function openEditor(): void {
    mutation.reset();
    onEdit();
  }

  return (
    <BottomBar>
      {fieldMessages.length > 0 && (
        <Banner tone="error" title={t('approvals.request.editFirst')} message={fieldMessages.join('\n')} />
      )}
      <ErrorBanner error={getFormError(mutation.error)} onRetry={onSubmit} />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant={isDraft ? 'outline' : 'primary'}
          title={t(isDraft ? 'common.edit' : 'approvals.request.editAndResubmit')}
          isDisabled={!isOnline || mutation.isPending}
          onPress={openEditor}
        />
        {isDraft && (
          <Button
            className="flex-1"
            title={t('approvals.request.submit')}
            isLoading={mutation.isPending}
            isDisabled={!isOnline}
            onPress={onSubmit}
          />
        )}
      </View>
    </BottomBar>
  );
}
