import type { Token } from './highlight';
import type { Stretch } from './words';

export const MAX_DRAWN_LENGTH = 2000;
const TAB = '    ';

export interface Span extends Token {
  /** `invisible` stands for a character that has no shape, or that reorders the text around it. */
  mark?: 'changed' | 'invisible';
}

// A joiner in front of an emoji is part of that emoji.
const INVISIBLE =
  /([\0-\x08\x0A-\x1F\x7F-\xA0\xAD\u034F\u061C\u115F\u1160\u180E\u2000-\u200C\u200E\u200F\u2028-\u202F\u205F-\u206F\u3164\uFE00-\uFE0D\uFEFF\uFFA0\uFFF9-\uFFFB]|\u200D(?![\u2600-\u2BFF\uD83C-\uD83E])|\uDB40[\uDC00-\uDDEF])/;

const nameOf = (character: string) =>
  character === '\r'
    ? '‹CR›'
    : `‹U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}›`;

export const withoutCr = (text: string): string => (text.endsWith('\r') ? text.slice(0, -1) : text);

/** One of the pieces in which an overlong line is drawn. No cut falls inside a character. */
export function pieceOf(text: string, piece: number): string {
  const cut = (at: number) => ((text.charCodeAt(at) & 0xfc00) === 0xdc00 ? at + 1 : at);
  return text.slice(cut(piece * MAX_DRAWN_LENGTH), cut((piece + 1) * MAX_DRAWN_LENGTH));
}

function reveal(span: Span): Span[] {
  // Phones set tab stops in points, not in columns.
  const parts = span.text.replaceAll('\t', TAB).split(INVISIBLE);
  return parts
    .map((text, index): Span =>
      index % 2 === 1 ? { text: nameOf(text), color: 'pending', mark: 'invisible' } : { ...span, text },
    )
    .filter(({ text }) => text !== '');
}

/** What is drawn for a line: its tokens, cut where changed stretches begin and end. */
export function spansOf(tokens: Token[], changed: Stretch[] = []): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (const { text, color } of tokens) {
    let done = 0;
    for (const [from, to] of changed) {
      if (to <= start || from >= start + text.length) continue;
      const begin = Math.max(from - start, 0);
      spans.push({ text: text.slice(done, begin), color });
      spans.push({ text: text.slice(begin, to - start), color, mark: 'changed' });
      done = to - start;
    }
    spans.push({ text: text.slice(done), color });
    start += text.length;
  }
  return spans.flatMap(reveal);
}

export const plainSpans = (text: string, piece = 0): Span[] =>
  spansOf([{ text: pieceOf(withoutCr(text), piece), color: null }]);

/** The columns that a line takes when it is not wrapped. */
export const columnsOf = (text: string): number =>
  text.includes('\t') ? text.replaceAll('\t', TAB).length : text.length;

/** For a file's name, which can hide its true ending behind a direction mark just as code can. */
export const visibleText = (text: string): string =>
  reveal({ text, color: null })
    .map((span) => span.text)
    .join('');
