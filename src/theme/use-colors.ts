import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { COLORS, type Colors } from './tokens';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

/** For props that take a colour value. Styles use the Tailwind class of the same name. */
export function useColors(): Colors {
  return useIsDark() ? COLORS.dark : COLORS.light;
}
