import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsNarrow } from './text-scale';
import { Touchable } from './touchable';

const ICONS: Record<'radio' | 'checkbox', { selected: IconName; unselected: IconName }> = {
  radio: { selected: 'radio-button-checked', unselected: 'radio-button-unchecked' },
  checkbox: { selected: 'check-box', unselected: 'check-box-outline-blank' },
};

interface OptionRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  control?: 'radio' | 'checkbox';
  leading?: ReactNode;
  labelClassName?: string;
  /** Follows the label, or on a narrow screen goes below it. */
  trailing?: ReactNode;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  isSelected,
  control = 'radio',
  ...props
}: OptionRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable
      role={control}
      aria-checked={isSelected}
      onPress={() => props.onPress()}
      className="min-h-[52px] flex-row items-center gap-3 py-2"
    >
      {props.leading}
      <View className={mergeClasses('flex-1 gap-0.5', props.labelClassName)}>
        <Text className={mergeClasses('text-row', isSelected ? 'font-semibold' : 'font-medium')}>
          {label}
        </Text>
        {description ? <Text className="text-caption text-muted">{description}</Text> : null}
        {isNarrow && props.trailing ? <View className="flex-row">{props.trailing}</View> : null}
      </View>
      {!isNarrow && props.trailing}
      <Icon
        name={ICONS[control][isSelected ? 'selected' : 'unselected']}
        size={22}
        color={isSelected ? 'primary' : 'input-border'}
      />
    </Touchable>
  );
}
