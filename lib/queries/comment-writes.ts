import { isSameLogin } from '../model/person';
import type { PullRef, PullRequest } from '../model/pull';
import type { NewLineComment, NewReview } from '../model/review';
import type { Comment, ThreadItem } from '../model/thread';
import { clearSentDraft } from '../storage/drafts';
import { threadRead } from './pull-reads';
import { useWrite } from './write';

// Hosts trim a comment and may change its line endings.
const essenceOf = (body: string) => body.replace(/\s+/g, ' ').trim();

const myCopies = (comments: Comment[], body: string, login: string | null) =>
  comments
    .filter(
      (comment) => isSameLogin(comment.author.login, login) && essenceOf(comment.body) === essenceOf(body),
    )
    .map(({ id }) => id);

const lineCommentsOf = (thread: ThreadItem[]) =>
  thread.flatMap((item) => (item.type === 'lineThread' ? item.comments : []));

/** Where a review's words are in the thread. Its summary may follow text that was begun on the website. */
export function myCopiesOfReview(thread: ThreadItem[], { body, comments }: NewReview, login: string | null) {
  if (comments[0]) return myCopies(lineCommentsOf(thread), comments[0].body, login);
  return thread
    .filter((item) => item.type === 'review' && essenceOf(item.body).endsWith(essenceOf(body)))
    .filter(({ author }) => isSameLogin(author.login, login))
    .map(({ id }) => id);
}

/** Clears the `comment` draft once it has arrived. */
export const useSendComment = (pull: PullRef) =>
  useWrite(pull, {
    name: 'comment',
    send: (client, body: string) => client.comment(pull, body),
    evidence: threadRead(pull),
    traces: (thread, body, login) =>
      myCopies(
        thread.filter((item) => item.type === 'comment'),
        body,
        login,
      ),
    onSent: (body) => clearSentDraft(pull, 'comment', body),
  });

/** Clears the `reply/THREAD` draft once it has arrived. */
export const useSendReply = (pull: PullRef, threadId: string) =>
  useWrite(pull, {
    name: `reply/${threadId}`,
    send: (client, body: string) => client.reply(pull, threadId, body),
    evidence: threadRead(pull),
    traces: (thread, body, login) => myCopies(lineCommentsOf(thread), body, login),
    onSent: (body) => clearSentDraft(pull, `reply/${threadId}`, body),
  });

/** `draftId` tells composers apart. `onSent` runs even if the composer has closed: remove its draft there. */
export const useSendLineComment = (
  pull: PullRequest,
  draftId: string,
  onSent: (sent: NewLineComment) => void,
) =>
  useWrite(pull, {
    name: `line/${draftId}`,
    send: (client, comment: NewLineComment) => client.commentOnLine(pull, comment),
    evidence: threadRead(pull),
    traces: (thread, { body }, login) => myCopies(lineCommentsOf(thread), body, login),
    onSent,
  });
