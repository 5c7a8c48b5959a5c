import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { getFieldErrors } from '@/api/api-error';
import type { DelegationView } from '@/api/schema';
import { Banner, ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DateField } from '@/components/form/date-field';
import { SaveBar } from '@/components/form/save-bar';
import { Header } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { showToast } from '@/components/toast';
import { APPROVING_ROLES } from '@/features/employees/approver-field';
import { addDays, getToday } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

import { ColleagueField } from '../colleague-field';
import { useDelegations, useEndDelegation, useSetDelegation } from './queries';

const DEFAULT_DAY_COUNT = 7;

function DelegationForm({ current }: { current: DelegationView | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const saved = {
    delegate: current?.delegate ?? null,
    start_date: current?.start_date ?? getToday(),
    end_date: current?.end_date ?? addDays(getToday(), DEFAULT_DAY_COUNT - 1),
  };
  const [changes, setChanges] = useState<Partial<typeof saved>>({});
  const { delegate, ...dates } = { ...saved, ...changes };
  const [isSubmitted, setIsSubmitted] = useState(false);
  const setDelegation = useSetDelegation();
  const endDelegation = useEndDelegation();
  const fieldErrors = getFieldErrors(setDelegation.error);

  function leaveScreen(message: string): void {
    showToast(message);
    navigation.dispatch(StackActions.popTo('Approvals'));
  }

  function saveDelegation(): void {
    setIsSubmitted(true);
    if (!delegate) return;
    setDelegation.mutate(
      { delegate_id: delegate.id, ...dates },
      { onSuccess: () => leaveScreen(t('approvals.delegation.saved')) },
    );
  }

  const removeDelegation = (): void =>
    endDelegation.mutate(undefined, { onSuccess: () => leaveScreen(t('approvals.delegation.ended')) });

  return (
    <>
      <ScrollContent>
        <Banner tone="primary" message={t('approvals.delegation.note')} />
        <Card className="gap-4">
          <ColleagueField
            label={t('approvals.delegation.delegate')}
            roles={APPROVING_ROLES}
            excludedId={profile.id}
            value={delegate}
            error={isSubmitted && !delegate ? t('common.errors.required') : fieldErrors.delegate_id}
            onChange={(person) => setChanges({ ...changes, delegate: person })}
          />
          <DateField
            label={t('approvals.delegation.firstDay')}
            value={dates.start_date}
            minDate={getToday()}
            error={fieldErrors.start_date}
            onChange={(date) =>
              setChanges({
                ...changes,
                start_date: date,
                end_date: date > dates.end_date ? date : dates.end_date,
              })
            }
          />
          <DateField
            label={t('approvals.delegation.lastDay')}
            value={dates.end_date}
            minDate={dates.start_date}
            error={fieldErrors.end_date}
            onChange={(date) => setChanges({ ...changes, end_date: date })}
          />
        </Card>
        <ErrorBanner error={endDelegation.error} onRetry={removeDelegation} />
        {current && (
          <Button
            variant="destructiveOutline"
            title={t('approvals.delegation.end')}
            isLoading={endDelegation.isPending}
            onPress={removeDelegation}
          />
        )}
      </ScrollContent>
      <SaveBar
        mutation={setDelegation}
        hasChanges={Object.keys(changes).length > 0}
        onSave={saveDelegation}
      />
    </>
  );
}

export function DelegationScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useDelegations();
  return (
    <Screen header={<Header title={t('approvals.delegation.title')} />}>
      <QueryContent query={query}>{({ own }) => <DelegationForm current={own} />}</QueryContent>
    </Screen>
  );
}
