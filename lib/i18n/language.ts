export const LANGUAGES = ['en', 'ro'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each name is in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ro: 'Română' };

/** Returns the first supported language among `languageCodes`, otherwise English. */
export function selectLanguage(languageCodes: unknown[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
