/* eslint-disable @typescript-eslint/no-require-imports -- import() would draw a first frame in English. */
import type { Catalog } from './catalog';
import { en } from './en';
import { i18n } from './i18n';
import type { Language } from './languages';

const LOADERS: { [Of in Language]: () => Catalog<Of> } = {
  en: () => en,
  de: () => require('./de').de,
  es: () => require('./es').es,
  fr: () => require('./fr').fr,
  zh: () => require('./zh').zh,
};

/** Loads a language on first use, and redraws everything that calls `useTranslation`. */
export function setLanguage(language: Language): void {
  if (i18n.language === language) return;
  if (!i18n.hasResourceBundle(language, 'translation'))
    i18n.addResourceBundle(language, 'translation', LOADERS[language]());
  void i18n.changeLanguage(language);
}
