import type { FileDiff, LineRange } from '../model/diff';
import type { LineThread } from '../model/thread';
import { isAt, parseHunks, pointOf, type DiffLine, type Hunk } from './patch';
import { withoutCr } from './spans';

const NEIGHBOURS = 3;

/** What some lines looked like, to find them by once their numbers have changed. */
interface Landmark {
  lines: Pick<DiffLine, 'sign' | 'text'>[];
  /** The neighbours on the same side, nearest first. */
  above: string[];
  below: string[];
}

const parsed = new WeakMap<FileDiff, Hunk[]>();

export function hunksOf(file: FileDiff): Hunk[] {
  const hunks = parsed.get(file) ?? parseHunks(file.patch ?? '');
  parsed.set(file, hunks);
  return hunks;
}

export function rangeOf(path: string, lines: DiffLine[]): LineRange | null {
  const [first, last] = [lines[0], lines[lines.length - 1]];
  return first && last ? { path, ...pointOf(last), start: first === last ? null : pointOf(first) } : null;
}

/** Empty unless one hunk holds the whole range, which is what hosts demand of a comment. */
export function linesIn(hunks: Pick<Hunk, 'lines'>[], range: LineRange): DiffLine[] {
  for (const { lines } of hunks) {
    const last = lines.findIndex((line) => isAt(line, range));
    if (last < 0) continue;
    const first = lines.findIndex((line) => isAt(line, range.start ?? range));
    return first < 0 ? [] : lines.slice(first, last + 1);
  }
  return [];
}

function neighboursOf(lines: DiffLine[], index: number, step: 1 | -1): string[] {
  const otherSign = lines[index]?.sign === '-' ? '+' : '-';
  const texts: string[] = [];
  for (let at = index + step; texts.length < NEIGHBOURS; at += step) {
    const line = lines[at];
    if (!line) break;
    if (line.sign !== otherSign) texts.push(withoutCr(line.text));
  }
  return texts;
}

export const landmarkAt = (lines: DiffLine[], first: number, count: number): Landmark => ({
  lines: lines.slice(first, first + count).map(({ sign, text }) => ({ sign, text: withoutCr(text) })),
  above: neighboursOf(lines, first, -1),
  below: neighboursOf(lines, first + count - 1, 1),
});

const nearest = (texts: string[]) => texts.find((text) => text.trim() !== '');

/** Every place that has the landmark's text on its side, and how well the surroundings agree. */
export function sightingsOf(landmark: Landmark, hunks: Hunk[]) {
  const count = landmark.lines.length;
  const sightings: { lines: DiffLine[]; hasAllNeighbours: boolean; hasANeighbour: boolean }[] = [];
  for (const { lines } of hunks) {
    for (let first = 0; first + count <= lines.length; first++) {
      const isSame = landmark.lines.every(({ sign, text }, offset) => {
        const line = lines[first + offset];
        return line && withoutCr(line.text) === text && (line.sign === '-') === (sign === '-');
      });
      if (!isSame) continue;
      const here = landmarkAt(lines, first, count);
      const ways = ['above', 'below'] as const;
      sightings.push({
        lines: lines.slice(first, first + count),
        hasAllNeighbours: ways.every((way) => landmark[way].every((text, at) => here[way][at] === text)),
        hasANeighbour: ways.some(
          (way) => nearest(here[way]) && nearest(here[way]) === nearest(landmark[way]),
        ),
      });
    }
  }
  return sightings;
}

/** The lines of a thread's hunk as they were when it was written. The last is the commented one. */
export const hunkLines = ({ diffHunk }: LineThread): DiffLine[] =>
  parseHunks(diffHunk).flatMap(({ lines }) => lines.map((line) => ({ ...line, text: withoutCr(line.text) })));

/** The lines that a thread is about, on its side of the diff: what a suggestion in it would replace. */
export function commentedLines(thread: LineThread): DiffLine[] {
  const { range } = thread;
  if (!range) return [];
  const start = range.start ?? range;
  const all = hunkLines(thread);
  const isOnSide = ({ sign }: DiffLine) => sign !== (range.side === 'old' ? '+' : '-');
  // The hunk keeps its first numbers while the range follows pushes, so only the range's length is sure.
  if (start.side === range.side) return all.filter(isOnSide).slice(start.line - range.line - 1);
  return all.slice(all.findIndex((line) => isAt(line, start))).filter(isOnSide);
}

/** Where a thread sits in these files. Null when it is outdated, or is about a whole file. */
export function placeThread(thread: LineThread, files: FileDiff[]): LineRange | null {
  const { range, outdated, path } = thread;
  if (outdated !== null || !range) return outdated ? null : range;
  const file = files.find((candidate) => candidate.path === path);
  if (!file) return null;
  const then = hunkLines(thread);
  // A comment outside the diff comes with no hunk to tell by.
  if (then.length === 0) return range;

  const sightings = sightingsOf(landmarkAt(then, then.length - 1, 1), hunksOf(file));
  const sure = sightings.filter(({ hasAllNeighbours }) => hasAllNeighbours);
  const candidates = sure.length > 0 ? sure : sightings;
  if (candidates.some(({ lines }) => lines.some((line) => isAt(line, range)))) return range;
  const [only, other] = candidates;
  return only && !other && (only.hasAllNeighbours || only.hasANeighbour) ? rangeOf(path, only.lines) : null;
}
