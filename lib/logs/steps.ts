import { isEchoedScript, plainLine } from './line';
import { allMarked, type Marker } from './markers';
import { lineEndAt, rawLineAt, type Span } from './scan';

const RUN_GROUP: Marker = { clue: '##[group]Run ', line: /^##\[group\](Run .*)/ };
const ACT_STEP: Marker = { clue: ' Run ', line: /^\s*⭐\s+Run (?:Main )?(.+)/ };

/** The lines with which runners open a step. The first group of each pattern is the step's name. */
const STEP_OPENERS: Marker[] = [
  RUN_GROUP,
  { clue: 'Post job cleanup', line: /^(Post job cleanup)\.\s*$/ },
  { clue: 'Cleaning up orphan', line: /^(Cleaning up orphan processes)\s*$/ },
  ACT_STEP,
];

const STEP_SETTINGS = /^(?:with:|env:|shell: |##\[endgroup\])/;

/** A job may name a group of its own "Run tests". The runner's is followed by the script or its settings. */
function isRunnersGroup(text: string, start: number): boolean {
  const next = rawLineAt(text, lineEndAt(text, start) + 1);
  return isEchoedScript(next) || STEP_SETTINGS.test(plainLine(next));
}

/** The steps that begin in the span, as the log's own text tells them. */
export function findSteps(
  text: string,
  span: Span,
  openers = STEP_OPENERS,
): { name: string; start: number }[] {
  return allMarked(text, openers, span).flatMap((start) => {
    const plain = plainLine(rawLineAt(text, start));
    if (RUN_GROUP.line.test(plain) && !isRunnersGroup(text, start)) return [];
    const [name = plain] = STEP_OPENERS.flatMap(({ line }) => line.exec(plain)?.[1] ?? []);
    return { name, start };
  });
}

/** The step that holds the line at `offset`. A clean-up step counts as part of the last one before it. */
export function stepAround(text: string, offset: number): Span {
  const before = findSteps(text, { start: 0, end: offset }, [RUN_GROUP, ACT_STEP]).pop();
  const [after] = findSteps(text, { start: offset, end: text.length });
  return { start: before?.start ?? 0, end: after?.start ?? text.length };
}
