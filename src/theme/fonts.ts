import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { FontFamilyDefinition } from 'expo-font';

import { FONT_FAMILY } from './tokens';

/** One family with four faces, so that `fontWeight` also selects the weight of the system's Chinese font. */
export const FONTS: FontFamilyDefinition[] = [
  {
    fontFamily: FONT_FAMILY,
    fontDefinitions: [
      { path: Inter_400Regular, weight: 400 },
      { path: Inter_500Medium, weight: 500 },
      { path: Inter_600SemiBold, weight: 600 },
      { path: Inter_700Bold, weight: 700 },
    ],
  },
  ...Object.entries(MaterialIcons.font).map(([fontFamily, path]) => ({
    fontFamily,
    fontDefinitions: [{ path }],
  })),
];
