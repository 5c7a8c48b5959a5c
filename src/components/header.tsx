import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { Icon, type IconName } from './icon';
import { CountBadge } from './pill';
import { Text } from './text';
import { MAX_BAR_FONT_SCALE, useIsNarrow } from './text-scale';
import { Touchable } from './touchable';

/** The navy band that heads every screen. It extends under the status bar. */
export function HeaderBand({ children, className }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View className="bg-header" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className={mergeClasses('px-4 pb-3 pt-2', className)}>{children}</View>
    </View>
  );
}

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  badgeCount?: number;
}

export function HeaderButton({ icon, label, onPress, badgeCount = 0 }: HeaderButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="h-11 w-11 items-center justify-center rounded-field bg-on-header/15"
    >
      <Icon name={icon} size={22} color="on-header" />
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Touchable>
  );
}

interface HeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab's header has a large title and no back button. */
  isTab?: boolean;
  /** One or two `HeaderButton`s. */
  actions?: ReactNode;
}

/** `children` go inside the band, below the title. */
export function Header({ title, subtitle, isTab, actions, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textProps = { numberOfLines: useIsNarrow() ? 2 : 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <HeaderBand className="gap-3">
      <View className="min-h-11 flex-row items-center gap-2">
        {!isTab && (
          <Touchable
            aria-label={t('common.back')}
            onPress={() => navigation.goBack()}
            className="-ml-2.5 -mr-1 h-11 w-11 items-center justify-center"
          >
            <Icon name="arrow-back" size={24} color="on-header" />
          </Touchable>
        )}
        <View className="flex-1">
          <Text
            role="heading"
            {...textProps}
            className={mergeClasses('font-bold text-on-header', isTab ? 'text-display' : 'text-header')}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text {...textProps} className="text-on-header/75">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </HeaderBand>
  );
}
