import * as z from 'zod';
import { splitDiff } from '../../diff/split';
import { HostError } from '../../http/failure';
import type { FileDiff } from '../../model/diff';
import type { RepoRef } from '../../model/host';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { encodePath, pullPath, repoPath } from '../paths';
import { ifOffered, PUSH_PAUSES_MS, readJson, readUntil } from '../read';
import { getPull } from './pull';

const refSchema = z.object({ object: z.object({ sha: z.string() }) });
const refsSchema = z.union([z.array(refSchema), refSchema.transform((ref) => [ref])]);

export async function readDiff({ send }: ClientParts, url: string): Promise<FileDiff[]> {
  const diff = (await send({ url })).text();
  const files = splitDiff(diff);
  if (files.length === 0 && diff.trim()) throw new HostError({ kind: 'badReply' });
  return files;
}

/** The diff is made from this ref, which follows the branch a moment after the pull request's head does. */
async function isDiffAtHead(parts: ClientParts, pull: PullRequest): Promise<boolean> {
  if (pull.state !== 'open') return true;
  const url = `${repoPath(pull)}/git/refs/pull/${pull.number}/head`;
  const refs = await ifOffered(readJson(parts, { url }, refsSchema));
  return refs?.every(({ object }) => object.sha === pull.headSha) ?? true;
}

function hasCountsOf(pull: PullRequest, files: FileDiff[]): boolean {
  return (['additions', 'deletions'] as const).every(
    (kind) => pull[kind] === null || pull[kind] === files.reduce((sum, file) => sum + file[kind], 0),
  );
}

export async function listFiles(parts: ClientParts, pull: PullRequest): Promise<FileDiff[]> {
  const url = `${pullPath(pull)}.diff`;
  // Asking for both at once saves a round trip. The counts catch a ref that moved between the two answers.
  const [files, isAtHead] = await Promise.all([readDiff(parts, url), isDiffAtHead(parts, pull)]);
  if (pull.state !== 'open' || (isAtHead && hasCountsOf(pull, files))) return files;

  async function hasCaughtUp() {
    const isCurrent = await isDiffAtHead(parts, pull);
    // This waits for the new merge base too. A still newer head is for the caller to notice.
    const latest = await getPull(parts, pull);
    return isCurrent || latest.headSha !== pull.headSha;
  }
  if (!(await readUntil(hasCaughtUp, Boolean, PUSH_PAUSES_MS)))
    throw new HostError({ kind: 'headMoved', message: '' });
  return readDiff(parts, url);
}

export async function readFile(
  { send }: ClientParts,
  repo: RepoRef,
  path: string,
  commit: string,
): Promise<Uint8Array> {
  return (await send({ url: `${repoPath(repo)}/raw/${encodePath(path)}`, query: { ref: commit } })).bytes;
}
