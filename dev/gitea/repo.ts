import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { MERGE_METHODS, type MergeMethod } from '@/lib/model/host';
import { ME } from '../logins';
import { createClone, type Files } from './clone';
import { createPull, reviewersOf, type RepoParts } from './pull';
import { runJobs, workflowOf, type Jobs } from './runner';
import { ADMIN } from './server';
import { onceEach, type Site } from './site';
import { waitFor } from './wait';

export interface RepoSpec {
  files?: Files;
  private?: boolean;
  watched?: boolean;
  /** The test user's. `owner` extends to all of the organisation's repositories. */
  access?: 'owner' | 'write' | 'read';
  methods?: readonly MergeMethod[];
  protection?: { approvals?: number; checks?: string[]; upToDate?: boolean };
  /** Every pull request starts these Actions jobs, and they wait for `runJobs`. */
  jobs?: Jobs;
}

interface PullSpec {
  title?: string;
  body?: string;
  author?: string;
  reviewers?: string[];
  draft?: boolean;
  branch?: string;
  files?: Files;
}

async function applyRules(site: Site, path: string, { methods = MERGE_METHODS, protection }: RepoSpec) {
  await site.admin('PATCH', path, {
    has_pull_requests: true,
    allow_merge_commits: methods.includes('merge'),
    allow_squash_merge: methods.includes('squash'),
    allow_rebase: methods.includes('rebase'),
  });
  if (!protection) return;
  await site.admin('POST', `${path}/branch_protections`, {
    rule_name: 'main',
    enable_push: true,
    required_approvals: protection.approvals,
    enable_status_check: protection.checks !== undefined,
    status_check_contexts: protection.checks,
    block_on_outdated_branch: protection.upToDate,
  });
}

async function makeOwner(site: Site, organization: string) {
  const teams = await site.admin<{ id: number; name: string }[]>('GET', `/orgs/${organization}/teams`);
  await site.admin('PUT', `/teams/${teams.find(({ name }) => name === 'Owners')?.id}/members/${ME}`);
}

/**
 * Opening a pull request starts the gitea program once for each git hook, only for it to see that the push
 * is the server's own and stop. Bulk seeding skips that. Returns what puts the hooks back.
 */
async function suspendHooks(site: Site, fullName: string) {
  const hooks = join(site.home, 'data/gitea-repositories', `${fullName.toLowerCase()}.git/hooks`);
  await rename(hooks, `${hooks}.off`);
  return () => rename(`${hooks}.off`, hooks);
}

/** The owner in `OWNER/NAME` is the test user or an organisation. */
export async function createRepo(site: Site, fullName: string, spec: RepoSpec) {
  const { access = 'write', watched = true, jobs } = spec;
  const [owner = '', repo = ''] = fullName.split('/');
  const name = { owner, repo };
  const path = () => `/repos/${owner}/${name.repo}`;
  const clone = await createClone(site, () => `${owner}/${name.repo}`);

  const admit = onceEach(async (login) => {
    await site.user(login);
    if (login === owner) return;
    if (login === ME && access === 'owner') return makeOwner(site, owner);
    await site.admin('PUT', `${path()}/collaborators/${login}`, {
      permission: login === ME ? access : 'write',
    });
  });
  const api: RepoParts['api'] = async (login, method, below, body) => {
    await admit(login);
    return site.api(login, method, path() + below, body);
  };
  const parts = { site, clone, name, api, admit };

  await (owner === ME ? site.user(ME) : site.organization(owner));
  await site.admin('POST', `/admin/users/${owner}/repos`, {
    name: repo,
    private: spec.private,
    default_branch: 'main',
  });
  const workflow = jobs && { '.gitea/workflows/ci.yml': workflowOf(jobs) };
  await clone.commit({
    branch: 'main',
    author: ADMIN,
    files: { 'README.md': `# ${repo}\n`, ...workflow, ...spec.files },
  });
  await clone.push(ADMIN, ['main']);
  await waitFor('the first push', async () => !(await site.admin<{ empty: boolean }>('GET', path())).empty);
  await applyRules(site, path(), spec);
  await admit(ME);
  if (watched) await api(ME, 'PUT', '/subscription');

  let branchCount = 0;

  /** Opens many pull requests with one push for each author. */
  async function pulls(specs: PullSpec[]) {
    await clone.fetch(ADMIN);
    const heads = [];
    for (const { author = 'wren', branch = `change-${++branchCount}`, ...rest } of specs) {
      const files = rest.files ?? { [`${branch}.txt`]: `${branch}\n` };
      heads.push({
        ...rest,
        author,
        branch,
        headSha: await clone.commit({ branch, parent: 'main', author, files }),
      });
    }
    for (const author of new Set(heads.map((head) => head.author))) {
      await admit(author);
      await clone.push(
        author,
        heads.filter((head) => head.author === author).map((head) => head.branch),
      );
    }
    const restoreHooks = specs.length > 1 ? await suspendHooks(site, `${owner}/${name.repo}`) : null;
    const opened = [];
    for (const { title, body, draft, reviewers = [ME], ...head } of heads) {
      const { number } = await api<{ number: number }>(head.author, 'POST', '/pulls', {
        title: `${draft ? 'WIP: ' : ''}${title ?? head.branch}`,
        body,
        head: head.branch,
        base: 'main',
        ...(await reviewersOf(
          parts,
          reviewers.filter((login) => login !== head.author),
        )),
      });
      opened.push(createPull(parts, { ...head, number }));
    }
    await restoreHooks?.();
    return opened;
  }

  return {
    pulls,
    pull: async (pullSpec: PullSpec = {}) => (await pulls([pullSpec]))[0]!,
    /** Moves main, which leaves open pull requests behind or in conflict. */
    async commit(files: Files): Promise<void> {
      await clone.fetch(ADMIN);
      await clone.commit({ branch: 'main', parent: 'main^0', author: ADMIN, files });
      await clone.push(ADMIN, ['main']);
    },
    /** Runs git on a fresh copy of the server's branches. */
    async git(...args: string[]): Promise<string> {
      await clone.fetch(ADMIN);
      return clone.git(args);
    },
    async rename(newFullName: string): Promise<void> {
      const newName = newFullName.slice(owner.length + 1);
      await site.admin('PATCH', path(), { name: newName });
      name.repo = newName;
    },
    webhook: (url: string, secret: string) =>
      site.admin('POST', `${path()}/hooks`, {
        type: 'gitea',
        active: true,
        events: ['pull_request'],
        config: { url, secret, content_type: 'json' },
      }),
    runJobs: () => runJobs(site, path(), jobs ?? {}),
  };
}
