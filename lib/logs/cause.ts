import { isEchoedScript, plainLine } from './line';
import { DIAGNOSTIC_RULES, FINDING_RULES } from './rules/diagnostics';
import { FATAL_RULES, GENERIC_RULES, RELAYED_FAILURES, SUMMARY_RULES } from './rules/fatal';
import type { Rule } from './rules/rule';
import { TEST_RULES } from './rules/tests';
import { countLines, lineEndAt, lineStartAt, linesWith, type Span } from './scan';

/** How many lines of the cause a card shows. */
export const CAUSE_LINES = 4;

/** Every rule is tried on this much of the step's end. Before it, only those with a far clue are. */
const NEAR_CHARACTERS = 512 * 1024;
const FAR_CLUES = ['FAIL', 'ERR', 'rror', '●'];
/** Bounds the work on a log in which every line holds a clue. Half are from each end. */
const MOST_CANDIDATES = 600;
const MATCHED_CHARACTERS = 500;
const REASON_LINES = 60;
const NEIGHBOUR_LINES = 3;
const RECENT_LINES = 150;

/** What runners, Docker, Compose, Turborepo, pnpm, Lerna, Ant and the like put before a tool's line. */
const PREFIX = new RegExp(
  '^\\s*(?:##\\[error\\]|::error\\b.*?::)?' +
    '(?:(?:#\\d+ )?\\d+\\.\\d+ |[\\w.-]+[-_]\\d+ +\\| |\\| |[@\\w/.-]+:[a-z][a-z:-]*: |@[\\w/.-]+: ' +
    '|[\\w.-]+/[\\w/.-]+ [a-z:-]+: |\\[(?:\\d+|INFO|info|javac|exec|ant:\\w+)\\] )?\\s*',
);

/** A line as its tool printed it. */
function toolLineAt(text: string, start: number): string {
  const [raw = ''] = text.slice(start, start + MATCHED_CHARACTERS).split('\n', 1);
  return isEchoedScript(raw) ? '' : plainLine(raw).replace(PREFIX, '').trimEnd();
}

const isRelayed = (line: string): boolean => RELAYED_FAILURES.some((pattern) => pattern.test(line));

interface Match {
  start: number;
  rule: Rule;
}

/** Returns a function that gives the span's matches for some rules, in the log's order. */
function createMatcher(text: string, span: Span, mostScanned = Infinity): (rules: Rule[]) => Match[] {
  const byClue = new Map<string, { start: number; line: string }[]>();

  function candidatesFor(clue: string) {
    const starts: number[] = [];
    for (const start of linesWith(text, clue, span)) if (starts.push(start) >= mostScanned) break;
    starts.splice(MOST_CANDIDATES / 2, starts.length - MOST_CANDIDATES);
    const candidates = starts.map((start) => ({ start, line: toolLineAt(text, start) }));
    byClue.set(clue, candidates);
    return candidates;
  }

  const matchesOf = (rule: Rule) =>
    (byClue.get(rule.clue) ?? candidatesFor(rule.clue))
      .filter(({ line }) => rule.line.test(line))
      .filter(({ start }) => rule.next?.test(toolLineAt(text, lineEndAt(text, start) + 1)) ?? true)
      .map(({ start }) => ({ start, rule }));

  return (rules) => rules.flatMap(matchesOf).sort((a, b) => a.start - b.start);
}

/** Where the card starts so that it holds the reason, along with the matched line if both fit. */
function cardStartOf(text: string, step: Span, { start, rule }: Match): number {
  for (let at = start, distance = 1; rule.below && distance <= REASON_LINES; distance++) {
    at = lineEndAt(text, at) + 1;
    if (at >= step.end) break;
    if (rule.below.test(toolLineAt(text, at))) return distance < CAUSE_LINES ? start : at;
    // Where the reason may be on either side, one that does not follow at once belongs to the next test.
    if (rule.above && distance > CAUSE_LINES) break;
  }
  for (let at = start, distance = 1; rule.above && distance <= REASON_LINES && at > step.start; distance++) {
    at = lineStartAt(text, at - 1);
    if (rule.above.test(toolLineAt(text, at))) return at;
  }
  return start;
}

/** The first match of the last run of neighbours: a tool that gives up often takes a few lines to say so. */
function lastRunOf(text: string, matches: Match[]): Match | undefined {
  const own = matches.filter(({ start }) => !isRelayed(toolLineAt(text, start)));
  let first = own.pop();
  for (let before = own.pop(); first && before; before = own.pop()) {
    if (countLines(text, { start: before.start, end: first.start }) > NEIGHBOUR_LINES) break;
    first = before;
  }
  return first;
}

/**
 * The start of the line that best says why a step failed, or null.
 *
 * A failed test or a compiler's error wins, and of those the first, since later ones tend to follow from
 * it. Passing tests print exceptions and the word "error" too, so of such lines only the last counts.
 */
export function findCause(text: string, step: Span, marker: number | null): number | null {
  const nearStart = Math.max(step.start, lineStartAt(text, Math.max(0, step.end - NEAR_CHARACTERS)));
  const near = createMatcher(text, { start: nearStart, end: step.end });
  const far = createMatcher(text, { start: step.start, end: nearStart }, MOST_CANDIDATES);
  const recent = (rules: Rule[]) => {
    const matches = near(rules);
    const last = matches[matches.length - 1];
    const isRecent = last && countLines(text, { start: last.start, end: step.end }) <= RECENT_LINES;
    return isRecent ? lastRunOf(text, matches) : undefined;
  };
  const cardStart = (match: Match | undefined) => (match ? cardStartOf(text, step, match) : null);

  const reported =
    near(TEST_RULES)[0] ??
    near(DIAGNOSTIC_RULES)[0] ??
    far([...TEST_RULES, ...DIAGNOSTIC_RULES].filter(({ clue }) => FAR_CLUES.includes(clue)))[0];
  // With no marker the job may have passed, and only a report is evidence enough.
  if (reported || marker === null) return cardStart(reported);

  const fatal = near(FINDING_RULES)[0] ?? recent(FATAL_RULES) ?? near(SUMMARY_RULES)[0];
  if (fatal) return cardStart(fatal);
  const markerLine = toolLineAt(text, marker);
  const markerExplains = /^(?:##\[error\]|::error)/.test(
    plainLine(text.slice(marker, marker + 60).split('\n')[0]!),
  );
  if (markerExplains && markerLine !== '' && !isRelayed(markerLine)) return marker;
  return cardStart(recent(GENERIC_RULES) ?? lastRunOf(text, near(FATAL_RULES)));
}
