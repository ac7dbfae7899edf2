import type { FileDiff, LinePoint } from '../model/diff';
import { hunksOf } from './anchor';
import { CONTEXT, type DiffLine, type Hunk } from './patch';

/** Lines of the new side, from the first up to but not including the second. */
export type Extent = readonly [from: number, to: number];

/** Unchanged lines that are not shown. `to` is infinite while the file's length is unknown. */
export interface Gap {
  from: number;
  to: number;
  /** A line's old number less its new one. */
  shift: number;
  heading: string;
  isLast: boolean;
}

/** Consecutive lines, or what is hidden between them. */
export type Section = DiffLine[] | Gap;

export function isInGap({ from, to, shift }: Gap, { side, line }: LinePoint): boolean {
  const number = side === 'old' ? line - shift : line;
  return number >= from && number < to;
}

/** The line after the file's last. A patch tells it only by ending with less context than git gives. */
export function endOf(file: FileDiff): number {
  const last = hunksOf(file).slice(-1)[0];
  const tail = last?.lines.slice(-CONTEXT) ?? [];
  return last && tail.some(({ sign, lacksNewline }) => sign !== ' ' || lacksNewline) ? last.newEnd : Infinity;
}

/** The hunks with the revealed lines of `text`, the file's new side, joined to them. */
export function sectionsOf(hunks: Hunk[], end: number, revealed: Extent[] = [], text?: string[]): Section[] {
  const extents = text ? [...revealed].sort((a, b) => a[0] - b[0]) : [];
  const sections: Section[] = [];
  function show(lines: DiffLine[]) {
    const last = sections[sections.length - 1];
    if (Array.isArray(last)) sections[sections.length - 1] = last.concat(lines);
    else sections.push(lines);
  }
  function fill(gap: Gap) {
    let { from } = gap;
    for (const extent of extents) {
      const [first, to] = [Math.max(extent[0], from), Math.min(extent[1], gap.to)];
      if (!text || first >= to) continue;
      if (first > from) sections.push({ ...gap, from, to: first, heading: '', isLast: false });
      show(
        text.slice(first - 1, to - 1).map((line, at) => {
          return { sign: ' ', text: line, oldNumber: first + at + gap.shift, newNumber: first + at };
        }),
      );
      from = to;
    }
    if (from < gap.to) sections.push({ ...gap, from });
  }

  let [from, shift] = [1, 0];
  for (const hunk of hunks) {
    fill({ from, to: hunk.newStart, shift, heading: hunk.heading, isLast: false });
    show(hunk.lines);
    from = hunk.newEnd;
    shift = hunk.oldEnd - hunk.newEnd;
  }
  fill({ from, to: text ? text.length + 1 : end, shift, heading: '', isLast: true });
  return sections;
}
