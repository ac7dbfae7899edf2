import * as z from 'zod';
import { pinSchema, type Pin } from '../diff/follow';
import { pullKey, type PullRef } from '../model/pull';
import { createCollection } from './collection';

const lineDraftSchema = z.object({
  id: z.string(),
  body: z.string(),
  /** Added to the review, and so sent with the verdict. */
  isPending: z.boolean(),
  pin: pinSchema,
});
export type LineDraft = z.infer<typeof lineDraftSchema>;

const lineDrafts = createCollection('lineDrafts', lineDraftSchema);

const idOf = (pull: PullRef, id: string) => `${pullKey(pull)}/${id}`;

/** Not stored until it has text. Ids sort in the order of writing. */
export const newLineDraft = (pin: Pin): LineDraft => ({
  id: Date.now().toString(36) + Math.random().toString(36).slice(2, 6),
  body: '',
  isPending: false,
  pin,
});

export const discardLineDraft = (pull: PullRef, id: string): void => void lineDrafts.remove(idOf(pull, id));

export function saveLineDraft(pull: PullRef, draft: LineDraft): void {
  if (draft.body) void lineDrafts.set(idOf(pull, draft.id), draft);
  else discardLineDraft(pull, draft.id);
}

/** A draft that was edited while its text was on its way stays. */
export function clearSentLineDraft(pull: PullRef, id: string, sent: string): void {
  if (lineDrafts.get(idOf(pull, id))?.body.trim() === sent.trim()) discardLineDraft(pull, id);
}

export const useLineDraft = (pull: PullRef, id: string) => lineDrafts.useItem(idOf(pull, id));

export const useLineDrafts = (pull: PullRef): LineDraft[] => lineDrafts.useList(idOf(pull, ''));
