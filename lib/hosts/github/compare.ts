import * as z from 'zod';
import { isRefusal } from '../../http/failure';
import type { Comparison } from '../../model/diff';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { comparePath } from '../paths';
import { readJson } from '../read';
import { arrayOf, count, orNull } from '../wire';
import { fileDiffsOf, filesSchema } from './files';

const MAX_COMPARED_FILES = 300;

const comparisonSchema = z.object({
  status: z.string(),
  total_commits: count,
  commits: arrayOf(z.object({ parents: arrayOf(z.object({})) })),
  files: orNull(filesSchema),
});

const divergenceSchema = z.object({ merge_base_commit: z.object({ sha: z.string() }), behind_by: count });

/** Files come on the first page only, so the second is a small reply however large the diff is. */
export const readDivergence = (parts: ClientParts, pull: PullRequest, base: string) =>
  readJson(
    parts,
    { url: comparePath(pull, base, pull.headSha), query: { per_page: 1, page: 2 } },
    divergenceSchema,
  );

/** The base branch has swallowed a merged head, so the comparison starts from the recorded base commit. */
export const getMergeBase = async (parts: ClientParts, pull: PullRequest): Promise<string> =>
  (await readDivergence(parts, pull, pull.baseSha)).merge_base_commit.sha;

export async function compareSince(
  parts: ClientParts,
  pull: PullRequest,
  commit: string,
): Promise<Comparison> {
  if (commit === pull.headSha) return { kind: 'known', files: [] };
  try {
    const url = comparePath(pull, commit, pull.headSha);
    const { status, commits, total_commits, files } = await readJson(parts, { url }, comparisonSchema);
    // A comparison starts at the merge base, which is the reviewed commit only if the head descends from it.
    if (status !== 'ahead') return { kind: 'unknown', reason: 'forcePushed' };
    if (commits.some(({ parents }) => parents.length > 1)) return { kind: 'unknown', reason: 'baseMerged' };
    const isWhole = files && files.sentCount < MAX_COMPARED_FILES && commits.length >= total_commits;
    if (isWhole) return { kind: 'known', files: fileDiffsOf(files.rows) };
  } catch (error) {
    if (!isRefusal(error, 404, 422)) throw error;
  }
  return { kind: 'unknown', reason: 'unavailable' };
}
