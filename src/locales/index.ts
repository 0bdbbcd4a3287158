import { addManyForms } from './catalogue';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { ptBR } from './pt-BR';
import { ptPT } from './pt-PT';

export const catalogues = {
  en: { translation: en },
  'pt-PT': { translation: addManyForms(ptPT) },
  'pt-BR': { translation: addManyForms(ptBR) },
  it: { translation: addManyForms(it) },
  es: { translation: addManyForms(es) },
  fr: { translation: addManyForms(fr) },
  de: { translation: de },
};
