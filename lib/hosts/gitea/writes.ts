import * as z from 'zod';
import { isRefusal } from '../../http/failure';
import type { HttpRequest } from '../../http/types';
import type { MergeChoice } from '../../model/merge';
import type { PullRequest } from '../../model/pull';
import type { NewReview, Reviews } from '../../model/review';
import type { ClientParts } from '../client';
import { awaitNewHead, explainRefusal } from '../head';
import { joinReviewBodies, splitCommitMessage } from '../messages';
import { branchPath, pullPath } from '../paths';
import { parseReply } from '../read';
import { peekPull } from './pull';

const EVENTS = { approved: 'APPROVED', changes_requested: 'REQUEST_CHANGES', commented: 'COMMENT' };

/** The server submits the user's unsent review, with its line comments, in place of making a new one. */
export async function review(
  { send }: ClientParts,
  pull: PullRequest,
  next: NewReview,
  unsent: Reviews['unsent'],
): Promise<void> {
  const event = EVENTS[next.verdict];
  const comments = next.comments.map(({ path, body, side, line }) => ({
    path,
    body,
    [`${side}_position`]: line,
  }));
  const body = { event, body: joinReviewBodies(next, unsent), commit_id: pull.headSha, comments };
  const reply = await send({ method: 'POST', url: `${pullPath(pull)}/reviews`, body });
  // An event that the server does not know is saved as an unsent review, and answered with 200.
  parseReply(reply, z.object({ state: z.literal(event) }));
}

/** The server answers these with nothing. A web page came from something in between, like a sign-in portal. */
async function perform({ send }: ClientParts, request: HttpRequest): Promise<void> {
  const reply = await send({ ...request, method: 'POST' });
  if (reply.bytes.length > 0) parseReply(reply, z.unknown());
}

const hasBranch = ({ send }: ClientParts, pull: PullRequest): Promise<boolean> =>
  send({ url: branchPath(pull, pull.headRef) }).then(
    () => true,
    (error) => !isRefusal(error, 404),
  );

export async function merge(parts: ClientParts, pull: PullRequest, choice: MergeChoice) {
  const message = splitCommitMessage(choice.message);
  // Some versions silently drop the first three fields when they are written in snake case.
  const body = {
    Do: choice.method,
    MergeTitleField: message.title,
    MergeMessageField: message.body,
    head_commit_id: pull.headSha,
    // Left out, this would fall back on the repository's default.
    delete_branch_after_merge: choice.deleteBranch && !pull.isFromFork,
  };
  const readPull = () => peekPull(parts, pull);
  const isMerged = async () => (await readPull()).state === 'merged';
  try {
    await perform(parts, { url: `${pullPath(pull)}/merge`, body });
  } catch (error) {
    // Failing to delete the branch fails the request, although the merge has happened.
    const wasMerged = body.delete_branch_after_merge && isRefusal(error, 403, 500) && (await isMerged());
    if (!wasMerged) throw await explainRefusal(error, pull, readPull);
  }
  return { branchKept: choice.deleteBranch && (pull.isFromFork || (await hasBranch(parts, pull))) };
}

export async function updateBranch(parts: ClientParts, pull: PullRequest): Promise<void> {
  await perform(parts, { url: `${pullPath(pull)}/update`, query: { style: 'merge' } });
  await awaitNewHead(pull, async () => {
    // The head moves at once. Until the merge base follows, the pull request still looks behind.
    const latest = await peekPull(parts, pull);
    return latest.mergeBaseSha === pull.mergeBaseSha ? pull : latest;
  });
}
