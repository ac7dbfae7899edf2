import { plainLine } from './line';
import { createMatcher, lineHeadAt, toolLineAt, type Match } from './match-rules';
import { DIAGNOSTIC_RULES, FINDING_RULES } from './rules/diagnostics';
import { FATAL_RULES, GENERIC_RULES, RELAYED_FAILURES, SUMMARY_RULES, TROUBLE } from './rules/fatal';
import type { Rule } from './rules/rule';
import { TEST_RULES } from './rules/tests';
import { countLeading, countLines, lineEndAt, lineStartAt, type Span } from './scan';

/** How many lines of the cause a card shows. */
export const CAUSE_LINES = 4;

const REPORT_RULES = [...TEST_RULES, ...DIAGNOSTIC_RULES];
const LAST_WORDS_RULES: Rule[] = [{ clue: ' ', line: TROUBLE }];

/** Every rule is tried on this much text on each side of the marker. Beyond it, only the commonest are. */
const NEAR_CHARACTERS = 384 * 1024;
const FAR_RULES = REPORT_RULES.filter(({ clue }) => ['FAIL', 'rror', '●', 'E   '].includes(clue));

const REASON_LINES = 120;
const RECENT_LINES = 150;
const SCREEN_LINES = 40;
const LAST_WORDS_LINES = 10;
const MOST_TRIED = 20;

const ANNOTATION = /^(?:##\[error\]|::error\b.*?::)\s*\S/;
const ANNOTATION_OF_FILE = /^::error .*\bfile=/;
const CANCELLED = /^##\[error\]The operation was canceled|\[runner\]: context canceled/;

interface Search {
  text: string;
  step: Span;
  /** The marker, or the step's end where there is none. */
  anchor: number;
}

const isRelayed = (line: string): boolean => RELAYED_FAILURES.some((pattern) => pattern.test(line));

/** The starts of the lines above or below one, nearest first. */
function* linesFrom({ text, step }: Search, start: number, direction: 'above' | 'below', most: number) {
  for (let at = start, left = most; left > 0 && (direction === 'below' || at > step.start); left--) {
    at = direction === 'below' ? lineEndAt(text, at) + 1 : lineStartAt(text, at - 1);
    if (at >= step.end) return;
    yield at;
  }
}

/** Where the card starts so that it holds the reason, and the matched line too if both fit. */
function reasonFor(search: Search, { start, rule }: Match): number | undefined {
  if (!rule.below && !rule.above) return start;
  let distance = 0;
  for (const at of linesFrom(search, start, 'below', rule.below ? REASON_LINES : 0)) {
    distance++;
    if (rule.below?.test(toolLineAt(search.text, at))) return distance < CAUSE_LINES ? start : at;
  }
  for (const at of linesFrom(search, start, 'above', rule.above ? REASON_LINES : 0)) {
    if (rule.above?.test(toolLineAt(search.text, at))) return at;
  }
  return undefined;
}

/** Goes back to the first of a cascade, or of the matches that fit on one card. */
function firstOfRun({ text }: Search, matches: Match[], last: Match): Match {
  let first = last;
  for (const before of matches.slice(0, matches.indexOf(last)).reverse()) {
    const linesTo = ({ start }: Match) => countLines(text, { start: before.start, end: start });
    const follows = before.rule === first.rule && linesTo(first) <= (first.rule.cascade ?? 0);
    const fitsCard = !before.rule.above && linesTo(last) < CAUSE_LINES;
    if (!follows && !fitsCard) break;
    first = before;
  }
  return first;
}

/** The reason of the last match up to the marker, or else of the first one after it. */
function nearest(search: Search, matches: Match[]): number | undefined {
  const upToMarker = countLeading(matches, ({ start }) => start <= search.anchor);
  const inOrder = [...matches.slice(0, upToMarker).reverse(), ...matches.slice(upToMarker)];
  // A closing list of names gives no reasons, and may be long. The report that it sums up comes first.
  for (const match of [...inOrder.slice(0, MOST_TRIED), ...matches.slice(0, 1)]) {
    const reason = reasonFor(search, firstOfRun(search, matches, match)) ?? reasonFor(search, match);
    if (reason !== undefined) return reason;
  }
  return undefined;
}

/**
 * The start of the line that best says why a step failed, or null.
 *
 * Kinds of evidence are tried from the surest to the weakest. Within a kind the line nearest to the marker
 * wins, because what came long before may have been retried, expected by a test, or survived.
 */
export function findCause(text: string, step: Span, marker: number | null): number | null {
  const search = { text, step, anchor: marker ?? step.end };
  const start = lineStartAt(text, Math.max(step.start, search.anchor - NEAR_CHARACTERS));
  const near = createMatcher(text, { start, end: Math.min(step.end, search.anchor + NEAR_CHARACTERS) });
  const far = createMatcher(text, { start: step.start, end: start });
  const reports = near(REPORT_RULES);
  // With no marker the job may have passed, and only a failed test or a compiler's error is evidence enough.
  if (marker === null) return nearest(search, reports) ?? null;

  const isOwn = (at: number) => !isRelayed(toolLineAt(text, at));
  const own = (matches: Match[]) => matches.filter((match) => isOwn(match.start));
  const linesAbove = [...linesFrom(search, marker, 'above', RECENT_LINES)];
  const startOfLast = (lines: number) => linesAbove[lines - 1] ?? step.start;
  const within = (lines: number, matches: Match[]) =>
    matches.filter((match) => match.start >= startOfLast(lines));

  const named = own(near([...FINDING_RULES, ...FATAL_RULES]));
  const markerLine = plainLine(lineHeadAt(text, marker));
  if (ANNOTATION_OF_FILE.test(markerLine) || named.some((match) => match.start === marker)) return marker;

  // A cancelled job was cut off wherever it happened to be, so its last lines prove nothing.
  const guess = (rules: Rule[], lines: number) =>
    CANCELLED.test(markerLine)
      ? undefined
      : nearest(search, own(createMatcher(text, { start: startOfLast(lines), end: marker })(rules)));

  return (
    nearest(search, reports) ??
    nearest(search, within(RECENT_LINES, named)) ??
    nearest(search, far(FAR_RULES)) ??
    nearest(search, near(SUMMARY_RULES)) ??
    (ANNOTATION.test(markerLine) && isOwn(marker) ? marker : undefined) ??
    guess(GENERIC_RULES, SCREEN_LINES) ??
    guess(LAST_WORDS_RULES, LAST_WORDS_LINES) ??
    nearest(search, named) ??
    guess(GENERIC_RULES, RECENT_LINES) ??
    reports.find(({ rule }) => TEST_RULES.includes(rule))?.start ??
    null
  );
}
