import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { animateTo, useEntrance } from '@/lib/use-entrance';
import { useBottomPadding } from '@/lib/use-keyboard';
import { useTranslation } from '@/locales/use-translation';
import { mergeClasses } from '@/theme/merge-classes';

import { Icon } from './icon';
import { ModalWindow } from './modal-window';
import { QueryErrorScope } from './query-error-banner';
import { Text } from './text';
import { MAX_BAR_FONT_SCALE } from './text-scale';
import { Touchable } from './touchable';

const ENTRANCE_DISTANCE = 240;
const CLOSE_DISTANCE = 80;

/** Returns the props of a view that drags `translateY` downwards, and calls `onClose` past `CLOSE_DISTANCE`. */
function useDragToClose(translateY: Animated.Value, onClose: () => void): ViewProps {
  const startYRef = useRef(0);
  const getDistance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - startYRef.current);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => void (startYRef.current = event.nativeEvent.pageY),
    onResponderMove: (event) => translateY.setValue(getDistance(event)),
    onResponderTerminate: () => void animateTo(translateY, 0),
    onResponderRelease(event) {
      // The sheet returns to its position in any case, because `onClose` can leave it open.
      animateTo(translateY, 0);
      if (getDistance(event) > CLOSE_DISTANCE) onClose();
    },
  };
}

interface SheetFrameProps extends PropsWithChildren {
  title: string;
  isFullHeight?: boolean;
  /** Called for the close button, the scrim, a drag downwards, Android's Back and VoiceOver's escape gesture. */
  onRequestClose(): void;
}

/** The modal window of a `Sheet`: its scrim, its header, and its position above the keyboard. */
export function SheetFrame({ title, isFullHeight, onRequestClose, children }: SheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + 12;
  const paddingBottom = useBottomPadding(12);
  const translateY = useEntrance(ENTRANCE_DISTANCE, 0);
  const dragProps = useDragToClose(translateY, onRequestClose);
  // `KeyboardAvoidingView` ignores a keyboard that was shown before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <ModalWindow onRequestClose={onRequestClose}>
      <Pressable aria-hidden onPress={onRequestClose} className="absolute inset-0 bg-scrim/60" />
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop, pointerEvents: 'box-none' }}
      >
        <Animated.View style={{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0, transform: [{ translateY }] }}>
          <View
            aria-modal
            onAccessibilityEscape={onRequestClose}
            className={mergeClasses('shrink rounded-t-sheet bg-surface', isFullHeight && 'flex-1')}
            style={{ paddingBottom }}
          >
            <View {...dragProps}>
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-input-border/50" />
              <View className="flex-row items-center gap-2 py-1 pl-4 pr-1.5">
                <Text
                  role="heading"
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  className="flex-1 font-bold text-header"
                >
                  {title}
                </Text>
                <Touchable
                  aria-label={t('common.close')}
                  onPress={onRequestClose}
                  className="h-11 w-11 items-center justify-center"
                >
                  <Icon name="close" size={22} />
                </Touchable>
              </View>
            </View>
            <QueryErrorScope>{children}</QueryErrorScope>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalWindow>
  );
}
