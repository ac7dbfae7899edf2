import * as z from 'zod';
import type { PullRef, PullRequest } from '../../model/pull';
import { basicsOf, sharedBasicsSchema, stateOf } from '../basics';
import type { ClientParts } from '../client';
import { recall, remember } from '../memory';
import { encodeSegment, pullPath } from '../paths';
import { readJson, readUntil } from '../read';
import { numberOrNull, orNull, text, textOrNull } from '../wire';
import { person } from './wire';

const CONFLICT_PAUSES_MS = [500, 1000];

export const basicsSchema = sharedBasicsSchema.extend({ user: person });

/** `ref` turns into `refs/pull/N/head` once the branch is deleted, while `label` keeps its name. */
const sideSchema = z.object({ label: text, ref: text, sha: z.string(), repo_id: numberOrNull });

const detailSchema = basicsSchema.extend({
  body: text,
  head: sideSchema,
  base: sideSchema,
  merge_base: textOrNull,
  mergeable: orNull(z.boolean()),
  additions: numberOrNull,
  deletions: numberOrNull,
  changed_files: numberOrNull,
});

/** One read, in which `mergeable: false` may only mean that the server is still checking. */
export async function peekPull(parts: ClientParts, ref: PullRef): Promise<PullRequest> {
  const pull = await readJson(parts, { url: pullPath(ref) }, detailSchema);
  return {
    ...basicsOf(parts.host, ref, pull),
    body: pull.body,
    webUrl: `${parts.host.baseUrl}/${encodeSegment(ref.owner)}/${encodeSegment(ref.repo)}/pulls/${ref.number}`,
    headSha: pull.head.sha,
    headRef: pull.head.label || pull.head.ref,
    baseSha: pull.base.sha,
    baseRef: pull.base.label || pull.base.ref,
    mergeBaseSha: pull.merge_base,
    // A draft is never mergeable, with or without a conflict.
    mergeable: stateOf(pull) === 'open' && !pull.draft ? pull.mergeable : null,
    isFromFork: pull.head.repo_id !== pull.base.repo_id,
    // `requested_reviewers` does not clear after a review.
    awaiting: [],
    additions: pull.additions,
    deletions: pull.deletions,
    changedFiles: pull.changed_files,
  };
}

/** For about a second after a push to either side, a pull request looks as if it had a conflict. */
export async function getPull(parts: ClientParts, ref: PullRef): Promise<PullRequest> {
  const key = `conflict ${pullPath(ref)}`;
  const isSure = ({ mergeable, headSha }: PullRequest) =>
    mergeable !== false || recall<{ headSha: string }>(parts.memory, key)?.headSha === headSha;
  const pull = await readUntil(() => peekPull(parts, ref), isSure, CONFLICT_PAUSES_MS);
  if (pull.mergeable === false) remember(parts.memory, key, { headSha: pull.headSha });
  else parts.memory.delete(key);
  return pull;
}
