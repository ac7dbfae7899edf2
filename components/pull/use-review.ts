import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { usePendingComments } from '@/lib/queries/diff-pending';
import type { PullRequest } from '@/lib/model/pull';
import type { Verdict } from '@/lib/model/review';
import { useReviews } from '@/lib/queries/pull-reads';
import { useSendReview } from '@/lib/queries/pull-writes';
import { readDraft } from '@/lib/storage/drafts';

/** Lets the hand feel how a verdict or a merge went. */
export async function withHaptics(write: Promise<boolean>): Promise<boolean> {
  const hasArrived = await write;
  notificationAsync(hasArrived ? NotificationFeedbackType.Success : NotificationFeedbackType.Error).catch(
    () => {},
  );
  return hasArrived;
}

export type ReviewInProgress = ReturnType<typeof useReview>;

/** The review that the user is putting together: the typed text, pending line comments and a verdict. */
export function useReview(pull: PullRequest, onReviewed: () => void) {
  const pending = usePendingComments(pull);
  const reviews = useReviews(pull);
  const { send, isSending, failure } = useSendReview(pull, ({ comments }) => {
    pending.clear(comments);
    onReviewed();
  });

  return {
    pending,
    reviews: reviews.data,
    isSending,
    failure,
    submit: (verdict: Verdict) =>
      withHaptics(send({ verdict, body: readDraft(pull, 'comment').trimEnd(), comments: pending.comments })),
    /** Whether a verdict would publish anything but itself, in which case the user sees it first. */
    async carriesText(): Promise<boolean> {
      if (readDraft(pull, 'comment').trim() || pending.comments.length + pending.strandedCount > 0)
        return true;
      return (reviews.data ?? (await reviews.refetch({ cancelRefetch: false })).data)?.unsent !== null;
    },
  };
}
