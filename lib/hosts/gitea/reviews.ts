import * as z from 'zod';
import { GHOST, isSameLogin } from '../../model/person';
import type { PullRef } from '../../model/pull';
import type { Review, Reviews, Verdict } from '../../model/review';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { pullPath } from '../paths';
import { count, flag, id, text, textOrNull, time } from '../wire';
import { FULL_PAGE, nullableListingOf, person } from './wire';

const VERDICTS = new Map<string, Verdict>([
  ['APPROVED', 'approved'],
  ['REQUEST_CHANGES', 'changes_requested'],
  ['COMMENT', 'commented'],
]);

/** Besides reviews, the list holds requests for one and the user's own unsent one. */
const rowSchema = z.object({
  id,
  user: person,
  state: text,
  body: text,
  commit_id: textOrNull,
  official: z.boolean().catch(true),
  dismissed: flag,
  comments_count: count,
  submitted_at: time,
});
const rowsSchema = nullableListingOf(rowSchema);
type Row = z.infer<typeof rowSchema>;

export type SubmittedReview = Omit<Row, 'state'> & Pick<Review, 'state'>;

const isDecisive = ({ state }: Row) => state === 'APPROVED' || state === 'REQUEST_CHANGES';
const isRequest = ({ state }: Row) => state === 'REQUEST_REVIEW';
const latestOfEachUser = (rows: Row[]) => [...new Map(rows.map((row) => [row.user.login, row])).values()];

export const listReviewRows = (parts: ClientParts, ref: PullRef): Promise<Row[]> =>
  readList(parts, { url: `${pullPath(ref)}/reviews`, query: FULL_PAGE }, rowsSchema);

export function submittedOf(rows: Row[]): SubmittedReview[] {
  // A new verdict marks its author's earlier ones as dismissed, although nobody dismissed them.
  const standing = latestOfEachUser(rows.filter(isDecisive));
  return rows.flatMap((row) => {
    const verdict = VERDICTS.get(row.state);
    return verdict ? { ...row, state: row.dismissed && standing.includes(row) ? 'dismissed' : verdict } : [];
  });
}

export async function listReviews(parts: ClientParts, ref: PullRef): Promise<Reviews> {
  const rows = await listReviewRows(parts, ref);
  const unsent = rows.find((row) => row.state === 'PENDING' && isSameLogin(row.user.login, parts.host.login));
  const unanswered = latestOfEachUser(rows.filter((row) => isRequest(row) || isDecisive(row))).filter(
    isRequest,
  );
  return {
    items: submittedOf(rows).map((review) => ({
      id: review.id,
      author: review.user,
      state: review.state,
      commitId: review.commit_id,
      submittedAt: review.submitted_at,
      official: review.official,
    })),
    // A request to a team has no user.
    awaiting: unanswered.map(({ user }) => user.login).filter((login) => login !== GHOST.login),
    unsent: unsent
      ? { id: unsent.id, body: unsent.body, commitId: unsent.commit_id, commentCount: unsent.comments_count }
      : null,
  };
}
