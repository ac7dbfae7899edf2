import * as z from 'zod';
import { failureOf } from '../../http/failure';
import type { MergeChoice } from '../../model/merge';
import type { PullRef, PullRequest } from '../../model/pull';
import type { NewLineComment, NewReview, Reviews } from '../../model/review';
import type { ClientParts } from '../client';
import { awaitNewHead, explainRefusal } from '../head';
import { joinReviewBodies, splitCommitMessage } from '../messages';
import { encodePath, encodeSegment, pullPath, repoPath } from '../paths';
import { parseReply } from '../read';
import { create } from '../writes';
import { getPull } from './pull';

const EVENTS = { approved: 'APPROVE', changes_requested: 'REQUEST_CHANGES', commented: 'COMMENT' };
const SIDES = { old: 'LEFT', new: 'RIGHT' };

const mergedSchema = z.object({ merged: z.literal(true) });

function lineCommentOf({ path, body, side, line, start }: NewLineComment) {
  // GitHub refuses a range that starts where it ends.
  const isRange = start && (start.line !== line || start.side !== side);
  return {
    path,
    body,
    line,
    side: SIDES[side],
    ...(isRange && { start_line: start.line, start_side: SIDES[start.side] }),
  };
}

export const commentOnLine = (
  parts: ClientParts,
  pull: PullRequest,
  comment: NewLineComment,
): Promise<void> =>
  create(parts, `${pullPath(pull)}/comments`, { ...lineCommentOf(comment), commit_id: pull.headSha });

export const reply = (parts: ClientParts, ref: PullRef, threadId: string, body: string): Promise<void> =>
  create(parts, `${pullPath(ref)}/comments/${encodeSegment(threadId)}/replies`, { body });

export async function review(
  parts: ClientParts,
  pull: PullRequest,
  next: NewReview,
  unsent: Reviews['unsent'],
): Promise<void> {
  const reviewsUrl = `${pullPath(pull)}/reviews`;
  if (unsent) {
    // A pending review blocks a new one, accepts no more line comments, and keeps its original commit.
    const submitUrl = `${reviewsUrl}/${encodeSegment(unsent.id)}/events`;
    const canCarryVerdict = next.verdict === 'commented' || unsent.commitId === pull.headSha;
    if (canCarryVerdict && next.comments.length === 0) {
      return create(parts, submitUrl, { event: EVENTS[next.verdict], body: joinReviewBodies(next, unsent) });
    }
    await create(parts, submitUrl, { event: 'COMMENT', body: unsent.body });
  }
  await create(parts, reviewsUrl, {
    commit_id: pull.headSha,
    event: EVENTS[next.verdict],
    body: next.body,
    comments: next.comments.map(lineCommentOf),
  });
}

async function deleteBranch({ send }: ClientParts, pull: PullRequest): Promise<boolean> {
  // A branch of that name in the base repository would be someone else's.
  if (pull.isFromFork) return false;
  try {
    await send({ method: 'DELETE', url: `${repoPath(pull)}/git/refs/heads/${encodePath(pull.headRef)}` });
    return true;
  } catch (error) {
    // A repository can be set to delete merged branches itself.
    const failure = failureOf(error);
    return failure.kind === 'refused' && failure.message.includes('Reference does not exist');
  }
}

export async function merge(parts: ClientParts, pull: PullRequest, choice: MergeChoice) {
  const message = splitCommitMessage(choice.message);
  const body = {
    merge_method: choice.method,
    sha: pull.headSha,
    commit_title: message.title,
    commit_message: message.body,
  };
  try {
    parseReply(await parts.send({ method: 'PUT', url: `${pullPath(pull)}/merge`, body }), mergedSchema);
  } catch (error) {
    // When the answer is lost the merge may have happened, and the branch is then still to be deleted.
    const isLost = choice.deleteBranch && failureOf(error).kind === 'unreachable';
    const wasMerged = isLost && (await getPull(parts, pull)).state === 'merged';
    if (!wasMerged) throw await explainRefusal(error, pull, () => getPull(parts, pull));
  }
  return { branchKept: choice.deleteBranch && !(await deleteBranch(parts, pull)) };
}

export async function updateBranch(parts: ClientParts, pull: PullRequest): Promise<void> {
  const readPull = () => getPull(parts, pull);
  try {
    const body = { expected_head_sha: pull.headSha };
    parseReply(
      await parts.send({ method: 'PUT', url: `${pullPath(pull)}/update-branch`, body }),
      z.object({}),
    );
  } catch (error) {
    throw await explainRefusal(error, pull, readPull);
  }
  await awaitNewHead(pull, readPull);
}
