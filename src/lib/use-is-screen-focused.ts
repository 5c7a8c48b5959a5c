import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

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
