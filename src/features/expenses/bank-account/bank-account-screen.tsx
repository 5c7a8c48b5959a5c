import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { BankAccountForm, BankAccountView } from '@/api/schema';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { Icon } from '@/components/icon';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useBankAccount, useSaveBankAccount } from './queries';

const BRANCH_FIELDS = ['branch_name', 'province', 'city'] as const;

function AccountForm({ account, onSaved }: { account: BankAccountView | null; onSaved(): void }): ReactNode {
  const { t } = useTranslation();
  const saveAccount = useSaveBankAccount();
  const { holder_name = '', bank_name = '', branch_name = '', province = '', city = '' } = account ?? {};
  const { control, handleSubmit, setError, reset, formState } = useForm<Required<BankAccountForm>>({
    defaultValues: { holder_name, number: '', bank_name, branch_name, province, city },
  });
  const submitForm = handleSubmit((values) =>
    saveAccount.mutate(values, {
      onSuccess: () => {
        reset(values);
        showToast(t('common.saved'));
        onSaved();
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Banner
          tone="primary"
          icon="lock"
          message={t(`payments.account.${account ? 'changeNote' : 'note'}`)}
        />
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="holder_name"
            isRequired
            label={t('payments.account.fields.holder_name')}
            autoComplete="name"
          />
          <FormTextField
            control={control}
            name="number"
            isRequired
            label={t('payments.account.fields.number')}
            inputMode="numeric"
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name="bank_name"
            isRequired
            label={t('payments.account.fields.bank_name')}
          />
        </Card>
        <Card className="gap-4" title={t('payments.account.branchTitle')}>
          <Text className="-mt-3 text-muted">{t('payments.account.branchNote')}</Text>
          {BRANCH_FIELDS.map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={name}
              label={t(`payments.account.fields.${name}`)}
            />
          ))}
        </Card>
      </ScrollContent>
      <SaveBar mutation={saveAccount} hasChanges={formState.isDirty} onSave={submitForm} />
    </>
  );
}

function AccountSummary({ account, onChange }: { account: BankAccountView; onChange(): void }): ReactNode {
  const { t } = useTranslation();
  const branch = BRANCH_FIELDS.map((name) => account[name])
    .filter(Boolean)
    .join(' · ');
  return (
    <ScrollContent>
      <View accessible className="min-h-48 justify-between gap-4 rounded-card bg-header p-5">
        <View className="flex-row items-center gap-2.5">
          <Icon name="account-balance" size={24} color="accent" />
          <Text className="flex-1 font-bold text-title text-on-header">{account.bank_name}</Text>
        </View>
        <Text isTabular className="font-bold text-hero text-on-header">
          {account.masked_number}
        </Text>
        <View>
          <Text className="font-semibold text-row text-on-header">{account.holder_name}</Text>
          {branch ? <Text className="text-on-header/75">{branch}</Text> : null}
        </View>
      </View>
      <Button variant="outline" icon="edit" title={t('payments.account.change')} onPress={onChange} />
    </ScrollContent>
  );
}

export function BankAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Screen header={<Header title={t('payments.account.title')} />}>
      <QueryContent query={useBankAccount()}>
        {({ account }) =>
          account && !isEditing ? (
            <AccountSummary account={account} onChange={() => setIsEditing(true)} />
          ) : (
            <AccountForm account={account} onSaved={() => setIsEditing(false)} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
