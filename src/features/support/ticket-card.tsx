import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TicketStatus, TicketView } from '@/api/schema';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { CountBadge, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { TRAVEL_ICONS } from '@/features/offers/travel-types';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import type { Tone } from '@/theme/tones';

import { Stars } from './ratings/stars';

const STATUS_TONES: Record<TicketStatus, Tone> = { open: 'warning', answered: 'success', closed: 'muted' };

interface TicketCardProps {
  ticket: TicketView;
  /** Replaces the status and the time of the latest message. */
  heading?: ReactNode;
}

export function TicketCard({ ticket, heading }: TicketCardProps): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const navigation = useNavigation();
  const { order, status, unread_count: unreadCount } = ticket;
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('TicketThread', { ticketId: ticket.id })}>
      {heading ?? (
        <View className="flex-row items-center justify-between gap-3">
          <Pill tone={STATUS_TONES[status]} label={t(`support.statuses.${status}`)} />
          <Text className="text-caption text-muted">{formatInstant(ticket.last_message_at)}</Text>
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-semibold text-row">
            {ticket.subject}
          </Text>
          <Text numberOfLines={2} className={mergeClasses(unreadCount === 0 && 'text-muted')}>
            {ticket.last_message_excerpt}
          </Text>
        </View>
        {unreadCount > 0 && (
          <View accessible aria-label={t('support.tickets.unread', { count: unreadCount })}>
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
      {status === 'closed' && ticket.rating_score !== null && <Stars score={ticket.rating_score} />}
      {order && (
        <View className="flex-row items-center gap-1.5">
          <Icon name={TRAVEL_ICONS[order.type]} size={16} />
          <Text numberOfLines={1} className="flex-1 text-caption text-muted">
            {localize(order.title)} · {order.reference}
          </Text>
        </View>
      )}
    </Card>
  );
}
