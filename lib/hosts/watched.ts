import * as z from 'zod';
import { failureOf, isRefusal } from '../http/failure';
import { repoName, repoRefSchema, type RepoRef } from '../model/host';
import type { PullPage, PullSummary } from '../model/pull';
import { newestFirst } from '../model/queue';
import type { ClientParts, HostClient } from './client';
import { recall, remember } from './memory';

/** Two rounds and the six pages that list 300 watched repositories make 20 requests. */
const REPOS_PER_ROUND = 7;
const MAX_ROUNDS = 2;
const ENOUGH_ROWS = 30;
const PARTICIPATED = 'participated';

const feedSchema = repoRefSchema.extend({ activeAt: z.string(), cursor: z.string().nullable() });
/** A repository with pull requests left to read. A cursor of the whole queue is the list of these. */
type Feed = z.infer<typeof feedSchema>;

export type ActiveRepo = Omit<Feed, 'cursor'>;

interface Sources extends Pick<HostClient, 'listInvolved' | 'listRepoPulls'> {
  listSubscriptions(): Promise<ActiveRepo[]>;
}

const reposOf = (pulls: PullSummary[]): ActiveRepo[] =>
  pulls.map(({ owner, repo, updatedAt }) => ({ owner, repo, activeAt: updatedAt }));

const byNewestActivity = (a: ActiveRepo, b: ActiveRepo) => Date.parse(b.activeAt) - Date.parse(a.activeAt);

/** Spares the Open queue from repeating the searches that the inbox has just made. */
export const rememberParticipation = ({ memory }: ClientParts, pulls: PullSummary[]): void =>
  remember(memory, PARTICIPATED, reposOf(pulls));

async function listFeeds({ host, memory }: ClientParts, sources: Sources): Promise<Feed[]> {
  if (!host.hasToken)
    return host.followed.map((repo) => ({ ...repo, activeAt: host.createdAt, cursor: null }));
  const repos = await Promise.all([
    recall<ActiveRepo[]>(memory, PARTICIPATED) ?? sources.listInvolved().then(({ pulls }) => reposOf(pulls)),
    sources.listSubscriptions(),
  ]);
  const feeds = new Map<string, Feed>();
  for (const { owner, repo, activeAt } of repos.flat().sort(byNewestActivity)) {
    const name = repoName({ owner, repo }).toLowerCase();
    if (!feeds.has(name)) feeds.set(name, { owner, repo, activeAt, cursor: null });
  }
  return [...feeds.values()];
}

/** Deleted, taken down, or with pull requests turned off. */
const isGone = (error: unknown) => isRefusal(error, 404, 410, 451);

const isLocked = (error: unknown) =>
  isRefusal(error, 403) || ['missingScope', 'singleSignOn'].includes(failureOf(error).kind);

/** One page of the watched and participated repositories' pull requests, from a few repositories at a time. */
export async function pageWatched(
  parts: ClientParts,
  cursor: string | null,
  sources: Sources,
): Promise<PullPage> {
  const feeds = cursor ? z.array(feedSchema).parse(JSON.parse(cursor)) : await listFeeds(parts, sources);
  const pulls: PullSummary[] = [];
  const locks: unknown[] = [];
  let hasReadOne = false;

  async function drawFrom(feed: Feed) {
    const repo: RepoRef = { owner: feed.owner, repo: feed.repo };
    try {
      const page = await sources.listRepoPulls(repo, feed.cursor);
      hasReadOne = true;
      pulls.push(...page.pulls);
      const activeAt = page.pulls.at(-1)?.updatedAt ?? feed.activeAt;
      if (page.next) feeds.push({ ...repo, activeAt, cursor: page.next });
    } catch (error) {
      if (isLocked(error)) locks.push(error);
      else if (!isGone(error)) throw error;
    }
  }

  for (let round = 0; round < MAX_ROUNDS && pulls.length < ENOUGH_ROWS; round++) {
    await Promise.all(feeds.splice(0, REPOS_PER_ROUND).map(drawFrom));
    feeds.sort(byNewestActivity);
  }
  // One locked repository must not hide the others, but a token that opens none must not read as "nothing".
  if (!hasReadOne && locks.length > 0) throw locks[0];
  return { pulls: newestFirst(pulls), next: feeds.length > 0 ? JSON.stringify(feeds) : null };
}
