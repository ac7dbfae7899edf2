import * as z from 'zod';
import { MERGE_METHODS, type MergeMethod } from './host';
import type { PullRequest } from './pull';
import { standingVerdicts, type Reviews } from './review';

export const mergeRulesSchema = z.object({
  /** All three when the host does not say. */
  methods: z.array(z.enum(MERGE_METHODS)),
  /** False only when the host says that this user may not merge. */
  mayMerge: z.boolean(),
  requiredApprovals: z.number(),
  /** Required checks that have not passed on the head, or have not reported. */
  unmetChecks: z.array(z.string()),
  /** The base has commits that the head lacks. `blocking` when the repository refuses such a merge. */
  behind: z.enum(['no', 'yes', 'blocking']),
  /** The host says that a rule blocks the merge, whether or not it shows which. */
  isBlocked: z.boolean(),
  commitCount: z.number().nullable(),
});
export type MergeRules = z.infer<typeof mergeRulesSchema>;

export interface MergeChoice {
  method: MergeMethod;
  /** The first line is the commit's title. Empty leaves the wording to the host. */
  message: string;
  deleteBranch: boolean;
}

export type MergeBlocker =
  | { kind: 'draft' | 'conflict' | 'noPermission' | 'protected' }
  /** `isCertain` is false where the repository allows it, or does not tell. */
  | { kind: 'behind'; isCertain: boolean }
  | { kind: 'approvals'; count: number }
  | { kind: 'checks'; names: string[] };

/** Why the Merge button is disabled, or null when it is enabled. */
export function whyNotMergeable(pull: PullRequest): 'notOpen' | 'draft' | 'conflict' | null {
  if (pull.state !== 'open') return 'notOpen';
  if (pull.draft) return 'draft';
  return pull.mergeable === false ? 'conflict' : null;
}

/** What the host is expected to refuse a merge for. The host has the last word: an admin may bypass rules. */
export function mergeBlockersOf(pull: PullRequest, rules?: MergeRules, reviews?: Reviews): MergeBlocker[] {
  const basic = whyNotMergeable(pull);
  if (basic === 'notOpen') return [];
  const blockers: MergeBlocker[] = basic ? [{ kind: basic }] : [];
  if (!rules || !reviews) return blockers;

  const approvals = standingVerdicts(reviews).filter(
    ({ state, official }) => official && state === 'approved',
  );
  const missing = rules.requiredApprovals - approvals.length;
  if (rules.unmetChecks.length > 0) blockers.push({ kind: 'checks', names: rules.unmetChecks });
  if (missing > 0) blockers.push({ kind: 'approvals', count: missing });
  if (rules.behind === 'blocking') blockers.push({ kind: 'behind', isCertain: true });
  if (rules.isBlocked && blockers.length === 0) blockers.push({ kind: 'protected' });
  // A branch with a conflict is always behind.
  if (rules.behind === 'yes' && basic !== 'conflict') blockers.push({ kind: 'behind', isCertain: false });
  if (!rules.mayMerge) blockers.push({ kind: 'noPermission' });
  return blockers;
}
