import { en } from './en/index.js';
import { DEFAULT_LOCALE, type Locale } from './locale.js';
import type { LegalTexts, MailTexts, PushTexts } from './texts.js';
import type { ThemeTexts } from './theme-codes.js';

export type Catalogue = { themes: ThemeTexts; mail: MailTexts; push: PushTexts; legal: LegalTexts };

const catalogues: Partial<Record<Locale, Catalogue>> & Record<typeof DEFAULT_LOCALE, Catalogue> = {
  en,
};

export function getCatalogue(locale: Locale): Catalogue {
  return catalogues[locale] ?? catalogues[DEFAULT_LOCALE];
}
