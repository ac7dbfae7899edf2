import { structuredPatch, type StructuredPatchHunk } from 'diff';
import { changedPaths, textOf, type Commit, type Entry } from './git';

/** Diffing takes quadratic time, so a file with more edits than this is shown as rewritten. */
const MAX_EDITS = 4000;
const MIN_RENAME_SIMILARITY = 50;

export interface Hunk extends StructuredPatchHunk {
  heading?: string;
}

export interface Change {
  path: string;
  oldPath: string;
  status: 'added' | 'removed' | 'modified' | 'renamed';
  before?: Entry;
  after?: Entry;
  isBinary: boolean;
  hunks: Hunk[];
  additions: number;
  deletions: number;
}

function signedLines(sign: string, text: string): string[] {
  const lines = text.split('\n').map((line) => sign + line);
  return lines.at(-1) === sign ? lines.slice(0, -1) : [...lines, '\\ No newline at end of file'];
}

const countOf = (sign: string, lines: string[]) => lines.filter((line) => line[0] === sign).length;

/** Git heads a hunk with the nearest line above it that starts like a declaration. */
const withHeadings = (hunks: Hunk[], oldLines: string[]): Hunk[] =>
  hunks.map((hunk) => {
    const declaration = oldLines.slice(0, hunk.oldStart - 1).findLast((line) => /^[a-z_$]/i.test(line));
    return { ...hunk, heading: declaration?.slice(0, 80).trimEnd() };
  });

export function hunksOf(before: string, after: string): Hunk[] {
  if (before === after) return [];
  const options = { context: 3, maxEditLength: MAX_EDITS };
  const patch = before && after && structuredPatch('', '', before, after, '', '', options);
  if (patch) return withHeadings(patch.hunks, before.split('\n'));
  const lines = [...signedLines('-', before), ...signedLines('+', after)];
  const [oldLines, newLines] = [countOf('-', lines), countOf('+', lines)];
  return [{ oldStart: Math.sign(oldLines), oldLines, newStart: Math.sign(newLines), newLines, lines }];
}

/** The share of lines that two files have in common, in per cent. */
export function similarityOf(before?: Entry, after?: Entry): number {
  if (!before?.content.length || !after?.content.length) return 0;
  if (before.id === after.id) return 100;
  const [oldLines, newLines] = [before, after].map((entry) => textOf(entry)?.trimEnd().split('\n'));
  if (!oldLines || !newLines) return 0;
  const unmatched = new Set(oldLines);
  const shared = newLines.filter((line) => unmatched.delete(line)).length;
  return Math.floor((99 * shared) / Math.max(new Set(oldLines).size, new Set(newLines).size));
}

function changeOf(oldPath: string, path: string, before?: Entry, after?: Entry): Change {
  const isBinary = [before, after].some((entry) => entry && textOf(entry) === null);
  const hunks = isBinary ? [] : hunksOf(textOf(before) ?? '', textOf(after) ?? '');
  const lines = hunks.flatMap((hunk) => hunk.lines);
  const status = !before ? 'added' : !after ? 'removed' : oldPath === path ? 'modified' : 'renamed';
  const counts = { additions: countOf('+', lines), deletions: countOf('-', lines) };
  return { path, oldPath, status, before, after, isBinary, hunks, ...counts };
}

function compare({ tree: before }: Commit, { tree: after }: Commit): Change[] {
  const paths = changedPaths(before, after);
  const removed = new Set(paths.filter((path) => !after.has(path)));
  const renamedFrom = new Map<string, string>();
  for (const path of paths.filter((added) => !before.has(added))) {
    const isSource = (old: string) => similarityOf(before.get(old), after.get(path)) >= MIN_RENAME_SIMILARITY;
    const source = [...removed].find(isSource);
    if (source && removed.delete(source)) renamedFrom.set(path, source);
  }
  return paths
    .filter((path) => after.has(path) || removed.has(path))
    .map((path) => {
      const oldPath = renamedFrom.get(path) ?? path;
      return changeOf(oldPath, path, before.get(oldPath), after.get(path));
    });
}

const compared = new WeakMap<Commit, Map<Commit, Change[]>>();

export function changesBetween(base: Commit, head: Commit): Change[] {
  const byBase = compared.get(head) ?? new Map<Commit, Change[]>();
  const changes = byBase.get(base) ?? compare(base, head);
  compared.set(head, byBase.set(base, changes));
  return changes;
}

export const totalsOf = (changes: Change[]) => ({
  additions: changes.reduce((sum, { additions }) => sum + additions, 0),
  deletions: changes.reduce((sum, { deletions }) => sum + deletions, 0),
});
