import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getFieldErrors } from '@/api/api-error';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import type { TextFieldProps } from '@/components/form/text-field';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

interface TextEditSheetProps<Body> {
  title: string;
  field: TextFieldProps & { isRequired?: boolean };
  initialText?: string;
  mutation: UseMutationResult<unknown, Error, Body>;
  createBody(text: string): Body;
  onClose(): void;
}

/** Edits and saves one text value. Any field error in the response is shown beside that value. */
export function TextEditSheet<Body>({
  title,
  field,
  initialText = '',
  mutation,
  createBody,
  onClose,
}: TextEditSheetProps<Body>): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } });
  function closeSheet(): void {
    mutation.reset();
    onClose();
  }
  const submit = handleSubmit(({ text }) =>
    mutation.mutate(createBody(text.trim()), {
      onSuccess: () => {
        showToast(t('common.saved'));
        closeSheet();
      },
      onError: (error) => {
        const [message] = Object.values(getFieldErrors(error));
        if (message) setError('text', { message });
      },
    }),
  );
  const footer = (
    <>
      <ErrorBanner error={getFormError(mutation.error)} onRetry={submit} />
      <Button title={t('common.save')} isLoading={mutation.isPending} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} hasChanges={formState.isDirty} onClose={closeSheet}>
      <FormTextField
        control={control}
        name="text"
        isRequired
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
        {...field}
      />
    </Sheet>
  );
}
