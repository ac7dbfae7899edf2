import { foldAt, type Fold, type LogDocument, type StepFold } from './document';
import { countLeading } from './scan';

/** A log with no marker opens this many lines before its end. */
const TAIL_LINES = 50;
/** A group that ends this close above the failure is what led to it. */
const LEAD_LINES = 2;

/** A step's title, or the number of a line. */
export type LogRow = StepFold | number;

export type OpenFolds = ReadonlySet<Fold>;

export const lineOfRow = (row: LogRow): number => (typeof row === 'number' ? row : row.firstLine);

export const openingLine = ({ failureLine, lineStarts }: LogDocument): number =>
  failureLine ?? Math.max(0, lineStarts.length - TAIL_LINES);

export function foldsOpenAtFirst(log: LogDocument): OpenFolds {
  const line = openingLine(log);
  const [from, to] = log.failureLine === null ? [line, Infinity] : [line - LEAD_LINES, line];
  return new Set([
    ...log.steps.filter(({ firstLine, endLine }) => firstLine <= to && endLine > line),
    ...log.groups.filter(({ firstLine, endLine }) => firstLine <= to && endLine > from),
  ]);
}

/** The same set when the line is shown already. */
export function reveal(log: LogDocument, open: OpenFolds, line: number): OpenFolds {
  const around = [foldAt(log.steps, line), foldAt(log.groups, line)].filter((fold) => fold !== undefined);
  return around.every((fold) => open.has(fold)) ? open : new Set([...open, ...around]);
}

export function toggle(open: OpenFolds, fold: Fold): OpenFolds {
  const next = new Set(open);
  if (!next.delete(fold)) next.add(fold);
  return next;
}

export function visibleRows(log: LogDocument, open: OpenFolds): LogRow[] {
  const hidden = [
    ...log.groups.filter((group) => !open.has(group)).map((group) => [group.firstLine + 1, group.endLine]),
    ...[...log.groupEnds].map((line) => [line, line + 1]),
  ] as [from: number, to: number][];
  hidden.sort(([a], [b]) => b - a);

  const rows: LogRow[] = [];
  function addLines({ firstLine, endLine }: Fold) {
    for (let line = firstLine; line < endLine;) {
      const [from, to] = hidden.at(-1) ?? [Infinity, Infinity];
      for (const end = Math.min(from, endLine); line < end; line++) rows.push(line);
      if (from >= endLine) break;
      line = Math.max(line, to);
      hidden.pop();
    }
  }

  if (log.steps.length === 0) addLines({ firstLine: 0, endLine: log.lineStarts.length });
  for (const step of log.steps) {
    rows.push(step);
    if (open.has(step)) addLines(step);
  }
  return rows;
}

/** The line's own row, or the nearest one above it when the line is hidden. */
export const rowIndexOf = (rows: LogRow[], line: number): number =>
  Math.max(0, countLeading(rows, (row) => lineOfRow(row) <= line) - 1);
