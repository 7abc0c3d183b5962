// Hermes has no Intl.PluralRules, which i18next's plurals need.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { english } from '@/locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  defaultNS: 'common',
  initAsync: false,
  // React shows every string as text.
  interpolation: { escapeValue: false },
});
