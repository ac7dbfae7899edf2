import type { LinePoint } from '../../../lib/model/diff';
import { hunkDownTo } from '../model/lines';
import type { FakePull } from '../model/pull';
import { isVerdict, type LineCommentSpec, type Review } from '../model/records';
import { byId, pullOf, refuse, routes, type Call } from '../wire';
import { pageOf } from './paging';
import { lineCommentJson, reviewJson } from './review-shapes';

const STATES: Record<string, Review['state']> = {
  APPROVE: 'approved',
  REQUEST_CHANGES: 'changes_requested',
  COMMENT: 'commented',
};

interface CommentBody {
  path: string;
  body: string;
  line: number;
  side?: string;
  start_line?: number;
  start_side?: string;
  commit_id?: string;
}

interface ReviewBody {
  event?: string;
  body?: string;
  commit_id?: string;
  comments?: CommentBody[];
}

/** Reviews give their errors as strings, and single comments as objects. */
function refuseReview(error: string): never {
  refuse(422, 'Unprocessable Entity', { errors: [error] });
}

function refuseComment(field: string, problem: string): never {
  const error = {
    resource: 'PullRequestReviewComment',
    code: 'custom',
    field,
    message: `${field} ${problem}`,
  };
  refuse(422, 'Validation Failed', { errors: [error] });
}

const pointOf = (line: number, side?: string): LinePoint => ({ side: side === 'LEFT' ? 'old' : 'new', line });

/** Null unless the lines are in the diff and a range runs downwards within one hunk. */
function specOf(pull: FakePull, commitId: string, sent: CommentBody): LineCommentSpec | null {
  const change = pull.changeAt(commitId, sent.path);
  const end = pointOf(sent.line, sent.side);
  const start = sent.start_line === undefined ? null : pointOf(sent.start_line, sent.start_side);
  const toEnd = hunkDownTo(change, end);
  const isPlaced = toEnd && (!start || toEnd.startsWith(`${hunkDownTo(change, start)}\n`));
  return isPlaced ? { path: sent.path, body: sent.body, ...end, start } : null;
}

function stateOf(c: Call, event: string, hasText: boolean): Review['state'] {
  const state =
    STATES[event] ??
    refuseReview(`Variable $event of type PullRequestReviewEvent was provided invalid value`);
  if (isVerdict({ state }) && pullOf(c).author === c.env.login) {
    refuseReview(
      `Review Can not ${state === 'approved' ? 'approve' : 'request changes on'} your own pull request`,
    );
  }
  if (state !== 'approved' && !hasText) refuseReview('You need to leave a comment.');
  return state;
}

function checkLoneComment(c: Call, body?: string): void {
  if (!body?.trim()) refuseComment('body', "can't be blank");
  if (pullOf(c).pendingReviewOf(c.env.login)) {
    refuseComment('user_id', 'can only have one pending review per pull request');
  }
}

export const reviewRoutes = routes()
  .basePath('/pulls/:number')
  .get('/reviews', (c) => {
    const pull = pullOf(c);
    return c.json(pageOf(c, pull.reviewsSeenBy(c.env.login)).map((review) => reviewJson(c, pull, review)));
  })
  .post('/reviews', async (c) => {
    const pull = pullOf(c);
    const { login } = c.env;
    const { event, body = '', commit_id = pull.headSha, comments = [] } = await c.req.json<ReviewBody>();
    if (pull.pendingReviewOf(login)) refuseReview('User can only have one pending review per pull request');
    if (!pull.repo.resolve(commit_id)) refuseReview('The commitOID is not part of the pull request');
    const state = event === undefined ? 'pending' : stateOf(c, event, !!body.trim() || comments.length > 0);
    const specs = comments.map(
      (sent) => specOf(pull, commit_id, sent) ?? refuseReview('Line could not be resolved'),
    );
    return c.json(reviewJson(c, pull, pull.review(login, state, body, specs, commit_id)));
  })
  .post('/reviews/:id/events', async (c) => {
    const pull = pullOf(c);
    const review = byId(c, pull.reviewsSeenBy(c.env.login));
    const { event = '', body = review.body } = await c.req.json<ReviewBody>();
    if (review.state !== 'pending') refuseReview('Could not submit a review that is not pending');
    const hasText = !!body.trim() || pull.commentsOf(review).length > 0;
    return c.json(reviewJson(c, pull, pull.submit(review, stateOf(c, event, hasText), body)));
  })
  .get('/reviews/:id/comments', (c) => {
    const pull = pullOf(c);
    const review = byId(c, pull.reviewsSeenBy(c.env.login));
    const comments = pull.commentsOf(review);
    return c.json(pageOf(c, comments).map((comment) => lineCommentJson(c, pull, comment)));
  })
  .get('/comments', (c) => {
    const pull = pullOf(c);
    const comments = pull.lineComments.filter(({ review }) => review.state !== 'pending');
    return c.json(pageOf(c, comments).map((comment) => lineCommentJson(c, pull, comment)));
  })
  .post('/comments', async (c) => {
    const pull = pullOf(c);
    const { commit_id = '', ...sent } = await c.req.json<CommentBody>();
    checkLoneComment(c, sent.body);
    if (!pull.repo.resolve(commit_id)) refuseComment('commit_id', 'is not part of the pull request');
    const spec =
      specOf(pull, commit_id, sent) ??
      refuseComment('pull_request_review_thread.line', 'must be part of the diff');
    return c.json(lineCommentJson(c, pull, pull.lineComment(c.env.login, spec, commit_id)), 201);
  })
  .post('/comments/:id/replies', async (c) => {
    const pull = pullOf(c);
    const firstComments = pull.lineComments.filter(({ replyTo }) => !replyTo);
    const { body } = await c.req.json<CommentBody>();
    checkLoneComment(c, body);
    return c.json(lineCommentJson(c, pull, pull.reply(byId(c, firstComments), c.env.login, body)), 201);
  });
