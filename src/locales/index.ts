import { en } from './en';

export const catalogues = {
  en: { translation: en },
};
