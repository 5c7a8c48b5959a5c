import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

const useKeyboardStore = create(() => ({ height: 0 }));

// Only iOS reports the keyboard before its animation.
const EVENT_TENSE = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${EVENT_TENSE}Show`, ({ endCoordinates: { height } }) =>
  useKeyboardStore.setState({ height }),
);
Keyboard.addListener(`keyboard${EVENT_TENSE}Hide`, () => useKeyboardStore.setState({ height: 0 }));

/** Returns 0 while the keyboard is hidden. On Android the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  return useKeyboardStore((state) => state.height);
}

/** The padding that keeps a bar clear of the home indicator or navigation bar, unless the keyboard covers it. */
export function useBottomPadding(minPadding: number): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? minPadding : Math.max(bottom, minPadding);
}
