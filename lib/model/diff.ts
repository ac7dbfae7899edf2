import * as z from 'zod';

export const fileDiffSchema = z.object({
  path: z.string(),
  previousPath: z.string().nullable(),
  status: z.enum(['added', 'modified', 'removed', 'renamed']),
  /**
   * `text` has a patch. `unchanged` is a pure rename or mode change. `omitted` means that the host left
   * the patch out, so the file may be text or binary and has to be compared on the device.
   */
  content: z.enum(['text', 'binary', 'submodule', 'empty', 'unchanged', 'omitted']),
  additions: z.number(),
  deletions: z.number(),
  /** The hunks, from the first `@@` on. */
  patch: z.string().nullable(),
  modeChange: z.object({ from: z.string(), to: z.string() }).nullable(),
  /** The new side's blob id, perhaps abbreviated. It tells when a file without a patch has changed. */
  blobId: z.string().nullable(),
});
export type FileDiff = z.infer<typeof fileDiffSchema>;

export const comparisonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('known'), files: z.array(fileDiffSchema) }),
  z.object({ kind: z.literal('unknown'), reason: z.enum(['forcePushed', 'baseMerged', 'unavailable']) }),
]);
/** What changed between an earlier commit of a pull request and its head. */
export type Comparison = z.infer<typeof comparisonSchema>;

/** `old` numbers a deleted line; `new` numbers an added or unchanged one. */
const linePointSchema = z.object({ side: z.enum(['old', 'new']), line: z.number() });
export type LinePoint = z.infer<typeof linePointSchema>;

/** One line, or with `start` a range that ends at it. */
export const lineRangeSchema = linePointSchema.extend({
  path: z.string(),
  start: linePointSchema.nullable(),
});
export type LineRange = z.infer<typeof lineRangeSchema>;

/** A position to open in the diff: a line range, or a whole file. */
export type DiffTarget = LineRange | { path: string };
