import type { Change } from '../model/changes';
import type { Forge } from '../model/forge';
import { sha1, type Commit } from '../model/git';
import { patchText } from '../model/git-diff';
import type { FakePull } from '../model/pull';
import type { Login } from '../model/records';
import { MAIN, type FakeRepo } from '../model/repo';
import { timeOf, type Call } from '../wire';
import { API_PATH } from './paging';

export const MAX_DIFF_LINES = 20_000;
export const MAX_DIFF_FILES = 300;
const MAX_PATCH_BYTES = 500_000;

export const repoApiUrl = ({ forge, fullName }: FakeRepo): string =>
  `${forge.publicUrl}${API_PATH}/repos/${fullName}`;

export const userJson = ({ publicUrl }: Forge, login: Login) =>
  login === null
    ? null
    : {
        login,
        id: parseInt(sha1(login).slice(0, 6), 16),
        type: login.endsWith('[bot]') ? 'Bot' : 'User',
        avatar_url: '',
        html_url: `${publicUrl}/${login}`,
      };

export function teamJson(team: string) {
  const [, slug] = team.split('/');
  return { name: slug, slug };
}

export const repoJson = (repo: FakeRepo) => ({
  id: repo.id,
  name: repo.name,
  full_name: repo.fullName,
  owner: userJson(repo.forge, repo.owner),
  private: repo.private,
  archived: repo.archived,
  fork: false,
  url: repoApiUrl(repo),
  html_url: repo.webUrl,
  default_branch: MAIN,
  open_issues_count: repo.openPulls.length,
  pushed_at: timeOf(repo.pushedAt),
  updated_at: timeOf(repo.head.at),
});

/** The `full` media type adds rendered text. Only its signed attachment links are imitated. */
export function bodyJson(c: Call, body: string) {
  if (!c.req.header('accept')?.includes('.full')) return { body };
  const links = body.match(/https?:[^\s"(]+\/user-attachments\/assets\/[\da-f-]+/g) ?? [];
  return { body, body_html: links.map((link) => `<img src="${link}?jwt=signed&amp;v=1">`).join('') };
}

/** The fields that a search hit shares with a pull request. */
export const issueJson = (pull: FakePull) => ({
  id: pull.id,
  number: pull.number,
  title: pull.title,
  body: pull.body || null,
  user: userJson(pull.repo.forge, pull.author),
  state: pull.state === 'open' ? 'open' : 'closed',
  draft: pull.draft,
  locked: false,
  assignees: [],
  html_url: pull.webUrl,
  created_at: timeOf(pull.createdAt),
  updated_at: timeOf(pull.updatedAt),
  closed_at: timeOf(pull.closedAt),
});

export function gitCommitJson({ sha, author, at, message, parents }: Commit) {
  const person = { name: author ?? 'ghost', email: `${author}@example.test`, date: timeOf(at) };
  return {
    sha,
    author: person,
    committer: person,
    message,
    parents: parents.map((parent) => ({ sha: parent.sha })),
  };
}

export function commitJson(forge: Forge, commit: Commit) {
  const { sha, parents, ...details } = gitCommitJson(commit);
  const user = userJson(forge, commit.author);
  return { sha, commit: details, author: user, committer: user, parents };
}

export function fileJson(change: Change, omitted?: { counts: boolean }) {
  const { additions, deletions } = omitted?.counts === false ? { additions: 0, deletions: 0 } : change;
  const patch = patchText(change);
  const isSent =
    !omitted && patch && patch.length <= MAX_PATCH_BYTES && additions + deletions <= MAX_DIFF_LINES;
  return {
    sha: (change.after ?? change.before)?.id,
    filename: change.path,
    status:
      change.status === 'modified' && change.before?.id === change.after?.id ? 'changed' : change.status,
    additions,
    deletions,
    changes: additions + deletions,
    ...(isSent && { patch }),
    ...(change.status === 'renamed' && { previous_filename: change.oldPath }),
  };
}
