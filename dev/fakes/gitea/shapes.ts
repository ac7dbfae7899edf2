import { changesBetween, totalsOf } from '../model/changes';
import { sha1, type Commit } from '../model/git';
import type { FakePull } from '../model/pull';
import type { Login } from '../model/records';
import { MAIN, type FakeRepo } from '../model/repo';
import { timeOf, type Call } from '../wire';

export function userJson(c: Call, account: Login) {
  const login = account ?? 'Ghost';
  return {
    id: account === null ? -1 : parseInt(sha1(login).slice(0, 6), 16),
    login,
    username: login,
    full_name: '',
    avatar_url: '',
    html_url: `${c.env.forge.publicUrl}/${login}`,
  };
}

export const teamJson = (team: string) => ({
  id: parseInt(sha1(team).slice(0, 6), 16),
  name: team.split('/')[1],
  organization: null,
});

export const repoJson = (c: Call, repo: FakeRepo) => ({
  id: repo.id,
  owner: userJson(c, repo.owner),
  name: repo.name,
  full_name: repo.fullName,
  private: repo.private,
  archived: repo.archived,
  empty: false,
  fork: false,
  html_url: repo.webUrl,
  default_branch: MAIN,
  has_pull_requests: true,
  open_issues_count: 0,
  open_pr_counter: repo.openPulls.length,
  updated_at: timeOf(repo.pushedAt),
  permissions: {
    admin: repo.accessOf(c.env.login) === 'owner',
    push: repo.mayWrite(c.env.login),
    pull: true,
  },
  allow_merge_commits: repo.methods.includes('merge'),
  allow_squash_merge: repo.methods.includes('squash'),
  allow_rebase: repo.methods.includes('rebase'),
  default_merge_style: repo.methods[0],
  default_delete_branch_after_merge: repo.deletesBranches,
});

/** The fields that a search hit shares with a pull request. Only its title makes one a draft. */
export const issueJson = (c: Call, pull: FakePull) => ({
  id: pull.id,
  number: pull.number,
  user: userJson(c, pull.author),
  title: pull.draft && !pull.title.startsWith('WIP:') ? `WIP: ${pull.title}` : pull.title,
  body: pull.body,
  state: pull.state === 'open' ? 'open' : 'closed',
  comments: pull.comments.length,
  html_url: pull.webUrl,
  created_at: timeOf(pull.createdAt),
  updated_at: timeOf(pull.updatedAt),
  closed_at: timeOf(pull.closedAt),
});

export const mergeStateJson = ({ draft, merged, closedAt }: FakePull) => ({
  draft,
  merged: !!merged,
  merged_at: merged && timeOf(closedAt),
});

export const changesOf = (commit: Commit) => changesBetween(commit.parents[0] ?? commit, commit);

export function commitJson(c: Call, commit: Commit) {
  const { sha, author, at, message, parents } = commit;
  const person = { name: author ?? 'Ghost', email: `${author}@example.test`, date: timeOf(at) };
  const changes = changesOf(commit);
  const { additions, deletions } = totalsOf(changes);
  const files = changes.flatMap(({ path, oldPath, status }) =>
    status === 'renamed'
      ? [
          { filename: path, status: 'added' },
          { filename: oldPath, status: 'removed' },
        ]
      : [{ filename: path, status }],
  );
  return {
    sha,
    created: timeOf(at),
    commit: { author: person, committer: person, message: `${message}\n` },
    author: author && userJson(c, author),
    parents: parents.map((parent) => ({ sha: parent.sha })),
    files: c.req.query('files') === 'false' ? null : files,
    stats: { total: additions + deletions, additions, deletions },
  };
}
