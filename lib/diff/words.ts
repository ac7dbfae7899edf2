import { diffArrays } from 'diff';

const WORD = /[\w\u00C0-\u1FFF]+|[ \t]+|[\uD800-\uDBFF][^]|[^]/g;
const MAX_COMPARED_LENGTH = 2000;
const MAX_WORD_EDITS = 40;
/** With less in common than this, a line was rewritten, and marks would cover most of it. */
const LEAST_SHARE_KEPT = 0.4;
const MAX_PAIRS_TRIED = 400;

export type Stretch = [from: number, to: number];

/** The changed stretches of a removed line and of the line that replaces it. */
export function changedWords(before: string, after: string): { removed: Stretch[]; added: Stretch[] } {
  const none = { removed: [], added: [] };
  if (Math.max(before.length, after.length) > MAX_COMPARED_LENGTH) return none;
  const changes = diffArrays<string>(before.match(WORD) ?? [], after.match(WORD) ?? [], {
    maxEditLength: MAX_WORD_EDITS,
  });
  if (!changes) return none;

  function stretchesOf(text: string, side: 'added' | 'removed'): Stretch[] {
    const stretches: Stretch[] = [];
    let at = 0;
    for (const change of changes ?? []) {
      if (change[side === 'added' ? 'removed' : 'added']) continue;
      const end = at + change.value.join('').length;
      const last = stretches[stretches.length - 1];
      if (change[side] && last && text.slice(last[1], at).trim() === '') last[1] = end;
      else if (change[side]) stretches.push([at, end]);
      at = end;
    }
    return stretches;
  }

  const inkOf = (text: string) => text.replace(/\s+/g, '').length;
  const kept = changes.flatMap(({ added, removed, value }) => (added || removed ? [] : value)).join('');
  if (inkOf(kept) < LEAST_SHARE_KEPT * Math.min(inkOf(before), inkOf(after))) return none;
  return { removed: stretchesOf(before, 'removed'), added: stretchesOf(after, 'added') };
}

/** How much two lines share at their starts and ends. */
function likeness(a: string, b: string): number {
  const most = Math.min(a.length, b.length);
  let start = 0;
  while (start < most && a[start] === b[start]) start++;
  let end = 0;
  while (start + end < most && a[a.length - 1 - end] === b[b.length - 1 - end]) end++;
  return start + end;
}

/** Pairs removed lines with the added ones that replace them, in order. The map leads both ways. */
export function pairLines<Line extends { text: string }>(removed: Line[], added: Line[]): Map<Line, Line> {
  const [few, many] = removed.length <= added.length ? [removed, added] : [added, removed];
  const spare = few.length * many.length > MAX_PAIRS_TRIED ? 0 : many.length - few.length;
  const partners = new Map<Line, Line>();
  let next = 0;
  few.forEach((line, index) => {
    if (spare > 0) {
      const choices = many.slice(next, index + spare + 1);
      const scores = choices.map(({ text }) => likeness(line.text.trim(), text.trim()));
      next += scores.indexOf(Math.max(...scores));
    }
    const partner = many[next++];
    if (partner) partners.set(line, partner).set(partner, line);
  });
  return partners;
}
