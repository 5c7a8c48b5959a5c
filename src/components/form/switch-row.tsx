import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/theme/use-colors';

import { Text } from '../text';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, description, value, onChange, isDisabled }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1 gap-0.5">
        <Text className="font-medium text-row">{label}</Text>
        {description ? <Text className="text-caption text-muted">{description}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors['input-border'] }}
        thumbColor={colors['on-header']}
      />
    </View>
  );
}
