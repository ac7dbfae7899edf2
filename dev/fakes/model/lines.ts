import type { LinePoint } from '../../../lib/model/diff';
import { hunksOf, type Change, type Hunk } from './changes';
import { textOf } from './git';
import { hunkText } from './git-diff';

function numbersOf({ oldStart, newStart, lines }: Hunk) {
  const next = { old: oldStart, new: newStart };
  return lines.map((line) => ({
    old: line[0] === ' ' || line[0] === '-' ? next.old++ : null,
    new: line[0] === ' ' || line[0] === '+' ? next.new++ : null,
  }));
}

function cutAt(change: Change | undefined, { side, line }: LinePoint): Hunk | null {
  for (const hunk of change?.hunks ?? []) {
    const index = numbersOf(hunk).findIndex((numbers) => numbers[side] === line);
    if (index >= 0) return { ...hunk, lines: hunk.lines.slice(0, index + 1) };
  }
  return null;
}

/** The hunk from its header down to this line, or null when the line is outside the diff. */
export function hunkDownTo(change: Change | undefined, point: LinePoint): string | null {
  const hunk = cutAt(change, point);
  return hunk && hunkText(hunk);
}

/** The last few lines of that, under a header of their own. */
export function excerptDownTo(change: Change | undefined, point: LinePoint, length: number): string | null {
  const hunk = cutAt(change, point);
  if (!hunk) return null;
  const numbers = numbersOf(hunk);
  const count = (rows: typeof numbers, side: LinePoint['side']) => rows.filter((row) => row[side]).length;
  const [above, kept] = [numbers.slice(0, -length), numbers.slice(-length)];
  return hunkText({
    oldStart: hunk.oldStart + count(above, 'old'),
    oldLines: count(kept, 'old'),
    newStart: hunk.newStart + count(above, 'new'),
    newLines: count(kept, 'new'),
    lines: hunk.lines.slice(-length),
  });
}

function lineAfter(hunks: Hunk[], line: number): number | null {
  let shift = 0;
  for (const hunk of hunks.filter(({ oldStart }) => oldStart <= line)) {
    const numbers = numbersOf(hunk).find(({ old }) => old === line);
    if (numbers) return numbers.new;
    shift += hunk.newLines - hunk.oldLines;
  }
  return line + shift;
}

/** Where a line of an earlier diff is in a later one. Null when it was edited or has left the diff. */
export function followLine({ side, line }: LinePoint, then?: Change, now?: Change): LinePoint | null {
  const textIn = (change?: Change) => textOf(side === 'old' ? change?.before : change?.after) ?? '';
  const moved = lineAfter(hunksOf(textIn(then), textIn(now)), line);
  return moved !== null && hunkDownTo(now, { side, line: moved }) ? { side, line: moved } : null;
}
