import type { FakePull } from '../model/pull';
import { newestFirst, pullsInState, routes, type Call } from '../wire';
import { linkedPageOf } from './paging';
import { issueJson, mergeStateJson } from './shapes';

const FILTERS: Record<string, (pull: FakePull, login: string) => boolean> = {
  review_requested: (pull, login) => pull.awaits(login),
  created: (pull, login) => pull.author === login,
  // An unsent review counts too.
  reviewed: (pull, login) =>
    pull.author !== login && [...pull.reviews, ...pull.comments].some(({ author }) => author === login),
  mentioned: (pull, login) => pull.mentions(login),
  assigned: () => false,
};

/** A hit is an issue: it has no head, branches or reviews. */
function hitJson(c: Call, pull: FakePull) {
  const { id, name, owner, fullName } = pull.repo;
  return {
    ...issueJson(c, pull),
    pull_request: { ...mergeStateJson(pull), html_url: pull.webUrl },
    repository: { id, name, owner, full_name: fullName },
  };
}

export const searchRoutes = routes().get('/repos/issues/search', (c) => {
  const { forge, login } = c.env;
  const query = c.req.query();
  const filters = Object.entries(FILTERS).filter(([name]) => query[name] === 'true');
  const hits = forge.repos
    .filter((repo) => repo.accessOf(login) !== 'none' && repo.owner === (query.owner ?? repo.owner))
    .flatMap(({ pulls }) => pullsInState(pulls, query.state))
    // Without a token the filters are ignored, and every public repository's pull requests come back.
    .filter((pull) => login === null || filters.every(([, test]) => test(pull, login)));
  return c.json(linkedPageOf(c, newestFirst(hits, 'createdAt')).map((pull) => hitJson(c, pull)));
});
