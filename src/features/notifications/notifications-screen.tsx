import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NotificationKind, NotificationView } from '@/api/schema';
import { ErrorBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PagedList } from '@/components/card-list';
import { Header } from '@/components/header';
import { type IconName, IconSquare } from '@/components/icon';
import { BottomBar, Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useHome } from '@/features/home/queries';
import { useTranslation } from '@/locales/use-translation';
import { openLink } from '@/navigation/links';
import { mergeClasses } from '@/theme/merge-classes';
import type { Tone } from '@/theme/tones';

import { useMarkAllNotificationsRead, useMarkNotificationRead, useNotifications } from './queries';

const KIND_ICONS: Record<NotificationKind, { name: IconName; tone: Tone }> = {
  action_required: { name: 'fact-check', tone: 'warning' },
  success: { name: 'check-circle', tone: 'success' },
  failure: { name: 'error', tone: 'error' },
  information: { name: 'info', tone: 'primary' },
};

interface NotificationCardProps {
  notification: NotificationView;
  onPress(): void;
}

function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
  const { t, localize, formatInstant } = useTranslation();
  const isUnread = !notification.is_read;
  return (
    <Card onPress={isUnread || notification.link_path ? onPress : undefined} className="flex-row">
      <IconSquare {...KIND_ICONS[notification.kind]} />
      <View className="flex-1 gap-1">
        <Text className={mergeClasses('text-row', isUnread ? 'font-bold' : 'font-medium')}>
          {localize(notification.title)}
        </Text>
        <Text numberOfLines={4} className="text-muted">
          {localize(notification.body)}
        </Text>
        <View className="flex-row items-center gap-1.5 pt-0.5">
          <Text className="flex-1 text-caption text-muted">{formatInstant(notification.created_at)}</Text>
          {isUnread && (
            <>
              <View className="h-2 w-2 rounded-full bg-primary" />
              <Text className="font-semibold text-caption text-primary">{t('notifications.unread')}</Text>
            </>
          )}
        </View>
      </View>
    </Card>
  );
}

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
