import type { Commit } from '../model/git';
import type { FakePull } from '../model/pull';
import { isTeam, type PullEvent, type Stamp } from '../model/records';
import { pullOf, refuse, routes, timeOf, type Call } from '../wire';
import { pageOf } from './paging';
import { teamJson, userJson } from './shapes';

const STATE_EVENTS = { closed: 'close', reopened: 'reopen', merged: 'merge_pull' };

export const commentJson = (
  c: Call,
  pull: FakePull,
  { id, author, at, body = '' }: Stamp & { body?: string },
) => ({
  id,
  user: userJson(c, author),
  body,
  html_url: `${pull.webUrl}#issuecomment-${id}`,
  created_at: timeOf(at),
  updated_at: timeOf(at),
});

const pushFields = (isForced: boolean, commits: Commit[]) => ({
  type: 'pull_push',
  body: JSON.stringify({ is_force_push: isForced, commit_ids: commits.map(({ sha }) => sha) }),
});

function fieldsOf(pull: FakePull, event: PullEvent): object {
  switch (event.type) {
    case 'pushed':
      return pushFields(false, event.commits);
    case 'forcePushed':
      return pushFields(true, [event.from, event.to]);
    case 'dismissed':
      return { type: 'dismiss_review', review_id: event.review.id };
    case 'labeled':
      return { type: 'label', body: '1', label: { name: event.label } };
    case 'renamed':
      return { type: 'change_title', old_title: event.from, new_title: event.to };
    case 'branchDeleted':
      return { type: 'delete_branch', old_ref: pull.branch };
    default:
      return { type: STATE_EVENTS[event.type] };
  }
}

/** Line comments have no fields: they take up a place on a page and are then filtered out. */
function timelineOf(c: Call, pull: FakePull): { stamp: Stamp; fields: object | null }[] {
  const entries = [
    ...pull.comments.map((stamp) => ({ stamp, fields: { type: 'comment' } })),
    ...pull.events.map((stamp) => ({ stamp, fields: fieldsOf(pull, stamp) })),
    ...pull.lineComments.map((stamp) => ({ stamp, fields: null })),
    ...pull
      .reviewsSeenBy(c.env.login)
      .map((stamp) => ({ stamp, fields: { type: 'review', review_id: stamp.id } })),
    ...pull.requests.map(({ reviewer, ...stamp }) => {
      const asked = isTeam(reviewer)
        ? { assignee_team: teamJson(reviewer) }
        : { assignee: userJson(c, reviewer) };
      return { stamp, fields: { type: 'review_request', review_id: stamp.id, ...asked } };
    }),
  ];
  return entries.sort((a, b) => a.stamp.at - b.stamp.at);
}

export const conversationRoutes = routes()
  .basePath('/issues/:number')
  .get('/timeline', (c) => {
    const pull = pullOf(c);
    const all = timelineOf(c, pull);
    const blank = { review_id: 0, assignee: null, assignee_team: null, removed_assignee: false, label: null };
    const rows = (c.req.query('page') ? pageOf(c, all) : all).flatMap(({ stamp, fields }) =>
      fields ? { ...commentJson(c, pull, stamp), ...blank, ...fields } : [],
    );
    c.header('x-total-count', `${rows.length}`);
    return c.json(rows.length > 0 ? rows : null);
  })
  // `page` and `limit` are ignored here.
  .get('/comments', (c) => {
    const pull = pullOf(c);
    c.header('x-total-count', `${pull.comments.length}`);
    return c.json(pull.comments.map((comment) => commentJson(c, pull, comment)));
  })
  .post('/comments', async (c) => {
    const pull = pullOf(c);
    const { body } = await c.req.json<{ body?: string }>();
    if (!body) refuse(422, '[Body]: Required');
    return c.json(commentJson(c, pull, pull.comment(c.env.login, body)), 201);
  });
