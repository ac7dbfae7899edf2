import { SCOPES } from '@/lib/hosts/gitea/identity';
import type { Host } from '@/lib/model/host';
import { ME } from '../logins';
import { createRepo, type RepoSpec } from './repo';
import { launchServer, type ServerOptions } from './server';
import { createSite } from './site';

const TEAM_UNITS = { 'repo.code': 'write', 'repo.issues': 'write', 'repo.pulls': 'write' };

export type RealGitea = Awaited<ReturnType<typeof startGitea>>;

/** A real, throwaway Gitea. It is seeded like a fake host, except that every call must be awaited. */
export async function startGitea(options: ServerOptions = {}) {
  const server = await launchServer(options);
  const { baseUrl, databasePath, logDirectory } = server;
  const site = createSite(server);
  const addToken = ({ login = ME, scopes = SCOPES }: { login?: string; scopes?: string[] } = {}) =>
    site.createToken(login, scopes);
  const myToken = await addToken();

  return {
    baseUrl,
    databasePath,
    logDirectory,
    login: ME,
    /** The test user's, with the smallest scopes that the app works with. */
    token: myToken,
    addToken,
    /** Calls `/api/v1` as any user, and throws on an error status. */
    api: site.api,
    repo: (fullName: string, spec: RepoSpec = {}) => createRepo(site, fullName, spec),
    async team(fullName: string, members: string[]): Promise<void> {
      const [organization = '', name] = fullName.split('/');
      await Promise.all([site.organization(organization), ...members.map(site.user)]);
      const team = { name, includes_all_repositories: true, units_map: TEAM_UNITS };
      const { id } = await site.admin<{ id: number }>('POST', `/orgs/${organization}/teams`, team);
      for (const login of members) await site.admin('PUT', `/teams/${id}/members/${login}`);
    },
    /** The record and the token with which the app would have saved this host. */
    seed(overrides: Partial<Host> = {}, token: string | null = myToken) {
      const host: Host = {
        id: 'real-gitea',
        kind: 'gitea',
        baseUrl,
        publicUrl: options.publicUrl ?? null,
        displayName: 'Gitea',
        login: token === null ? null : ME,
        hasToken: token !== null,
        defaultMergeMethod: 'merge',
        logProxyUrl: null,
        followed: [],
        createdAt: new Date().toISOString(),
        ...overrides,
      };
      return { host, token };
    },
    close: server.stop,
  };
}
