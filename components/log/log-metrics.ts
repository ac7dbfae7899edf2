import { groupTitledBy, rawLineOf, type LogDocument } from '@/lib/logs/document';
import { plainLine } from '@/lib/logs/line';
import type { LogRow } from '@/lib/logs/rows';
import { sizes, MAX_TEXT_WIDTH } from '@/lib/theme/type';

/** How much of a line is drawn. The rest is behind a tap. */
export const DRAWN_CHARACTERS = 2000;
export const ROW_PADDING = 8;
export const TARGET_HEIGHT = 44;

/** The width of every glyph of JetBrains Mono, in ems. */
const GLYPH_WIDTH = 0.6;
const TIME_CHARACTERS = 9;
/** Lines break between words, so a wrapped row is not full. */
const ROW_FILL = 0.8;

export type LogMetrics = ReturnType<typeof metricsOf>;

export function metricsOf(log: LogDocument, fontScale: number, showsTime: boolean) {
  const glyph = sizes.code.fontSize * GLYPH_WIDTH * fontScale;
  const gutterCharacters = `${log.lineStarts.length}`.length + (showsTime ? TIME_CHARACTERS : 0);
  const gutter = Math.ceil(gutterCharacters * glyph) + 2;
  return { glyph, gutter, margins: gutter + 4 * ROW_PADDING, lineHeight: sizes.code.lineHeight * fontScale };
}

/** Errs on the wide side, since lines are measured with their timestamps and colour codes. */
export function unwrappedWidth({ text, lineStarts }: LogDocument, { glyph, margins }: LogMetrics): number {
  let longest = 0;
  lineStarts.forEach((start, line) => {
    longest = Math.max(longest, (lineStarts[line + 1] ?? text.length) - start);
  });
  return Math.min(longest * glyph + margins, MAX_TEXT_WIDTH);
}

/** The row to start from so that the row at `index` ends about `room.height` below it. */
export function rowAbove(
  log: LogDocument,
  rows: LogRow[],
  index: number,
  room: { width: number; height: number },
  { glyph, margins, lineHeight }: LogMetrics,
): number {
  const columns = Math.max(1, Math.floor((room.width - margins) / glyph));
  function heightOf(row: LogRow | undefined) {
    if (typeof row !== 'number') return TARGET_HEIGHT;
    const length = Math.min(plainLine(rawLineOf(log, row)).length, DRAWN_CHARACTERS);
    const height = lineHeight * (length <= columns ? 1 : Math.ceil(length / (columns * ROW_FILL)));
    return groupTitledBy(log, row) ? Math.max(height, TARGET_HEIGHT) : height;
  }

  let first = index;
  for (let used = heightOf(rows[index]); first > 0; first--) {
    used += heightOf(rows[first - 1]);
    if (used > room.height) break;
  }
  return first;
}
