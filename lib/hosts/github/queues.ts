import * as z from 'zod';
import { repoRefSchema, type RepoRef } from '../../model/host';
import { isSameLogin } from '../../model/person';
import type { InvolvedPulls, PullPage, PullSummary } from '../../model/pull';
import { basicsOf } from '../basics';
import type { ClientParts } from '../client';
import { createPullSet } from '../involved';
import { readList, readPage, readPages } from '../paging';
import { repoPath } from '../paths';
import { ifOffered } from '../read';
import { pageWatched, rememberParticipation, type ActiveRepo } from '../watched';
import { count, flag, listingOf, numberOrNull, time } from '../wire';
import { basicsSchema } from './pull';
import { FULL_PAGE } from './wire';

const SEARCH_CAP = 1000;
/** A list row embeds both repositories and weighs about 17 KB. */
const LIST_PAGE = { per_page: 30 };

const hitSchema = basicsSchema.extend({
  repository_url: z.preprocess((url) => {
    const [owner, repo] = `${url}`.split('/').slice(-2);
    return { owner, repo };
  }, repoRefSchema),
});

const searchSchema = z
  .object({ items: listingOf(hitSchema), total_count: count, incomplete_results: flag })
  .transform(({ items, ...totals }) => ({ ...items, ...totals }));

const pullsSchema = listingOf(basicsSchema);

const subscriptionsSchema = listingOf(
  z.object({
    name: z.string(),
    owner: z.object({ login: z.string() }),
    archived: flag,
    /** Counts pull requests too. */
    open_issues_count: numberOrNull,
    pushed_at: time,
  }),
);

export async function listInvolved(
  parts: ClientParts,
  onRows?: (pulls: PullSummary[]) => void,
): Promise<InvolvedPulls> {
  if (!parts.host.hasToken) return { pulls: [], gap: null };
  const found = createPullSet();

  function search(role: 'review-requested' | 'involves' | 'reviewed-by' | 'author') {
    const query = { q: `is:pr is:open archived:false ${role}:@me`, sort: 'updated', ...FULL_PAGE };
    return readPages(
      parts,
      { url: '/search/issues', query, quota: 'search', needsSecret: true },
      searchSchema,
      {
        pageLimit: SEARCH_CAP / FULL_PAGE.per_page,
        onPage({ rows }) {
          found.add(
            rows.map((hit) => ({
              ...basicsOf(parts.host, hit.repository_url, hit),
              reviewRequestedMe: role === 'review-requested',
              reviewedByMe: role === 'reviewed-by',
            })),
          );
          onRows?.(found.list());
        },
      },
    );
  }

  const [requested, involved, reviewed] = await Promise.all([
    search('review-requested'),
    search('involves'),
    search('reviewed-by'),
  ]);
  // `involves` covers my own pull requests, unless it was cut short.
  const isCut = involved.some((page) => page.incomplete_results || page.total_count > SEARCH_CAP);
  const pages = [...requested, ...involved, ...reviewed, ...(isCut ? await search('author') : [])];

  const pulls = found.list();
  rememberParticipation(parts, pulls);
  if (pages.some((page) => page.incomplete_results)) return { pulls, gap: 'incomplete' };
  if (pages.some((page) => page.headers['x-github-sso']?.startsWith('partial-results')))
    return { pulls, gap: 'sso' };
  return { pulls, gap: pages.some((page) => page.total_count > SEARCH_CAP) ? 'capped' : null };
}

export async function listRepoPulls(
  parts: ClientParts,
  repo: RepoRef,
  cursor: string | null,
): Promise<PullPage> {
  const page = Number(cursor ?? 1);
  const query = { state: 'open', sort: 'updated', direction: 'desc', ...LIST_PAGE };
  const { rows, lastPage } = await readPage(
    parts,
    { url: `${repoPath(repo)}/pulls`, query },
    pullsSchema,
    page,
  );
  return {
    pulls: rows.map((row) => ({
      ...basicsOf(parts.host, repo, row),
      reviewRequestedMe: row.requested_reviewers.some(({ login }) => isSameLogin(login, parts.host.login)),
      reviewedByMe: false,
    })),
    next: page < lastPage ? `${page + 1}` : null,
  };
}

async function listSubscriptions(parts: ClientParts): Promise<ActiveRepo[]> {
  // A fine-grained token for an organisation cannot be given the permission to read these.
  const repos = await ifOffered(
    readList(parts, { url: '/user/subscriptions', query: FULL_PAGE }, subscriptionsSchema),
  );
  return (repos ?? [])
    .filter((repo) => !repo.archived && repo.open_issues_count !== 0)
    .map((repo) => ({ owner: repo.owner.login, repo: repo.name, activeAt: repo.pushed_at }));
}

export const listWatched = (parts: ClientParts, cursor: string | null): Promise<PullPage> =>
  pageWatched(parts, cursor, {
    listInvolved: () => listInvolved(parts),
    listSubscriptions: () => listSubscriptions(parts),
    listRepoPulls: (repo, page) => listRepoPulls(parts, repo, page),
  });
