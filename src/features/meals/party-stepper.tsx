import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTranslation } from '@/locales/use-translation';

/** Bounds the stepper. The server enforces the limit. */
const MAX_DINER_COUNT = 20;

export function PartyStepper({
  value,
  onChange,
}: {
  value: number;
  onChange(dinerCount: number): void;
}): ReactNode {
  const { t } = useTranslation();

  function renderButton(icon: 'add' | 'remove', dinerCount: number): ReactNode {
    function handlePress(): void {
      playSelectionHaptic();
      onChange(dinerCount);
    }
    return (
      <Touchable
        aria-label={t(`meals.${icon}Diner`)}
        disabled={dinerCount < 1 || dinerCount > MAX_DINER_COUNT}
        onPress={handlePress}
        className="h-11 w-11 items-center justify-center rounded-[10px] bg-primary/10"
      >
        <Icon name={icon} color="primary" />
      </Touchable>
    );
  }

  return (
    <View className="min-h-[60px] flex-row items-center gap-2 rounded-field border border-border bg-background py-1.5 pl-3 pr-2">
      <Icon name="group" color="primary" />
      <View accessible aria-live="polite" className="ml-1 flex-1">
        <Text className="text-caption text-muted">{t('meals.partySize')}</Text>
        <Text className="font-semibold text-row">{t('travel.diners', { count: value })}</Text>
      </View>
      {renderButton('remove', value - 1)}
      {renderButton('add', value + 1)}
    </View>
  );
}
