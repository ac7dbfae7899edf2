import * as z from 'zod';
import { ciStateOf } from '../../model/check';
import { MERGE_METHODS } from '../../model/host';
import type { MergeRules } from '../../model/merge';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { branchPath, encodePath, repoPath } from '../paths';
import { ifOffered, readJson, readUntil } from '../read';
import { arrayOf, count, listingOf, orNull } from '../wire';
import { listChecks } from './checks';
import { readDivergence } from './compare';
import { readDetail } from './pull';
import { FULL_PAGE } from './wire';

/** GitHub starts to work out whether a pull request can be merged when it is first asked. */
const MERGEABLE_PAUSES_MS = [500, 1000];

/** Settings that the token may not see are absent, and absent is not forbidden. */
const allowed = z.boolean().catch(true);

const repoSchema = z.object({
  allow_merge_commit: allowed,
  allow_squash_merge: allowed,
  allow_rebase_merge: allowed,
  permissions: orNull(z.object({ push: allowed })),
});

const branchSchema = z.object({
  protection: orNull(z.object({ required_status_checks: z.object({ contexts: arrayOf(z.string()) }) })),
});

const rulesSchema = listingOf(
  z.object({
    parameters: orNull(
      z.object({
        allowed_merge_methods: orNull(z.array(z.string())),
        required_approving_review_count: count,
        required_status_checks: arrayOf(z.object({ context: z.string() })),
      }),
    ),
  }),
);

export async function getMergeRules(parts: ClientParts, pull: PullRequest): Promise<MergeRules> {
  const rulesUrl = `${repoPath(pull)}/rules/branches/${encodePath(pull.baseRef)}`;
  const [detail, repo, branch, rulesets, divergence, checkList] = await Promise.all([
    readUntil(
      () => readDetail(parts, pull),
      ({ state, mergeable }) => state !== 'open' || mergeable !== null,
      MERGEABLE_PAUSES_MS,
    ),
    readJson(parts, { url: repoPath(pull) }, repoSchema),
    ifOffered(readJson(parts, { url: branchPath(pull, pull.baseRef) }, branchSchema)),
    ifOffered(readList(parts, { url: rulesUrl, query: FULL_PAGE }, rulesSchema)),
    ifOffered(readDivergence(parts, pull, pull.baseRef)),
    ifOffered(listChecks(parts, pull, pull.headSha)),
  ]);

  const rules = rulesets?.flatMap(({ parameters }) => parameters ?? []) ?? [];
  const isEnabled = {
    merge: repo.allow_merge_commit,
    squash: repo.allow_squash_merge,
    rebase: repo.allow_rebase_merge,
  };
  const required = new Set([
    ...(branch?.protection?.required_status_checks.contexts ?? []),
    ...rules.flatMap((rule) => rule.required_status_checks.map(({ context }) => context)),
  ]);
  const isUnmet = (name: string) =>
    checkList !== null && ciStateOf(checkList.checks.filter((check) => check.name === name)) !== 'success';
  const behind = divergence?.behind_by ? 'yes' : 'no';

  return {
    methods: MERGE_METHODS.filter(
      (method) =>
        isEnabled[method] && rules.every((rule) => rule.allowed_merge_methods?.includes(method) ?? true),
    ),
    mayMerge: repo.permissions?.push ?? true,
    requiredApprovals: Math.max(0, ...rules.map((rule) => rule.required_approving_review_count)),
    unmetChecks: [...required].filter(isUnmet),
    behind: detail.mergeable_state === 'behind' ? 'blocking' : behind,
    isBlocked: detail.mergeable_state === 'blocked',
    commitCount: detail.commits,
  };
}
