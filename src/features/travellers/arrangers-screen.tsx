import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Person } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { Avatar } from '@/components/avatar';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryContent } from '@/components/query-content';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { ColleaguePicker } from '@/features/employees/colleague-picker';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';
import { useProfile } from '@/session/profile-context';

import { useArrangers, useBookableTravellers, useSetArranger } from './queries';

/** The employees who named the user as their arranger. */
function ArrangedEmployees(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const employees = useBookableTravellers().data?.arranged_employees ?? [];
  if (employees.length === 0) return null;
  return (
    <Section title={t('travellers.arrangers.youBookFor')}>
      <RowGroup>
        {employees.map((traveller) => (
          <ListRow
            key={traveller.id}
            leading={<Avatar name={traveller.name} />}
            title={traveller.name}
            subtitle={t('travellers.arrangers.bookAndChange')}
            onPress={() => navigation.navigate('BookForEmployee', { traveller })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function ArrangersScreen({ route }: ScreenProps<'Arrangers'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const employee = route.params?.employee ?? profile;
  const isUser = employee.id === profile.id;
  const query = useArrangers(employee.id);
  const setArranger = useSetArranger(employee.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDisabled = !isOnline || setArranger.isPending;

  function addArranger({ id }: Person): void {
    setIsPickerOpen(false);
    setArranger.mutate({ arrangerId: id, isGranted: true });
  }

  function renderArranger({ id, name }: Person): ReactNode {
    const removeButton = (
      <Button
        variant="link"
        size="small"
        className="-mr-3 px-3"
        title={t('travellers.arrangers.remove')}
        accessibilityLabel={t('travellers.arrangers.removeNamed', { name })}
        isDisabled={isDisabled}
        onPress={() => setArranger.mutate({ arrangerId: id, isGranted: false })}
      />
    );
    return <ListRow key={id} leading={<Avatar name={name} />} title={name} trailing={removeButton} />;
  }

  function renderContent(arrangers: Person[]): ReactNode {
    return (
      <>
        <ScrollContent onRefresh={query.refetch}>
          {isUser && <ArrangedEmployees />}
          <Section title={t(isUser ? 'travellers.arrangers.yours' : 'travellers.arrangers.theirs', employee)}>
            <RowGroup>
              {arrangers.length > 0 ? (
                arrangers.map(renderArranger)
              ) : (
                <ListRow
                  icon="support-agent"
                  tone="muted"
                  title={t('travellers.arrangers.empty')}
                  subtitle={t('travellers.arrangers.emptyHint')}
                />
              )}
            </RowGroup>
          </Section>
          <Banner tone="primary" icon="verified-user" message={t('travellers.arrangers.rights')} />
        </ScrollContent>
        <BottomBar>
          <ErrorBanner error={setArranger.error} />
          <Button
            icon="person-add"
            title={t('travellers.arrangers.add')}
            isDisabled={isDisabled}
            onPress={() => setIsPickerOpen(true)}
          />
        </BottomBar>
        {isPickerOpen && (
          <ColleaguePicker
            title={t('travellers.arrangers.add')}
            control="radio"
            selectedIds={arrangers.map(({ id }) => id)}
            onPressColleague={addArranger}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen header={<Header title={t('travellers.arrangers.title')} />}>
      <QueryContent query={query}>{renderContent}</QueryContent>
    </Screen>
  );
}
