import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { failureOf, type Failure } from '../http/failure';
import type { Host } from '../model/host';
import { pullKey, type InvolvedPulls, type PullRef, type PullSummary } from '../model/pull';
import { distinct, isInQueue, newestFirst } from '../model/queue';
import { useHosts } from '../storage/hosts';
import { hostQuery } from './host-query';
import { involvedRead } from './involved';
import { keys } from './keys';
import { usePagedPulls } from './paged-pulls';
import { refresh } from './refresh';
import { useRuntime } from './runtime';

/** How one host's part of the inbox stands. */
export interface HostLoad {
  host: Host;
  isLoading: boolean;
  failure: Failure | null;
  gap: InvolvedPulls['gap'];
  /** Epoch milliseconds, or 0 when nothing was ever loaded. */
  updatedAt: number;
}

function useInvolved(hosts: Host[], enabled = true) {
  const runtime = useRuntime();
  const results: UseQueryResult<InvolvedPulls>[] = useQueries({
    queries: hosts.map(({ id }) => ({ ...hostQuery(runtime, involvedRead(id)), enabled })),
  });
  return { results, pulls: newestFirst(results.flatMap(({ data }) => data?.pulls ?? [])) };
}

/** Each host loads on its own. Watched repositories are read only while Open is shown. */
export function useInbox(hosts: Host[], showsOpen: boolean) {
  const runtime = useRuntime();
  const involved = useInvolved(hosts);
  const watched = usePagedPulls(
    hosts.map(({ id }) => ({
      key: keys.watched(id),
      readPage: (client, cursor) => client.listWatched(cursor),
    })),
    showsOpen,
  );

  // Sorted within each round of pages, so that rows which are already shown keep their place.
  const watchedPulls = Array.from({ length: watched.depth }, (_, round) =>
    newestFirst(watched.pages.flatMap(({ index, result }) => (index === round && result.data?.pulls) || [])),
  ).flat();
  // Behind another queue these pages are not refreshed, so they must not keep a row in it.
  const isTrusted = (pull: PullSummary) => showsOpen || !(pull.isMine || pull.reviewRequestedMe);

  const loads = hosts.map((host, at): HostLoad => {
    const own = involved.results[at];
    const pages = watched.pages.filter(({ hostId }) => showsOpen && hostId === host.id);
    const results = [own, ...pages.map(({ result }) => result)];
    const error = results.find((result) => result?.error)?.error;
    return {
      host,
      isLoading: results.some((result) => result?.isFetching),
      failure: error ? failureOf(error) : null,
      gap: own?.data?.gap ?? null,
      updatedAt: own?.dataUpdatedAt ?? 0,
    };
  });

  return {
    pulls: distinct([...involved.pulls, ...watchedPulls.filter(isTrusted)]),
    loads,
    hasMore: watched.hasMore,
    isOpenComplete: !watched.hasMore && watched.pages.every(({ result }) => result.data),
    loadMore: watched.loadMore,
    refreshHost: useCallback((hostId: string) => refresh(runtime, [hostId]), [runtime]),
  };
}

/** The first pull request in Needs review other than this one. */
export function useNextToReview(current: PullRef): PullSummary | undefined {
  const { pulls } = useInvolved(useHosts(), false);
  return pulls.find((pull) => isInQueue(pull, 'review') && pullKey(pull) !== pullKey(current));
}
