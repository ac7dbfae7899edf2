import { isGitHubCloud } from '../base-url';
import type { ClientParts, HostClient, HostDriver } from '../client';
import { comment, setState } from '../writes';
import { rerunFailed } from './check-runs';
import { listAnnotations, listChecks } from './checks';
import { compareSince, getMergeBase } from './compare';
import { listFiles, readFile } from './files';
import { identify, ping, SCOPES } from './identity';
import { ownImageUrl, signImageUrl } from './images';
import { getMergeRules } from './merge-rules';
import { getPull } from './pull';
import { listInvolved, listRepoPulls, listWatched } from './queues';
import { listReviews } from './reviews';
import { listThread } from './thread';
import { commentOnLine, merge, reply, review, updateBranch } from './writes';

// No API version is named. We read only fields that every version has, and a retired version answers 410.
const HEADERS = { Accept: 'application/vnd.github+json' };

function createClient({ host, memory, send }: ClientParts): HostClient {
  const parts: ClientParts = {
    host,
    memory,
    send: (request) => send({ ...request, headers: { ...HEADERS, ...request.headers } }),
  };
  return {
    can: {
      write: host.hasToken,
      commentOnLines: host.hasToken,
      rerunJobs: host.hasToken,
      useLogProxy: false,
      // Without a token an address gets 60 requests an hour.
      readUnasked: host.hasToken,
    },
    identify: () => identify(parts),
    ping: () => ping(parts),
    listInvolved: (onRows) => listInvolved(parts, onRows),
    listWatched: (cursor) => listWatched(parts, cursor),
    listRepoPulls: (repo, cursor) => listRepoPulls(parts, repo, cursor),
    getPull: (ref) => getPull(parts, ref),
    listReviews: (ref) => listReviews(parts, ref),
    listThread: (ref) => listThread(parts, ref),
    getMergeRules: (pull) => getMergeRules(parts, pull),
    listFiles: (pull) => listFiles(parts, pull),
    getMergeBase: (pull) => getMergeBase(parts, pull),
    readFile: (repo, path, commit) => readFile(parts, repo, path, commit),
    compareSince: (pull, commit) => compareSince(parts, pull, commit),
    listChecks: (repo, commit) => listChecks(parts, repo, commit),
    listAnnotations: (repo, check) => listAnnotations(parts, repo, check),
    rerunFailed: (repo, checks) => rerunFailed(parts, repo, checks),
    ownImageUrl: (url) => ownImageUrl(parts, url),
    signImageUrl: (ref, url) => signImageUrl(parts, ref, url),
    comment: (ref, body) => comment(parts, ref, body),
    commentOnLine: (pull, lineComment) => commentOnLine(parts, pull, lineComment),
    reply: (ref, threadId, body) => reply(parts, ref, threadId, body),
    review: (pull, next, unsent) => review(parts, pull, next, unsent),
    merge: (pull, choice) => merge(parts, pull, choice),
    updateBranch: (pull) => updateBranch(parts, pull),
    setState: (ref, state) => setState(parts, ref, state),
  };
}

export const githubDriver: HostDriver = {
  apiBase(baseUrl) {
    const { hostname } = new URL(baseUrl);
    return isGitHubCloud(hostname) ? `https://api.${hostname}` : `${baseUrl}/api/v3`;
  },
  tokenPage: (baseUrl) => `${baseUrl}/settings/tokens/new?scopes=${SCOPES.join(',')}&description=Pullfinch`,
  scopes: SCOPES,
  // GitHub's secondary rate limit punishes bursts.
  concurrency: 4,
  createClient,
};
