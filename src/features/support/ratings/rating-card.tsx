import type { UseMutationResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { RatingForm } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { StarInput, Stars } from './stars';

interface RatingSheetProps {
  title: string;
  hint: string;
  control: Control<Required<RatingForm>>;
  mutation: { isPending: boolean; error: unknown };
  onSubmit(): void;
  onClose(): void;
}

function RatingSheet({ title, hint, control, mutation, onSubmit, onClose }: RatingSheetProps): ReactNode {
  const { t } = useTranslation();
  const score = useController({ control, name: 'score' }).field;
  const footer = (
    <>
      <ErrorBanner error={getFormError(mutation.error)} onRetry={onSubmit} />
      <Button title={t('support.rating.submit')} isLoading={mutation.isPending} onPress={onSubmit} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <StarInput score={score.value} onChange={score.onChange} />
      <FormTextField
        control={control}
        name="comment"
        multiline
        label={t('support.rating.comment')}
        hint={hint}
      />
    </Sheet>
  );
}

interface RatingCardProps {
  subject: 'order' | 'ticket';
  rating: Required<RatingForm> | null;
  canRate: boolean;
  mutation: UseMutationResult<unknown, Error, RatingForm>;
}

/** Owns the form, so that a typed comment survives closing the sheet. */
export function RatingCard({ subject, rating, canRate, mutation }: RatingCardProps): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit, setError, setValue } = useForm<Required<RatingForm>>({
    values: { score: rating?.score ?? 0, comment: rating?.comment ?? '' },
  });
  const submitForm = handleSubmit((values) =>
    mutation.mutate(values, {
      onSuccess: () => {
        showToast(t('support.rating.sent'));
        setIsEditing(false);
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );

  function startRating(score: number): void {
    setValue('score', score);
    setIsEditing(true);
  }

  if (!rating && !canRate) return null;
  return (
    <>
      {rating ? (
        <Card title={t(canRate ? 'support.rating.own' : `support.rating.${subject}.readOnlyTitle`)}>
          <View className="flex-row items-center justify-between gap-3">
            <Stars score={rating.score} size={24} />
            {canRate && (
              <Button
                variant="link"
                size="small"
                className="-my-3 -mr-2 px-2"
                title={t('support.rating.edit')}
                onPress={() => setIsEditing(true)}
              />
            )}
          </View>
          {rating.comment ? <Text>{rating.comment}</Text> : null}
        </Card>
      ) : (
        <Card title={t(`support.rating.${subject}.prompt`)} className="gap-1 pb-2">
          <StarInput score={0} onChange={startRating} />
        </Card>
      )}
      {isEditing && (
        <RatingSheet
          hint={t(`support.rating.${subject}.commentHint`)}
          title={t(`support.rating.${subject}.sheetTitle`)}
          control={control}
          mutation={mutation}
          onSubmit={submitForm}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
