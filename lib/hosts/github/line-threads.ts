import * as z from 'zod';
import type { LineRange } from '../../model/diff';
import type { PullRef } from '../../model/pull';
import type { LineThread } from '../../model/thread';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { pullPath } from '../paths';
import { id, listingOf, numberOrNull, orNull, text, time } from '../wire';
import { FULL_PAGE, person } from './wire';

const commentSchema = z.object({
  id,
  in_reply_to_id: orNull(id),
  pull_request_review_id: orNull(id),
  user: person,
  body: text,
  created_at: time,
  path: z.string(),
  diff_hunk: text,
  subject_type: text,
  side: text,
  line: numberOrNull,
  original_line: numberOrNull,
  start_side: text,
  start_line: numberOrNull,
  original_start_line: numberOrNull,
});
const commentsSchema = listingOf(commentSchema);
type LineComment = z.infer<typeof commentSchema>;

const sideOf = (side: string) => (side === 'LEFT' ? 'old' : 'new');
const isOnFile = (comment: LineComment) => comment.subject_type === 'file';

function rangeOf(comment: LineComment): LineRange | null {
  const line = comment.line ?? comment.original_line;
  if (line === null || isOnFile(comment)) return null;
  const start = comment.line === null ? comment.original_start_line : comment.start_line;
  return {
    path: comment.path,
    side: sideOf(comment.side),
    line,
    start: start === null ? null : { side: sideOf(comment.start_side || comment.side), line: start },
  };
}

export const listLineComments = (parts: ClientParts, ref: PullRef): Promise<LineComment[]> =>
  readList(parts, { url: `${pullPath(ref)}/comments`, query: FULL_PAGE }, commentsSchema);

export function lineThreadsOf(comments: LineComment[]): LineThread[] {
  const threads: LineThread[] = [];
  const threadOf = new Map<string, LineThread>();
  for (const comment of comments) {
    const entry = { id: comment.id, author: comment.user, createdAt: comment.created_at };
    const parentId = comment.in_reply_to_id ?? comment.id;
    const thread = threadOf.get(parentId) ?? {
      ...entry,
      type: 'lineThread',
      path: comment.path,
      range: rangeOf(comment),
      outdated: comment.line === null && !isOnFile(comment),
      diffHunk: comment.diff_hunk,
      comments: [],
    };
    if (thread.comments.length === 0) threads.push(thread);
    thread.comments.push({ ...entry, body: comment.body });
    threadOf.set(parentId, thread).set(comment.id, thread);
  }
  return threads;
}
