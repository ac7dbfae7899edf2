import { createInstance } from 'i18next';
import { de } from '@/lib/i18n/de';
import { en } from '@/lib/i18n/en';
import { es } from '@/lib/i18n/es';
import { fr } from '@/lib/i18n/fr';
import type { Language } from '@/lib/i18n/languages';
import { zh } from '@/lib/i18n/zh';

const CATALOGS = { en, de, es, fr, zh };

const textsOf = (part: object | string): string[] =>
  typeof part === 'string' ? [part] : Object.values(part).flatMap(textsOf);

/** The app's `t`, for finding controls by their names in any language. */
export function translator(lng: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng,
    initAsync: false,
    resources: { [lng]: { translation: CATALOGS[lng] } },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

/** The app's own texts, with a 0 for each placeholder. */
export const ownTextsOf = (language: Language) =>
  textsOf(CATALOGS[language]).map((text) => text.replace(/{{.*?}}/g, '0'));
