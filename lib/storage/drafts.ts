import { useCallback } from 'react';
import * as z from 'zod';
import { pullKey, type PullRef } from '../model/pull';
import { createCollection } from './collection';
import { unanswered } from './unanswered';

const drafts = createCollection('drafts', z.string());

/** `comment` serves the conversation's composer and the review sheet alike. */
type Composer = 'comment' | 'merge' | `reply/${string}`;

const idOf = (pull: PullRef, composer: Composer) => `${pullKey(pull)}/${composer}`;

export const readDraft = (pull: PullRef, composer: Composer): string =>
  drafts.get(idOf(pull, composer)) ?? '';

function saveDraft(id: string, text: string) {
  if (text) return void drafts.set(id, text);
  void drafts.remove(id);
  // The same words typed again later are a new comment, and no retry of this one.
  if (unanswered.get(id)) void unanswered.remove(id);
}

/** Takes sent text out of its draft. What was typed while it was on its way stays. */
export function clearSentDraft(pull: PullRef, composer: Composer, sent: string): void {
  const text = readDraft(pull, composer).trimStart();
  if (text.startsWith(sent.trim()))
    saveDraft(idOf(pull, composer), text.slice(sent.trim().length).trimStart());
}

/** Text that is saved as it is typed, until it is sent or emptied. */
export function useDraft(pull: PullRef, composer: Composer): [string, (text: string) => void] {
  const id = idOf(pull, composer);
  return [drafts.useItem(id) ?? '', useCallback((text) => saveDraft(id, text), [id])];
}
