export const LANGUAGES = ['en', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocalizedName = Record<Language, string>;

/** Returns the first supported language in languageCodes, or English when there is none. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}
