import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { type Translator, useTranslation } from '@/locales/use-translation';
import { TONES } from '@/theme/tones';

import type { Change } from './changes';

export function describeChange({ t, formatNumber }: Translator, { value, unit }: Change): string {
  if (value === 0) return t('reports.change.none');
  const amount = t(`reports.change.${unit}`, { amount: formatNumber(Math.abs(value)) });
  return t(value > 0 ? 'reports.change.up' : 'reports.change.down', { amount });
}

export function ChangeLabel({ change }: { change: Change }): ReactNode {
  const translator = useTranslation();
  const { color, text } = TONES[change.tone];
  const icon = change.value > 0 ? 'trending-up' : 'trending-down';
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={change.value === 0 ? 'trending-flat' : icon} size={14} color={color} />
      <Text className={`shrink font-semibold text-caption ${text}`}>
        {describeChange(translator, change)}
      </Text>
    </View>
  );
}
