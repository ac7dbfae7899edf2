import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countShown, piecesShown } from '@/lib/markdown/portions';
import { everyBlock, find, GITEA, GITHUB, linksIn, parse, textIn } from './support';

const KB = 1024;
const SEEDED = { seed: 20270107, numRuns: 400 };

describe('limits', () => {
  test('size is counted in bytes', () => {
    expect(parse('a'.repeat(256 * KB)).limit).toBeNull();
    expect(parse('a'.repeat(256 * KB + 1)).limit).toBe('size');
    expect(parse('語'.repeat(90 * KB)).limit).toBe('size');
  });

  test.each(['> ', '- ', '<details>', '<table><tbody><tr><td>'])(
    '%j nests 20 levels and no more',
    (level) => {
      expect(textIn(parse(`${level.repeat(20)}<b>deep</b>`))).toContain('deep');
      expect(parse(`${level.repeat(21)}deep`).limit).toBe('depth');
    },
  );

  test('a long list is drawn in growing portions', () => {
    const { children } = find(parse('- item\n'.repeat(1000)), 'list')[0];
    expect(countShown(children.slice(0, 50), 0)).toBe(50);
    expect(countShown(children, 0)).toBeLessThan(250);
    expect(countShown(children, 3)).toBe(1000);
  });

  test.each(['log line\n', 'word ', '😀'])(
    'a paragraph of thousands of %j is split, and stays whole',
    (piece) => {
      const body = parse(piece.repeat(9000));
      const parts = textIn(body).split('|');
      expect(Math.max(...parts.map(({ length }) => length))).toBeLessThan(6000);
      expect(parts.join('').replace(/\s/g, '')).toBe(piece.replace(/\s/g, '').repeat(9000));
      for (const part of parts) expect(part.startsWith(piece.trim())).toBe(true);
    },
  );

  test('an overlong line is cut at 2,000 characters until a tap', () => {
    const line = `${'x'.repeat(1999)}😀${'y'.repeat(500)}`;
    expect(piecesShown(`${line}\nnext`, 0)).toEqual({
      pieces: [`${'x'.repeat(1999)}…\nnext`],
      hasMore: true,
    });
    expect(piecesShown(line, 1)).toEqual({ pieces: [line.replace('😀', '\n😀')], hasMore: false });
  });

  test('tapping on reaches all of a long text', () => {
    const text = Array.from({ length: 1500 }, (_, line) => `line ${line}`).join('\n');
    expect(piecesShown(text, 2).hasMore).toBe(true);
    expect(piecesShown(text, 3).hasMore).toBe(false);
    expect(piecesShown(text, 3).pieces.join('\n')).toBe(text);
  });
});

describe('any text', () => {
  const TAGS =
    'details summary table tr td ul li p b a pre code blockquote picture video script title svg T'.split(' ');
  const tag = fc.constantFrom(...TAGS.flatMap((name) => [`<${name}>`, `</${name}>`]));
  const layout = fc.constantFrom(
    '\n',
    '\n\n',
    '> ',
    '- ',
    '- [x] ',
    '1. ',
    '    ',
    '# ',
    '**',
    '_',
    '~~a',
    'a`',
    '<',
    '&',
    '<br>',
  );
  const other = fc.constantFrom(
    ...'``` [ ]( ) ![ [^1] [^1]: <!-- --> |a|b|\n|-|-|\n | @a #1 :+1: [!NOTE] http:// javascript: &#0; \ud800 % \\'.split(
      ' ',
    ),
    '<a href="',
    '<img src="',
    '<td colspan=0 rowspan=99999>',
    '">',
  );
  const joined = (part: fc.Arbitrary<string>) => fc.array(part, { maxLength: 60, size: 'max' });

  test('gives a tree with unique keys and only links that may open', () => {
    const parts = joined(fc.oneof(tag, layout, other, fc.string({ unit: 'binary' })));
    fc.assert(
      fc.property(parts, fc.constantFrom(GITHUB, GITEA), (pieces, site) => {
        const body = parse(pieces.join(''), site);
        const keys = everyBlock(body).map(({ key }) => key);
        expect(new Set(keys).size).toBe(keys.length);
        for (const [, url] of linksIn(body)) expect(url).toMatch(/^(https?|mailto):/);
        for (const { url } of find(body, 'picture')) expect(url).toMatch(/^https?:/);
      }),
      SEEDED,
    );
  });

  test('loses no word, whatever tags and marks surround it', () => {
    fc.assert(
      fc.property(joined(fc.oneof(tag, layout, fc.constant('word'))), (pieces) => {
        const parts = pieces.map((piece, index) => (piece === 'word' ? ` word${index}x ` : piece));
        const body = parse(parts.join(''));
        fc.pre(body.limit === null);
        for (const word of parts.filter((part) => part.includes('word')))
          expect(textIn(body)).toContain(word.trim());
      }),
      SEEDED,
    );
  });

  // A linear pass over these takes a fraction of a second. A quadratic one runs into the test's time limit.
  test.each([
    ...'[ ![ *a_ ` <!-- <b> <T> </p> @a- a/b. :a www.a. &# [^a] [a]( |'.split(' '),
    '<a "',
    "<a '<a \"' ",
    '#1 ',
    'a@b.',
    '<tr><td rowspan=999 colspan=999>',
    ' ',
    '\n',
    '- a\n',
  ])('of %j repeated up to the size limit does not stall', (piece) => {
    for (const start of ['a ', '<table>']) {
      expect(parse(start + piece.repeat((250 * KB) / piece.length)).limit).not.toBe('size');
    }
  });

  test('that is a table of thousands of short rows under a wide head does not stall', () => {
    const body = parse(`${'a|'.repeat(5000)}\n${'-|'.repeat(5000)}\n${'b|\n'.repeat(20_000)}`);
    expect(find(body, 'cell').length).toBeLessThan(200_000);
  });
});
