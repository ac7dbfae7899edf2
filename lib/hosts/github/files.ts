import * as z from 'zod';
import type { FileDiff } from '../../model/diff';
import type { RepoRef } from '../../model/host';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { encodePath, pullPath, repoPath } from '../paths';
import { count, listingOf, text, textOrNull } from '../wire';
import { FULL_PAGE } from './wire';

const MAX_FILES = 3000;
const EMPTY_BLOB = 'e69de29bb2d1d6434b8b29ae775ad8c2e48c5391';
const SUBMODULE_PATCH = /^@@ [-+\d, ]+ @@(\n[-+]Subproject commit [\da-f]+){1,2}\n?$/;

const STATUSES = new Map<string, FileDiff['status']>([
  ['added', 'added'],
  ['copied', 'added'],
  ['removed', 'removed'],
  ['renamed', 'renamed'],
]);

const fileSchema = z.object({
  filename: z.string(),
  previous_filename: textOrNull,
  status: text,
  sha: textOrNull,
  additions: count,
  deletions: count,
  patch: textOrNull,
});
export const filesSchema = listingOf(fileSchema);
type File = z.infer<typeof fileSchema>;

const hasCounts = (file: File) => file.additions + file.deletions > 0;
const keepsContent = (file: File) => ['renamed', 'changed', 'unchanged'].includes(file.status);

function contentOf(file: File, mayBeCut: boolean): FileDiff['content'] {
  if (file.patch) return SUBMODULE_PATCH.test(file.patch) ? 'submodule' : 'text';
  if (hasCounts(file)) return 'omitted';
  if (keepsContent(file)) return mayBeCut ? 'omitted' : 'unchanged';
  return file.sha === EMPTY_BLOB && file.status !== 'modified' ? 'empty' : 'omitted';
}

/** Past a size limit files lose their patches and counts, and an edited rename then looks like a pure one. */
export function fileDiffsOf(files: File[]): FileDiff[] {
  const tailStart = files.map((file) => file.patch !== null).lastIndexOf(true) + 1;
  const isTailCut = files.slice(tailStart).some((file) => contentOf(file, false) === 'omitted');
  return files.map((file, index) => ({
    path: file.filename,
    previousPath: file.status === 'renamed' ? file.previous_filename : null,
    status: STATUSES.get(file.status) ?? 'modified',
    content: contentOf(file, isTailCut && index >= tailStart),
    additions: file.additions,
    deletions: file.deletions,
    patch: file.patch,
    modeChange: null,
    blobId: file.sha,
  }));
}

export async function listFiles(parts: ClientParts, pull: PullRequest): Promise<FileDiff[]> {
  const request = { url: `${pullPath(pull)}/files`, query: FULL_PAGE };
  const expectedRows = Math.min(pull.changedFiles ?? 1, MAX_FILES);
  return fileDiffsOf(await readList(parts, request, filesSchema, { expectedRows }));
}

export async function readFile(
  { send }: ClientParts,
  repo: RepoRef,
  path: string,
  commit: string,
): Promise<Uint8Array> {
  const { bytes } = await send({
    url: `${repoPath(repo)}/contents/${encodePath(path)}`,
    query: { ref: commit },
    headers: { Accept: 'application/vnd.github.raw+json' },
  });
  return bytes;
}
