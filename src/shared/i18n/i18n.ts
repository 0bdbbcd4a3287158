// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { catalogues } from '@/locales';

declare module 'i18next' {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging
  interface CustomTypeOptions {
    resources: (typeof catalogues)['en'];
  }
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: catalogues,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
