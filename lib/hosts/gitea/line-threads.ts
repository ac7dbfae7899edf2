import * as z from 'zod';
import type { LineRange } from '../../model/diff';
import type { PullRef } from '../../model/pull';
import type { LineThread } from '../../model/thread';
import type { ClientParts } from '../client';
import { encodeSegment, pullPath } from '../paths';
import { readJson } from '../read';
import { count, id, text, time } from '../wire';
import type { SubmittedReview } from './reviews';
import { nullableListingOf, person } from './wire';

const commentSchema = z.object({
  id,
  user: person,
  body: text,
  created_at: time,
  path: z.string(),
  diff_hunk: text,
  /** Line numbers in the new and the old file. The side that was not commented on has 0. */
  position: count,
  original_position: count,
});
const commentsSchema = nullableListingOf(commentSchema);
type LineComment = z.infer<typeof commentSchema>;

function rangeOf({ path, position, original_position }: LineComment): LineRange | null {
  if (position > 0) return { path, side: 'new', line: position, start: null };
  return original_position > 0 ? { path, side: 'old', line: original_position, start: null } : null;
}

/** No comment names its parent. Numbers stay put after a push, so the line's text is part of the place. */
function placeOf({ path, position, original_position, diff_hunk }: LineComment): string {
  return JSON.stringify([path, position, original_position, diff_hunk.trimEnd().split('\n').pop()]);
}

export async function listLineComments(
  parts: ClientParts,
  ref: PullRef,
  reviews: SubmittedReview[],
): Promise<LineComment[]> {
  const lists = await Promise.all(
    reviews
      .filter((review) => review.comments_count > 0)
      .map((review) =>
        readJson(
          parts,
          { url: `${pullPath(ref)}/reviews/${encodeSegment(review.id)}/comments` },
          commentsSchema,
        ),
      ),
  );
  return lists.flatMap(({ rows }) => rows).sort((a, b) => Number(a.id) - Number(b.id));
}

export function lineThreadsOf(comments: LineComment[]): LineThread[] {
  const threads = new Map<string, LineThread>();
  for (const comment of comments) {
    const entry = { id: comment.id, author: comment.user, createdAt: comment.created_at };
    const place = placeOf(comment);
    const thread = threads.get(place) ?? {
      ...entry,
      type: 'lineThread',
      path: comment.path,
      range: rangeOf(comment),
      outdated: null,
      diffHunk: comment.diff_hunk,
      comments: [],
    };
    thread.comments.push({ ...entry, body: comment.body });
    threads.set(place, thread);
  }
  return [...threads.values()];
}
