import type { ReactNode } from 'react';

import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';

import { useTickets } from './queries';
import { TicketCard } from './ticket-card';

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useTickets();
  return (
    <Screen header={<Header title={t('support.tickets.title')} />}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="forum"
            title={t('support.tickets.emptyTitle')}
            message={t('support.tickets.emptyMessage')}
          />
        }
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
      />
    </Screen>
  );
}
