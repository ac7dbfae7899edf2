import * as z from 'zod';
import { lineRangeSchema, type FileDiff, type LineRange } from '../model/diff';
import { hunksOf, landmarkAt, linesIn, rangeOf, sightingsOf } from './anchor';
import { patchPrintOf } from './fingerprint';
import type { Hunk } from './patch';

export const pinSchema = z.object({
  commit: z.string(),
  range: lineRangeSchema,
  patchPrint: z.string(),
  lines: z.array(z.object({ sign: z.enum(['+', '-', ' ']), text: z.string() })),
  above: z.array(z.string()),
  below: z.array(z.string()),
  /** What told these lines from all others in the patch. */
  toldBy: z.enum(['text', 'neighbours', 'numberOnly']),
});
/** The code that an unsent comment was written on. */
export type Pin = z.infer<typeof pinSchema>;

/** Null when the range is not within one of the hunks. */
export function pinTo(range: LineRange, file: FileDiff, hunks: Hunk[], commit: string): Pin | null {
  const lines = linesIn(hunks, range);
  const [first] = lines;
  const hunk = first && hunks.find((candidate) => candidate.lines.includes(first));
  const ownRange = rangeOf(file.path, lines);
  if (!hunk || !ownRange) return null;
  const landmark = landmarkAt(hunk.lines, hunk.lines.indexOf(first), lines.length);
  const sightings = sightingsOf(landmark, hunks);
  const twins = sightings.filter(({ hasAllNeighbours }) => hasAllNeighbours);
  const toldBy = sightings.length === 1 ? 'text' : twins.length === 1 ? 'neighbours' : 'numberOnly';
  return { ...landmark, commit, range: ownRange, patchPrint: patchPrintOf(file), toldBy };
}

/** Where the pinned code is in the diff of `commit`. In any doubt it is null, never a guess. */
export function followPin(pin: Pin, files: FileDiff[], commit: string): LineRange | null {
  if (pin.commit === commit) return pin.range;
  const file =
    files.find(({ path }) => path === pin.range.path) ??
    files.find(({ status, previousPath }) => status === 'renamed' && previousPath === pin.range.path);
  if (!file) return null;
  if (patchPrintOf(file) === pin.patchPrint) return { ...pin.range, path: file.path };
  if (pin.toldBy === 'numberOnly') return null;

  const sightings = sightingsOf(pin, hunksOf(file));
  const isOnlyOne = pin.toldBy === 'text' && sightings.length === 1;
  const [found, rival] = sightings.filter(
    ({ hasAllNeighbours, hasANeighbour }) => hasAllNeighbours || (isOnlyOne && hasANeighbour),
  );
  return found && !rival ? rangeOf(file.path, found.lines) : null;
}
