import { locateFailure, type FailureLocation } from './failure';
import { allMarked, ERROR_MARKERS, type Marker } from './markers';
import { countLeading, rawLineAt } from './scan';
import type { LogStep } from './source';
import { findSteps } from './steps';

const GROUP_STARTS: Marker[] = [
  { clue: '##[group]', line: /^##\[group\]/ },
  { clue: '::group::', line: /^::group::/ },
];
const GROUP_ENDS: Marker[] = [
  { clue: '##[endgroup]', line: /^##\[endgroup\]\s*$/ },
  { clue: '::endgroup::', line: /^::endgroup::\s*$/ },
];

/** Lines that can be folded away. `endLine` is exclusive. */
export interface Fold {
  firstLine: number;
  endLine: number;
}

export interface StepFold extends Fold {
  /** Null for what the runner prints before the first step and after the last. */
  name: string | null;
}

/** A log with an index of its lines. A line's text is parsed only when it is drawn. */
export interface LogDocument extends FailureLocation {
  text: string;
  lineStarts: number[];
  /** In order, starting with the failure line unless a step that passed has errors too. */
  errorLines: number[];
  /** They cover the whole log, or there are none. */
  steps: StepFold[];
  /** A group's first line is its title. Groups do not nest, and none crosses a step's end. */
  groups: Fold[];
  /** The lines that only close a group, and are never shown. */
  groupEnds: Set<number>;
}

function indexLines(text: string): number[] {
  const starts: number[] = [];
  for (let at = 0; at < text.length; at = text.indexOf('\n', at) + 1 || text.length) starts.push(at);
  return starts;
}

type StepStart = Omit<StepFold, 'endLine'>;

function recordedStarts(steps: LogStep[]): StepStart[] {
  const printed = steps.filter(({ lineCount }) => lineCount > 0).sort((a, b) => a.firstLine - b.firstLine);
  const last = printed.at(-1);
  return last ? [...printed, { name: null, firstLine: last.firstLine + last.lineCount }] : [];
}

function foldSteps(starts: StepStart[], lineCount: number): StepFold[] {
  if (starts.length === 0) return [];
  return [{ name: null, firstLine: 0 }, ...starts]
    .map(({ name, firstLine }, index) => ({
      name,
      firstLine,
      endLine: Math.min(starts[index]?.firstLine ?? lineCount, lineCount),
    }))
    .filter(({ firstLine, endLine }) => firstLine < endLine);
}

/** The fold that holds a line, from folds that are in order and do not overlap. */
export function foldAt<Kind extends Fold>(folds: Kind[], line: number): Kind | undefined {
  const fold = folds[countLeading(folds, ({ endLine }) => endLine <= line)];
  return fold && fold.firstLine <= line ? fold : undefined;
}

export function parseLog(text: string, recordedSteps: LogStep[] = []): LogDocument {
  const whole = { start: 0, end: text.length };
  const lineStarts = indexLines(text);
  const lineAt = (offset: number) => countLeading(lineStarts, (start) => start <= offset) - 1;
  const linesOf = (markers: Marker[]) => allMarked(text, markers, whole).map(lineAt);

  const recorded = recordedStarts(recordedSteps);
  const told = () => findSteps(text, whole).map(({ name, start }) => ({ name, firstLine: lineAt(start) }));
  const steps = foldSteps(recorded.length > 0 ? recorded : told(), lineStarts.length);

  const ends = linesOf(GROUP_ENDS);
  const groups = linesOf(GROUP_STARTS).map((firstLine, index, titles) => ({
    firstLine,
    endLine: Math.min(
      ends[countLeading(ends, (end) => end < firstLine)] ?? Infinity,
      titles[index + 1] ?? Infinity,
      foldAt(steps, firstLine)?.endLine ?? lineStarts.length,
    ),
  }));

  const location = locateFailure(text, recordedSteps);
  const errors = new Set(linesOf(ERROR_MARKERS));
  if (location.failureLine !== null) errors.add(location.failureLine);
  const errorLines = [...errors].sort((a, b) => a - b);
  const groupEnds = new Set(ends.filter((line) => line !== location.failureLine));
  return { text, lineStarts, ...location, errorLines, steps, groups, groupEnds };
}

export const rawLineOf = ({ text, lineStarts }: LogDocument, line: number): string =>
  rawLineAt(text, lineStarts[line] ?? text.length);

export const failedStepName = ({ steps, failureLine }: LogDocument): string | null =>
  failureLine === null ? null : (foldAt(steps, failureLine)?.name ?? null);

export function groupTitledBy({ groups }: LogDocument, line: number): Fold | undefined {
  const group = foldAt(groups, line);
  return group?.firstLine === line ? group : undefined;
}
