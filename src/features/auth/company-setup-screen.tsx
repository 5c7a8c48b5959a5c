import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { Account, JoinForm, NewCompanyForm } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { getFormError, showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SegmentedControl } from '@/components/segmented-control';
import { type Translator, useTranslation } from '@/locales/use-translation';

import { AuthLayout, SignOutLink } from './auth-layout';
import { InvitationList } from './invitation-list';
import { useCreateCompany, useJoinCompany } from './queries';

/** Says why the address belongs to no company. */
function describeStatus({ t }: Translator, account: Account): { title: string; hint: string } {
  const { email, declining_company_name: decliningCompany, former_company_name: formerCompany } = account;
  if (decliningCompany)
    return {
      title: t('auth.setup.declinedTitle'),
      hint: t('auth.setup.declined', { company: decliningCompany }),
    };
  if (formerCompany)
    return {
      title: t('auth.setup.deactivatedTitle'),
      hint: t('auth.setup.deactivated', { company: formerCompany }),
    };
  return { title: t('auth.setup.title'), hint: t('auth.setup.hint', { email }) };
}

/** A new address accepts an invitation, joins a company by its code, or creates one. */
export function CompanySetupScreen({ account }: { account: Account }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { email, invitations } = account;
  const [prefersForm, setPrefersForm] = useState(false);
  const [isJoining, setIsJoining] = useState(true);
  const { control, handleSubmit, setError } = useForm<JoinForm & NewCompanyForm>({
    defaultValues: { name: '', invite_code: '', company_name: '' },
  });
  const joinCompany = useJoinCompany();
  const createCompany = useCreateCompany();
  const mutation = isJoining ? joinCompany : createCompany;
  const submit = handleSubmit((values) =>
    mutation.mutate(values, { onError: (error) => showFieldErrors(error, setError) }),
  );
  const links = (
    <View>
      {invitations.length > 0 && (
        <Button
          variant="link"
          title={t(prefersForm ? 'auth.invitations.showInvitations' : 'auth.invitations.showForm')}
          onPress={() => setPrefersForm(!prefersForm)}
        />
      )}
      <SignOutLink />
    </View>
  );

  if (invitations.length > 0 && !prefersForm) {
    return (
      <AuthLayout title={t('auth.invitations.title')} hint={t('auth.invitations.hint', { email })}>
        <InvitationList invitations={invitations} />
        {links}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout {...describeStatus(translator, account)}>
      <SegmentedControl
        options={[
          { value: true, label: t('auth.setup.join') },
          { value: false, label: t('auth.setup.create') },
        ]}
        value={isJoining}
        onChange={setIsJoining}
      />
      <FormTextField
        control={control}
        name="name"
        isRequired
        label={t('auth.setup.name')}
        autoComplete="name"
      />
      {isJoining && (
        <FormTextField
          control={control}
          name="invite_code"
          isRequired
          label={t('auth.setup.inviteCode')}
          hint={t('auth.setup.inviteCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {!isJoining && (
        <FormTextField
          control={control}
          name="company_name"
          isRequired
          label={t('auth.setup.companyName')}
          hint={t('auth.setup.companyNameHint')}
        />
      )}
      <ErrorBanner error={getFormError(mutation.error)} onRetry={submit} />
      <Button
        title={t(isJoining ? 'auth.setup.submitJoin' : 'auth.setup.submitCreate')}
        isLoading={mutation.isPending}
        onPress={submit}
      />
      {links}
    </AuthLayout>
  );
}
