import { followLine, hunkDownTo } from '../model/lines';
import type { FakePull } from '../model/pull';
import type { LineComment, Review } from '../model/records';
import { timeOf, type Call } from '../wire';
import { bodyJson, userJson } from './shapes';

const SIDES = { old: 'LEFT', new: 'RIGHT' };

export const reviewJson = (c: Call, pull: FakePull, review: Review) => ({
  id: review.id,
  user: userJson(c.env.forge, review.author),
  author_association: pull.repo.mayWrite(review.author) ? 'MEMBER' : 'NONE',
  ...bodyJson(c, review.body),
  state: review.dismissed ? 'DISMISSED' : review.state.toUpperCase(),
  commit_id: review.commitId,
  html_url: `${pull.webUrl}#pullrequestreview-${review.id}`,
  ...(review.state !== 'pending' && { submitted_at: timeOf(review.at) }),
});

/** Where the comment is in today's diff. An outdated one has null lines and stays on its own commit. */
function placeJson(pull: FakePull, { path, side, line, start, change, commitId }: LineComment) {
  if (line === null)
    return { subject_type: 'file', line: 1, original_line: 1, diff_hunk: '', commit_id: commitId };
  const today = pull.changeAt(pull.headSha, path);
  const first = start && followLine(start, change, today);
  const last = start && !first ? null : followLine({ side, line }, change, today);
  return {
    subject_type: 'line',
    line: last?.line ?? null,
    original_line: line,
    start_line: (last && first?.line) ?? null,
    diff_hunk: hunkDownTo(change, { side, line }) ?? '',
    commit_id: last ? pull.headSha : commitId,
  };
}

export const lineCommentJson = (c: Call, pull: FakePull, comment: LineComment) => ({
  id: comment.id,
  pull_request_review_id: comment.review.id,
  in_reply_to_id: comment.replyTo?.id,
  user: userJson(c.env.forge, comment.author),
  ...bodyJson(c, comment.body),
  path: comment.path,
  side: SIDES[comment.side],
  start_side: comment.start && SIDES[comment.start.side],
  original_start_line: comment.start?.line ?? null,
  original_commit_id: comment.commitId,
  ...placeJson(pull, comment),
  html_url: `${pull.webUrl}#discussion_r${comment.id}`,
  created_at: timeOf(comment.at),
  updated_at: timeOf(comment.at),
});
