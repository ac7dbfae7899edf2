import { colourablePart, highlight, languageOf, type Token } from './highlight';
import { enclosureAfter, enclosureBefore, type Enclosure } from './multiline';
import type { DiffLine, Sign } from './patch';
import { MAX_DRAWN_LENGTH, plainSpans, spansOf, withoutCr, type Span } from './spans';
import { changedWords, pairLines } from './words';

const CHUNK_LINES = 24;
const CHUNKS_SCANNED_AT_ONCE = 8;

export type CodeLine = Pick<DiffLine, 'sign' | 'text'>;

/** Does one short piece of the work for a line. Call it again for as long as it returns undefined. */
export type Painter = (index: number) => Span[] | undefined;

/** Each side is read as a text of its own: a comment that a removed line opens does not cover added ones. */
function createTokenizer(lines: CodeLine[], path: string, otherSign: Sign, startsMidFile: boolean) {
  const language = languageOf(path);
  const enclosures: (Enclosure | undefined)[] = [undefined];
  const tokens = new Map<CodeLine | undefined, Token[] | undefined>();
  const linesOf = (chunk: number) =>
    lines.slice(chunk * CHUNK_LINES, (chunk + 1) * CHUNK_LINES).filter(({ sign }) => sign !== otherSign);

  return (index: number): Token[] | undefined => {
    if (tokens.has(lines[index])) return tokens.get(lines[index]);
    const chunk = Math.floor(index / CHUNK_LINES);
    for (let scanned = 0; language && enclosures.length <= chunk + 1; scanned++) {
      if (scanned === CHUNKS_SCANNED_AT_ONCE) return undefined;
      const next = enclosures.length - 1;
      const code = linesOf(next)
        .map(({ text }) => colourablePart(text))
        .join('\n');
      if (next === 0 && startsMidFile) enclosures[0] = enclosureBefore(code, language.family);
      enclosures.push(enclosureAfter(code, language.family, enclosures[next]));
    }
    const own = linesOf(chunk);
    const code = [
      enclosures[chunk]?.[0],
      ...own.map(({ text }) => withoutCr(text)),
      enclosures[chunk + 1]?.[1],
    ];
    const highlighted = highlight(code.join('\n'), language);
    own.forEach((line, at) => tokens.set(line, highlighted[at + 1]));
    return tokens.get(lines[index]) ?? [];
  };
}

function createPairer(lines: CodeLine[]) {
  let run = { from: 0, to: 0, partners: new Map<CodeLine, CodeLine>() };
  function skip(from: number, step: 1 | -1, sign: Sign): number {
    let at = from;
    while (lines[step === 1 ? at : at - 1]?.sign === sign) at += step;
    return at;
  }

  return (line: CodeLine, index: number): CodeLine | undefined => {
    if (line.sign === ' ') return undefined;
    if (index < run.from || index >= run.to) {
      const middle = line.sign === '-' ? skip(index, 1, '-') : skip(index, -1, '+');
      const [from, to] = [skip(middle, -1, '-'), skip(middle, 1, '+')];
      run = { from, to, partners: pairLines(lines.slice(from, middle), lines.slice(middle, to)) };
    }
    return run.partners.get(line);
  };
}

/** Colours the consecutive lines of a hunk and marks their changed words, only as far as it is asked to. */
export function createPainter(lines: CodeLine[], path: string, startsMidFile = false): Painter {
  const oldTokens = createTokenizer(lines, path, '+', startsMidFile);
  const newTokens = createTokenizer(lines, path, '-', startsMidFile);
  const partnerOf = createPairer(lines);

  return (index) => {
    const line = lines[index];
    if (!line || line.text.length > MAX_DRAWN_LENGTH) return plainSpans(line?.text ?? '');
    const tokens = (line.sign === '-' ? oldTokens : newTokens)(index);
    if (!tokens) return undefined;
    const partner = partnerOf(line, index);
    if (!partner) return spansOf(tokens);
    const changed =
      line.sign === '-'
        ? changedWords(line.text, partner.text).removed
        : changedWords(partner.text, line.text).added;
    // A line ending is worth showing only where it is what changed.
    const showsCr = line.text.endsWith('\r') && !partner.text.endsWith('\r');
    return spansOf(showsCr ? [...tokens, { text: '\r', color: null }] : tokens, changed);
  };
}
