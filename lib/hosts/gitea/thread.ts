import * as z from 'zod';
import type { PullRef } from '../../model/pull';
import type { ThreadEvent, ThreadItem } from '../../model/thread';
import type { ClientParts } from '../client';
import { inTimeOrder } from '../thread-order';
import { arrayOf, flag } from '../wire';
import { lineThreadsOf, listLineComments } from './line-threads';
import { listReviewRows, submittedOf, type SubmittedReview } from './reviews';
import { readTimeline, type Entry } from './timeline';

const EVENTS = new Map<string, ThreadEvent['event']>([
  ['pull_push', 'pushed'],
  ['review_request', 'reviewRequested'],
  ['dismiss_review', 'reviewDismissed'],
  ['change_title', 'renamed'],
  ['label', 'labeled'],
  ['close', 'closed'],
  ['reopen', 'reopened'],
  ['merge_pull', 'merged'],
  ['delete_branch', 'branchDeleted'],
]);

const pushSchema = z.object({ is_force_push: flag, commit_ids: arrayOf(z.string()) });

/** The body of a push is JSON. For a force-push it lists the old and the new head, not the commits. */
function pushOf(body: string): Partial<ThreadEvent> {
  try {
    const push = pushSchema.parse(JSON.parse(body));
    return push.is_force_push ? { event: 'forcePushed' } : { count: push.commit_ids.length };
  } catch {
    return {};
  }
}

/** Taking a label or a request away has the same type as adding it. */
const isRemoval = (entry: Entry) => entry.removed_assignee || (entry.type === 'label' && entry.body !== '1');

function itemOf(entry: Entry): ThreadItem | null {
  const basics = { id: entry.id, author: entry.user, createdAt: entry.created_at };
  if (entry.type === 'comment') return { ...basics, type: 'comment', body: entry.body };
  const event = EVENTS.get(entry.type);
  if (!event || isRemoval(entry)) return null;
  const subject = entry.assignee?.login ?? entry.assignee_team?.name ?? entry.label?.name ?? entry.new_title;
  return {
    ...basics,
    type: 'event',
    event,
    subject,
    count: null,
    ...(event === 'pushed' && pushOf(entry.body)),
  };
}

function itemOfReview({ id, user, state, body }: SubmittedReview, createdAt: string): ThreadItem | null {
  if (state === 'commented' && !body) return null;
  return { type: 'review', id, author: user, createdAt, body, reviewState: state };
}

async function readReviews(parts: ClientParts, ref: PullRef) {
  const reviews = submittedOf(await listReviewRows(parts, ref));
  return { reviews, lineComments: await listLineComments(parts, ref, reviews) };
}

export async function listThread(parts: ClientParts, ref: PullRef): Promise<ThreadItem[]> {
  const [timeline, { reviews, lineComments }] = await Promise.all([
    readTimeline(parts, ref),
    readReviews(parts, ref),
  ]);

  // A review's own time is when it was begun. Its last timeline entry tells when it was submitted.
  const submissions = new Map(
    timeline.filter(({ type }) => type === 'review').map((entry) => [entry.review_id, entry]),
  );
  const reviewAt = new Map(reviews.map((review) => [submissions.get(review.id), review]));
  const items = timeline.map((entry) => {
    const review = reviewAt.get(entry);
    return review ? itemOfReview(review, entry.created_at) : itemOf(entry);
  });
  const unlisted = reviews
    .filter((review) => !submissions.has(review.id))
    .map((review) => itemOfReview(review, review.submitted_at));
  return inTimeOrder([...items, ...unlisted, ...lineThreadsOf(lineComments)].filter((item) => item !== null));
}
