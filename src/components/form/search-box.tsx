import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/locales/use-translation';

import { Icon } from '../icon';
import { MAX_BAR_FONT_SCALE } from '../text-scale';
import { Touchable } from '../touchable';
import { getOutlineClasses } from './field';
import { Input } from './input';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={getOutlineClasses({})}>
      <Icon name="search" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        {...props}
      />
      {props.value ? (
        <Touchable
          aria-label={t('common.clear')}
          onPress={() => props.onChangeText('')}
          className="-mr-3 h-11 w-11 items-center justify-center"
        >
          <Icon name="cancel" size={18} />
        </Touchable>
      ) : null}
    </View>
  );
}
