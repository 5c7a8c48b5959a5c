import { NavigationContext } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, use, useCallback, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';

/** Like React Navigation's `useIsFocused`, but returns true instead of throwing outside a screen. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = (['focus', 'blur'] as const).map((type) =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** An edge-to-edge modal. It hides while its screen is covered, so that it cannot cover a deep link's screen. */
export function ModalWindow(props: PropsWithChildren<{ onRequestClose(): void }>): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={useIsScreenFocused()}
      {...props}
    />
  );
}
