import { block, type Block, type BlockOf, type Span } from './tree';

export const LINE_BREAK = '\n';
export type Inline = Span | BlockOf<'picture'> | typeof LINE_BREAK;
export type ParagraphStyle = Pick<BlockOf<'paragraph'>, 'heading' | 'align' | 'isQuoted'>;

type Piece = Exclude<Inline, string>;

/** A paragraph is one native text view, and iOS draws a very tall one blank. A longer one becomes several. */
const MAX_SPANS = 400;
const MAX_LENGTH = 3000;
const MAX_UNBROKEN_LENGTH = 4000;
/** A line break takes up to a row's worth of characters. */
const BREAK_LENGTH = 25;
/** Up to a space where there is one, and never through a surrogate pair. */
const SLICES = /.{1,1000}$|.{1,1000} |.{1,1000}/gsu;

const isSpan = (piece: Piece | undefined): piece is Span => piece !== undefined && 'text' in piece;

/** Splits at breaks, and drops the spaces that HTML does not draw: doubled ones and those at a line's ends. */
function linesOf(inlines: Inline[]): Piece[][] {
  const lines: Piece[][] = [];
  let line: Piece[] = [];
  const endLine = () => {
    const last = line[line.length - 1];
    if (isSpan(last) && last.text === ' ') line.pop();
    else if (isSpan(last) && last.text.endsWith(' ')) last.text = last.text.slice(0, -1);
    lines.push(line);
    line = [];
  };
  for (const inline of inlines) {
    if (inline === LINE_BREAK) endLine();
    else if (!isSpan(inline)) line.push(inline);
    else {
      const last = line[line.length - 1];
      const followsSpace = !isSpan(last) || last.text.endsWith(' ');
      const text = followsSpace && inline.text.startsWith(' ') ? inline.text.slice(1) : inline.text;
      if (text.length > MAX_LENGTH)
        for (const [slice] of text.matchAll(SLICES)) line.push({ ...inline, text: slice });
      else if (text) line.push({ ...inline, text });
    }
  }
  endLine();
  return lines;
}

const isPlain = (span: Span) => span.marks.length === 0 && !span.link;

/**
 * Lays a run of inline content out as blocks. A phone cannot put a view of unknown size inside text, so a
 * line that holds pictures becomes a wrapping strip of its own.
 */
export function flow(inlines: Inline[], { heading, align, isQuoted }: ParagraphStyle): Block[] {
  const blocks: Block[] = [];
  let spans: Span[] = [];
  let length = 0;
  let breaks = '';

  function endParagraph(into: Block[]) {
    if (spans.length > 0) into.push(block('paragraph', { spans, heading, align, isQuoted }));
    spans = [];
    length = 0;
  }
  function append(span: Span, into: Block[]) {
    if (spans.length >= MAX_SPANS || length >= MAX_UNBROKEN_LENGTH) endParagraph(into);
    const last = spans[spans.length - 1];
    if (last && isPlain(last) && isPlain(span)) last.text += span.text;
    else spans.push(span);
    length += span.text.length;
  }

  for (const line of linesOf(inlines)) {
    if (line.length === 0) {
      breaks += LINE_BREAK;
      continue;
    }
    if (line.every(isSpan)) {
      length += breaks.length * BREAK_LENGTH;
      if (length >= MAX_LENGTH) endParagraph(blocks);
      if (spans.length > 0) append({ text: breaks, marks: [] }, blocks);
      for (const span of line) append(span, blocks);
    } else {
      endParagraph(blocks);
      const pieces: Block[] = [];
      for (const piece of line) {
        if (isSpan(piece)) append(piece, pieces);
        else {
          endParagraph(pieces);
          pieces.push(piece);
        }
      }
      endParagraph(pieces);
      blocks.push(block('strip', { align }, pieces));
    }
    breaks = LINE_BREAK;
  }
  endParagraph(blocks);
  return blocks;
}
