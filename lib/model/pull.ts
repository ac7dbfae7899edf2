import * as z from 'zod';
import { repoRefSchema } from './host';
import { personSchema } from './person';

export const pullRefSchema = repoRefSchema.extend({ hostId: z.string(), number: z.int().positive() });
export type PullRef = z.infer<typeof pullRefSchema>;

export const pullKey = ({ hostId, owner, repo, number }: PullRef): string =>
  `${hostId}/${owner.toLowerCase()}/${repo.toLowerCase()}#${number}`;

export const pullName = ({ owner, repo, number }: PullRef): string => `${owner}/${repo} #${number}`;

export const refOf = ({ hostId, owner, repo, number }: PullRef): PullRef => ({ hostId, owner, repo, number });

const pullBasicsSchema = pullRefSchema.extend({
  title: z.string(),
  author: personSchema,
  state: z.enum(['open', 'closed', 'merged']),
  draft: z.boolean(),
  isMine: z.boolean(),
  /** Times are ISO strings in UTC throughout the model, so they sort as text. */
  createdAt: z.string(),
  updatedAt: z.string(),
});

/** A list row. Searches know no head, checks or verdicts: those are read for rows on screen. */
export const pullSummarySchema = pullBasicsSchema.extend({
  /** Directly or through a team. */
  reviewRequestedMe: z.boolean(),
  reviewedByMe: z.boolean(),
});
export type PullSummary = z.infer<typeof pullSummarySchema>;

/** Its `owner` and `repo` are the ones it was asked for by, also after a rename. */
export const pullRequestSchema = pullBasicsSchema.extend({
  body: z.string(),
  webUrl: z.string(),
  headSha: z.string(),
  headRef: z.string(),
  baseSha: z.string(),
  baseRef: z.string(),
  /** Null where the detail does not hold it; `HostClient.getMergeBase` always answers. */
  mergeBaseSha: z.string().nullable(),
  /** False means a conflict. Null while the host is working it out, or cannot tell. */
  mergeable: z.boolean().nullable(),
  isFromFork: z.boolean(),
  /** Logins with an open review request, where the detail tells. See also `Reviews.awaiting`. */
  awaiting: z.array(z.string()),
  additions: z.number().nullable(),
  deletions: z.number().nullable(),
  changedFiles: z.number().nullable(),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const involvedPullsSchema = z.object({
  pulls: z.array(pullSummarySchema),
  /** Why rows may be missing: a search timed out or hit its cap, or single sign-on hides an organisation. */
  gap: z.enum(['incomplete', 'capped', 'sso']).nullable(),
});
export type InvolvedPulls = z.infer<typeof involvedPullsSchema>;

export const pullPageSchema = z.object({
  pulls: z.array(pullSummarySchema),
  /** An opaque cursor for the next page, or null at the end. */
  next: z.string().nullable(),
});
export type PullPage = z.infer<typeof pullPageSchema>;
