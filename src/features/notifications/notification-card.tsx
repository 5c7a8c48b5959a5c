import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NotificationKind, NotificationView } from '@/api/schema';
import { Card } from '@/components/card';
import { type IconName, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';
import type { Tone } from '@/theme/tones';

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

export function NotificationCard({ notification, onPress }: NotificationCardProps): ReactNode {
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
