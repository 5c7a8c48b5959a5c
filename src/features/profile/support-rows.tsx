import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { CountBadge } from '@/components/pill';
import { useHome } from '@/features/home/queries';
import { useHasAgent, useSupportContacts } from '@/features/support/queries';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

/** Profile's rows. An admin has the inbox row while the company has no agent, or a ticket is routed to them. */
export function SupportRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const home = useHome().data;
  const hasAgent = useHasAgent(role === 'admin').data;
  // Caches the hotline before the user needs it offline.
  useSupportContacts();
  const inboxCount = home?.unread_inbox_ticket_count ?? 0;
  const isResponder = role === 'agent' || (role === 'admin' && (hasAgent === false || inboxCount > 0));
  return (
    <RowGroup>
      {isResponder && (
        <ListRow
          icon="support-agent"
          title={t('support.inbox.title')}
          trailing={<CountBadge count={inboxCount} />}
          onPress={() => navigation.navigate('SupportInbox')}
        />
      )}
      <ListRow
        icon="help"
        title={t('support.title')}
        trailing={<CountBadge count={home?.unread_ticket_count ?? 0} />}
        onPress={() => navigation.navigate('Support')}
      />
    </RowGroup>
  );
}
