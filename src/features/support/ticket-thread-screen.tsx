import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import type { TicketDetail } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Header, HeaderButton } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useConfirmation } from '@/components/use-confirmation';
import { useTranslation } from '@/locales/use-translation';
import type { ScreenProps } from '@/navigation/routes';

import { useCloseTicket, useMarkTicketRead, useTicket } from './queries';
import { Composer } from './thread/composer';
import { LinkedOrder } from './thread/linked-order';
import { MessageList } from './thread/message-list';

function CloseTicketButton({ ticketId }: { ticketId: string }): ReactNode {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useConfirmation(useCloseTicket(ticketId), undefined);
  return (
    <>
      <HeaderButton icon="task-alt" label={t('support.thread.close')} onPress={openSheet} />
      {sheetProps && (
        <ConfirmSheet
          title={t('support.thread.closeTitle')}
          message={t('support.thread.closeMessage')}
          confirmTitle={t('support.thread.close')}
          {...sheetProps}
        />
      )}
    </>
  );
}

/** Marks the ticket as read while its screen is focused, once for each latest message. */
function useReadReceipt(ticketId: string, ticket: TicketDetail | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const markRead = useMarkTicketRead(ticketId).mutate;
  const unreadMessageId = ticket?.unread_count ? ticket.messages.at(-1)?.id : undefined;
  useEffect(() => {
    if (unreadMessageId && isFocused && isOnline) markRead();
  }, [unreadMessageId, isFocused, isOnline, markRead]);
}

export function TicketThreadScreen({ route }: ScreenProps<'TicketThread'>): ReactNode {
  const { t } = useTranslation();
  const { ticketId } = route.params;
  const query = useTicket(ticketId);
  const { data } = query;
  useReadReceipt(ticketId, data);
  const header = (
    <Header
      title={data && !data.is_own ? data.requester.name : t('support.thread.title')}
      subtitle={data && t(`support.statuses.${data.status}`)}
      actions={data?.can_close && <CloseTicketButton ticketId={ticketId} />}
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={query}>
        {(ticket) => (
          <>
            {ticket.order && <LinkedOrder order={ticket.order} canOpen={ticket.can_open_order} />}
            <MessageList ticket={ticket} onRefresh={query.refetch} />
            <Composer ticket={ticket} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
