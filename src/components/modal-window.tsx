import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useState,
  useSyncExternalStore,
} from 'react';
import { Modal } from 'react-native';

import { useReducedMotion } from '@/lib/use-reduced-motion';

/** False inside a `ModalWindow` until its native window has appeared. */
export const IsWindowShownContext = createContext(true);

/** Like React Navigation's `useIsFocused`, but returns true instead of throwing outside a screen. */
function useIsScreenFocused(): boolean {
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
export function ModalWindow({
  onRequestClose,
  children,
}: PropsWithChildren<{ onRequestClose(): void }>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      visible={useIsScreenFocused()}
      onShow={() => setIsShown(true)}
      onRequestClose={onRequestClose}
    >
      <IsWindowShownContext value={isShown}>{children}</IsWindowShownContext>
    </Modal>
  );
}
