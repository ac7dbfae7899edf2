import type { en } from './en';
import type { Language } from './languages';

/** CLDR's categories for whole numbers. `many` is for round millions: "1 000 000 de lignes". */
interface PluralForms {
  en: 'one' | 'other';
  de: 'one' | 'other';
  es: 'one' | 'many' | 'other';
  fr: 'one' | 'many' | 'other';
  zh: 'other';
}

type KeyIn<Key, Form extends string> = Key extends `${infer Stem}_${PluralForms['en']}`
  ? `${Stem}_${Form}`
  : Key;

type Translated<Texts, Form extends string> = {
  [Key in keyof Texts as KeyIn<Key, Form>]: Texts[Key] extends string ? string : Translated<Texts[Key], Form>;
};

/** Exactly the English keys, with the language's own plural forms. A missing or extra key does not compile. */
export type Catalog<Of extends Language> = Translated<typeof en, PluralForms[Of]>;
