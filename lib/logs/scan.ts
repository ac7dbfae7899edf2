// Logs reach 32 MB and Hermes has no JIT, so they are searched with `indexOf` and never line by line.

/** Part of a log, in characters. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

const COMMONEST_FIRST = ' e0t:12sa.io-n/r3l54c6789dTZmpu_hgfby[kvw#ExRFjJ';
const SHORTEST_TAIL = 3;
/** For a longer one V8 soon changes to a method that is five times slower on real logs. */
const LONGEST_TAIL = 6;

function rarityOf(character: string): number {
  const place = COMMONEST_FIRST.indexOf(character);
  return place < 0 ? COMMONEST_FIRST.length : place;
}

function rarestPlaceIn(needle: string): number {
  let rarest = 0;
  for (let place = 1; place <= needle.length - SHORTEST_TAIL; place++) {
    if (rarityOf(needle.charAt(place)) >= rarityOf(needle.charAt(rarest))) rarest = place;
  }
  return rarest;
}

export const lineStartAt = (text: string, offset: number): number =>
  offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;

export function lineEndAt(text: string, offset: number): number {
  const end = text.indexOf('\n', offset);
  return end < 0 ? text.length : end;
}

export const rawLineAt = (text: string, start: number): string => text.slice(start, lineEndAt(text, start));

/** The start of each line in the span that holds the needle, in order. */
export function* linesWith(text: string, needle: string, span: Span): Generator<number> {
  const part = text.slice(span.start, span.end);
  // Engines skip ahead to a needle's first character, which is ten times quicker when that one is rare.
  const skipped = rarestPlaceIn(needle);
  const tail = needle.slice(skipped, skipped + LONGEST_TAIL);
  for (let at = part.indexOf(tail, skipped); at >= 0; at = part.indexOf(tail, at + 1)) {
    if (!part.startsWith(needle, at - skipped)) continue;
    yield lineStartAt(text, span.start + at);
    at = lineEndAt(part, at);
  }
}

/** How many line breaks the span holds. */
export function countLines(text: string, span: Span): number {
  const part = text.slice(span.start, span.end);
  let count = 0;
  for (let at = part.indexOf('\n'); at >= 0; at = part.indexOf('\n', at + 1)) count++;
  return count;
}

/** The start of the line that is `count` lines below the one at `start`, or the end of the text. */
export function skipLines(text: string, start: number, count: number): number {
  let at = start;
  for (let left = count; left > 0 && at < text.length; left--) at = lineEndAt(text, at) + 1;
  return Math.min(at, text.length);
}

/** How many items of a sorted list come before the first one that fails the test. */
export function countLeading<Item>(items: readonly Item[], isBefore: (item: Item) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(items[middle]!)) low = middle + 1;
    else high = middle;
  }
  return low;
}
