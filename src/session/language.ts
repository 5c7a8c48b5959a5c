import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/api/schema';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', zh: '简体中文' };

interface LanguageState {
  language: Language;
  /** True if the user chose `language` on this phone since the last sign-out. */
  isChosen: boolean;
}

export const useLanguageStore = create<LanguageState>()(
  persist(
    (): LanguageState => ({
      language: getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en',
      isChosen: false,
    }),
    {
      name: 'language',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

export function setLanguage(language: Language): void {
  useLanguageStore.setState({ language, isChosen: true });
}

/** Returns `error` until the user switches from the language in which its message was written. */
export function useErrorInLanguage<Failure>(error: Failure): Failure | undefined {
  const language = useLanguageStore((state) => state.language);
  const [arrival, setArrival] = useState({ error, language });
  if (arrival.error !== error) setArrival({ error, language });
  return arrival.error === error && arrival.language !== language ? undefined : error;
}
