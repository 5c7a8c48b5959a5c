import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Home } from '@/api/schema';
import { HeaderBand, HeaderButton } from '@/components/header';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { BAR_LABEL_PROPS, MAX_BAR_FONT_SCALE } from '@/components/text-scale';
import { Touchable } from '@/components/touchable';
import { type TranslationKey, useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

function getGreetingKey(hour: number): TranslationKey {
  if (hour < 5 || hour >= 18) return 'home.greetings.evening';
  return hour < 12 ? 'home.greetings.morning' : 'home.greetings.afternoon';
}

function PointsChip({ balance }: { balance: number }): ReactNode {
  const { t, formatNumber } = useTranslation();
  const navigation = useNavigation();
  const text = formatNumber(balance);
  return (
    <Touchable
      aria-label={t('travel.points', { count: balance, points: text })}
      onPress={() => navigation.navigate('Points')}
      className="min-h-11 flex-row items-center gap-1.5 rounded-field bg-on-header/15 px-3"
    >
      <Icon name="stars" color="accent" />
      <Text isTabular {...BAR_LABEL_PROPS} className="font-bold text-row text-on-header">
        {text}
      </Text>
    </Touchable>
  );
}

/** `home` is undefined until it has loaded. */
export function HomeHeader({ home }: { home: Home | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, points_balance } = useProfile();
  const unreadCount = home?.unread_notification_count ?? 0;
  return (
    <HeaderBand className="flex-row items-center gap-2 pb-2 pt-3">
      <View className="flex-1">
        <Text {...BAR_LABEL_PROPS} className="text-on-header/75">
          {t(getGreetingKey(dayjs().hour()))}
        </Text>
        <Text
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="font-bold text-figure text-on-header"
        >
          {name}
        </Text>
      </View>
      <PointsChip balance={home?.points_balance ?? points_balance} />
      <HeaderButton
        icon="notifications"
        label={t(unreadCount > 0 ? 'home.unreadNotifications' : 'home.notifications', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </HeaderBand>
  );
}
