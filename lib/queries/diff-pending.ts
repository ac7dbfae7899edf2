import { useMemo } from 'react';
import { followPin } from '../diff/follow';
import type { LineRange } from '../model/diff';
import type { PullRequest } from '../model/pull';
import type { NewLineComment } from '../model/review';
import { clearSentLineDraft, useLineDrafts, type LineDraft } from '../storage/line-drafts';
import { useHostQuery } from './host-query';
import { filesRead } from './pull-reads';

export interface PlacedDraft {
  draft: LineDraft;
  /** Its place in the diff that is shown. Null when a push has taken its line away. */
  range: LineRange | null;
}

export function usePlacedDrafts(pull: PullRequest): PlacedDraft[] {
  const { headSha } = pull;
  const drafts = useLineDrafts(pull);
  const needsFiles = drafts.some(({ pin }) => pin.commit !== headSha);
  const files = useHostQuery(needsFiles ? filesRead(pull) : undefined).data;
  return useMemo(
    () => drafts.map((draft) => ({ draft, range: followPin(draft.pin, files ?? [], headSha) })),
    [drafts, files, headSha],
  );
}

const draftIds = new WeakMap<NewLineComment, string>();

/** The line comments that go out with the verdict. Stranded ones are neither sent nor cleared. */
export function usePendingComments(pull: PullRequest) {
  const pending = usePlacedDrafts(pull).filter(({ draft }) => draft.isPending && draft.body.trim());
  const comments = pending.flatMap(({ draft, range }) => {
    if (!range) return [];
    const comment = { ...range, body: draft.body.trimEnd() };
    draftIds.set(comment, draft.id);
    return comment;
  });
  return {
    comments,
    strandedCount: pending.length - comments.length,
    /** Takes the very objects of `comments` that were sent. */
    clear(sent: NewLineComment[]) {
      for (const comment of sent) clearSentLineDraft(pull, draftIds.get(comment) ?? '', comment.body);
    },
  };
}
