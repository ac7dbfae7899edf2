import type { MergeChoice } from '../model/merge';
import { isSameLogin } from '../model/person';
import type { PullRequest } from '../model/pull';
import { isApproved, type NewReview, type Review, type Reviews } from '../model/review';
import { clearSentDraft } from '../storage/drafts';
import { hostById } from '../storage/hosts';
import { myCopiesOfReview } from './comment-writes';
import { updateRows } from './involved';
import { keys } from './keys';
import { detailRead, reviewsRead, threadRead } from './pull-reads';
import { useRuntime, type Runtime } from './runtime';
import { useWrite } from './write';

// Each write's known effect is shown at once. The read that follows every write confirms it.

function showReview(runtime: Runtime, pull: PullRequest, { verdict }: NewReview) {
  const review: Review = {
    id: 'just-sent',
    author: { login: hostById(pull.hostId)?.login ?? '', avatarUrl: null, isBot: false },
    state: verdict,
    commitId: pull.headSha,
    submittedAt: new Date().toISOString(),
    official: true,
  };
  const answered = verdict !== 'commented' && { awaiting: [] };
  runtime.queryClient.setQueryData<Reviews>(
    keys.reviews(pull),
    (old) => old && { ...old, ...answered, items: [...old.items, review], unsent: null },
  );
  runtime.queryClient.setQueryData<PullRequest>(keys.detail(pull), (old) => old && { ...old, ...answered });
  updateRows(runtime, pull, { reviewedByMe: true, ...(answered && { reviewRequestedMe: false }) });
}

function showState(runtime: Runtime, pull: PullRequest, state: PullRequest['state']) {
  runtime.queryClient.setQueryData<PullRequest>(keys.detail(pull), (old) => old && { ...old, state });
  updateRows(runtime, pull, { state });
}

export function useSendReview(pull: PullRequest, onSent: (review: NewReview) => void) {
  const runtime = useRuntime();
  return useWrite(pull, {
    name: 'review',
    draftOf: ({ body }: NewReview) => (body ? 'comment' : null),
    evidence: reviewsRead(pull),
    send: (client, review: NewReview, { unsent }) => client.review(pull, review, unsent),
    async traces(reviews, review, login, look) {
      const { verdict, body, comments } = review;
      const hasText = body !== '' || comments.length > 0;
      // Every reply and lone line comment is listed as such a review, so only its words tell this one.
      if (verdict === 'commented' && hasText)
        return myCopiesOfReview(await look(threadRead(pull)), review, login);
      // One bare approval looks like the next, and an earlier one does not answer a new request.
      if (verdict === 'approved' && !hasText && !isApproved(pull, reviews, login)) return [];
      return reviews.items
        .filter(({ author }) => isSameLogin(author.login, login))
        .filter(({ state }) => state === verdict)
        .map(({ id }) => id);
    },
    onSent(review) {
      clearSentDraft(pull, 'comment', review.body);
      showReview(runtime, pull, review);
      onSent(review);
    },
  });
}

export function useMerge(pull: PullRequest, onBranchKept: () => void) {
  const runtime = useRuntime();
  return useWrite(pull, {
    name: 'merge',
    evidence: detailRead(pull),
    async send(client, choice: MergeChoice) {
      if ((await client.merge(pull, choice)).branchKept) onBranchKept();
    },
    traces: ({ state }) => (state === 'merged' ? [state] : []),
    onSent({ message }) {
      clearSentDraft(pull, 'merge', message);
      showState(runtime, pull, 'merged');
    },
  });
}

export function useSetState(pull: PullRequest) {
  const runtime = useRuntime();
  return useWrite(pull, {
    name: 'state',
    evidence: detailRead(pull),
    send: (client, state: 'open' | 'closed') => client.setState(pull, state),
    traces: ({ state }, wanted) => (state === wanted ? [state] : []),
    onSent: (state) => showState(runtime, pull, state),
  });
}

/** Its input is the head to update, so that a later update is not taken for a retry. */
export const useUpdateBranch = (pull: PullRequest) =>
  useWrite<string, PullRequest>(pull, {
    name: 'updateBranch',
    evidence: detailRead(pull),
    send: (client) => client.updateBranch(pull),
    traces: ({ headSha }) => [headSha],
  });
