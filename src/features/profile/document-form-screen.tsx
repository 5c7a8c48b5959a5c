import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { DocumentForm, DocumentType, MaskedTravellerDetails } from '@/api/schema';
import { Card } from '@/components/card';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { DocumentFields } from '@/features/travellers/document-fields';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { PrivacyNotice } from './document-card';
import { useTravellerDetails, useUpdateTravellerDetails } from './queries';

interface DocumentEditorProps {
  details: MaskedTravellerDetails;
  initialType: DocumentType;
}

function DocumentEditor({ details, initialType }: DocumentEditorProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm<{ document: DocumentForm; mobile: string }>({
    defaultValues: {
      document: {
        type: initialType,
        legal_name: details.documents.find(({ type }) => type === initialType)?.legal_name ?? '',
        number: '',
      },
      mobile: '',
    },
  });
  const { control, handleSubmit, setError, formState } = form;
  const updateDetails = useUpdateTravellerDetails();
  const isMobileMissing = details.masked_mobile === null;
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
    <FormProvider {...form}>
      <ScrollContent>
        <Card className="gap-4">
          <DocumentFields isRequired storedDocuments={details.documents} />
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
      <SaveBar
        mutation={updateDetails}
        hasChanges={formState.isDirty && !updateDetails.isSuccess}
        onSave={submitForm}
      />
    </FormProvider>
  );
}

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useTravellerDetails();
  const initialType = route.params?.type ?? 'resident_id';
  return (
    <Screen header={<Header title={t('profile.document.title')} />}>
      <QueryContent query={query}>
        {(details) => <DocumentEditor details={details} initialType={initialType} />}
      </QueryContent>
    </Screen>
  );
}
