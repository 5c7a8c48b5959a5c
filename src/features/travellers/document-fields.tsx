import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { DocumentForm, MaskedDocument } from '@/api/schema';
import { FormTextField } from '@/components/form/form-text-field';
import { SelectField } from '@/components/form/select-field';
import { useTranslation } from '@/locales/use-translation';

import { DOCUMENT_KEYBOARDS, DOCUMENT_TYPES } from './document-types';

interface DocumentFieldsProps {
  storedDocuments: MaskedDocument[];
  isRequired: boolean;
}

/** Requires a `FormProvider` whose values have a `document`. */
export function DocumentFields({ storedDocuments, isRequired }: DocumentFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<{ document: DocumentForm }>();
  const { value: type, onChange: setType } = useController({ control, name: 'document.type' }).field;
  const storedDocument = storedDocuments.find((document) => document.type === type);
  return (
    <>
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
        isRequired={isRequired}
        label={t('profile.document.legalName')}
        hint={t(`profile.document.${type === 'passport' ? 'passportNameHint' : 'legalNameHint'}`)}
        autoCapitalize={type === 'passport' ? 'characters' : 'words'}
        autoComplete="name"
      />
      <FormTextField
        control={control}
        name="document.number"
        isRequired={isRequired}
        label={t('profile.document.number')}
        hint={t(`profile.document.numberHints.${type}`)}
        keyboardType={DOCUMENT_KEYBOARDS[type]}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </>
  );
}
