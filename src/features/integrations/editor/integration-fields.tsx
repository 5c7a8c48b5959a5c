import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { IntegrationCatalog, IntegrationSystem, Language, WebhookFormat } from '@/api/schema';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FieldError } from '@/components/form/field';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { SelectField } from '@/components/form/select-field';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';
import { LANGUAGE_NAMES } from '@/session/language';

import { EventsField } from './events-field';
import { buildRequestBody, createFormValues } from './form-values';
import { SecretField } from './secret-field';
import { findIntegration, useDeleteIntegration, useSaveIntegration } from '../queries';

function DisconnectButton({ system }: { system: IntegrationSystem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useConfirmation(useDeleteIntegration(system), undefined, () =>
    navigation.dispatch(StackActions.popTo('Integrations')),
  );
  return (
    <>
      <Button
        variant="destructiveOutline"
        icon="link-off"
        title={t('integrations.editor.disconnect')}
        onPress={openSheet}
      />
      {sheetProps && (
        <ConfirmSheet
          isDestructive
          title={t('integrations.editor.disconnectTitle')}
          message={t('integrations.editor.disconnectMessage')}
          confirmTitle={t('integrations.editor.disconnect')}
          {...sheetProps}
        />
      )}
    </>
  );
}

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({
  value: value as Language,
  label,
}));

interface IntegrationFieldsProps {
  system: IntegrationSystem;
  catalog: IntegrationCatalog;
}

export function IntegrationFields({ system, catalog }: IntegrationFieldsProps): ReactNode {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  // A refetch must not unmount `DisconnectButton` before its mutation's callback runs.
  const [integration] = useState(() => findIntegration(catalog, system));
  const { control, handleSubmit, setError, resetField, formState } = useForm({
    defaultValues: createFormValues({ system, integration, availableEvents: catalog.events, language }),
  });
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const { value: messageLanguage, onChange: setMessageLanguage } = useController({
    control,
    name: 'language',
  }).field;
  const secretRequirement = catalog.formats.find((option) => option.format === format)?.secret_requirement;
  // The server keeps the stored URL and secret only while the format is unchanged.
  const stored = integration?.format === format ? integration : null;

  function changeFormat(newFormat: WebhookFormat): void {
    if (newFormat !== format) resetField('secret');
    setFormat(newFormat);
  }

  const saveIntegration = useSaveIntegration(system, integration);
  const submitForm = handleSubmit((values) =>
    saveIntegration.mutate(buildRequestBody(values), {
      onSuccess() {
        showToast(t('common.saved'));
        navigation.dispatch(StackActions.popTo('IntegrationDetail', { system }));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <SelectField
            label={t('integrations.editor.format')}
            options={catalog.formats.map(({ format: value }) => ({
              value,
              label: t(`integrations.formats.${value}.name`),
              description: t(`integrations.formats.${value}.summary`),
            }))}
            value={format}
            onChange={changeFormat}
          />
          <FormTextField
            control={control}
            name="webhook_url"
            label={t('integrations.editor.url')}
            hint={t(stored ? 'integrations.editor.keepHint' : 'integrations.editor.urlHint')}
            placeholder={stored?.masked_url ?? 'https://'}
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          {secretRequirement !== 'unused' && (
            <SecretField
              control={control}
              isRequired={secretRequirement === 'required'}
              maskedSecret={stored?.masked_secret}
            />
          )}
          {format !== 'standard' && (
            <SelectField
              label={t('integrations.editor.language')}
              options={LANGUAGE_OPTIONS}
              value={messageLanguage}
              onChange={setMessageLanguage}
            />
          )}
        </Card>
        <EventsField control={control} availableEvents={catalog.events} />
        {integration && <DisconnectButton system={system} />}
      </ScrollContent>
      <SaveBar mutation={saveIntegration} hasChanges={formState.isDirty} onSave={submitForm}>
        {/* The event list is taller than the screen, so its error stays beside the button. */}
        <FieldError error={formState.errors.events?.message} />
      </SaveBar>
    </>
  );
}
