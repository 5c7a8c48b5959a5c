import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import type { SupportContacts, SupportContactsForm } from '@/api/schema';
import { Card } from '@/components/card';
import { showFieldErrors } from '@/components/form/field-errors';
import { FormTextField } from '@/components/form/form-text-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { useTranslation } from '@/locales/use-translation';

import { useSupportContacts, useUpdateSupportContacts } from './queries';
import { TicketSatisfactionCard } from './ratings/summary-cards';

function ContactFields({ contacts: { hotline, email } }: { contacts: SupportContacts }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The first `contacts` can come from the offline cache, so unedited fields follow the refetch.
  const { control, handleSubmit, setError, formState } = useForm<SupportContactsForm>({
    values: { hotline, email },
    resetOptions: { keepDirtyValues: true },
  });
  const updateContacts = useUpdateSupportContacts({ hotline, email });
  const submitForm = handleSubmit((values) =>
    updateContacts.mutate(values, {
      onSuccess: () => {
        showToast(t('common.saved'));
        navigation.dispatch(StackActions.popTo('AdminConsole'));
      },
      onError: (error) => showFieldErrors(error, setError),
    }),
  );
  return (
    <>
      <ScrollContent>
        <Card className="gap-4">
          <Text className="text-muted">{t('support.settings.note')}</Text>
          <FormTextField
            control={control}
            name="hotline"
            label={t('support.settings.hotline')}
            inputMode="tel"
          />
          <FormTextField
            control={control}
            name="email"
            label={t('support.settings.email')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Card>
        <RowGroup>
          <ListRow
            icon="support-agent"
            title={t('support.inbox.title')}
            subtitle={t('support.settings.inboxNote')}
            onPress={() => navigation.navigate('SupportInbox')}
          />
        </RowGroup>
        <TicketSatisfactionCard />
      </ScrollContent>
      <SaveBar mutation={updateContacts} hasChanges={formState.isDirty} onSave={submitForm} />
    </>
  );
}

export function SupportSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSupportContacts();
  return (
    <Screen header={<Header title={t('admin.support.title')} />}>
      <QueryContent query={query}>{(contacts) => <ContactFields contacts={contacts} />}</QueryContent>
    </Screen>
  );
}
