import * as z from 'zod';
import { isSameLogin } from '../../model/person';
import type { PullRef } from '../../model/pull';
import type { Review, Reviews } from '../../model/review';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { encodeSegment, pullPath } from '../paths';
import { id, listingOf, text, textOrNull, time } from '../wire';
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

/** Its comments are in no other reply, and only its author can see it. */
async function countComments(parts: ClientParts, ref: PullRef, reviewId: string): Promise<number> {
  const url = `${pullPath(ref)}/reviews/${encodeSegment(reviewId)}/comments`;
  return (await readList(parts, { url, query: FULL_PAGE }, idsSchema)).length;
}

export async function listReviews(parts: ClientParts, ref: PullRef): Promise<Reviews> {
  const rows = await readList(parts, { url: `${pullPath(ref)}/reviews`, query: FULL_PAGE }, reviewsSchema);
  const unsent = rows.find((row) => row.state === 'pending' && isSameLogin(row.user.login, parts.host.login));
  const verdictRows = rows.filter(({ state }) => state === 'approved' || state === 'changes_requested');
  const readOnlyLogins = await findReadOnlyLogins(parts, ref, verdictRows);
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
