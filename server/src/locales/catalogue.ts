import { themes } from './en/themes.js';
import { DEFAULT_LOCALE, type Locale } from './locale.js';
import type { ThemeTexts } from './theme-codes.js';

export type Catalogue = { themes: ThemeTexts };

const catalogues: Partial<Record<Locale, Catalogue>> & Record<typeof DEFAULT_LOCALE, Catalogue> = {
  en: { themes },
};

export function getCatalogue(locale: Locale): Catalogue {
  return catalogues[locale] ?? catalogues[DEFAULT_LOCALE];
}
