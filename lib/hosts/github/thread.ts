import * as z from 'zod';
import { GHOST } from '../../model/person';
import type { PullRef } from '../../model/pull';
import type { ThreadEvent, ThreadItem } from '../../model/thread';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { issuePath } from '../paths';
import { inTimeOrder } from '../thread-order';
import { id, listingOf, orNull, text, time } from '../wire';
import { lineThreadsOf, listLineComments } from './line-threads';
import { reviewState } from './reviews';
import { FULL_PAGE, person } from './wire';

const EVENTS = new Map<string, ThreadEvent['event']>([
  ['head_ref_force_pushed', 'forcePushed'],
  ['review_requested', 'reviewRequested'],
  ['review_dismissed', 'reviewDismissed'],
  ['ready_for_review', 'readyForReview'],
  ['convert_to_draft', 'convertedToDraft'],
  ['renamed', 'renamed'],
  ['labeled', 'labeled'],
  ['closed', 'closed'],
  ['reopened', 'reopened'],
  ['merged', 'merged'],
  ['head_ref_deleted', 'branchDeleted'],
]);

const named = orNull(z.object({ name: z.string() }));

/** Each kind of entry names its id, author and time differently. */
const entrySchema = z.union([
  z.object({ event: z.literal('commented'), id, user: person, body: text, created_at: time }),
  z.object({
    event: z.literal('reviewed'),
    id,
    user: person,
    body: text,
    state: reviewState,
    submitted_at: time,
  }),
  z.object({
    event: z.literal('committed'),
    sha: z.string(),
    author: named,
    committer: z.object({ date: time }),
  }),
  z
    .object({
      event: z.string(),
      id: orNull(id),
      actor: person,
      created_at: time,
      requested_reviewer: orNull(z.object({ login: z.string() })),
      requested_team: named,
      label: named,
      rename: orNull(z.object({ to: z.string() })),
    })
    .transform((entry) => ({ ...entry, event: 'other' as const, name: EVENTS.get(entry.event) })),
]);
const timelineSchema = listingOf(entrySchema);

function itemOf(entry: z.infer<typeof entrySchema>): ThreadItem | null {
  switch (entry.event) {
    case 'commented':
      return {
        type: 'comment',
        id: entry.id,
        author: entry.user,
        createdAt: entry.created_at,
        body: entry.body,
      };
    case 'reviewed': {
      const { state, body } = entry;
      // Every lone line comment and reply is wrapped in an empty review.
      if (state === 'pending' || (state === 'commented' && !body)) return null;
      return {
        type: 'review',
        id: entry.id,
        author: entry.user,
        createdAt: entry.submitted_at,
        body,
        reviewState: state,
      };
    }
    case 'committed': {
      const author = { ...GHOST, login: entry.author?.name ?? GHOST.login };
      return {
        type: 'event',
        event: 'pushed',
        id: entry.sha,
        author,
        createdAt: entry.committer.date,
        subject: null,
        count: 1,
      };
    }
    case 'other': {
      if (!entry.name || !entry.id) return null;
      const subject =
        entry.requested_reviewer?.login ??
        entry.requested_team?.name ??
        entry.label?.name ??
        entry.rename?.to ??
        null;
      return {
        type: 'event',
        event: entry.name,
        id: entry.id,
        author: entry.actor,
        createdAt: entry.created_at,
        subject,
        count: null,
      };
    }
  }
}

/** Makes one item of a person's run of commits, and drops the `closed` that follows every merge. */
function condense(items: ThreadItem[]): ThreadItem[] {
  const kept: ThreadItem[] = [];
  for (const item of items) {
    const last = kept.at(-1);
    if (item.type !== 'event' || last?.type !== 'event') kept.push(item);
    else if (item.event === 'pushed' && last.event === 'pushed' && item.author.login === last.author.login) {
      kept[kept.length - 1] = { ...item, count: (last.count ?? 0) + 1 };
    } else if (item.event !== 'closed' || last.event !== 'merged') kept.push(item);
  }
  return kept;
}

export async function listThread(parts: ClientParts, ref: PullRef): Promise<ThreadItem[]> {
  const [timeline, lineComments] = await Promise.all([
    readList(parts, { url: `${issuePath(ref)}/timeline`, query: FULL_PAGE }, timelineSchema),
    listLineComments(parts, ref),
  ]);
  const unsentIds = timeline.flatMap((entry) =>
    entry.event === 'reviewed' && entry.state === 'pending' ? [entry.id] : [],
  );
  const sent = lineComments.filter((comment) => !unsentIds.includes(comment.pull_request_review_id ?? ''));
  const items = timeline.map(itemOf).filter((item) => item !== null);
  return condense(inTimeOrder([...items, ...lineThreadsOf(sent)]));
}
