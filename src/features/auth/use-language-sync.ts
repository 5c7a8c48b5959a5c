import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/api/client';
import type { Language } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { useLanguageStore } from '@/session/language';
import { useProfile } from '@/session/profile-context';

/** A language that the user chose on this phone becomes their account's, for mail. Otherwise the app takes the account's. */
export function useLanguageSync(): void {
  const { language, isChosen } = useLanguageStore();
  const isOnline = useIsOnline();
  const accountLanguage = useProfile().language;
  const { mutate } = useMutation({
    mutationFn: (newLanguage: Language) => api.patch('/me', { body: { language: newLanguage } }),
    meta: { invalidates: ['account'] },
  });
  useEffect(() => {
    if (language === accountLanguage) return;
    if (!isChosen) useLanguageStore.setState({ language: accountLanguage });
    else if (isOnline) mutate(language);
  }, [isOnline, isChosen, language, accountLanguage, mutate]);
}
