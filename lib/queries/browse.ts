import { normalizeBaseUrl } from '../hosts/base-url';
import { detectKind } from '../hosts/detect';
import { createHttpEdge } from '../http/edge';
import { failureOf } from '../http/failure';
import { findHost } from '../links/match';
import { CODEBERG, GITHUB, guestHost } from '../model/guest';
import { isSameRepo, type Host, type RepoRef } from '../model/host';
import { distinct } from '../model/queue';
import { hosts, useHosts } from '../storage/hosts';
import type { HostedRepo } from '../storage/recent-repos';
import { adopt } from './host-admin';
import { keys } from './keys';
import { usePagedPulls } from './paged-pulls';
import { refresh } from './refresh';
import { useRuntime, type Runtime } from './runtime';

/** The saved hosts, and the large public ones that are not among them. */
export function useBrowsableHosts(): Host[] {
  const saved = useHosts();
  return [
    ...saved,
    ...[GITHUB, CODEBERG]
      .filter((guest) => saved.every(({ baseUrl }) => baseUrl !== guest.baseUrl))
      // A company's own server is often saved as "GitHub" too.
      .map((guest) => ({ ...guest, displayName: new URL(guest.baseUrl).host })),
  ];
}

/** The host that a typed address is on. An unknown one is asked for its kind, with no token. */
export async function hostAt({ services }: Runtime, typed: string, known: Host[]): Promise<Host | null> {
  const match = known.find((host) => findHost([host], normalizeBaseUrl(host.kind, typed) ?? ''));
  const baseUrl = normalizeBaseUrl('gitea', typed);
  if (match || !baseUrl) return match ?? null;
  const kind = await detectKind(
    baseUrl,
    createHttpEdge({ baseUrl, fetch: services.fetch, readSecret: async () => null }),
  );
  return kind && guestHost(kind, baseUrl);
}

export function useRepoPulls(repo: HostedRepo) {
  const runtime = useRuntime();
  const key = keys.repoPulls(repo.hostId, repo);
  const { pages, hasMore, loadMore } = usePagedPulls([
    {
      key,
      readPage: (client, cursor) => client.listRepoPulls({ owner: repo.owner, repo: repo.repo }, cursor),
    },
  ]);
  const error = pages.find(({ result }) => result.error)?.result.error;
  return {
    pulls: distinct(pages.flatMap(({ result }) => result.data?.pulls ?? [])),
    isLoading: pages.some(({ result }) => result.isFetching),
    failure: error ? failureOf(error) : null,
    updatedAt: pages[0]?.result.dataUpdatedAt ?? 0,
    loadMore: hasMore ? loadMore : undefined,
    refresh: () => refresh(runtime, keys.repo(repo.hostId, repo)),
  };
}

/** Following puts a repository in Open without a token. Null where a token's watch list does that. */
export function useFollow(browsed: Host, { owner, repo }: RepoRef) {
  const runtime = useRuntime();
  const saved = useHosts();
  const host =
    saved.find(({ id }) => id === browsed.id) ?? saved.find(({ baseUrl }) => baseUrl === browsed.baseUrl);
  if (host?.hasToken) return null;

  const others = host?.followed.filter((other) => !isSameRepo(other, { owner, repo })) ?? [];
  const isFollowed = others.length < (host?.followed.length ?? 0);
  return {
    isFollowed,
    toggle() {
      const changed = {
        ...(host ?? adopt(browsed)),
        followed: isFollowed ? others : [...others, { owner, repo }],
      };
      void hosts.set(changed.id, changed);
      void refresh(runtime, keys.inbox(changed.id));
    },
  };
}
