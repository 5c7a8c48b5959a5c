import type { ReactNode } from 'react';

import type { ButtonProps } from '@/components/button';
import { EmptyState } from '@/components/states';
import { addDays } from '@/lib/dates';
import { useTranslation } from '@/locales/use-translation';

import { getBookableDates } from './search-dates';

interface NoDeparturesStateProps {
  type: 'flight' | 'train';
  date: string;
  /** Replaces the default action, which searches the next day. */
  action?: ButtonProps;
  onChangeQuery(changes: { departure_date: string }): void;
}

export function NoDeparturesState({ type, date, action, onChangeQuery }: NoDeparturesStateProps): ReactNode {
  const { t } = useTranslation();
  const nextDate = addDays(date, 1);
  const nextDayAction =
    nextDate <= getBookableDates().maxDate
      ? {
          title: t('offers.noDepartures.nextDay'),
          onPress: () => onChangeQuery({ departure_date: nextDate }),
        }
      : undefined;
  return (
    <EmptyState
      icon={type}
      title={t(`offers.noDepartures.${type}`)}
      message={t('offers.noDepartures.message')}
      action={action ?? nextDayAction}
    />
  );
}
