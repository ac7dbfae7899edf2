import * as z from 'zod';
import type { PullRef, PullRequest } from '../../model/pull';
import { basicsOf, sharedBasicsSchema, stateOf } from '../basics';
import type { ClientParts } from '../client';
import { encodeSegment, pullPath } from '../paths';
import { readJson } from '../read';
import { arrayOf, numberOrNull, orNull, text } from '../wire';
import { person } from './wire';

export const basicsSchema = sharedBasicsSchema.extend({
  user: person,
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
