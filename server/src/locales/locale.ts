import { z } from 'zod';

export const localeSchema = z
  .enum(['en', 'pt-PT', 'pt-BR', 'it', 'es', 'fr', 'de'])
  .meta({ id: 'Locale' });

export type Locale = z.output<typeof localeSchema>;

export const DEFAULT_LOCALE = 'en';

function matchLocale(languageTag: string): Locale | undefined {
  const [language, region] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'pt') return region === undefined || region === 'br' ? 'pt-BR' : 'pt-PT';
  return localeSchema.safeParse(language).data;
}

/** Returns the locale of the first supported language tag. */
export function resolveLocale(languageTags: string[]): Locale {
  return languageTags.map(matchLocale).find(Boolean) ?? DEFAULT_LOCALE;
}
