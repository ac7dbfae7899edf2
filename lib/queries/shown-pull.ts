import { startTransition, useEffect, useMemo, useState } from 'react';
import type { PullRef, PullRequest } from '../model/pull';
import { hostQuery, useHostQuery } from './host-query';
import { useCan } from './host-state';
import { detailRead, filesRead, useThread } from './pull-reads';
import { mayFetchDiffUnasked } from './read-ahead';
import { useRuntime } from './runtime';

const CONFLICT_POLL_MS = 3000;
const MOST_CONFLICT_POLLS = 6;

export interface ShownPull {
  pull: PullRequest;
  /** Set while the host has a newer head than `pull`. */
  showNewCommits: (() => void) | null;
}

const headOf = ({ headSha, baseSha, mergeBaseSha, additions, deletions, changedFiles }: PullRequest) => ({
  headSha,
  baseSha,
  mergeBaseSha,
  additions,
  deletions,
  changedFiles,
});

/** A pull request held at the head that the user was shown. A newer head waits for `showNewCommits`. */
export function useShownPull(ref: PullRef) {
  const [openedAt] = useState(Date.now);
  const query = useHostQuery(detailRead(ref), {
    // Hosts work out conflicts in the background, and only once they are asked.
    refetchInterval: ({ state: { data } }) => {
      const isUnknown = data?.state === 'open' && !data.draft && data.mergeable === null;
      const since = Math.max(openedAt, Date.parse(data?.updatedAt ?? '') || 0);
      return isUnknown && Date.now() - since < MOST_CONFLICT_POLLS * CONFLICT_POLL_MS && CONFLICT_POLL_MS;
    },
  });
  const latest = query.data;
  const [held, setHeld] = useState(latest);
  if (latest && latest !== held && (!held || held.headSha === latest.headSha)) setHeld(latest);

  const hasNewCommits = latest !== undefined && held !== undefined && held.headSha !== latest.headSha;
  const pull = useMemo(
    () => (hasNewCommits ? { ...latest, ...headOf(held) } : latest),
    [hasNewCommits, held, latest],
  );
  return { query, pull, showNewCommits: hasNewCommits ? () => setHeld(latest) : null };
}

/** Fetches the diff while the conversation is being read, and tells when it has come. */
export function usePrefetchFiles(pull: PullRequest): boolean {
  const [hasCome, setCome] = useState(false);
  const isTime = useThread(pull).isSuccess;
  const runtime = useRuntime();
  const { readUnasked } = useCan(pull.hostId);
  useEffect(() => {
    if (!isTime || !readUnasked || !mayFetchDiffUnasked(pull)) return;
    runtime.queryClient.fetchQuery(hostQuery(runtime, filesRead(pull))).then(
      () => startTransition(() => setCome(true)),
      // The Files tab asks again, and shows the failure.
      () => {},
    );
  }, [runtime, pull, isTime, readUnasked]);
  return hasCome;
}
