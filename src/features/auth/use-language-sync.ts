import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '@/api/client';
import type { Language } from '@/api/schema';
import { useIsOnline } from '@/api/use-is-online';
import { useTranslation } from '@/locales/use-translation';
import { useProfile } from '@/session/profile-context';

/** The server writes the user's mail in the language that they last used in the app. */
export function useLanguageSync(): void {
  const { language } = useTranslation();
  const isOnline = useIsOnline();
  const isSynced = useProfile().language === language;
  const { mutate } = useMutation({
    mutationFn: (newLanguage: Language) => api.patch('/me', { body: { language: newLanguage } }),
    meta: { invalidates: ['account'] },
  });
  useEffect(() => {
    if (isOnline && !isSynced) mutate(language);
  }, [isOnline, isSynced, language, mutate]);
}
