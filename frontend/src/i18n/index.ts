// Hermes has no Intl.PluralRules, without which i18next looks for a Korean singular.
import 'intl-pluralrules';
import type { Locale } from '@chageun/domain/contracts/common';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { en } from './en';
import { ko } from './ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'ko',
  resources: { en: { translation: en }, ko: { translation: ko } },
  initAsync: false,
  // React already shows every value as text.
  interpolation: { escapeValue: false },
});

export function currentLocale(): Locale {
  return i18n.language === 'en' ? 'en' : 'ko';
}

export function useLocale(): Locale {
  useTranslation();
  return currentLocale();
}
