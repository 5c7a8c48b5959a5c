import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/schema';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };

export const useLanguageStore = create<{ language: Language }>()(
  persist(
    (): { language: Language } => ({ language: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en' }),
    {
      name: 'language',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language });
}
