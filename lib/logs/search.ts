import type { LogDocument } from './document';
import { stripEscapes } from './line';
import { lineEndAt } from './scan';
import { foldCase } from './styled-line';

const CHUNK_LINES = 2000;
/** As in `2027-01-07t19:30:56.0000000z `, once it is in lower case. */
const TIMESTAMP_LENGTH = 29;

const contentStart = (text: string, start: number): number =>
  text[start + 10] === 't' && text.startsWith('z ', start + TIMESTAMP_LENGTH - 2)
    ? start + TIMESTAMP_LENGTH
    : start;

/** Yields the matching lines of one short stretch of the log at a time, so the caller can pause. */
export type LogSearch = (query: string) => Generator<number[]>;

/** Finds text in any case, across colour changes, and not in timestamps. */
export function createLogSearch({ text, lineStarts, groupEnds }: LogDocument): LogSearch {
  const chunks: string[] = [];

  function searchChunk(firstLine: number, needle: string): number[] {
    const chunk = (chunks[firstLine / CHUNK_LINES] ??= foldCase(
      stripEscapes(text.slice(lineStarts[firstLine], lineStarts[firstLine + CHUNK_LINES])),
    ));
    const lines: number[] = [];
    let [line, start] = [firstLine, 0];
    for (let at = needle ? chunk.indexOf(needle) : -1; at >= 0;) {
      let end = lineEndAt(chunk, start);
      for (; end < at; end = lineEndAt(chunk, start), line++) start = end + 1;
      const content = contentStart(chunk, start);
      if (at >= content && !groupEnds.has(line)) lines.push(line);
      at = chunk.indexOf(needle, at < content ? content : end + 1);
    }
    return lines;
  }

  // An empty query matches nothing, and readies the chunks for the first real one.
  return function* search(query) {
    const needle = foldCase(query);
    for (let line = 0; line < lineStarts.length; line += CHUNK_LINES) yield searchChunk(line, needle);
  };
}
