import { useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { type Language, selectLanguage } from '@/domain/language';
import { createI18n } from '@/locales/i18n';

import { useRequiredContext } from './useRequiredContext';

const LanguageContext = createContext<Language | null>(null);

/** Provides the device's preferred language, and translations in it. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
