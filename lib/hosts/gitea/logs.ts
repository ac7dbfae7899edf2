import * as z from 'zod';
import { failureOf, isRefusal } from '../../http/failure';
import type { Send } from '../../http/types';
import { readThroughProxy } from '../../logs/proxy';
import { logTextOf } from '../../logs/reply';
import { missing, notFound, type LogResult, type LogSource, type MissingReason } from '../../logs/source';
import type { Check } from '../../model/check';
import { repoName, type RepoRef } from '../../model/host';
import type { ClientParts } from '../client';
import { recall, remember } from '../memory';
import { encodePath, repoPath } from '../paths';
import { ifOffered, readJson } from '../read';
import { findJobId, parseJobLink, type JobLink } from './logs-job';

const versionSchema = z.object({ version: z.string() });
const visibilitySchema = z.object({ private: z.boolean() });

/** How this user can reach one job's log. */
interface Route {
  /** Where the host itself serves it. */
  url: string | null;
  /** False where the link holds ids, which the proxy would take for another job's numbers. */
  mayUseProxy: boolean;
  /** What to say when neither serves it. Null when `url` is the last word. */
  otherwise: MissingReason | null;
}

/** For when the API does not name the job: an old server, a reader who is not the owner, or no token. */
async function routeAroundApi(parts: ClientParts, repo: RepoRef, link: JobLink): Promise<Route> {
  const { host } = parts;
  const [{ version }, { private: isPrivate }] = await Promise.all([
    readJson(parts, { url: '/version' }, versionSchema),
    readJson(parts, { url: repoPath(repo) }, visibilitySchema),
  ]);
  const [major = 0, minor = 0] = version.split('.').map((part) => parseInt(part, 10));
  const isForgejo = version.includes('+gitea-');
  const hasOpenApi = isForgejo ? major >= 16 : major > 1 || minor >= 26;
  const hasOwnersApi = !isForgejo && minor === 25;
  const webUrl = `${host.baseUrl}/${encodePath(repoName(repo))}/actions/runs/${link.run}/jobs/${link.job}/logs`;
  const withApi = host.hasToken ? 'unknownJob' : 'needsToken';
  return {
    // Gitea's website gives anyone the logs of a public repository.
    url: isForgejo || isPrivate ? null : webUrl,
    mayUseProxy: isForgejo || !hasOpenApi,
    otherwise: hasOpenApi ? withApi : hasOwnersApi ? 'ownerOnly' : 'needsProxy',
  };
}

export function createGiteaLogs(parts: ClientParts, sendToProxy: Send | null): LogSource {
  const { send, memory } = parts;

  async function routeTo(repo: RepoRef, commit: string, check: Check, link: JobLink): Promise<Route> {
    const actions = `${repoPath(repo)}/actions`;
    const key = `log-route ${actions} ${commit} ${check.id} ${link.run} ${link.job}`;
    const known = recall<Route>(memory, key);
    if (known) return known;

    const id = await ifOffered(findJobId(parts, actions, { link, commit, checkName: check.name }));
    const route: Route =
      id === null
        ? await routeAroundApi(parts, repo, link)
        : { url: `${actions}/jobs/${id}/logs`, mayUseProxy: false, otherwise: null };
    if (route.otherwise !== 'unknownJob') remember(memory, key, route);
    return route;
  }

  async function download({ url, otherwise }: Route, check: Check): Promise<LogResult | null> {
    if (url === null) return null;
    try {
      return { kind: 'log', text: logTextOf(await send({ url })) };
    } catch (error) {
      if (otherwise === null && isRefusal(error, 404, 410)) return notFound(check);
      // The website takes no token, so it may refuse or ask to sign in. The proxy can still serve the log.
      const { kind } = failureOf(error);
      if (otherwise !== null && (kind === 'refused' || kind === 'badReply')) return null;
      throw error;
    }
  }

  return {
    async read(repo, commit, check) {
      const link = parseJobLink(check.jobRef ?? '');
      if (!link) return missing('outsideCi');
      const route = await routeTo(repo, commit, check, link);
      const direct = await download(route, check);
      if (direct) return direct;
      if (!sendToProxy || !route.mayUseProxy) return missing(route.otherwise ?? 'unknownJob');
      return readThroughProxy(sendToProxy, { ...repo, commit, runNumber: link.run, position: link.job });
    },
    async prepare(repo, commit, check) {
      const link = parseJobLink(check.jobRef ?? '');
      if (link) await routeTo(repo, commit, check, link);
    },
  };
}
