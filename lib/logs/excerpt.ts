import { CAUSE_LINES } from './cause';
import { foldAt, rawLineOf, type LogDocument } from './document';
import { sliceRuns, styleLine, textOf } from './styled-line';

const MOST_LINES_READ = 10;
const MOST_LINES_TO_HEADING = 100;
const FILE_NAME = /^\s*\S+$/;
const PLACE_WITHOUT_FILE = /^\s*(?:[✖⚠] +)?\d+:\d+ /;
/** A card shows less than this of a line, and marks the cut itself. */
const LINE_CHARACTERS = 400;

function readLines(log: LogDocument, first: number, end: number): string[] {
  const lines: string[] = [];
  for (let line = Math.max(0, first); line < end; line++) {
    const text = textOf(sliceRuns(styleLine(rawLineOf(log, line)).runs, 0, LINE_CHARACTERS)).trimEnd();
    if (text && !log.groupEnds.has(line)) lines.push(text.replaceAll('\t', '  '));
  }
  return lines;
}

/** ESLint and its like name the file once, above its errors. */
function headingOf(log: LogDocument, causeLine: number, cause: string): string[] {
  if (!PLACE_WITHOUT_FILE.test(cause)) return [];
  const above = readLines(log, causeLine - MOST_LINES_TO_HEADING, causeLine);
  return above.filter((text) => FILE_NAME.test(text)).slice(-1);
}

function tellingLines(log: LogDocument): string[] {
  const { causeLine, failureLine, lineStarts, steps } = log;
  if (causeLine === null) {
    const end = failureLine === null ? lineStarts.length : failureLine + 1;
    return readLines(log, end - MOST_LINES_READ, end).slice(-CAUSE_LINES);
  }
  const stepEnd = foldAt(steps, causeLine)?.endLine ?? lineStarts.length;
  const end = failureLine !== null && failureLine > causeLine ? failureLine : stepEnd;
  const lines = readLines(log, causeLine, Math.min(end, causeLine + MOST_LINES_READ)).slice(0, CAUSE_LINES);
  return [...headingOf(log, causeLine, lines[0] ?? ''), ...lines];
}

/** The cause's first lines, or with no cause the last ones up to the failure. Their shared indent is dropped. */
export function excerptOf(log: LogDocument): string[] {
  const lines = tellingLines(log);
  const indent = Math.min(...lines.map((text) => text.length - text.trimStart().length));
  return lines.map((text) => text.slice(indent));
}
