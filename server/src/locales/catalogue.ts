import { de } from './de/index.js';
import { en } from './en/index.js';
import { es } from './es/index.js';
import { fr } from './fr/index.js';
import { it } from './it/index.js';
import type { Locale } from './locale.js';
import { ptBR } from './pt-BR/index.js';
import { ptPT } from './pt-PT/index.js';
import type { LegalTexts, MailTexts, PushTexts } from './texts.js';
import type { ThemeTexts } from './theme-codes.js';

type Catalogue = { themes: ThemeTexts; mail: MailTexts; push: PushTexts; legal: LegalTexts };

const catalogues: Record<Locale, Catalogue> = { en, 'pt-PT': ptPT, 'pt-BR': ptBR, it, es, fr, de };

export function getCatalogue(locale: Locale): Catalogue {
  return catalogues[locale];
}
