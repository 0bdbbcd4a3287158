import type { Schemas } from '../api/schemas';

export type Locale = Schemas['Locale'];

/** Each locale's name in its own language, which is never translated. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  'pt-PT': 'Português (Portugal)',
  'pt-BR': 'Português (Brasil)',
  it: 'Italiano',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
};

export const LOCALES = Object.keys(LOCALE_NAMES) as Locale[];

/** Returns the supported locale for a BCP 47 tag, if there is one. */
export function matchLocale(languageTag: string): Locale | undefined {
  const [language, region = 'BR'] = languageTag.split('-');
  if (language === 'pt') return region === 'BR' ? 'pt-BR' : 'pt-PT';
  return LOCALES.find((locale) => locale === language);
}

/** Returns the first supported locale among the device's tags, or English. */
export function resolveLocale(languageTags: string[]): Locale {
  return languageTags.map(matchLocale).find((locale) => locale !== undefined) ?? 'en';
}
