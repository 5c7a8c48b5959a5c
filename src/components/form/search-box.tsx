import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { useTranslation } from '@/locales/use-translation';
import { useColors } from '@/theme/use-colors';

import { Icon } from '../icon';
import { MAX_FONT_SCALE } from '../text';
import { Touchable } from '../touchable';
import { getOutlineClasses } from './field';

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
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={200}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={useColors().muted}
        className="min-w-0 flex-1 py-3 font-normal text-[16px] text-foreground"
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
