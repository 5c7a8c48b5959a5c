import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { BillingSettings, BillingSettingsForm, MailingAddressForm } from '@/api/schema';
import { Card } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { SelectField } from '@/components/form/select-field';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { createSettingsForm, useBillingSettings, useUpdateBillingSettings } from './queries';

const SETTLEMENT_DAYS = Array.from({ length: 28 }, (_, index) => index + 1);

type FormValues = BillingSettingsForm & { mailing_address: MailingAddressForm };

function createFormValues(settings: BillingSettings): FormValues {
  return {
    ...createSettingsForm(settings),
    mailing_address: settings.mailing_address ?? { recipient: '', phone: '', address: '' },
  };
}

/** An address whose fields are all blank is sent as null. */
function createRequestBody(values: FormValues): BillingSettingsForm {
  const hasAddress = Object.values(values.mailing_address).some((text) => text.trim());
  return { ...values, mailing_address: hasAddress ? values.mailing_address : null };
}

function SettingsForm({ settings }: { settings: BillingSettings }): ReactNode {
  const { t, formatDate } = useTranslation();
  const { company } = useProfile();
  const updateSettings = useUpdateBillingSettings(settings);
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: createFormValues(settings),
  });
  const settlementDay = useController({ control, name: 'settlement_day' });
  const submitForm = handleSubmit((values) =>
    updateSettings.mutate(createRequestBody(values), {
      onSuccess: (savedSettings) => {
        reset(createFormValues(savedSettings));
        showToast(t('common.saved'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Card className="gap-4" title={t('billing.settings.settlement')}>
          <SelectField
            label={t('billing.settings.settlementDay')}
            hint={t('billing.settings.settlementHint')}
            options={SETTLEMENT_DAYS.map((day) => ({
              value: day,
              label: t('billing.settings.day', { day }),
            }))}
            value={settlementDay.field.value}
            error={settlementDay.fieldState.error?.message}
            onChange={settlementDay.field.onChange}
          />
          {!settlementDay.fieldState.isDirty && (
            <DetailRow
              label={t('billing.settings.nextSettlement')}
              value={formatDate(settings.next_settlement_date)}
            />
          )}
        </Card>
        <Card className="gap-4" title={t('billing.settings.invoiceDetails')}>
          <FormTextField
            control={control}
            name="legal_name"
            label={t('billing.settings.legalName')}
            hint={t('billing.settings.legalNameHint', { company: company.name })}
          />
          <FormTextField
            control={control}
            name="credit_code"
            label={t('billing.settings.creditCode')}
            hint={t('billing.settings.creditCodeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Card>
        <Card className="gap-4" title={t('billing.settings.mailingAddress')}>
          <Text className="-mt-3 text-muted">{t('billing.settings.mailingNote')}</Text>
          <FormTextField
            control={control}
            name="mailing_address.recipient"
            label={t('billing.settings.recipient')}
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="mailing_address.phone"
            label={t('billing.settings.phone')}
            inputMode="tel"
            autoComplete="tel"
          />
          <FormTextField
            control={control}
            name="mailing_address.address"
            label={t('billing.settings.address')}
            multiline
            submitBehavior="blurAndSubmit"
            autoComplete="street-address"
          />
        </Card>
      </ScrollContent>
      <SaveBar mutation={updateSettings} hasChanges={formState.isDirty} onSave={submitForm} />
    </>
  );
}

export function BillingSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('billing.settings.title')} />}>
      <QueryContent query={useBillingSettings()}>
        {(settings) => <SettingsForm settings={settings} />}
      </QueryContent>
    </Screen>
  );
}
