import type { Files } from '../fakes/model/git';

const sideOf = (text: string, otherSign: string) =>
  text
    .split('\n')
    .slice(1)
    .filter((line) => !line.startsWith(otherSign))
    .map((line) => line.replace(/^[-+]/, ''))
    .join('\n');

/**
 * Both sides of a change from one text a file, which starts with a newline. A line that starts with `-` is
 * only on the old side, one with `+` only on the new side.
 */
export function edits(marked: Record<string, string>, added: Files = {}): { before: Files; files: Files } {
  const side = (otherSign: string) =>
    Object.fromEntries(Object.entries(marked).map(([path, text]) => [path, sideOf(text, otherSign)]));
  return { before: side('+'), files: { ...side('-'), ...added } };
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export const cycle = (words: string[], index: number): string => words[index % words.length] ?? '';
