import { HostError } from '../../http/failure';
import type { ClientParts, HostClient, HostDriver } from '../client';
import { comment, setState } from '../writes';
import { listChecks } from './checks';
import { compareSince, getMergeBase } from './compare';
import { listFiles, readFile } from './files';
import { identify, SCOPES } from './identity';
import { getMergeRules } from './merge-rules';
import { ownUrl } from './own-url';
import { getPull } from './pull';
import { listInvolved, listRepoPulls, listWatched } from './queues';
import { listReviews } from './reviews';
import { listThread } from './thread';
import { readVersion } from './version';
import { merge, review, updateBranch } from './writes';

/** For the calls that `can` rules out. */
const notOffered = () => Promise.reject(new HostError({ kind: 'refused', status: 501, message: '' }));

function createClient(parts: ClientParts): HostClient {
  const { host } = parts;
  return {
    can: {
      write: host.hasToken,
      commentOnLines: false,
      rerunJobs: false,
      useLogProxy: true,
      readUnasked: true,
    },
    identify: () => identify(parts),
    ping: () => readVersion(parts),
    listInvolved: (onRows) => listInvolved(parts, onRows),
    listWatched: (cursor) => listWatched(parts, cursor),
    listRepoPulls: (repo, cursor) => listRepoPulls(parts, repo, cursor),
    getPull: (ref) => getPull(parts, ref),
    listReviews: (ref) => listReviews(parts, ref),
    listThread: (ref) => listThread(parts, ref),
    getMergeRules: (pull) => getMergeRules(parts, pull),
    listFiles: (pull) => listFiles(parts, pull),
    getMergeBase,
    readFile: (repo, path, commit) => readFile(parts, repo, path, commit),
    compareSince: (pull, commit) => compareSince(parts, pull, commit),
    listChecks: (repo, commit) => listChecks(parts, repo, commit),
    listAnnotations: async () => [],
    rerunFailed: notOffered,
    ownImageUrl: (url) => ownUrl(host, url),
    signImageUrl: async () => null,
    comment: (ref, body) => comment(parts, ref, body),
    commentOnLine: notOffered,
    reply: notOffered,
    review: (pull, next, unsent) => review(parts, pull, next, unsent),
    merge: (pull, choice) => merge(parts, pull, choice),
    updateBranch: (pull) => updateBranch(parts, pull),
    setState: (ref, state) => setState(parts, ref, state),
  };
}

export const giteaDriver: HostDriver = {
  apiBase: (baseUrl) => `${baseUrl}/api/v1`,
  tokenPage: (baseUrl) => `${baseUrl}/user/settings/applications`,
  scopes: SCOPES,
  concurrency: 6,
  createClient,
};
