import { isEchoedScript, plainLine } from './line';
import type { Rule } from './rules/rule';
import { lineEndAt, lineStartAt, linesWith, type Span } from './scan';

/** Bounds the work on a log in which every line holds a clue. Half are from each end. */
const MOST_CANDIDATES = 400;
const MOST_SCANNED = 10_000;
const MATCHED_CHARACTERS = 500;

/** What runners, Docker, Compose, Turborepo, pnpm, Lerna, Ant and fastlane put before a tool's line. */
const PREFIX = new RegExp(
  '^\\s*(?:##\\[error\\]|::error\\b.*?::)?' +
    '(?:(?:#\\d+ )?\\d+\\.\\d+ |[\\w.-]+[-_]\\d+ +\\| |\\| |[@\\w/.-]+:[a-z][a-z:-]*: |@[\\w/.-]+: ' +
    '|[\\w.-]+/[\\w/.-]+ [a-z:-]+: |\\[(?:\\d+|INFO|info|javac|exec|ant:\\w+)\\] |\\[[\\d:]{8}\\]: (?:▸ )?)?\\s*',
);

/** As much of a line as rules are tried on. */
export const lineHeadAt = (text: string, start: number): string =>
  text.slice(start, Math.min(lineEndAt(text, start), start + MATCHED_CHARACTERS));

/** A line as its tool printed it. */
export function toolLineAt(text: string, start: number): string {
  const raw = lineHeadAt(text, start);
  return isEchoedScript(raw) ? '' : `${plainLine(raw)} `.replace(PREFIX, '').trimEnd();
}

export interface Match {
  start: number;
  rule: Rule;
}

/** Returns a function that gives the span's matches for some rules, in the log's order. */
export function createMatcher(text: string, span: Span): (rules: Rule[]) => Match[] {
  const byClue = new Map<string, { start: number; line: string }[]>();

  function candidatesFor(clue: string) {
    const starts: number[] = [];
    for (const start of linesWith(text, clue, span)) if (starts.push(start) >= MOST_SCANNED) break;
    starts.splice(MOST_CANDIDATES / 2, starts.length - MOST_CANDIDATES);
    const candidates = starts.map((start) => ({ start, line: toolLineAt(text, start) }));
    byClue.set(clue, candidates);
    return candidates;
  }

  const matchesOf = (rule: Rule) =>
    (byClue.get(rule.clue) ?? candidatesFor(rule.clue))
      .filter(({ line }) => rule.line.test(line))
      .filter(({ start }) => rule.next?.test(toolLineAt(text, lineEndAt(text, start) + 1)) ?? true)
      .filter(
        ({ start }) =>
          start === 0 || !rule.notAfter?.test(plainLine(lineHeadAt(text, lineStartAt(text, start - 1)))),
      )
      .map(({ start }) => ({ start, rule }));

  // A line that fits several rules belongs to the first.
  return (rules) =>
    rules
      .flatMap(matchesOf)
      .sort((a, b) => a.start - b.start || rules.indexOf(a.rule) - rules.indexOf(b.rule))
      .filter(({ start }, index, all) => start !== all[index - 1]?.start);
}
