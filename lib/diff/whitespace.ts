import { matchLines } from './compare';
import { CONTEXT, runsOf, type DiffLine, type Hunk } from './patch';

const inkOf = ({ text }: DiffLine) => text.replace(/[ \t\r]+/g, '');

function rematch(lines: DiffLine[]): DiffLine[] | undefined {
  const before = lines.filter(({ sign }) => sign !== '+');
  const after = lines.filter(({ sign }) => sign !== '-');
  const matches = matchLines(before.map(inkOf), after.map(inkOf));
  if (!matches) return undefined;

  const result: DiffLine[] = [];
  let [oldAt, newAt] = [0, 0];
  for (const [oldTo, newTo] of [...matches, [before.length, after.length] as const]) {
    for (const line of before.slice(oldAt, oldTo)) result.push({ ...line, sign: '-', newNumber: null });
    for (const line of after.slice(newAt, newTo)) result.push({ ...line, sign: '+', oldNumber: null });
    const [old, kept] = [before[oldTo], after[newTo]];
    if (old && kept) result.push({ ...kept, sign: ' ', oldNumber: old.oldNumber });
    oldAt = oldTo + 1;
    newAt = newTo + 1;
  }
  return result;
}

function hunksAroundChanges(lines: DiffLine[], { oldStart, newStart, heading }: Hunk): Hunk[] {
  const isNear = new Uint8Array(lines.length);
  lines.forEach(
    ({ sign }, at) => sign !== ' ' && isNear.fill(1, Math.max(at - CONTEXT, 0), at + CONTEXT + 1),
  );

  const hunks: Hunk[] = [];
  let hunk: Hunk | undefined;
  let [oldEnd, newEnd] = [oldStart, newStart];
  lines.forEach((line, at) => {
    if (!isNear[at]) hunk = undefined;
    else if (!hunk) {
      hunk = { oldStart: oldEnd, newStart: newEnd, oldEnd, newEnd, heading: at ? '' : heading, lines: [] };
      hunks.push(hunk);
    }
    if (line.sign !== '+') oldEnd++;
    if (line.sign !== '-') newEnd++;
    if (hunk) Object.assign(hunk, { oldEnd, newEnd }).lines.push(line);
  });
  return hunks;
}

/** The hunks as `git diff -w` has them: lines that differ only in whitespace count as unchanged. */
export const withoutWhitespaceChanges = (hunks: Hunk[]): Hunk[] =>
  hunks.flatMap((hunk) => {
    const lines =
      rematch(hunk.lines) ??
      runsOf(hunk.lines).flatMap(({ unchanged, removed, added }) => {
        const changed = removed.concat(added);
        return unchanged.concat(rematch(changed) ?? changed);
      });
    return hunksAroundChanges(lines, hunk);
  });
