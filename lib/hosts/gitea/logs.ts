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
import { readVersion } from './version';

const repoSchema = z.object({
  name: z.string(),
  owner: z.object({ login: z.string() }),
  private: z.boolean(),
});

/** How this user can reach one job's log. */
interface Route {
  /** Where the host itself serves it. */
  url: string | null;
  /** Today's name of the repository. Null where the link holds ids, which the proxy would misread. */
  proxyRepo: RepoRef | null;
  /** What to say when neither serves it. Null when `url` is the last word. */
  otherwise: MissingReason | null;
}

/** For when the API does not name the job: an old server, a reader who is not the owner, or no token. */
async function routeAroundApi(parts: ClientParts, link: JobLink): Promise<Route> {
  const { host } = parts;
  const [{ isForgejo, major, minor }, { owner, name, private: isPrivate }] = await Promise.all([
    readVersion(parts),
    readJson(parts, { url: repoPath(link.repo) }, repoSchema),
  ]);
  const repo = { owner: owner.login, repo: name };
  const hasOpenApi = isForgejo ? major >= 16 : major > 1 || minor >= 26;
  const hasOwnersApi = !isForgejo && minor === 25;
  const webUrl = `${host.baseUrl}/${encodePath(repoName(repo))}/actions/runs/${link.run}/jobs/${link.job}/logs`;
  const withApi = host.hasToken ? 'unknownJob' : 'needsToken';
  return {
    // Gitea's website gives anyone the logs of a public repository.
    url: isForgejo || isPrivate ? null : webUrl,
    proxyRepo: isForgejo || !hasOpenApi ? repo : null,
    otherwise: hasOpenApi ? withApi : hasOwnersApi ? 'ownerOnly' : 'needsProxy',
  };
}

export function createGiteaLogs(parts: ClientParts, sendToProxy: Send | null): LogSource {
  const { send, memory } = parts;

  async function routeTo(link: JobLink, commit: string, check: Check): Promise<Route> {
    const actions = `${repoPath(link.repo)}/actions`;
    const key = `log-route ${actions} ${commit} ${check.id} ${link.run} ${link.job}`;
    const known = recall<Route>(memory, key);
    if (known) return known;

    const id = await ifOffered(findJobId(parts, link, commit, check.name));
    const route: Route =
      id === null
        ? await routeAroundApi(parts, link)
        : { url: `${actions}/jobs/${id}/logs`, proxyRepo: null, otherwise: null };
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
    async read(_repo, commit, check) {
      const link = parseJobLink(check.jobRef);
      if (!link) return missing('outsideCi');
      const route = await routeTo(link, commit, check);
      const direct = await download(route, check);
      if (direct) return direct;
      if (!sendToProxy || !route.proxyRepo) return missing(route.otherwise ?? 'unknownJob');
      return readThroughProxy(sendToProxy, {
        ...route.proxyRepo,
        commit,
        runNumber: link.run,
        position: link.job,
      });
    },
    async prepare(_repo, commit, check) {
      const link = parseJobLink(check.jobRef);
      if (link) await routeTo(link, commit, check);
    },
  };
}
