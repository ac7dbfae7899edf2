import { useState } from 'react';
import { CommentSheet } from '@/components/conversation/comment-sheet';
import { VERDICTS } from '@/lib/model/review';
import type { ShownPull } from '@/lib/queries/shown-pull';
import { ActionBar, type SheetName } from './action-bar';
import { MergeSheet } from './merge-sheet';
import { ReviewSheet } from './review-sheet';
import { StateSheet } from './state-sheet';
import { useReview } from './use-review';

interface Props extends ShownPull {
  /** The bar gives its room to the keyboard. Its sheets stay. */
  hasBar: boolean;
  onReviewed(): void;
}

export function PullActions({ hasBar, onReviewed, ...shown }: Props) {
  const { pull } = shown;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const review = useReview(pull, onReviewed);
  const close = () => setSheet(null);
  const verdict = VERDICTS.find((name) => name === sheet);

  return (
    <>
      {hasBar && <ActionBar {...shown} review={review} onOpen={setSheet} />}
      {sheet === 'comment' && <CommentSheet pull={pull} onClose={close} />}
      {verdict && <ReviewSheet pull={pull} review={review} startWith={verdict} onClose={close} />}
      {sheet === 'merge' && <MergeSheet {...shown} onClose={close} />}
      {(sheet === 'close' || sheet === 'reopen') && <StateSheet pull={pull} action={sheet} onClose={close} />}
    </>
  );
}
