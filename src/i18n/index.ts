import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { buildTranslation } from './buildTranslation';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: ReturnType<typeof buildTranslation> };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next looks up `_one` keys in Chinese too. Both languages define them.
void i18n.use(initReactI18next).init({
  lng: 'en',
  // Both languages have every key, in one namespace.
  fallbackLng: false,
  nsSeparator: false,
  resources: { en: { translation: buildTranslation('en') }, zh: { translation: buildTranslation('zh') } },
  interpolation: { escapeValue: false },
  initAsync: false,
});
