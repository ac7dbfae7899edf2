import type { LinePoint } from '../model/diff';

export type Sign = '+' | '-' | ' ';

export interface DiffLine {
  sign: Sign;
  /** Without the sign. The CR of a CRLF ending is kept. */
  text: string;
  oldNumber: number | null;
  newNumber: number | null;
  /** The file ends here, with no newline. */
  lacksNewline?: true;
}

export interface Hunk {
  /** The first line of each side. For an empty side, the line that follows the hunk. */
  oldStart: number;
  newStart: number;
  /** The line that follows the hunk on each side. */
  oldEnd: number;
  newEnd: number;
  /** The enclosing function, as git guessed it. */
  heading: string;
  lines: DiffLine[];
}

/** The unchanged lines that git keeps on each side of a change. */
export const CONTEXT = 3;

const HUNK_HEADER = /^@@ -(\d+)(?:,(\d+))? \+(\d+)(?:,(\d+))? @@(.*)/;

function countOf(text: string, part: string): number {
  let count = 0;
  for (let at = text.indexOf(part); at >= 0; at = text.indexOf(part, at + 1)) count++;
  return count;
}

export const countChanges = (patch: string) => ({
  additions: countOf(patch, '\n+'),
  deletions: countOf(patch, '\n-'),
});

/** The lines of code in a patch, without hunk headers. */
export function countLines(patch: string): number {
  const { additions, deletions } = countChanges(patch);
  return additions + deletions + countOf(patch, '\n ');
}

function hunkOf(header: string): Hunk | undefined {
  const match = HUNK_HEADER.exec(header);
  if (!match) return undefined;
  // Git numbers an empty side by the line before it.
  const oldStart = Number(match[1]) + (match[2] === '0' ? 1 : 0);
  const newStart = Number(match[3]) + (match[4] === '0' ? 1 : 0);
  const heading = match[5]?.trim() ?? '';
  return { oldStart, newStart, oldEnd: oldStart, newEnd: newStart, heading, lines: [] };
}

/**
 * Numbers the lines of a patch. `parsePatch` does not serve here: it throws on the hunk of a line comment,
 * which hosts cut off at the commented line.
 */
export function parseHunks(patch: string): Hunk[] {
  const hunks: Hunk[] = [];
  let hunk: Hunk | undefined;
  for (const row of (patch.endsWith('\n') ? patch.slice(0, -1) : patch).split('\n')) {
    // With `diff.suppressBlankEmpty`, git leaves the space off an empty line of context.
    const sign = row[0] ?? ' ';
    if (sign === '@') {
      hunk = hunkOf(row);
      if (hunk) hunks.push(hunk);
    } else if (hunk && (sign === '+' || sign === '-' || sign === ' ')) {
      hunk.lines.push({
        sign,
        text: row.slice(1),
        oldNumber: sign === '+' ? null : hunk.oldEnd++,
        newNumber: sign === '-' ? null : hunk.newEnd++,
      });
    } else if (sign === '\\') {
      const last = hunk?.lines[hunk.lines.length - 1];
      if (last) last.lacksNewline = true;
    }
  }
  return hunks;
}

export const pointOf = ({ oldNumber, newNumber }: DiffLine): LinePoint =>
  newNumber === null ? { side: 'old', line: oldNumber ?? 0 } : { side: 'new', line: newNumber };

/** An unchanged line answers to both of its numbers, since websites let people comment on either. */
export const isAt = (line: DiffLine, point: LinePoint): boolean =>
  (point.side === 'old' ? line.oldNumber : line.newNumber) === point.line;

export interface Run {
  unchanged: DiffLine[];
  removed: DiffLine[];
  added: DiffLine[];
}

/** Groups lines into unchanged ones, then removed ones, then the added ones that replace those. */
export function runsOf(lines: DiffLine[]): Run[] {
  let run: Run = { unchanged: [], removed: [], added: [] };
  const runs = [run];
  for (const line of lines) {
    const { sign } = line;
    if ((sign !== '+' && run.added.length > 0) || (sign === ' ' && run.removed.length > 0)) {
      run = { unchanged: [], removed: [], added: [] };
      runs.push(run);
    }
    (sign === ' ' ? run.unchanged : sign === '-' ? run.removed : run.added).push(line);
  }
  return runs;
}
