import { excerptDownTo } from '../model/lines';
import type { FakePull } from '../model/pull';
import { isTeam, isVerdict, type LineComment, type Review, type ReviewRequest } from '../model/records';
import { byId, pullOf, refuse, routes, timeOf, type Call } from '../wire';
import { commentJson } from './conversation';
import { pageOf } from './paging';
import { teamJson, userJson } from './shapes';

const EXCERPT_LINES = 4;

const EVENTS = {
  approved: 'APPROVED',
  changes_requested: 'REQUEST_CHANGES',
  commented: 'COMMENT',
  pending: 'PENDING',
};
const STATES = Object.keys(EVENTS) as Review['state'][];

interface ReviewBody {
  event?: string;
  body?: string;
  commit_id?: string;
  comments?: { path: string; body: string; new_position?: number; old_position?: number }[];
}

function reviewJson(c: Call, pull: FakePull, review: Review) {
  const isStanding = pull.standingVerdicts.includes(review);
  const isAskedAgain = pull.openRequests.some(({ reviewer }) => reviewer === review.author);
  return {
    id: review.id,
    user: review.author && userJson(c, review.author),
    team: null,
    state: EVENTS[review.state],
    body: review.body,
    commit_id: review.commitId,
    stale: review.commitId !== pull.headSha,
    official: isStanding && !isAskedAgain && pull.repo.mayWrite(review.author),
    // A new verdict dismisses the same reviewer's earlier one.
    dismissed: review.dismissed || (isVerdict(review) && !isStanding),
    comments_count: pull.commentsOf(review).length,
    submitted_at: timeOf(review.at),
    updated_at: timeOf(review.at),
  };
}

const requestJson = (c: Call, { id, reviewer, at }: ReviewRequest) => ({
  id,
  user: isTeam(reviewer) ? null : userJson(c, reviewer),
  team: isTeam(reviewer) ? teamJson(reviewer) : null,
  state: 'REQUEST_REVIEW',
  body: '',
  commit_id: '',
  stale: false,
  official: !isTeam(reviewer),
  dismissed: false,
  comments_count: 0,
  submitted_at: timeOf(at),
  updated_at: timeOf(at),
});

/** The lines stay as they were written, whatever is pushed later. */
function lineCommentJson(c: Call, pull: FakePull, comment: LineComment) {
  const { path, side, change, commitId, review } = comment;
  const line = comment.line ?? 0;
  return {
    ...commentJson(c, pull, comment),
    pull_request_review_id: review.id,
    resolver: null,
    path,
    commit_id: commitId,
    original_commit_id: '',
    diff_hunk: excerptDownTo(change, { side, line }, EXCERPT_LINES) ?? '',
    position: side === 'new' ? line : 0,
    original_position: side === 'old' ? line : 0,
  };
}

/** An event that is not known, such as GitHub's `APPROVE`, saves a pending review. */
function stateOf(
  c: Call,
  pull: FakePull,
  { event = '', body = '', comments = [] }: ReviewBody,
): Review['state'] {
  const state = STATES.find((known) => EVENTS[known] === event) ?? 'pending';
  if (isVerdict({ state }) && pull.author === c.env.login) {
    refuse(422, `${state === 'approved' ? 'approve' : 'reject'} your own pull is not allowed`);
  }
  if (!body.trim() && state !== 'approved') {
    if (state !== 'commented') refuse(422, `review event ${event} requires a body`);
    if (comments.length === 0) refuse(422, `review event ${event} requires a body or a comment`);
  }
  if (isVerdict({ state }) && pull.state !== 'open')
    refuse(422, "can't submit review for a closed or merged PR");
  return state;
}

export const reviewRoutes = routes()
  .basePath('/pulls/:number/reviews')
  .get('/', (c) => {
    const pull = pullOf(c);
    const seen = pull.reviewsSeenBy(c.env.login);
    const all = [...pull.openRequests, ...pull.reviews].sort((a, b) => a.id - b.id);
    // Other people's pending reviews are counted and paged, and only then left out.
    const rows = pageOf(c, all).filter((row) => 'reviewer' in row || seen.includes(row));
    return c.json(rows.map((row) => ('reviewer' in row ? requestJson(c, row) : reviewJson(c, pull, row))));
  })
  .post('/', async (c) => {
    const pull = pullOf(c);
    const { login } = c.env;
    const sent = await c.req.json<ReviewBody>();
    const state = stateOf(c, pull, sent);
    const commit = pull.repo.resolve(sent.commit_id || pull.headSha) ?? refuse(500, '');
    // A review begun earlier is published with this one, and loses its own text.
    const review = pull.pendingReviewOf(login) ?? pull.review(login, 'pending');
    review.commitId = commit.sha;
    for (const { path, body, new_position = 0, old_position } of sent.comments ?? []) {
      pull.addToReview(review, {
        path,
        body,
        side: old_position ? 'old' : 'new',
        line: old_position || new_position,
      });
    }
    return c.json(reviewJson(c, pull, pull.submit(review, state, sent.body ?? '')));
  })
  .get('/:id/comments', (c) => {
    const pull = pullOf(c);
    const review = byId(c, pull.reviewsSeenBy(c.env.login));
    const comments = pull.commentsOf(review);
    return c.json(comments.map((comment) => lineCommentJson(c, pull, comment)));
  });
