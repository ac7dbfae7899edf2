import * as z from 'zod';
import { isSameLogin } from '../../model/person';
import type { PullRef } from '../../model/pull';
import type { Review, Reviews } from '../../model/review';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { encodeSegment, pullPath } from '../paths';
import { id, listingOf, text, textOrNull, time } from '../wire';
import { listLineComments } from './line-threads';
import { FULL_PAGE, person } from './wire';
import { findReadOnlyLogins } from './write-access';

/** The review list writes a state in upper case, and the timeline in lower case. */
export const reviewState = text
  .transform((state) => state.toLowerCase())
  .pipe(z.enum(['approved', 'changes_requested', 'commented', 'dismissed', 'pending']))
  .catch('commented');

const reviewsSchema = listingOf(
  z.object({
    id,
    user: person,
    author_association: text,
    state: reviewState,
    body: text,
    commit_id: textOrNull,
    submitted_at: time,
  }),
);
const idsSchema = listingOf(z.object({ id }));

type ReviewRow = z.infer<typeof reviewsSchema>['rows'][number];

const isVerdict = ({ state }: ReviewRow) => state === 'approved' || state === 'changes_requested';

/** Its comments are in no other reply, and only its author can see it. */
async function countComments(parts: ClientParts, ref: PullRef, reviewId: string): Promise<number> {
  const url = `${pullPath(ref)}/reviews/${encodeSegment(reviewId)}/comments`;
  return (await readList(parts, { url, query: FULL_PAGE }, idsSchema)).length;
}

/**
 * GitHub wraps each reply to a line comment in an empty review of its own. Removes the current user's, which
 * would otherwise become the base commit of "Since my last review".
 */
async function removeOwnReplyReviews(
  parts: ClientParts,
  ref: PullRef,
  rows: ReviewRow[],
): Promise<ReviewRow[]> {
  const ownRows = rows.filter((row) => isSameLogin(row.user.login, parts.host.login));
  const emptyRows = ownRows.filter((row) => row.state === 'commented' && row.body === '');
  // A verdict takes precedence over comments, so the extra request would change nothing.
  if (emptyRows.length === 0 || ownRows.some(isVerdict)) return rows;

  const lineComments = await listLineComments(parts, ref);
  const replyRows = emptyRows.filter((row) => {
    const rowComments = lineComments.filter((comment) => comment.pull_request_review_id === row.id);
    return rowComments.every((comment) => comment.in_reply_to_id !== null);
  });
  return rows.filter((row) => !replyRows.includes(row));
}

export async function listReviews(parts: ClientParts, ref: PullRef): Promise<Reviews> {
  const allRows = await readList(parts, { url: `${pullPath(ref)}/reviews`, query: FULL_PAGE }, reviewsSchema);
  const rows = await removeOwnReplyReviews(parts, ref, allRows);
  const unsent = rows.find((row) => row.state === 'pending' && isSameLogin(row.user.login, parts.host.login));
  const readOnlyLogins = await findReadOnlyLogins(parts, ref, rows.filter(isVerdict));
  const items = rows.flatMap(({ state, ...row }): Review[] =>
    state === 'pending'
      ? []
      : [
          {
            id: row.id,
            author: row.user,
            state,
            commitId: row.commit_id,
            submittedAt: row.submitted_at,
            official: !readOnlyLogins.includes(row.user.login),
          },
        ],
  );
  return {
    // The list is in the order in which reviews were begun.
    items: items.sort((a, b) => Date.parse(a.submittedAt) - Date.parse(b.submittedAt)),
    awaiting: [],
    unsent: unsent
      ? {
          id: unsent.id,
          body: unsent.body,
          commitId: unsent.commit_id,
          commentCount: await countComments(parts, ref, unsent.id),
        }
      : null,
  };
}
