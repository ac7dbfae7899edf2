import * as z from 'zod';
import { createCollection } from './collection';

/**
 * Writes that were sent and got no answer, so they may or may not have arrived. `content` identifies the
 * write, and `before` lists the ids that already looked like it when it was sent. A write that sends a
 * draft has that draft's id.
 */
export const unanswered = createCollection(
  'unanswered',
  z.object({ content: z.string(), before: z.array(z.string()) }),
);
