import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TicketView } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import type { PagedQuery } from '@/api/use-paged-query';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { SearchBox } from '@/components/form/search-box';
import { Header } from '@/components/header';
import { ListRow, RowGroup } from '@/components/list-row';
import { QueryErrorBanner } from '@/components/query-error-banner';
import { BottomBar, Screen } from '@/components/screen';
import { ScrollContent } from '@/components/scroll-content';
import { Section } from '@/components/section';
import { LoadingState } from '@/components/states';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { ContactRows } from './contact-rows';
import { HelpAnswers } from './help-answers';
import { useSupportContacts, useTickets } from './queries';
import { TicketCard } from './ticket-card';

const RECENT_TICKET_COUNT = 3;

function RecentTickets({ query }: { query: PagedQuery<TicketView> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const tickets = query.data;
  const seeAll = { title: t('support.tickets.seeAll'), onPress: () => navigation.navigate('Tickets') };
  const hasMore = tickets && tickets.length > RECENT_TICKET_COUNT;
  return (
    <Section title={t('support.tickets.title')} action={hasMore ? seeAll : undefined}>
      <QueryErrorBanner query={query} />
      {isOnline && query.isPending && (
        <View className="-m-4">
          <LoadingState cardCount={1} />
        </View>
      )}
      {!isOnline && !tickets && (
        <Banner tone="muted" icon="cloud-off" message={t('support.tickets.offline')} />
      )}
      {tickets?.length === 0 && (
        <RowGroup>
          <ListRow
            icon="forum"
            title={t('support.tickets.emptyTitle')}
            subtitle={t('support.tickets.emptyMessage')}
          />
        </RowGroup>
      )}
      {tickets?.slice(0, RECENT_TICKET_COUNT).map((ticket) => (
        <TicketCard key={ticket.id} ticket={ticket} />
      ))}
    </Section>
  );
}

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const search = text.trim();
  const ticketsQuery = useTickets();
  const contactsQuery = useSupportContacts();
  return (
    <Screen
      header={
        <Header title={t('support.title')}>
          <SearchBox placeholder={t('support.help.search')} value={text} onChangeText={setText} />
        </Header>
      }
    >
      {search ? (
        <ScrollContent key={search}>
          <HelpAnswers search={search} />
        </ScrollContent>
      ) : (
        <ScrollContent onRefresh={() => Promise.all([ticketsQuery.refetch(), contactsQuery.refetch()])}>
          {contactsQuery.data ? (
            <ContactRows contacts={contactsQuery.data} />
          ) : (
            <QueryErrorBanner query={contactsQuery} />
          )}
          <RecentTickets query={ticketsQuery} />
          <Section title={t('support.help.title')}>
            <HelpAnswers />
          </Section>
        </ScrollContent>
      )}
      <BottomBar>
        <Button
          icon="add-comment"
          title={t('support.tickets.new')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('TicketForm')}
        />
      </BottomBar>
    </Screen>
  );
}
