import { diffArrays } from 'diff';
import { provideMessageChannel } from './message-channel';
import { CONTEXT, countChanges } from './patch';

/** The search costs the square of this. Lines that only one side has are not counted. */
const MAX_EDITS = 3000;
const QUICK_EDITS = 200;

type Changes = ReturnType<typeof diffArrays<string>>;
type Match = [oldIndex: number, newIndex: number];

/** A line that the other side lacks cannot match. Leaving such lines out makes most large diffs trivial. */
function candidatesOf(own: string[], other: string[]) {
  const known = new Set(other);
  const indexes: number[] = [];
  const texts = own.filter((text, index) => known.has(text) && indexes.push(index));
  return { indexes, texts };
}

function searchOf(before: string[], after: string[]) {
  const [old, next] = [candidatesOf(before, after), candidatesOf(after, before)];
  function matchesOf(changes: Changes | undefined): Match[] | undefined {
    if (!changes) return undefined;
    const matches: Match[] = [];
    let [oldAt, newAt] = [0, 0];
    for (const { added, removed, count } of changes) {
      for (let step = 0; !added && !removed && step < count; step++)
        matches.push([old.indexes[oldAt + step] ?? 0, next.indexes[newAt + step] ?? 0]);
      if (!added) oldAt += count;
      if (!removed) newAt += count;
    }
    return matches;
  }
  return {
    quickly: () => matchesOf(diffArrays(old.texts, next.texts, { maxEditLength: QUICK_EDITS })),
    inSlices: () =>
      new Promise<Changes | undefined>((callback) => {
        diffArrays(old.texts, next.texts, { maxEditLength: MAX_EDITS, callback });
      }).then(matchesOf),
  };
}

/** The positions of the lines that two lists share, or undefined when finding them would hold up a frame. */
export const matchLines = (before: string[], after: string[]) => searchOf(before, after).quickly();

/** A true diff, though not the shortest: all between the first change and the last counts as replaced. */
function matchEnds(before: string[], after: string[]): Match[] {
  const most = Math.min(before.length, after.length);
  const matches: Match[] = [];
  let start = 0;
  for (; start < most && before[start] === after[start]; start++) matches.push([start, start]);
  let end = 0;
  while (start + end < most && before[before.length - 1 - end] === after[after.length - 1 - end]) end++;
  for (; end > 0; end--) matches.push([before.length - end, after.length - end]);
  return matches;
}

/** Each line keeps its newline, so that a last line without one differs from the same line with one. */
function linesOf(text: string): string[] {
  const lines = text.split('\n');
  const last = lines.pop();
  return lines.map((line) => `${line}\n`).concat(last || []);
}

function patchOf(before: string[], after: string[], matches: Match[]): string {
  const hunks: { oldFrom: number; newFrom: number; oldTo: number; newTo: number; body: string }[] = [];
  const signed = (sign: string, lines: string[]) =>
    lines
      .map((line) => sign + line + (line.endsWith('\n') ? '' : '\n\\ No newline at end of file\n'))
      .join('');

  let [oldAt, newAt] = [0, 0];
  for (const [oldTo, newTo] of [...matches, [before.length, after.length] as Match]) {
    if (oldTo > oldAt || newTo > newAt) {
      let hunk = hunks[hunks.length - 1];
      if (!hunk || oldAt - hunk.oldTo > 2 * CONTEXT) {
        const lead = Math.min(CONTEXT, oldAt);
        hunk = { oldFrom: oldAt - lead, newFrom: newAt - lead, oldTo: oldAt - lead, newTo, body: '' };
        hunks.push(hunk);
      }
      hunk.body += signed(' ', before.slice(hunk.oldTo, oldAt));
      hunk.body += signed('-', before.slice(oldAt, oldTo)) + signed('+', after.slice(newAt, newTo));
      Object.assign(hunk, { oldTo, newTo });
    }
    oldAt = oldTo + 1;
    newAt = newTo + 1;
  }

  const extent = (from: number, to: number) => `${to > from ? from + 1 : from},${to - from}`;
  const texts = hunks.map(({ oldFrom, newFrom, oldTo, newTo, body }) => {
    const tail = before.slice(oldTo, oldTo + CONTEXT);
    const header = `@@ -${extent(oldFrom, oldTo + tail.length)} +${extent(newFrom, newTo + tail.length)} @@`;
    return `${header}\n${body}${signed(' ', tail)}`;
  });
  return texts.join('').slice(0, -1);
}

/** Diffs two versions of a file on the device. The patch is null when they are the same. */
export async function diffTexts(oldText: string, newText: string) {
  provideMessageChannel();
  const [before, after] = [linesOf(oldText), linesOf(newText)];
  const search = searchOf(before, after);
  const matches = search.quickly() ?? (await search.inSlices()) ?? matchEnds(before, after);
  const patch = patchOf(before, after, matches);
  return { patch: patch || null, ...countChanges(patch) };
}
