import { describe, expect, it } from 'vitest';
import { highlight, languageOf } from '@/lib/diff/highlight';
import { LANGUAGE_BY_NAME } from '@/lib/diff/languages';
import { createPainter } from '@/lib/diff/paint';
import { pieceOf, visibleText } from '@/lib/diff/spans';

function paint(path: string, rows: string[], index: number) {
  const painter = createPainter(
    rows.map((row) => ({ sign: row[0], text: row.slice(1) })),
    path,
    true,
  );
  for (let steps = 1; ; steps++) {
    const spans = painter(index);
    if (spans) return Object.assign(spans, { steps });
  }
}
const colours = (spans) => [...new Set(spans.map(({ color }) => color))];
const changed = (spans) => spans.filter(({ mark }) => mark === 'changed').map(({ text }) => text);
const filler = (count: number) => Array(count).fill(' return 1');

describe('colour', () => {
  it('has a working grammar for each of at least 30 languages', () => {
    const languages = new Set(LANGUAGE_BY_NAME.values());
    expect(languages.size).toBeGreaterThanOrEqual(30);
    for (const language of languages) {
      const tokens = highlight('# note\n<a b="c">\nx = "text" /* 1 */', language).flat();
      expect(
        tokens.some(({ color }) => color),
        language.syntax.displayName,
      ).toBe(true);
    }
  });

  it('finds the language by extension or whole name', () => {
    const names = ['a/B.TSX', 'Dockerfile.dev', 'x/Makefile', 'constructor', 'go/LICENSE'];
    expect(names.map((name) => languageOf(name)?.syntax.displayName)).toEqual([
      'tsx',
      'docker',
      'makefile',
      undefined,
      undefined,
    ]);
  });

  it.each([
    ['a.ts', '/* start', '*/', 'code-comment'],
    ['a.ts', 'x = `start', '`;', 'code-string'],
    ['a.py', 'x = """start', '"""', 'code-string'],
    ['a.go', 'x := `start', '`', 'code-string'],
  ])('carries %s %s to its end, however far that is', (path, open, close, colour) => {
    const rows = [` ${open}`, ...filler(100), ` ${close}`, ...filler(50)];
    for (const index of [1, 60, 100]) expect(colours(paint(path, rows, index))).toEqual([colour]);
    for (const index of [102, 150]) expect(colours(paint(path, rows, index))).toContain('code-keyword');
  });

  it('is not misled by an opener inside a string, a comment or a pattern', () => {
    const rows = [" glob('src/*');", ' // a ` tick', ' x = /`/;', ...filler(60)];
    expect(colours(paint('a.ts', rows, 60))).toContain('code-keyword');
  });

  it.each([
    ['a.py', '  if asked."""', 'code-string'],
    ['a.java', ' * if asked. */', 'code-comment'],
  ])('sees that a hunk of %s begins inside a comment', (path, end, colour) => {
    const rows = [' return it', ` ${end}`, '+return 1'];
    expect(colours(paint(path, rows, 0))).toEqual([colour]);
    expect(colours(paint(path, rows, 2))).toContain('code-keyword');
  });

  it('keeps the two sides apart', () => {
    const rows = ['-/* gone', '-return 1', '+return 1'];
    expect(colours(paint('a.ts', rows, 1))).toEqual(['code-comment']);
    expect(colours(paint('a.ts', rows, 2))).toContain('code-keyword');
  });

  it('reaches a far line in many short steps, and leaves a minified one plain', () => {
    expect(paint('a.ts', filler(50_000), 0).steps).toBe(1);
    expect(paint('a.ts', filler(50_000), 49_999).steps).toBeGreaterThan(100);
    expect(colours(paint('a.js', [`+${'var a=1;'.repeat(100)}`], 0))).toEqual([null]);
  });
});

describe('changed words', () => {
  it('pairs a removed line with the added one that is most like it', () => {
    const rows = ['-const wait = base;', '+log(attempt);', '+const wait = base * 2;'];
    expect(changed(paint('a.ts', rows, 1))).toEqual([]);
    expect(changed(paint('a.ts', rows, 2)).join('')).toBe(' * 2');
  });

  it('marks nothing in a line that was rewritten', () => {
    expect(changed(paint('a.txt', ['-one two three', '+quite another thing'], 1))).toEqual([]);
  });

  it('shows a line ending only where it is the change', () => {
    const drawn = (rows: string[]) =>
      paint('a.txt', rows, 0)
        .map(({ text }) => text)
        .join('');
    expect(drawn(['-same\r', '+same'])).toBe('same‹CR›');
    expect(drawn(['-one\r', '+two\r'])).toBe('one');
  });
});

it('names invisible characters and leaves emoji whole', () => {
  expect(visibleText('a\u202Eb\u200Bc\u200Dd\u{E0041}')).toBe('a‹U+202E›b‹U+200B›c‹U+200D›d‹U+E0041›');
  expect(visibleText('👩‍💻 ❤️ 日本')).toBe('👩‍💻 ❤️ 日本');
});

it('never cuts an overlong line inside a character', () => {
  const text = `${'x'.repeat(1999)}🐦rest`;
  expect([pieceOf(text, 0).slice(-2), pieceOf(text, 1)]).toEqual(['🐦', 'rest']);
});
