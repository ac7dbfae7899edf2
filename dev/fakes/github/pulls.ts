import { totalsOf } from '../model/changes';
import { stateOfAll } from '../model/checks';
import { diffText } from '../model/git-diff';
import { brokenRuleOf } from '../model/protection';
import type { FakePull } from '../model/pull';
import { isTeam } from '../model/records';
import { MAIN } from '../model/repo';
import { newestFirst, notFound, pullOf, pullsInState, refuse, routes, timeOf, type Call } from '../wire';
import { pageOf } from './paging';
import {
  bodyJson,
  commitJson,
  fileJson,
  issueJson,
  MAX_DIFF_FILES,
  MAX_DIFF_LINES,
  repoJson,
  teamJson,
  userJson,
} from './shapes';

const MAX_LISTED_FILES = 3000;

function headJson({ repo, author, fork, branch: ref, headSha: sha }: FakePull) {
  const owner = fork ? author : repo.owner;
  if (owner === null) return { label: null, ref, sha, user: null, repo: null };
  const user = userJson(repo.forge, owner);
  const forked = fork && { id: repo.id + 500_000, full_name: `${owner}/${repo.name}`, owner: user, fork };
  return { label: `${owner}:${ref}`, ref, sha, user, repo: { ...repoJson(repo), ...forked } };
}

function rowJson(pull: FakePull) {
  const repo = repoJson(pull.repo);
  const asked = pull.openRequests.map(({ reviewer }) => reviewer);
  return {
    ...issueJson(pull),
    merged_at: pull.merged && timeOf(pull.closedAt),
    requested_reviewers: asked
      .filter((name) => !isTeam(name))
      .map((login) => userJson(pull.repo.forge, login)),
    requested_teams: asked.filter(isTeam).map(teamJson),
    head: headJson(pull),
    base: { label: `${pull.repo.owner}:${MAIN}`, ref: MAIN, sha: pull.base.sha, user: repo.owner, repo },
  };
}

function mergeableStateOf(pull: FakePull): string {
  if (pull.merged || pull.isChecking) return 'unknown';
  if (pull.hasConflict) return 'dirty';
  if (pull.draft) return 'draft';
  const rule = brokenRuleOf(pull);
  if (rule) return pull.isBehind && pull.repo.protection?.upToDate ? 'behind' : 'blocked';
  return stateOfAll(pull.checks) === 'success' ? 'clean' : 'unstable';
}

function detailJson(c: Call, pull: FakePull) {
  const state = mergeableStateOf(pull);
  return {
    ...bodyJson(c, pull.body),
    ...rowJson(pull),
    merged: !!pull.merged,
    mergeable: state === 'unknown' ? null : state !== 'dirty',
    mergeable_state: state,
    comments: pull.comments.length,
    review_comments: pull.lineComments.filter(({ review }) => review.state !== 'pending').length,
    commits: pull.commits.length,
    ...totalsOf(pull.changes),
    changed_files: pull.changes.length,
    ...(pull.isStacked && { stack: { base: { ref: MAIN }, size: 2, position: 2, number: 1 } }),
  };
}

function wholeDiff({ changes }: FakePull): string {
  const { additions, deletions } = totalsOf(changes);
  if (changes.length <= MAX_DIFF_FILES && additions + deletions <= MAX_DIFF_LINES) return diffText(changes);
  const errors = [{ resource: 'PullRequest', field: 'diff', code: 'too_large' }];
  refuse(406, 'Sorry, the diff exceeded the maximum size.', { errors });
}

export const pullRoutes = routes()
  .get('/pulls', (c) => {
    const { state, sort = 'created', direction = sort === 'created' ? 'desc' : 'asc' } = c.req.query();
    const pulls = newestFirst(
      pullsInState(c.var.repo.pulls, state),
      sort === 'updated' ? 'updatedAt' : 'createdAt',
    );
    return c.json(pageOf(c, direction === 'asc' ? pulls.reverse() : pulls).map(rowJson));
  })
  .get('/pulls/:number', (c) =>
    c.req.header('accept')?.endsWith('.diff')
      ? c.text(wholeDiff(pullOf(c)))
      : c.json(detailJson(c, pullOf(c))),
  )
  .patch('/pulls/:number', async (c) => {
    const pull = pullOf(c);
    const { login } = c.env;
    const { state } = await c.req.json<{ state?: string }>();
    if (pull.author !== login && !pull.repo.mayWrite(login)) notFound(c);
    if (state === 'open' && (pull.merged || pull.branchDeleted)) {
      const why = pull.merged
        ? 'The pull request has been merged.'
        : `The ${pull.branch} branch has been deleted.`;
      const error = {
        resource: 'PullRequest',
        code: 'custom',
        field: 'state',
        message: `state cannot be changed. ${why}`,
      };
      refuse(422, 'Validation Failed', { errors: [error] });
    }
    if (state === 'open') pull.reopen(login);
    if (state === 'closed' && !pull.merged) pull.close(login);
    return c.json(detailJson(c, pull));
  })
  .get('/pulls/:number/files', (c) => {
    const { changes, omittedPatches } = pullOf(c);
    const page = pageOf(c, changes.slice(0, MAX_LISTED_FILES));
    return c.json(page.map((change) => fileJson(change, omittedPatches.get(change.path))));
  })
  .get('/pulls/:number/commits', (c) =>
    c.json(pageOf(c, pullOf(c).commits).map((commit) => commitJson(c.env.forge, commit))),
  );
