import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { RatingForm } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { Sheet } from '@/components/sheet';
import { useTranslation } from '@/locales/use-translation';

import { StarInput } from './stars';

interface RatingSheetProps {
  control: Control<Required<RatingForm>>;
  mutation: { isPending: boolean; error: unknown };
  onSubmit(): void;
  onClose(): void;
}

export function RatingSheet({ control, mutation, onSubmit, onClose }: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  const score = useController({ control, name: 'score' }).field;
  const footer = (
    <>
      <ErrorBanner error={getFormError(mutation.error)} onRetry={onSubmit} />
      <Button title={t('support.rating.submit')} isLoading={mutation.isPending} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet title={t('support.rating.sheetTitle')} footer={footer} onClose={onClose}>
      <StarInput score={score.value} onChange={score.onChange} />
      <FormTextField
        control={control}
        name="comment"
        multiline
        label={t('support.rating.comment')}
        hint={t('support.rating.commentHint')}
      />
    </Sheet>
  );
}
