import * as z from 'zod';
import type { Host, RepoRef } from '../../model/host';
import { isSameLogin } from '../../model/person';
import type { PullRef, PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { encodeSegment, pullPath } from '../paths';
import { readJson } from '../read';
import { arrayOf, flag, numberOrNull, orNull, text, textOrNull, time } from '../wire';
import { person } from './wire';

/** What a search hit, a list row and the detail have in common. */
export const basicsSchema = z.object({
  number: z.int().positive(),
  title: z.string(),
  user: person,
  state: text,
  draft: flag,
  merged: flag,
  merged_at: textOrNull,
  created_at: time,
  updated_at: time,
  requested_reviewers: arrayOf(z.object({ login: z.string() })),
});

const sideSchema = z.object({
  ref: z.string(),
  sha: z.string(),
  repo: orNull(z.object({ full_name: z.string() })),
});

const detailSchema = basicsSchema.extend({
  body: text,
  head: sideSchema,
  base: sideSchema,
  mergeable: orNull(z.boolean()),
  mergeable_state: text,
  commits: numberOrNull,
  additions: numberOrNull,
  deletions: numberOrNull,
  changed_files: numberOrNull,
});

type Basics = z.infer<typeof basicsSchema>;

function stateOf(pull: Basics): PullRequest['state'] {
  if (pull.merged || pull.merged_at) return 'merged';
  return pull.state === 'closed' ? 'closed' : 'open';
}

export const basicsOf = (host: Host, { owner, repo }: RepoRef, pull: Basics) => ({
  hostId: host.id,
  owner,
  repo,
  number: pull.number,
  title: pull.title,
  author: pull.user,
  state: stateOf(pull),
  draft: pull.draft,
  isMine: isSameLogin(pull.user.login, host.login),
  createdAt: pull.created_at,
  updatedAt: pull.updated_at,
});

export const readDetail = (parts: ClientParts, ref: PullRef) =>
  readJson(parts, { url: pullPath(ref) }, detailSchema);

export async function getPull(parts: ClientParts, ref: PullRef): Promise<PullRequest> {
  const pull = await readDetail(parts, ref);
  return {
    ...basicsOf(parts.host, ref, pull),
    body: pull.body,
    webUrl: `${parts.host.baseUrl}/${encodeSegment(ref.owner)}/${encodeSegment(ref.repo)}/pull/${ref.number}`,
    headSha: pull.head.sha,
    headRef: pull.head.ref,
    baseSha: pull.base.sha,
    baseRef: pull.base.ref,
    mergeBaseSha: null,
    mergeable: stateOf(pull) === 'open' ? pull.mergeable : null,
    isFromFork: !pull.head.repo || pull.head.repo.full_name !== pull.base.repo?.full_name,
    awaiting: pull.requested_reviewers.map(({ login }) => login),
    additions: pull.additions,
    deletions: pull.deletions,
    changedFiles: pull.changed_files,
  };
}
