import type { LinePoint } from '../model/diff';
import { isInGap, type Gap, type Section } from './context';
import { createPainter, type Painter } from './paint';
import { isAt, pointOf, runsOf, type DiffLine } from './patch';
import { MAX_DRAWN_LENGTH, withoutCr } from './spans';

export interface LineRow {
  type: 'line';
  line: DiffLine;
  /** The consecutive lines that this one is among, and its position there. */
  section: DiffLine[];
  index: number;
  painter: Painter;
}

type CodeRow =
  | LineRow
  | { type: 'pair'; left?: LineRow; right?: LineRow }
  | { type: 'gap'; gap: Gap }
  /** Stands for the rest of an overlong line. A tap turns it into pieces. */
  | { type: 'rest'; line: DiffLine }
  | { type: 'piece'; line: DiffLine; piece: number }
  | { type: 'noNewline'; line: DiffLine };

/** Something that is drawn under a line, or with no point at the top of the file. */
export interface Note {
  key: string;
  point: LinePoint | null;
}

export type Row<N extends Note> = CodeRow | { type: 'note'; note: N; isByItsLine: boolean };

/** Flat rows for a list. `opened` holds the overlong lines that are shown whole. */
export function codeRowsOf(
  sections: Section[],
  path: string,
  { isSplit = false, opened = [] }: { isSplit?: boolean; opened?: DiffLine[] } = {},
): CodeRow[] {
  const rows: CodeRow[] = [];
  function addTail(line: DiffLine) {
    const { length } = line.text.length > MAX_DRAWN_LENGTH ? withoutCr(line.text) : '';
    if (length > MAX_DRAWN_LENGTH && !opened.includes(line)) rows.push({ type: 'rest', line });
    else
      for (let piece = 1; piece * MAX_DRAWN_LENGTH < length; piece++)
        rows.push({ type: 'piece', line, piece });
    if (line.lacksNewline) rows.push({ type: 'noNewline', line });
  }
  function addPair(left?: LineRow, right?: LineRow) {
    rows.push({ type: 'pair', left, right });
    if (left) addTail(left.line);
    if (right && right !== left) addTail(right.line);
  }

  for (const section of sections) {
    if (!Array.isArray(section)) {
      rows.push({ type: 'gap', gap: section });
      continue;
    }
    const painter = createPainter(section, path, section !== sections[0]);
    let index = 0;
    const rowOf = (line: DiffLine): LineRow => ({ type: 'line', line, section, index: index++, painter });
    if (!isSplit) {
      for (const line of section) {
        rows.push(rowOf(line));
        addTail(line);
      }
      continue;
    }
    for (const { unchanged, removed, added } of runsOf(section)) {
      for (const row of unchanged.map(rowOf)) addPair(row, row);
      const [left, right] = [removed.map(rowOf), added.map(rowOf)];
      for (let at = 0; at < Math.max(left.length, right.length); at++) addPair(left[at], right[at]);
    }
  }
  return rows;
}

/** Whether the row draws that line, or hides it. */
export function holds(row: Row<Note>, point: LinePoint): boolean {
  if (row.type === 'note') return false;
  if (row.type === 'gap') return isInGap(row.gap, point);
  const line = row.type === 'pair' ? (point.side === 'old' ? row.left : row.right)?.line : row.line;
  return line !== undefined && isAt(line, point);
}

export function pointAt(row: Row<Note>): LinePoint | null {
  if (row.type === 'note') return row.note.point;
  if (row.type === 'gap') return { side: 'new', line: row.gap.from };
  const line = row.type === 'pair' ? (row.left ?? row.right)?.line : row.line;
  return line ? pointOf(line) : null;
}

export function keyOf(row: Row<Note>): string {
  if (row.type === 'note') return row.note.key;
  const point = pointAt(row);
  return `${row.type === 'piece' ? row.piece : row.type}/${point?.side}/${point?.line}`;
}

export function withNotes<N extends Note>(rows: CodeRow[], notes: N[]): Row<N>[] {
  if (notes.length === 0) return rows;
  const below = new Map<number, Row<N>[]>();
  for (const note of notes) {
    const { point } = note;
    const at = point ? rows.findLastIndex((row) => holds(row, point)) : -1;
    const isByItsLine = at >= 0 && rows[at]?.type !== 'gap';
    below.set(at, [...(below.get(at) ?? []), { type: 'note', note, isByItsLine }]);
  }
  const all = below.get(-1) ?? [];
  rows.forEach((row, at) => all.push(row, ...(below.get(at) ?? [])));
  return all;
}
