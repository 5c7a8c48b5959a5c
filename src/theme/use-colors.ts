import { useColorScheme } from 'react-native';

import { COLORS, type Colors } from './tokens';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

/** For props that take a colour value. Styles use the Tailwind class of the same name. */
export function useColors(): Colors {
  return useIsDark() ? COLORS.dark : COLORS.light;
}
