import type { UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

interface RecordSheetProps<Values extends FieldValues> extends PropsWithChildren {
  /** Names the group of `admin` strings. */
  kind: 'grades' | 'legalEntities';
  /** Undefined for a new record. */
  record?: { id: string; name: string };
  form: UseFormReturn<Values>;
  saveRecord: UseMutationResult<unknown, Error, Values>;
  deleteRecord: UseMutationResult<void, Error, string>;
  onClose(): void;
}

/** Adds, edits or deletes a record whose fields are `children`. */
export function RecordSheet<Values extends FieldValues>({
  kind,
  record,
  form,
  saveRecord,
  deleteRecord,
  onClose,
  children,
}: RecordSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isDeleting, setIsDeleting] = useState(false);
  const submitForm = form.handleSubmit((values) =>
    saveRecord.mutate(values, {
      onSuccess: onClose,
      onError: (error) => showFieldErrors(error, form.setError),
    }),
  );
  // Both steps return a `Sheet`, because iOS cannot present one modal while it dismisses another.
  if (record && isDeleting) {
    const confirmDeletion = (): void => deleteRecord.mutate(record.id, { onSuccess: onClose });
    const deletionFooter = (
      <>
        <ErrorBanner error={deleteRecord.error} onRetry={confirmDeletion} />
        <Button
          variant="destructive"
          title={t('common.delete')}
          isLoading={deleteRecord.isPending}
          onPress={confirmDeletion}
        />
      </>
    );
    return (
      <Sheet
        title={t('admin.deleteTitle', { name: record.name })}
        footer={deletionFooter}
        cancelTitle={t('common.cancel')}
        onClose={onClose}
      >
        <Text className="text-row text-muted">{t(`admin.${kind}.deleteMessage`)}</Text>
      </Sheet>
    );
  }
  const footer = (
    <>
      <ErrorBanner error={getFormError(saveRecord.error)} onRetry={submitForm} />
      <Button title={t('common.save')} isLoading={saveRecord.isPending} onPress={submitForm} />
      {record && (
        <Button
          variant="destructiveOutline"
          title={t(`admin.${kind}.delete`)}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={t(record ? `admin.${kind}.edit` : `admin.${kind}.add`)}
      footer={footer}
      hasChanges={form.formState.isDirty}
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
