import type { FakePull } from '../model/pull';
import type { FakeRepo } from '../model/repo';
import { newestFirst, refuse, routes, timeOf, type Caller } from '../wire';
import { pageOf, pageSizeOf } from './paging';
import { issueJson, repoApiUrl } from './shapes';

const MAX_HITS = 1000;

const isAsked = (pull: FakePull, name: string) => pull.openRequests.some(({ reviewer }) => reviewer === name);

const QUALIFIERS: Record<string, (pull: FakePull, value: string) => boolean> = {
  is: (pull, value) =>
    value === 'pr' || value === pull.state || (value === 'closed' && pull.state === 'merged'),
  archived: (pull, value) => `${pull.repo.archived}` === value,
  repo: (pull, name) => pull.repo.fullName === name,
  author: (pull, login) => pull.author === login,
  involves: (pull, login) =>
    [pull, ...pull.comments].some(({ author }) => author === login) || pull.mentions(login),
  'reviewed-by': (pull, login) => pull.reviewsSeenBy(null).some(({ author }) => author === login),
  'review-requested': (pull, login) => pull.awaits(login),
  'user-review-requested': isAsked,
  'team-review-requested': isAsked,
};

/** A classic token without the `repo` scope sees no private repository. */
export const isVisible = (repo: FakeRepo, { grant, login }: Caller): boolean =>
  repo.accessOf(login) !== 'none' &&
  (!repo.private || !!grant?.fineGrained || !!grant?.scopes.includes('repo'));

function testOf(term: string, { login }: Caller): (pull: FakePull) => boolean {
  const [name = '', typed] = term.split(':');
  const qualifier = QUALIFIERS[name];
  const value = typed === '@me' ? login : typed;
  if (qualifier && value) return (pull) => qualifier(pull, value);
  const error = { resource: 'Search', field: 'q', code: 'invalid', message: `Cannot search for "${term}".` };
  refuse(422, 'Validation Failed', { errors: [error] });
}

/** A hit is an issue: it has no head, branches or reviewers, and names its repository only in a URL. */
const hitJson = (pull: FakePull) => ({
  ...issueJson(pull),
  repository_url: repoApiUrl(pull.repo),
  comments: pull.comments.length,
  pull_request: { html_url: pull.webUrl, merged_at: pull.merged && timeOf(pull.closedAt) },
});

export const searchRoutes = routes().get('/search/issues', (c) => {
  const { q = '', sort, page = '1' } = c.req.query();
  if ((Number(page) - 1) * pageSizeOf(c) >= MAX_HITS)
    refuse(422, 'Only the first 1000 search results are available');
  const tests = q.split(' ').map((term) => testOf(term, c.env));
  const hits = c.env.forge.repos
    .filter((repo) => isVisible(repo, c.env))
    .flatMap(({ pulls }) => pulls.filter((pull) => tests.every((test) => test(pull))));
  const sorted = newestFirst(hits, sort === 'updated' ? 'updatedAt' : 'createdAt');
  const items = pageOf(c, sorted.slice(0, MAX_HITS)).map(hitJson);
  return c.json({ total_count: hits.length, incomplete_results: false, items });
});
