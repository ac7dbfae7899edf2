import * as z from 'zod';
import type { RepoRef } from '../../model/host';
import type { InvolvedPulls, PullPage, PullSummary } from '../../model/pull';
import { basicsOf } from '../basics';
import type { ClientParts } from '../client';
import { createPullSet } from '../involved';
import { readList, readPage, readPages } from '../paging';
import { repoPath } from '../paths';
import { pageWatched, rememberParticipation, type ActiveRepo } from '../watched';
import { flag, numberOrNull, orNull, time } from '../wire';
import { basicsSchema } from './pull';
import { FULL_PAGE, nullableListingOf } from './wire';

/** Filters narrow one another, so each takes a search of its own. */
const ROLES = ['review_requested', 'created', 'reviewed', 'mentioned', 'assigned'] as const;
const MAX_SEARCH_PAGES = 40;

const searchSchema = nullableListingOf(
  basicsSchema.extend({
    repository: z.object({ owner: z.string(), name: z.string() }),
    pull_request: orNull(z.object({ draft: flag })),
  }),
);

const pullsSchema = nullableListingOf(basicsSchema);

const subscriptionsSchema = nullableListingOf(
  z.object({
    name: z.string(),
    owner: z.object({ login: z.string() }),
    archived: flag,
    open_pr_counter: numberOrNull,
    updated_at: time,
  }),
);

export async function listInvolved(
  parts: ClientParts,
  onRows?: (pulls: PullSummary[]) => void,
): Promise<InvolvedPulls> {
  // Without a token the filters are ignored, and every public pull request on the server comes back.
  if (!parts.host.hasToken) return { pulls: [], gap: null };
  const found = createPullSet();

  function search(role: (typeof ROLES)[number]) {
    const query = { type: 'pulls', state: 'open', [role]: true, ...FULL_PAGE };
    const request = { url: '/repos/issues/search', query, quota: 'search', needsSecret: true };
    return readPages(parts, request, searchSchema, {
      pageLimit: MAX_SEARCH_PAGES,
      onPage({ rows }) {
        found.add(
          rows.map(({ repository, pull_request, ...hit }) => ({
            ...basicsOf(
              parts.host,
              { owner: repository.owner, repo: repository.name },
              { ...hit, ...pull_request },
            ),
            reviewRequestedMe: role === 'review_requested',
            reviewedByMe: role === 'reviewed',
          })),
        );
        onRows?.(found.list());
      },
    });
  }

  const pages = (await Promise.all(ROLES.map(search))).flat();
  const pulls = found.list();
  rememberParticipation(parts, pulls);
  return { pulls, gap: pages.some(({ lastPage }) => lastPage > MAX_SEARCH_PAGES) ? 'capped' : null };
}

export async function listRepoPulls(
  parts: ClientParts,
  repo: RepoRef,
  cursor: string | null,
): Promise<PullPage> {
  const page = Number(cursor ?? 1);
  const query = { state: 'open', sort: 'recentupdate', ...FULL_PAGE };
  const { rows, lastPage } = await readPage(
    parts,
    { url: `${repoPath(repo)}/pulls`, query },
    pullsSchema,
    page,
  );
  return {
    // Only the search knows whether a review request is still open.
    pulls: rows.map((row) => ({
      ...basicsOf(parts.host, repo, row),
      reviewRequestedMe: false,
      reviewedByMe: false,
    })),
    next: page < lastPage ? `${page + 1}` : null,
  };
}

async function listSubscriptions(parts: ClientParts): Promise<ActiveRepo[]> {
  const repos = await readList(parts, { url: '/user/subscriptions', query: FULL_PAGE }, subscriptionsSchema);
  return repos
    .filter((repo) => !repo.archived && repo.open_pr_counter !== 0)
    .map((repo) => ({ owner: repo.owner.login, repo: repo.name, activeAt: repo.updated_at }));
}

export const listWatched = (parts: ClientParts, cursor: string | null): Promise<PullPage> =>
  pageWatched(parts, cursor, {
    listInvolved: () => listInvolved(parts),
    listSubscriptions: () => listSubscriptions(parts),
    listRepoPulls: (repo, page) => listRepoPulls(parts, repo, page),
  });
