import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/lib/use-reduced-motion';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Fills the screen, and leaves scrolling and padding to `children`, such as a search box and a list. */
  isFullHeight?: boolean;
}

/** Open while it is mounted. iOS presents one at a time, so change a sheet's content rather than open a second. */
export function Sheet({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : 240));
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    Animated.timing(translateY, { toValue: 0, duration: 240, easing, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden onPress={onClose} className="absolute inset-0 bg-scrim/60" />
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + 12,
          pointerEvents: 'box-none',
        }}
      >
        <Animated.View style={{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0, transform: [{ translateY }] }}>
          <View
            aria-modal
            className={mergeClasses('shrink rounded-t-sheet bg-surface', isFullHeight && 'flex-1')}
            style={{ paddingBottom: Math.max(insets.bottom, 12) }}
          >
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-input-border/50" />
            <View className="flex-row items-center gap-2 py-1 pl-4 pr-1.5">
              <Text role="heading" className="flex-1 font-bold text-header">
                {title}
              </Text>
              <Touchable
                aria-label={t('common.close')}
                onPress={onClose}
                className="h-11 w-11 items-center justify-center"
              >
                <Icon name="close" size={22} />
              </Touchable>
            </View>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" style={{ flexGrow: 0 }}>
                <View className="gap-4 px-4 pb-2 pt-1">{children}</View>
              </ScrollView>
            )}
            {footer && <View className="gap-3 px-4 pt-3">{footer}</View>}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
