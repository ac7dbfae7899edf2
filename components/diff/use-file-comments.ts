import { useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { hunksOf, rangeOf } from '@/lib/diff/anchor';
import { pinTo } from '@/lib/diff/follow';
import type { DiffLine } from '@/lib/diff/patch';
import type { LinePoint } from '@/lib/model/diff';
import type { ShownFile } from '@/lib/queries/diff-reads';
import { useCan } from '@/lib/queries/host-state';
import { useFiles, useThread } from '@/lib/queries/pull-reads';
import { newLineDraft, saveLineDraft } from '@/lib/storage/line-drafts';
import { DraftingContext } from './drafting';
import { notesOf } from './notes';

const isSamePoint = (a?: LinePoint | null, b?: LinePoint | null) =>
  a?.side === b?.side && a?.line === b?.line;

/**
 * Comments always belong to the whole diff. The changes since a review share its new side only, because
 * their old side is another commit.
 */
export function useFileComments({ pull, file, since }: ShownFile) {
  const { t } = useTranslation();
  const can = useCan(pull.hostId);
  const { drafts, moving, move, edit } = useContext(DraftingContext);
  const items = useThread(pull).data;
  const whole = useFiles(pull).data?.find(({ path }) => path === file.path);

  const notes = useMemo(
    () =>
      (whole ? notesOf(whole, items ?? [], drafts) : []).filter(
        ({ point }) => !since || point?.side !== 'old',
      ),
    [whole, items, drafts, since],
  );

  function comment(lines: DiffLine[]): boolean {
    const range = rangeOf(file.path, since ? lines.filter(({ sign }) => sign !== '-') : lines);
    const pin = range && whole && pinTo(range, whole, hunksOf(since ? whole : file), pull.headSha);
    if (!pin) {
      showToast(t(since ? 'diff.selection.notInPull' : 'diff.selection.outside'));
      return false;
    }
    const moved = drafts.find(({ draft }) => draft.id === moving?.id);
    const begun = drafts.find(
      ({ draft, range: own }) =>
        !draft.isPending &&
        own?.path === file.path &&
        isSamePoint(own, pin.range) &&
        (!pin.range.start || isSamePoint(own.start, pin.range.start)),
    );
    if (moved) saveLineDraft(pull, { ...moved.draft, pin });
    else edit(begun ?? { draft: newLineDraft(pin), range: pin.range });
    move(null);
    return true;
  }

  return {
    notes,
    isMovingDraft: moving !== null,
    comment: can.write && can.commentOnLines ? comment : undefined,
  };
}
