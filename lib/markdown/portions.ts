import type { Block } from './tree';

/** About how many views are mounted at once. Each "Show more" doubles what is drawn. */
const PORTION_WEIGHT = 400;
const CHARACTERS_PER_VIEW = 100;

const LONGEST_LINE = 2000;
const PIECE_LINES = 100;
const PIECE_CHARACTERS = 4000;
const PIECES_AT_ONCE = 2;

function weightOf(node: Block): number {
  switch (node.type) {
    case 'paragraph':
      return node.spans.reduce((sum, { text }) => sum + 0.25 + text.length / CHARACTERS_PER_VIEW, 0.75);
    case 'code':
    case 'patch':
      return 3 + Math.min(node.text.length, PIECES_AT_ONCE * PIECE_CHARACTERS) / CHARACTERS_PER_VIEW;
    case 'suggestion':
      return 3 + node.lines.length;
    default:
      if (node.type === 'details' && !node.isOpen) return 3;
      return node.children.reduce((sum, child) => sum + weightOf(child), 1);
  }
}

/** How many of these blocks are drawn after so many taps on "Show more". A comment is one list row. */
export function countShown(blocks: Block[], taps: number): number {
  if (blocks.length < 2) return blocks.length;
  let room = PORTION_WEIGHT * 2 ** taps;
  const last = blocks.findIndex((node) => (room -= weightOf(node)) <= 0);
  return last < 0 ? blocks.length : last + 1;
}

const isLowSurrogate = (code: number) => code >= 0xdc00 && code <= 0xdfff;

function rowsOf(line: string): string[] {
  const rows: string[] = [];
  let from = 0;
  do {
    const to = from + LONGEST_LINE - (isLowSurrogate(line.charCodeAt(from + LONGEST_LINE)) ? 1 : 0);
    rows.push(line.slice(from, to));
    from = to;
  } while (from < line.length);
  return rows;
}

/**
 * The start of a long text, in pieces that each fit one native text view. Until the first tap, an overlong
 * line ends in an ellipsis; after it, the line goes on in further rows.
 */
export function piecesShown(text: string, taps: number): { pieces: string[]; hasMore: boolean } {
  const pieces: string[] = [];
  let rows: string[] = [];
  let length = 0;
  let isClipped = false;
  for (const line of text.split('\n')) {
    const whole = rowsOf(line);
    const clips = taps === 0 && whole.length > 1;
    isClipped ||= clips;
    for (const row of clips ? [`${whole[0]}…`] : whole) {
      if (rows.length >= PIECE_LINES || length >= PIECE_CHARACTERS) {
        if (pieces.push(rows.join('\n')) >= PIECES_AT_ONCE * 2 ** taps) return { pieces, hasMore: true };
        rows = [];
        length = 0;
      }
      rows.push(row);
      length += row.length;
    }
  }
  return { pieces: [...pieces, rows.join('\n')], hasMore: isClipped };
}
