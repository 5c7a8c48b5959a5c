import type { ReactNode } from 'react';

import type { NotificationView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useHome } from '@/features/home/queries';
import { useTranslation } from '@/locales/use-translation';
import { openLink } from '@/navigation/links';

import { NotificationCard } from './notification-card';
import { useMarkAllNotificationsRead, useMarkNotificationRead, useNotifications } from './queries';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useNotifications();
  const unreadCount = useHome().data?.unread_notification_count ?? 0;
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification({ id, is_read, link_path }: NotificationView): void {
    if (!is_read) markRead.mutate(id);
    if (link_path) openLink(link_path);
  }

  const subtitle = unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined;
  return (
    <Screen header={<Header title={t('notifications.title')} subtitle={subtitle} />}>
      <PagedList
        query={query}
        empty={
          <EmptyState
            icon="notifications"
            title={t('notifications.empty')}
            message={t('notifications.emptyHint')}
          />
        }
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
        )}
      />
      {query.data && unreadCount > 0 && (
        <BottomBar>
          <ErrorBanner error={markAllRead.error} onRetry={() => markAllRead.mutate()} />
          <Button
            variant="outline"
            size="small"
            icon="done-all"
            title={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={() => markAllRead.mutate()}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
