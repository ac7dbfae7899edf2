import { afterEach, describe, expect, test, vi } from 'vitest';
import { de } from '@/lib/i18n/de';
import { describeFailure } from '@/lib/i18n/describe-failure';
import { en } from '@/lib/i18n/en';
import { es } from '@/lib/i18n/es';
import { formatAge, formatTime } from '@/lib/i18n/format';
import { fr } from '@/lib/i18n/fr';
import { i18n } from '@/lib/i18n/i18n';
import { LANGUAGES, type Language } from '@/lib/i18n/languages';
import { zh } from '@/lib/i18n/zh';

const CATALOGS = { en, de, es, fr, zh };
const PLURAL_FORM = /_(one|many|other)$/;
const HOUR = 3_600_000;

function flatten(texts: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const english = new Map(flatten(en));
const placeholdersOf = (text = '') => text.match(/{{.*?}}/g)?.sort() ?? [];
const withPlainSpaces = (text: string) => text.replace(/\s/g, ' ');

async function speak(language: Language) {
  i18n.addResourceBundle(language, 'translation', CATALOGS[language]);
  await i18n.changeLanguage(language);
}

afterEach(() => vi.useRealTimers());

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flatten(CATALOGS[language]);

  test('has every English key, in exactly its own plural forms', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_FORM, `_${form}`)),
    );
    expect(new Set(texts.map(([key]) => key))).toEqual(new Set(wanted));
  });

  test('keeps every placeholder and leaves no text empty', () => {
    for (const [key, text] of texts) {
      expect(text.trim(), key).not.toBe('');
      expect(placeholdersOf(text), key).toEqual(placeholdersOf(english.get(key.replace(/_many$/, '_other'))));
    }
  });

  test('leaves a server’s message as it came', async () => {
    await speak(language);
    const message = 'Branch <main> is protected: {{rule}} & $t(common.back)';
    expect(describeFailure({ kind: 'refused', status: 405, message }).detail).toBe(message);
  });
});

test.each([
  ['en', ['0 lines', '1 line', '12,345 lines', '1,000,000 lines']],
  ['de', ['0 Zeilen', '1 Zeile', '12.345 Zeilen', '1.000.000 Zeilen']],
  ['es', ['0 líneas', '1 línea', '12.345 líneas', '1.000.000 de líneas']],
  ['fr', ['0 ligne', '1 ligne', '12 345 lignes', '1 000 000 de lignes']],
  ['zh', ['0 行', '1 行', '12,345 行', '1,000,000 行']],
] as const)('%s counts in its own plurals and digit groups', async (language, expected) => {
  await speak(language);
  const counted = [0, 1, 12_345, 1_000_000].map((count) => i18n.t('log.lines', { count }));
  expect(counted.map(withPlainSpaces)).toEqual(expected);
});

test.each([
  ['en', ['now', '2h', '1mo', '3y'], /^Mar 5\D+14:07$/],
  ['de', ['jetzt', '2 Std.', '1 Mon.', '3 Jahre'], /^5\. März\D+14:07$/],
  ['es', ['ahora', '2 h', '1 mes', '3 años'], /^5 mar\D+14:07$/],
  ['fr', ['à l’instant', '2 h', '1 mois', '3 ans'], /^5 mars\D+14:07$/],
  ['zh', ['刚刚', '2小时前', '1个月前', '3年前'], /^3月5日\s*14:07$/],
] as const)('%s has its own ages and dates', async (language, ages, date) => {
  await speak(language);
  vi.setSystemTime(new Date(2026, 5, 1));
  const times = [0, 2, 40 * 24, 1100 * 24].map((hours) => new Date(Date.now() - hours * HOUR).toISOString());
  expect(times.map((time) => withPlainSpaces(formatAge(time)))).toEqual(ages);
  expect(formatTime(new Date(2026, 2, 5, 14, 7).getTime())).toMatch(date);
});
