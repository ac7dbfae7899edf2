import * as z from 'zod';
import { lineRangeSchema } from './diff';
import { personSchema } from './person';
import { reviewStateSchema } from './review';

/** `id` is the host's own, so it is unique only among items of one type. */
const entrySchema = z.object({ id: z.string(), author: personSchema, createdAt: z.string() });

const commentSchema = entrySchema.extend({ body: z.string() });
export type Comment = z.infer<typeof commentSchema>;

/** Its id, author and time are those of its first comment. */
const lineThreadSchema = entrySchema.extend({
  type: z.literal('lineThread'),
  path: z.string(),
  /** Null for a comment on the whole file. When outdated, the lines that it was written on. */
  range: lineRangeSchema.nullable(),
  /** Null where the host never moves comments: compare `diffHunk` with the diff to tell. */
  outdated: z.boolean().nullable(),
  /** The hunk as it was when the comment was written, from `@@` down to the commented line. */
  diffHunk: z.string(),
  comments: z.array(commentSchema),
});
export type LineThread = z.infer<typeof lineThreadSchema>;

const eventSchema = entrySchema.extend({
  type: z.literal('event'),
  event: z.enum([
    'pushed',
    'forcePushed',
    'reviewRequested',
    'reviewDismissed',
    'readyForReview',
    'convertedToDraft',
    'renamed',
    'labeled',
    'closed',
    'reopened',
    'merged',
    'branchDeleted',
  ]),
  /** The reviewer or team asked, the label, or the new title. */
  subject: z.string().nullable(),
  /** How many commits were pushed. */
  count: z.number().nullable(),
});
export type ThreadEvent = z.infer<typeof eventSchema>;

export const threadItemSchema = z.discriminatedUnion('type', [
  commentSchema.extend({ type: z.literal('comment') }),
  commentSchema.extend({ type: z.literal('review'), reviewState: reviewStateSchema }),
  lineThreadSchema,
  eventSchema,
]);
export type ThreadItem = z.infer<typeof threadItemSchema>;
