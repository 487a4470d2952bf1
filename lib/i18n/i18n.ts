// Hermes has no Intl.PluralRules, and without it Arabic would get two plural forms instead of six.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { locales } from '@/data/locales';
import { directionOf } from '@shared/direction';
import type { Language } from '@shared/enums';

import { matchLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof locales.en;
  }
}

export const i18n = createInstance();

const useInterface = create<{ language: Language }>(() => ({ language: 'en' }));
i18n.on('languageChanged', (tag) => useInterface.setState({ language: matchLanguage([tag]) }));

void i18n.use(initReactI18next).init({
  resources: locales,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

export const useLanguage = () => useInterface((state) => state.language);
export const useDirection = () => directionOf(useLanguage());
