import * as z from 'zod';
import type { LineRange } from './diff';
import { isSameLogin, personSchema } from './person';
import type { PullRequest } from './pull';

export const VERDICTS = ['commented', 'approved', 'changes_requested'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const reviewStateSchema = z.enum([...VERDICTS, 'dismissed']);

const reviewSchema = z.object({
  id: z.string(),
  author: personSchema,
  state: reviewStateSchema,
  commitId: z.string().nullable(),
  submittedAt: z.string(),
  /** False when the host says that this verdict does not count towards branch protection. */
  official: z.boolean(),
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewsSchema = z.object({
  /** Submitted reviews, oldest first. */
  items: z.array(reviewSchema),
  /** Logins with an open review request, where the review list tells. */
  awaiting: z.array(z.string()),
  /** The user's own review that was begun on the website and not submitted. */
  unsent: z
    .object({ id: z.string(), body: z.string(), commitId: z.string().nullable(), commentCount: z.number() })
    .nullable(),
});
export type Reviews = z.infer<typeof reviewsSchema>;

export interface NewLineComment extends LineRange {
  body: string;
}

export interface NewReview {
  verdict: Verdict;
  body: string;
  comments: NewLineComment[];
}

/** Each reviewer's standing approval or change request. A later comment does not replace one. */
export function standingVerdicts({ items }: Reviews): Review[] {
  const latest = new Map<string, Review>();
  for (const review of items) if (review.state !== 'commented') latest.set(review.author.login, review);
  return [...latest.values()].filter(({ state }) => state !== 'dismissed');
}

/** What the reviewers say together: one change request outweighs any approvals. */
export function reviewersVerdict(reviews: Reviews): Verdict | 'none' {
  const standing = standingVerdicts(reviews).filter(({ official }) => official);
  if (standing.some(({ state }) => state === 'changes_requested')) return 'changes_requested';
  return standing.length > 0 ? 'approved' : 'none';
}

export interface MyReview {
  verdict: Verdict | 'none';
  /** The commit of my verdict, or else of my last comment. On GitHub a mere reply is a review too. */
  lastCommitId: string | null;
  /** The head has moved since the verdict. */
  isOutdated: boolean;
  /** I have been asked for a review that I have not given yet. */
  isRequested: boolean;
}

export function myReviewOf(pull: PullRequest, reviews: Reviews, login: string | null): MyReview {
  const isMe = ({ author }: Review) => isSameLogin(author.login, login);
  const last = reviews.items.filter(isMe).pop();
  const decisive = standingVerdicts(reviews).find(isMe) ?? last;
  return {
    verdict: decisive?.state === 'dismissed' ? 'commented' : (decisive?.state ?? 'none'),
    lastCommitId: decisive?.commitId ?? null,
    isOutdated: decisive !== undefined && decisive.commitId !== pull.headSha,
    isRequested: [...pull.awaiting, ...reviews.awaiting].some((asked) => isSameLogin(asked, login)),
  };
}

/** On my own pull request this is the reviewers' verdict. On another's it is mine. Either is for this head only. */
export function isApproved(pull: PullRequest, reviews: Reviews, login: string | null): boolean {
  if (pull.isMine) {
    const isHeadReviewed = standingVerdicts(reviews).some(
      ({ official, commitId }) => official && commitId === pull.headSha,
    );
    return isHeadReviewed && reviewersVerdict(reviews) === 'approved';
  }
  const { verdict, isOutdated, isRequested } = myReviewOf(pull, reviews, login);
  return verdict === 'approved' && !isOutdated && !isRequested;
}
