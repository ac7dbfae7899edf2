import type { FakePull } from '../model/pull';
import { isTeam, type Comment, type PullEvent, type Stamp } from '../model/records';
import { pullOf, refuse, routes, timeOf, type Call } from '../wire';
import { pageOf } from './paging';
import { reviewJson } from './review-shapes';
import { bodyJson, gitCommitJson, teamJson, userJson } from './shapes';

const commentJson = (c: Call, pull: FakePull, { id, author, body, at }: Comment) => ({
  id,
  user: userJson(c.env.forge, author),
  ...bodyJson(c, body),
  html_url: `${pull.webUrl}#issuecomment-${id}`,
  created_at: timeOf(at),
  updated_at: timeOf(at),
});

/** A push is no event: its commits are listed one by one. A merge is two. */
function fieldsOf(event: PullEvent): object[] {
  switch (event.type) {
    case 'pushed':
      return [];
    case 'forcePushed':
      return [{ event: 'head_ref_force_pushed', commit_id: event.to.sha }];
    case 'dismissed':
      return [
        {
          event: 'review_dismissed',
          dismissed_review: { state: event.review.state, review_id: event.review.id },
        },
      ];
    case 'labeled':
      return [{ event: 'labeled', label: { name: event.label, color: 'cccccc' } }];
    case 'renamed':
      return [{ event: 'renamed', rename: { from: event.from, to: event.to } }];
    case 'merged':
      return [{ event: 'merged' }, { event: 'closed', id: event.id + 500_000 }];
    case 'branchDeleted':
      return [{ event: 'head_ref_deleted' }];
    default:
      return [{ event: event.type }];
  }
}

function timelineOf(c: Call, pull: FakePull): object[] {
  const { forge, login } = c.env;
  const entry = ({ id, author, at }: Stamp, fields: object) => ({
    at,
    json: { id, actor: userJson(forge, author), created_at: timeOf(at), ...fields },
  });
  const entries = [
    ...pull.commits.map((commit) => ({
      at: commit.at,
      json: { event: 'committed', ...gitCommitJson(commit) },
    })),
    ...pull.comments.map((comment) =>
      entry(comment, { event: 'commented', ...commentJson(c, pull, comment) }),
    ),
    ...pull.events.flatMap((event) => fieldsOf(event).map((fields) => entry(event, fields))),
    ...pull.requests.map(({ reviewer, ...stamp }) =>
      entry(stamp, {
        event: 'review_requested',
        review_requester: userJson(forge, stamp.author),
        ...(isTeam(reviewer)
          ? { requested_team: teamJson(reviewer) }
          : { requested_reviewer: userJson(forge, reviewer) }),
      }),
    ),
    ...pull.reviewsSeenBy(login).map((review) => {
      const json = reviewJson(c, pull, review);
      return {
        at: review.at,
        json: { ...json, event: 'reviewed', state: json.state.toLowerCase(), body: json.body || null },
      };
    }),
  ];
  return entries.sort((a, b) => a.at - b.at).map(({ json }) => json);
}

export const conversationRoutes = routes()
  .get('/issues/:number/timeline', (c) => c.json(pageOf(c, timelineOf(c, pullOf(c)))))
  .get('/issues/:number/comments', (c) => {
    const pull = pullOf(c);
    return c.json(pageOf(c, pull.comments).map((comment) => commentJson(c, pull, comment)));
  })
  .post('/issues/:number/comments', async (c) => {
    const pull = pullOf(c);
    const { body } = await c.req.json<{ body?: string }>();
    if (!body?.trim()) {
      const error = {
        resource: 'IssueComment',
        code: 'unprocessable',
        field: 'data',
        message: 'Body cannot be blank',
      };
      refuse(422, 'Validation Failed', { errors: [error] });
    }
    return c.json(commentJson(c, pull, pull.comment(c.env.login, body)), 201);
  });
