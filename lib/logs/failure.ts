import { findCause } from './cause';
import { ERROR_MARKERS, firstMarked } from './markers';
import { countLines, lineStartAt, skipLines, type Span } from './scan';
import type { LogStep } from './source';
import { stepAround } from './steps';

/** Lines are 0-based, after splitting on `\r?\n`. */
export interface FailureLocation {
  /** The runner's first error marker. */
  failureLine: number | null;
  /** Where the failed step says why it failed. */
  causeLine: number | null;
}

interface FailedStep {
  span: Span;
  marker: number | null;
}

/** Some runners end a failed step without a marker, and then its last line stands for one. */
function knownFailedStep(text: string, { firstLine, lineCount }: LogStep): FailedStep | null {
  const start = skipLines(text, 0, firstLine);
  const span = { start, end: skipLines(text, start, lineCount) };
  if (span.end === start) return null;
  return { span, marker: firstMarked(text, ERROR_MARKERS, span) ?? lineStartAt(text, span.end - 1) };
}

function markedStep(text: string): FailedStep {
  const span = { start: 0, end: text.length };
  const marker = firstMarked(text, ERROR_MARKERS, span);
  return { span: marker === null ? span : stepAround(text, marker), marker };
}

/** `steps` are the host's own record of the job, where it gives one. */
export function locateFailure(text: string, steps: LogStep[] = []): FailureLocation {
  const failed = steps.find(({ status }) => status === 'failure');
  const { span, marker } = (failed && knownFailedStep(text, failed)) ?? markedStep(text);
  const cause = findCause(text, span, marker);

  // Counting lines costs about as much as splitting them, so the way to the earlier one is counted once.
  const earlier = Math.min(marker ?? cause ?? 0, cause ?? marker ?? 0);
  const linesBefore = countLines(text, { start: 0, end: earlier });
  const lineOf = (end: number | null) =>
    end === null ? null : linesBefore + countLines(text, { start: earlier, end });
  return { failureLine: lineOf(marker), causeLine: lineOf(cause) };
}
