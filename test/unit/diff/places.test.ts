import { applyPatch } from 'diff';
import { describe, expect, it } from 'vitest';
import { commentedLines, hunksOf, placeThread } from '@/lib/diff/anchor';
import { diffTexts } from '@/lib/diff/compare';
import { completeFile } from '@/lib/diff/content';
import { sectionsOf } from '@/lib/diff/context';
import { changePrintOf } from '@/lib/diff/fingerprint';
import { followPin, pinTo } from '@/lib/diff/follow';
import { codeRowsOf, keyOf, withNotes } from '@/lib/diff/rows';
import { suggestionBaseOf, withSuggestion } from '@/lib/diff/suggestion';

const fileOf = (start: number, rows: string[], more = {}) => ({
  path: 'a.ts',
  status: 'modified',
  patch: [`@@ -${start},9 +${start},9 @@`, ...rows].join('\n'),
  ...more,
});
const at = (line: number, more = {}) => ({ path: 'a.ts', side: 'new', line, start: null, ...more });
const pinIn = (file, range) => pinTo(range, file, hunksOf(file), 'first');
const follow = (before, range, after) => followPin(pinIn(before, range), [after], 'second');

describe('an unsent comment after a push', () => {
  const rows = [' open', '-gone', '+one', '+two', ' close'];

  it('follows a line, a removed line and a range, also through a rename', () => {
    const [before, after] = [fileOf(10, rows), fileOf(20, rows)];
    expect(follow(before, at(11), after)).toEqual(at(21));
    expect(follow(before, at(11, { side: 'old' }), after)).toEqual(at(21, { side: 'old' }));
    expect(follow(before, at(12, { start: { side: 'old', line: 11 } }), after)).toEqual(
      at(22, { start: { side: 'old', line: 21 } }),
    );
    const renamed = fileOf(20, rows, { path: 'b.ts', previousPath: 'a.ts', status: 'renamed' });
    expect(follow(before, at(11), renamed)).toEqual(at(21, { path: 'b.ts' }));
  });

  it('tells equal lines apart by their neighbours', () => {
    const before = fileOf(1, ['+a()', '+return', '+b()', '+return']);
    expect(follow(before, at(4), fileOf(1, ['+new', '+new', '+a()', '+return', '+b()', '+return']))).toEqual(
      at(6),
    );
    expect(follow(before, at(4), fileOf(1, ['+a()', '+return', '+b()', '+throw']))).toBeNull();
  });

  it.each([
    ['was rewritten', fileOf(10, [' open', '-gone', '+uno', '+two', ' close'])],
    ['now stands only somewhere else', fileOf(10, [' other', '+one', ' place'])],
    ['is now a removed line', fileOf(10, [' open', '-one', ' close'])],
    ['is in a file that left the diff', fileOf(10, rows, { path: 'b.ts' })],
  ])('has no place when its line %s', (_, after) => {
    expect(follow(fileOf(10, rows), at(11), after)).toBeNull();
  });

  it('stays among identical lines only while the patch is the same', () => {
    const same = Array(12).fill('+x');
    expect(follow(fileOf(1, same), at(6), fileOf(1, same))).toEqual(at(6));
    expect(follow(fileOf(1, same), at(6), fileOf(1, same.slice(5)))).toBeNull();
  });

  it('suggests over the new side only, in a fence that its code cannot close', () => {
    const file = fileOf(10, rows);
    expect(suggestionBaseOf(pinIn(file, at(11, { start: { side: 'new', line: 10 } })))).toEqual([
      'open',
      'one',
    ]);
    expect(suggestionBaseOf(pinIn(file, at(11, { side: 'old' })))).toBeUndefined();
    expect(withSuggestion('Try:', ['```'])).toBe('Try:\n\n````suggestion\n```\n````');
  });
});

describe('a line thread', () => {
  const thread = {
    path: 'a.ts',
    range: at(12),
    outdated: null,
    diffHunk: '@@ -10,2 +10,3 @@\n open\n-gone\n+one\n+two',
  };

  it('is found by its code on a host that never moves comments', () => {
    expect(placeThread(thread, [fileOf(10, [' open', '+one', '+two'])])).toEqual(at(12));
    expect(placeThread(thread, [fileOf(30, [' open', '+one', '+two'])])).toEqual(at(32));
    expect(placeThread(thread, [fileOf(10, [' open', '+one', '+dos'])])).toBeNull();
  });

  it('knows its lines after the host has renumbered its range', () => {
    const moved = { ...thread, outdated: false, range: at(52, { start: { side: 'new', line: 50 } }) };
    expect(commentedLines(moved).map(({ text }) => text)).toEqual(['open', 'one', 'two']);
  });

  it('is drawn under its line, or under the gap that hides it', () => {
    const rows = codeRowsOf(sectionsOf(hunksOf(fileOf(10, ['-gone', '+one'])), 11), 'a.ts');
    const notes = [
      { key: 'old', point: at(10, { side: 'old' }) },
      { key: 'hidden', point: at(3) },
      { key: 'file', point: null },
    ];
    expect(withNotes(rows, notes).map(keyOf)).toEqual([
      'file',
      'gap/new/1',
      'hidden',
      'line/old/10',
      'old',
      'line/new/10',
    ]);
  });
});

it('keeps a viewed mark when a change is renumbered, and not when it is edited', () => {
  const print = changePrintOf(fileOf(10, [' a', '+b']));
  expect(changePrintOf(fileOf(40, [' a', '+b']))).toBe(print);
  expect(changePrintOf(fileOf(10, [' a', '+c']))).not.toBe(print);
  expect(changePrintOf({ patch: null, blobId: 'aaa' })).not.toBe(
    changePrintOf({ patch: null, blobId: 'bbb' }),
  );
});

describe('a diff made on the device', () => {
  const numbered = (length: number, word = (_: number) => 'same') =>
    Array.from({ length }, (_, index) => `${word(index)} ${index}\n`);

  it.each([
    [
      '25,000 changed lines',
      numbered(50_000),
      numbered(50_000, (index) => (index % 2 ? 'new' : 'same')),
      25_000,
    ],
    [
      'too many moved lines to search',
      ['a\n', ...numbered(1600), 'z\n'],
      ['a\n', ...numbered(1600).reverse(), 'z\n'],
      1600,
    ],
    ['reordered lines', numbered(150), numbered(150).reverse(), 149],
  ])('applies cleanly for %s', async (_, before, after, additions) => {
    const change = await diffTexts(before.join(''), after.join(''));
    expect(change.additions).toBe(additions);
    expect(applyPatch(before.join(''), `${change.patch}\n`)).toBe(after.join(''));
  });

  it('finds out that a file is binary', async () => {
    expect(await completeFile({}, new Uint8Array(), new Uint8Array([1, 0]))).toEqual({ content: 'binary' });
  });
});
