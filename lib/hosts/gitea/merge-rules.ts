import * as z from 'zod';
import { ciStateOf, type Check } from '../../model/check';
import { MERGE_METHODS } from '../../model/host';
import type { MergeRules } from '../../model/merge';
import type { PullRequest } from '../../model/pull';
import type { ClientParts } from '../client';
import { branchPath, pullPath, repoPath } from '../paths';
import { ifOffered, readJson } from '../read';
import { arrayOf, count, flag, orNull } from '../wire';
import { listChecks } from './checks';

const GLOB_PARTS = new Map([
  ['*', '.*'],
  ['?', '.'],
]);

const allowed = z.boolean().catch(true);

const repoSchema = z.object({
  allow_merge_commits: allowed,
  allow_squash_merge: allowed,
  allow_rebase: allowed,
  permissions: orNull(z.object({ push: allowed })),
});

/** Unlike the protection rules themselves, this is open to people who are not admins. */
const branchSchema = z.object({
  commit: z.object({ id: z.string() }),
  required_approvals: count,
  enable_status_check: flag,
  status_check_contexts: arrayOf(z.string()),
  user_can_merge: allowed,
});

function globSource(glob: string): string {
  return glob.replace(/\{([^{}]*)\}|\*+|[?.+^$()|{}[\]\\]/g, (part, choices?: string) =>
    choices === undefined
      ? (GLOB_PARTS.get(part.charAt(0)) ?? `\\${part}`)
      : `(?:${choices.split(',').map(globSource).join('|')})`,
  );
}

/** A required context is a glob. Every check that it matches must pass, and there must be one. */
function unmetChecksOf(globs: string[], checks: Check[]): string[] {
  const names = globs.flatMap((glob) => {
    const pattern = new RegExp(`^${globSource(glob)}$`);
    const matches = checks.filter(({ name }) => pattern.test(name));
    if (matches.length === 0) return [glob];
    return matches.filter((check) => ciStateOf([check]) !== 'success').map(({ name }) => name);
  });
  return [...new Set(names)];
}

async function countCommits({ send }: ClientParts, pull: PullRequest): Promise<number | null> {
  const query = { limit: 1, page: 1, verification: false, files: false };
  const { headers } = await send({ url: `${pullPath(pull)}/commits`, query });
  return Number(headers['x-total-count']) || null;
}

export async function getMergeRules(parts: ClientParts, pull: PullRequest): Promise<MergeRules> {
  const [repo, branch, commitCount, { checks }] = await Promise.all([
    readJson(parts, { url: repoPath(pull) }, repoSchema),
    ifOffered(readJson(parts, { url: branchPath(pull, pull.baseRef) }, branchSchema)),
    ifOffered(countCommits(parts, pull)),
    listChecks(parts, pull, pull.headSha),
  ]);
  const isEnabled = {
    merge: repo.allow_merge_commits,
    squash: repo.allow_squash_merge,
    rebase: repo.allow_rebase,
  };
  return {
    methods: MERGE_METHODS.filter((method) => isEnabled[method]),
    mayMerge: branch?.user_can_merge ?? repo.permissions?.push ?? true,
    requiredApprovals: branch?.required_approvals ?? 0,
    unmetChecks: branch?.enable_status_check ? unmetChecksOf(branch.status_check_contexts, checks) : [],
    // Only admins can see whether being behind, or any other rule, blocks a merge.
    behind: branch && pull.mergeBaseSha && branch.commit.id !== pull.mergeBaseSha ? 'yes' : 'no',
    isBlocked: false,
    commitCount,
  };
}
