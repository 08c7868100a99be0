import { useLocales } from 'expo-localization';
import { type PropsWithChildren, useMemo } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { type Language, selectLanguage } from '@/domain/language';
import { createI18n } from '@/locales/i18n';

/** Provides translations in the device's preferred language. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const language = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
