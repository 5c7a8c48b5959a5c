import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { DocumentForm, DocumentType, MaskedTravellerDetails } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DiscardGuard } from '@/components/form/discard-guard';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SelectField } from '@/components/form/select-field';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PrivacyNotice } from './document-card';
import { DOCUMENT_KEYBOARDS, DOCUMENT_TYPES } from './document-types';
import { useTravellerDetails, useUpdateTravellerDetails } from './queries';

interface DocumentFieldsProps {
  details: MaskedTravellerDetails;
  initialType: DocumentType;
}

function DocumentFields({ details, initialType }: DocumentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, setError, formState } = useForm<{ document: DocumentForm; mobile: string }>({
    defaultValues: {
      document: {
        type: initialType,
        legal_name: details.documents.find(({ type }) => type === initialType)?.legal_name ?? '',
        number: '',
      },
      mobile: '',
    },
  });
  const { value: type, onChange: setType } = useController({ control, name: 'document.type' }).field;
  const updateDetails = useUpdateTravellerDetails();
  const isMobileMissing = details.masked_mobile === null;
  const storedDocument = details.documents.find((document) => document.type === type);
  const submitForm = handleSubmit(({ document, mobile }) =>
    updateDetails.mutate(
      { document, mobile: isMobileMissing ? mobile : undefined },
      { onError: (error) => showFieldErrors(error, setError) },
    ),
  );

  // The previous screen varies, so `popTo` cannot be used. Going back in an effect lets the guard turn off first.
  useEffect(() => {
    if (updateDetails.isSuccess) navigation.goBack();
  }, [updateDetails.isSuccess, navigation]);

  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <SelectField
            label={t('profile.document.type')}
            hint={storedDocument && t('profile.document.replaces', { number: storedDocument.masked_number })}
            options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`travel.documentTypes.${value}`) }))}
            value={type}
            onChange={setType}
          />
          <FormTextField
            control={control}
            name="document.legal_name"
            isRequired
            label={t('profile.document.legalName')}
            hint={t(`profile.document.${type === 'passport' ? 'passportNameHint' : 'legalNameHint'}`)}
            autoCapitalize={type === 'passport' ? 'characters' : 'words'}
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="document.number"
            isRequired
            label={t('profile.document.number')}
            hint={t(`profile.document.numberHints.${type}`)}
            keyboardType={DOCUMENT_KEYBOARDS[type]}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          {isMobileMissing && (
            <FormTextField
              control={control}
              name="mobile"
              isRequired
              label={t('profile.details.mobile')}
              hint={t('profile.details.mobileHint')}
              inputMode="tel"
              autoComplete="tel"
            />
          )}
        </Card>
        <PrivacyNotice />
      </ScrollContent>
      <BottomBar>
        <ErrorBanner error={getFormError(updateDetails.error)} onRetry={submitForm} />
        <Button title={t('common.save')} isLoading={updateDetails.isPending} onPress={submitForm} />
      </BottomBar>
      <DiscardGuard hasChanges={formState.isDirty && !updateDetails.isSuccess} />
    </>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useTravellerDetails();
  const initialType = route.params?.type ?? 'resident_id';
  return (
    <Screen header={<Header title={t('profile.document.title')} />}>
      <QueryContent query={query}>
        {(details) => <DocumentFields details={details} initialType={initialType} />}
      </QueryContent>
    </Screen>
  );
}
