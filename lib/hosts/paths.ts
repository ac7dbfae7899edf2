import { HostError } from '../http/failure';
import type { RepoRef } from '../model/host';
import type { PullRef } from '../model/pull';

export function encodeSegment(segment: string): string {
  // No encoding keeps a URL from reading these as a step towards another route, and nothing has such a name.
  if (segment === '.' || segment === '..') throw new HostError({ kind: 'refused', status: 404, message: '' });
  return encodeURIComponent(segment);
}

/** For file paths and branch names, whose slashes stay. */
export const encodePath = (path: string): string => path.split('/').map(encodeSegment).join('/');

export const repoPath = ({ owner, repo }: RepoRef): string =>
  `/repos/${encodeSegment(owner)}/${encodeSegment(repo)}`;

export const pullPath = (ref: PullRef): string => `${repoPath(ref)}/pulls/${ref.number}`;

export const issuePath = (ref: PullRef): string => `${repoPath(ref)}/issues/${ref.number}`;

export const commitPath = (repo: RepoRef, commit: string): string =>
  `${repoPath(repo)}/commits/${encodeSegment(commit)}`;

export const branchPath = (repo: RepoRef, branch: string): string =>
  `${repoPath(repo)}/branches/${encodePath(branch)}`;

export const comparePath = (repo: RepoRef, from: string, to: string): string =>
  `${repoPath(repo)}/compare/${encodePath(from)}...${encodePath(to)}`;
