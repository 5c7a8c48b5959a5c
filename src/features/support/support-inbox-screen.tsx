import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { TicketStatus, TicketView } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { PagedList } from '@/components/card-list';
import { Chip, ChipBar } from '@/components/chip';
import { Header } from '@/components/header';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useCurrentTime } from '@/lib/use-current-time';
import { useTranslation } from '@/locales/use-translation';

import { useInbox } from './queries';
import { TicketCard } from './ticket-card';
import { formatWaitingTime } from './waiting-time';

const STATUSES: TicketStatus[] = ['open', 'answered', 'closed'];

function RequesterHeading({ ticket, nowMs }: { ticket: TicketView; nowMs: number }): ReactNode {
  const translator = useTranslation();
  const { requester, waiting_since: waitingSince } = ticket;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={requester.name} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
        <View className="shrink grow">
          <Text className="font-medium">{requester.name}</Text>
          <Text className="text-caption text-muted">
            {waitingSince
              ? formatWaitingTime(translator, waitingSince, nowMs)
              : translator.formatInstant(ticket.last_message_at)}
          </Text>
        </View>
        {waitingSince && ticket.is_imminent && (
          <Pill tone="error" icon="schedule" label={translator.t('support.inbox.imminent')} />
        )}
      </View>
    </View>
  );
}

export function SupportInboxScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<TicketStatus>('open');
  const query = useInbox(status);
  const nowMs = useCurrentTime();
  return (
    <Screen header={<Header title={t('support.inbox.title')} />}>
      <ChipBar>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`support.statuses.${value}`)}
            isSelected={value === status}
            onPress={() => setStatus(value)}
          />
        ))}
      </ChipBar>
      <PagedList
        key={status}
        query={query}
        empty={
          <EmptyState
            icon="support-agent"
            title={t(`support.inbox.empty.${status}`)}
            message={status === 'open' ? t('support.inbox.emptyMessage') : undefined}
          />
        }
        renderItem={(ticket) => (
          <TicketCard ticket={ticket} heading={<RequesterHeading ticket={ticket} nowMs={nowMs} />} />
        )}
      />
    </Screen>
  );
}
