import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Returns 0 while the keyboard is hidden. On Android the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
}

/** The padding that keeps a bar clear of the home indicator or navigation bar, unless the keyboard covers it. */
export function useBottomPadding(minPadding: number): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? minPadding : Math.max(bottom, minPadding);
}
