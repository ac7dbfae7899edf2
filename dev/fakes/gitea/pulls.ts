import { totalsOf, type Change } from '../model/changes';
import { diffText } from '../model/git-diff';
import type { FakePull } from '../model/pull';
import { isTeam } from '../model/records';
import { MAIN } from '../model/repo';
import { newestFirst, pullOf, pullsInState, refuse, routes, type Call } from '../wire';
import { linkedPageOf } from './paging';
import { commitJson, issueJson, mergeStateJson, repoJson, teamJson, userJson } from './shapes';

function headJson(c: Call, { repo, author, fork, branch, branchDeleted, number, headSha }: FakePull) {
  const forked = fork && {
    id: repo.id + 500_000,
    full_name: `${author}/${repo.name}`,
    owner: userJson(c, author),
    fork,
  };
  const source = fork && author === null ? null : { ...repoJson(c, repo), ...forked };
  const ref = branchDeleted || !source ? `refs/pull/${number}/head` : branch;
  return { label: branch, ref, sha: headSha, repo_id: source?.id ?? -1, repo: source };
}

function rowJson(c: Call, pull: FakePull) {
  const { repo } = pull;
  // The list never clears, gains whoever reviews unasked, and holds null for a deleted account.
  const reviewers = new Set([
    ...pull.requests.map(({ reviewer }) => reviewer).filter((name) => !isTeam(name)),
    ...pull.reviewsSeenBy(null).map(({ author }) => author),
  ]);
  return {
    ...issueJson(c, pull),
    ...mergeStateJson(pull),
    requested_reviewers:
      reviewers.size > 0 ? [...reviewers].map((login) => login && userJson(c, login)) : null,
    mergeable: !pull.merged && !pull.draft && !pull.isChecking && !pull.hasConflict,
    base: { label: MAIN, ref: MAIN, sha: repo.head.sha, repo_id: repo.id, repo: repoJson(c, repo) },
    head: headJson(c, pull),
    merge_base: pull.mergeBase.sha,
  };
}

const detailJson = (c: Call, pull: FakePull) => ({
  ...rowJson(c, pull),
  requested_reviewers_teams: pull.openRequests.flatMap(({ reviewer }) =>
    isTeam(reviewer) ? teamJson(reviewer) : [],
  ),
  // Despite its name, this counts reviews.
  review_comments: pull.reviews.length || undefined,
  ...totalsOf(pull.changes),
  changed_files: pull.changes.length,
});

function fileJson({ path, oldPath, status, additions, deletions }: Change) {
  const changes = additions + deletions;
  const names = {
    added: 'added',
    removed: 'deleted',
    renamed: 'renamed',
    modified: changes ? 'changed' : 'unchanged',
  };
  const previous = status === 'renamed' && { previous_filename: oldPath };
  return { filename: path, ...previous, status: names[status], additions, deletions, changes };
}

export const pullRoutes = routes()
  .get('/pulls', (c) => {
    const { state, sort } = c.req.query();
    const pulls = newestFirst(
      pullsInState(c.var.repo.pulls, state),
      sort === 'recentupdate' ? 'updatedAt' : 'createdAt',
    );
    return c.json(linkedPageOf(c, pulls).map((pull) => rowJson(c, pull)));
  })
  .get('/pulls/:number', (c) =>
    c.req.param('number').endsWith('.diff')
      ? c.text(diffText(pullOf(c).changes))
      : c.json(detailJson(c, pullOf(c))),
  )
  .patch('/pulls/:number', async (c) => {
    const pull = pullOf(c);
    const { login } = c.env;
    const { state } = await c.req.json<{ state?: string }>();
    if (pull.author !== login && !pull.repo.mayWrite(login)) return c.body(null, 403);
    if (state && pull.merged) refuse(412, 'cannot change state of this pull request, it was already merged');
    if (state === 'open') pull.reopen(login);
    if (state === 'closed') pull.close(login);
    return c.json(detailJson(c, pull), 201);
  })
  .get('/pulls/:number/files', (c) => c.json(linkedPageOf(c, pullOf(c).changes).map(fileJson)))
  .get('/pulls/:number/commits', (c) =>
    c.json(linkedPageOf(c, pullOf(c).commits.reverse()).map((commit) => commitJson(c, commit))),
  );
