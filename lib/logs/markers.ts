import { isEchoedScript, plainLine } from './line';
import { linesWith, rawLineAt, type Span } from './scan';

/** A line that a runner writes. `clue` finds candidates quickly, and `line` confirms one. */
export interface Marker {
  clue: string;
  line: RegExp;
}

export const ERROR_MARKERS: Marker[] = [
  // GitHub's runner
  { clue: '##[error]', line: /^##\[error\](?!Process completed with exit code 0\b)/ },
  // An exit code in any runner's words. They share a clue, as each clue costs a pass over the log.
  {
    clue: 'exit',
    line: /^(?:(?:Error: )?Process completed with exit code |(?:\S+ +\[runner\]: .*)?(?:exitcode '|RUN exit status ))-?[1-9]/,
  },
  // The runners of Gitea and Forgejo
  { clue: '::error', line: /^::error(?:::| \w+=.*::| ::)/ },
  { clue: 'Failure - ', line: /^\s*❌\s+Failure - / },
  { clue: 'context canceled', line: /^\S+ +\[runner\]: context canceled/ },
  { clue: 'maximum run time', line: /^.{0,20}\brunner\b.{0,60} exceeds the maximum run time/ },
  { clue: 'Job failed', line: /^\s*🏁\s+Job failed/ },
];

/** The start of each line in the span that is this marker, in order. */
function* markedLines(text: string, { clue, line }: Marker, span: Span): Generator<number> {
  for (const start of linesWith(text, clue, span)) {
    const raw = rawLineAt(text, start);
    if (line.test(plainLine(raw)) && !isEchoedScript(raw)) yield start;
  }
}

export function firstMarked(text: string, markers: Marker[], span: Span): number | null {
  let first: number | null = null;
  for (const marker of markers) {
    const [found]: Iterable<number> = markedLines(text, marker, {
      start: span.start,
      end: first ?? span.end,
    });
    first = found ?? first;
  }
  return first;
}

export function allMarked(text: string, markers: Marker[], span: Span): number[] {
  const starts = new Set(markers.flatMap((marker) => [...markedLines(text, marker, span)]));
  return [...starts].sort((a, b) => a - b);
}
