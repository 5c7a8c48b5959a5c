import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getFieldErrors } from '@/api/api-error';
import type { ClaimDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError } from '@/components/form/field-errors';
import { BottomBar } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { createClaimBody, getSavedClaimValues } from '../form/form-values';
import { useSaveClaim } from '../queries';

/** The claimant's actions on a draft or rejected claim. */
export function ClaimEditBar({ claim }: { claim: ClaimDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saveClaim = useSaveClaim(claim.id);
  const isDraft = claim.status === 'draft';
  const fieldMessages = Object.values(getFieldErrors(saveClaim.error));

  function submitDraft(): void {
    const orderIds = claim.orders.map(({ order }) => order.id);
    saveClaim.mutate(createClaimBody(getSavedClaimValues(claim), orderIds, false), {
      onSuccess: () => showToast(t('expenses.form.submitted')),
    });
  }

  function openEditor(): void {
    saveClaim.reset();
    navigation.navigate('ClaimForm', { claimId: claim.id });
  }

  return (
    <BottomBar>
      {fieldMessages.length > 0 && (
        <Banner tone="error" title={t('expenses.detail.editFirst')} message={fieldMessages.join('\n')} />
      )}
      <ErrorBanner error={getFormError(saveClaim.error)} onRetry={submitDraft} />
      <View className="flex-row gap-3">
        <Button
          className="flex-1"
          variant={isDraft ? 'outline' : 'primary'}
          title={t(isDraft ? 'common.edit' : 'expenses.detail.editAndResubmit')}
          isDisabled={!isOnline || saveClaim.isPending}
          onPress={openEditor}
        />
        {isDraft && (
          <Button
            className="flex-1"
            title={t('expenses.form.submit')}
            isLoading={saveClaim.isPending}
            isDisabled={!isOnline}
            onPress={submitDraft}
          />
        )}
      </View>
    </BottomBar>
  );
}
