import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { type IconName, IconSquare } from '@/components/icon';
import { Text } from '@/components/text';
import { useTranslation } from '@/locales/use-translation';

const TOPIC_ICONS = {
  flights: 'flight',
  hotels: 'hotel',
  trains: 'train',
  cars: 'local-taxi',
  meals: 'restaurant',
  allowances: 'event-available',
} satisfies Record<string, IconName>;

interface PolicyCardProps extends PropsWithChildren {
  topic: keyof typeof TOPIC_ICONS;
  note?: string;
}

/** The limits of one travel type, as text or as fields. */
export function PolicyCard({ topic, note, children }: PolicyCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconSquare name={TOPIC_ICONS[topic]} />
        <View className="flex-1">
          <Text role="heading" className="font-bold text-button">
            {t(`profile.policy.${topic}`)}
          </Text>
          {note ? <Text className="text-caption text-muted">{note}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}
