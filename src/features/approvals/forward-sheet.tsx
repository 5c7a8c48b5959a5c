import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { Person } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { TextField } from '@/components/form/text-field';
import { showToast } from '@/components/toast';
import { APPROVING_ROLES } from '@/features/employees/approver-field';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { useForwardApproval } from './queries';

export function ForwardSheet({ approvalId, onClose }: { approvalId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const [recipient, setRecipient] = useState<Person | null>(null);
  const [comment, setComment] = useState('');
  const mutation = useForwardApproval(approvalId);
  const fieldErrors = getFieldErrors(mutation.error);

  function forwardApproval(): void {
    if (!recipient) return;
    const onSuccess = (): void => {
      showToast(t('approvals.forwarding.done', { name: recipient.name }));
      navigation.dispatch(StackActions.popTo('Approvals'));
    };
    mutation.mutate({ recipient_id: recipient.id, comment }, { onSuccess });
  }

  const footer = (
    <>
      {fieldErrors.recipient_id && <Banner tone="error" message={fieldErrors.recipient_id} />}
      <ErrorBanner error={getFormError(mutation.error)} onRetry={forwardApproval} />
      {recipient && (
        <TextField
          label={t('approvals.forwarding.note')}
          error={fieldErrors.comment}
          value={comment}
          onChangeText={setComment}
        />
      )}
      <Button
        title={
          recipient
            ? t('approvals.forwarding.confirmTo', { name: recipient.name })
            : t('approvals.forwarding.confirm')
        }
        isDisabled={!recipient}
        isLoading={mutation.isPending}
        onPress={forwardApproval}
      />
    </>
  );
  return (
    <ColleaguePicker
      title={t('approvals.forwarding.action')}
      roles={APPROVING_ROLES}
      excludedId={profile.id}
      control="radio"
      selectedIds={recipient ? [recipient.id] : []}
      footer={footer}
      onPressColleague={(colleague) => {
        mutation.reset();
        setRecipient(colleague);
      }}
      onClose={onClose}
    />
  );
}
