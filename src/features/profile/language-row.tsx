import { type ReactNode, useState } from 'react';

import type { Language } from '@/api/schema';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { useTranslation } from '@/locales/use-translation';
import { LANGUAGE_NAMES, setLanguage } from '@/session/language';

const OPTIONS = (Object.keys(LANGUAGE_NAMES) as Language[]).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageRow(): ReactNode {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('profile.language');
  return (
    <>
      <ListRow
        icon="translate"
        title={title}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={OPTIONS}
          value={language}
          onChange={setLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
