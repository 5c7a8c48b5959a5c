import { type ComponentRef, type ReactNode, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, View } from 'react-native';

import type { TicketDetail, TicketMessageView } from '@/api/schema';
import { useRefreshControl } from '@/components/scroll-content';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { useRateTicket } from '../queries';
import { RatingCard } from '../ratings/rating-card';

/** Within this distance of the end, the list follows new messages and the keyboard. */
const AUTO_SCROLL_THRESHOLD = 120;

function MessageBubble({ message }: { message: TicketMessageView }): ReactNode {
  const { t, formatInstant } = useTranslation();
  const { is_own: isOwn, author } = message;
  const authorName = message.is_from_staff
    ? t('support.thread.staffAuthor', { name: author.name })
    : author.name;
  return (
    <View accessible className={mergeClasses('gap-1', isOwn ? 'items-end pl-10' : 'items-start pr-10')}>
      {!isOwn && <Text className="px-1 font-medium text-caption text-muted">{authorName}</Text>}
      <View
        className={mergeClasses(
          'max-w-full rounded-card border px-3.5 py-2.5',
          isOwn ? 'rounded-br-[4px] border-primary bg-primary' : 'rounded-tl-[4px] border-border bg-surface',
        )}
      >
        <Text selectable className={mergeClasses('text-row', isOwn && 'text-on-primary')}>
          {message.text}
        </Text>
      </View>
      <Text className="px-1 text-caption text-muted">{formatInstant(message.created_at)}</Text>
    </View>
  );
}

interface MessageListProps {
  ticket: TicketDetail;
  onRefresh(): Promise<unknown>;
}

export function MessageList({ ticket, onRefresh }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const isNearEnd = useRef(true);
  const rateTicket = useRateTicket(ticket.id);
  const { rating_score: score, rating_comment: comment } = ticket;

  function trackScrollPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isNearEnd.current = distanceToEnd < AUTO_SCROLL_THRESHOLD;
  }

  function scrollToEndIf(shouldScroll: boolean): void {
    if (shouldScroll) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => trackScrollPosition(nativeEvent)}
      onLayout={() => scrollToEndIf(isNearEnd.current)}
      onContentSizeChange={() => scrollToEndIf(isNearEnd.current || Boolean(ticket.messages.at(-1)?.is_own))}
    >
      <View role="log" aria-live="polite" className="gap-3 p-4">
        <Text className="px-4 pb-1 text-center font-semibold text-muted">{ticket.subject}</Text>
        {ticket.messages.map((message) => (
          <MessageBubble key={message.id} message={message} />
        ))}
        {ticket.is_own && ticket.status === 'open' && (
          <Text className="px-6 text-center text-caption text-muted">
            {t('support.thread.awaitingReply')}
          </Text>
        )}
        {ticket.status === 'closed' && (
          <RatingCard
            subject="ticket"
            rating={score ? { score, comment } : null}
            canRate={ticket.can_rate}
            mutation={rateTicket}
          />
        )}
      </View>
    </ScrollView>
  );
}
