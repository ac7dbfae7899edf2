import * as z from 'zod';
import { diffTexts } from '../../diff/compare';
import { HostError, isRefusal } from '../../http/failure';
import type { Comparison, FileDiff } from '../../model/diff';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { comparePath, encodeSegment, repoPath } from '../paths';
import { readJson } from '../read';
import { arrayOf } from '../wire';
import { readDiff, readFile } from './files';
import { nullableListingOf } from './wire';

/** Each commit costs a request. */
const MAX_COMMITS = 50;

const comparisonSchema = z.object({
  commits: nullableListingOf(z.object({ sha: z.string(), parents: arrayOf(z.object({ sha: z.string() })) })),
});

/** The first and the last change that a run of commits made to one file. */
interface FileHistory {
  first: FileDiff;
  last: FileDiff;
}

function historiesOf(diffs: FileDiff[][]): FileHistory[] {
  const histories: FileHistory[] = [];
  const historyAt = new Map<string, FileHistory>();
  for (const file of diffs.flat()) {
    const oldPath = file.previousPath ?? file.path;
    const history = historyAt.get(oldPath) ?? { first: file, last: file };
    if (history.first === file) histories.push(history);
    history.last = file;
    historyAt.delete(oldPath);
    historyAt.set(file.path, history);
  }
  return histories;
}

function statusOf(oldPath: string | null, newPath: string | null): FileDiff['status'] {
  if (!oldPath) return 'added';
  if (!newPath) return 'removed';
  return oldPath === newPath ? 'modified' : 'renamed';
}

/** Null when the commits cancel out. */
async function netChangeOf(
  parts: ClientParts,
  pull: PullRequest,
  since: string,
  { first, last }: FileHistory,
): Promise<FileDiff | null> {
  if (first === last) return first;
  const oldPath = first.status === 'added' ? null : (first.previousPath ?? first.path);
  const newPath = last.status === 'removed' ? null : last.path;
  if (!oldPath && !newPath) return null;
  const status = statusOf(oldPath, newPath);
  const file = { ...last, status, previousPath: status === 'renamed' ? oldPath : null };
  if ([first.content, last.content].includes('binary')) return { ...file, content: 'binary', patch: null };

  async function textAt(path: string | null, commit: string, { content, patch }: FileDiff, sign: '-' | '+') {
    if (!path) return '';
    // A submodule is no file to read, but its patch names the commit on each side.
    if (content === 'submodule')
      return (
        patch
          ?.split('\n')
          .find((line) => line.startsWith(sign))
          ?.slice(1)
          .concat('\n') ?? ''
      );
    return new TextDecoder().decode(await readFile(parts, pull, path, commit));
  }

  const texts = await Promise.all([
    textAt(oldPath, since, first, '-'),
    textAt(newPath, pull.headSha, last, '+'),
  ]);
  const change = { ...file, ...(await diffTexts(...texts)) };
  if (change.patch) return { ...change, content: last.content === 'submodule' ? 'submodule' : 'text' };
  return status === 'modified' && !last.modeChange
    ? null
    : { ...change, content: oldPath && newPath ? 'unchanged' : 'empty' };
}

/** A comparison lists commits but has no patch, so it is put together from the commits' own diffs. */
export async function compareSince(
  parts: ClientParts,
  pull: PullRequest,
  since: string,
): Promise<Comparison> {
  if (since === pull.headSha) return { kind: 'known', files: [] };
  try {
    const { commits } = await readJson(
      parts,
      { url: comparePath(pull, since, pull.headSha), query: { verification: false, files: false } },
      comparisonSchema,
    );
    const parentsOf = new Map(commits.rows.map(({ sha, parents }) => [sha, parents]));
    const chain: string[] = [];
    for (let sha = pull.headSha; sha !== since;) {
      const [parent, otherParent] = parentsOf.get(sha) ?? [];
      if (otherParent) return { kind: 'unknown', reason: 'baseMerged' };
      if (!parent) return { kind: 'unknown', reason: 'forcePushed' };
      if (chain.unshift(sha) > MAX_COMMITS) return { kind: 'unknown', reason: 'unavailable' };
      sha = parent.sha;
    }

    const diffs = await Promise.all(
      chain.map((sha) => readDiff(parts, `${repoPath(pull)}/git/commits/${encodeSegment(sha)}.diff`)),
    );
    const files = await Promise.all(
      historiesOf(diffs).map((history) => netChangeOf(parts, pull, since, history)),
    );
    return { kind: 'known', files: files.filter((file) => file !== null) };
  } catch (error) {
    // A commit that is gone gives 404 or 500, depending on the version.
    if (!isRefusal(error, 404, 500)) throw error;
    return { kind: 'unknown', reason: 'unavailable' };
  }
}

export async function getMergeBase({ mergeBaseSha }: PullRequest): Promise<string> {
  if (!mergeBaseSha) throw new HostError({ kind: 'badReply' });
  return mergeBaseSha;
}
