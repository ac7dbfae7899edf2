import type { TFunction } from 'i18next';
import { visibleText } from '@/lib/diff/spans';
import type { FileDiff, LinePoint } from '@/lib/model/diff';

const EXECUTABLE = '100755';

export function describeRange(t: TFunction, range: LinePoint & { start?: LinePoint | null }): string {
  const { side, line: to, start } = range;
  if (!start) return t(`diff.range.${side}`, { to });
  const isRemoved = side === 'old' && start.side === 'old';
  return t(isRemoved ? 'diff.range.severalOld' : 'diff.range.several', { from: start.line, to });
}

/** What happened to a file apart from its lines. */
export function factsOf(t: TFunction, { status, previousPath, modeChange }: FileDiff): string[] {
  const facts: string[] = [];
  if (previousPath)
    facts.push(
      t(status === 'renamed' ? 'diff.file.renamedFrom' : 'diff.file.copiedFrom', { path: previousPath }),
    );
  if (modeChange)
    facts.push(t(modeChange.to === EXECUTABLE ? 'diff.file.executable' : 'diff.file.mode', modeChange));
  return facts;
}

export function splitPath(path: string): { folder: string; name: string } {
  const at = path.lastIndexOf('/') + 1;
  return { folder: visibleText(path.slice(0, at)), name: visibleText(path.slice(at)) };
}
