import type { Check } from '../model/check';
import { repoName, type RepoRef } from '../model/host';
import type { PullRef, PullRequest } from '../model/pull';

/** Every key starts with its host's id, so deleting a host clears one prefix. */
export type HostKey = readonly [hostId: string, ...rest: (string | number)[]];

const repo = (hostId: string, ref: RepoRef) => [hostId, 'repo', repoName(ref).toLowerCase()] as const;

/** The prefix of all that belongs to one pull request. */
const pull = (ref: PullRef) => [...repo(ref.hostId, ref), ref.number] as const;

/** The prefix of what is true of one head only, so that a push cannot reuse it. */
const head = (ref: PullRef & Pick<PullRequest, 'headSha'>) => [...pull(ref), ref.headSha] as const;

export const keys = {
  inbox: (hostId: string) => [hostId, 'inbox'] as const,
  involved: (hostId: string) => [hostId, 'inbox', 'involved'] as const,
  watched: (hostId: string) => [hostId, 'inbox', 'watched'] as const,
  repoPulls: (hostId: string, ref: RepoRef) => [...repo(hostId, ref), 'pulls'] as const,
  repo,
  pull,
  detail: (ref: PullRef) => [...pull(ref), 'detail'] as const,
  reviews: (ref: PullRef) => [...pull(ref), 'reviews'] as const,
  readAhead: (ref: PullRef) => [...pull(ref), 'readAhead'] as const,
  thread: (ref: PullRef) => [...pull(ref), 'thread'] as const,
  signedImage: (ref: PullRef, url: string) => [...pull(ref), url, 'signedImage'] as const,
  files: (ref: PullRequest) => [...head(ref), 'files', ref.baseRef] as const,
  /** What the Files tab reads beyond the diff itself. */
  ofDiff: (
    ref: PullRequest,
    part: 'mergeBase' | 'comparison' | 'lines' | 'completed' | 'images',
    since: string | null = null,
    path = '',
  ) => [...head(ref), 'diff', since ?? ref.baseRef, path, part] as const,
  checks: (ref: Parameters<typeof head>[0]) => [...head(ref), 'checks'] as const,
  /** A check's log and annotations change when it finishes. */
  ofCheck: (ref: Parameters<typeof head>[0], check: Check, part: 'log' | 'logRoute' | 'annotations') =>
    [...head(ref), 'check', check.id, check.status, part] as const,
  // Gitea moves the merge base a moment after the head, and being behind is judged by it.
  mergeRules: (ref: PullRequest) => [...head(ref), ref.mergeBaseSha ?? '', 'mergeRules'] as const,
  guestAccess: (ref: PullRef) => [...pull(ref), 'guestAccess'] as const,
  notificationPermission: ['device', 'notificationPermission'] as const,
};
