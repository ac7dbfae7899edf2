import { useEffect, useEffectEvent } from 'react';
import * as z from 'zod';
import { healthOf, networkStore } from '../connections/health';
import { HostError } from '../http/failure';
import { isRunning } from '../model/check';
import type { PullRequest, PullSummary } from '../model/pull';
import { isInQueue } from '../model/queue';
import { cache } from '../storage/cache';
import { cacheIdOf, hostQuery, keepOnDevice, type HostRead } from './host-query';
import type { HostLoad } from './inbox';
import { keys } from './keys';
import { checksRead, detailRead, filesRead, reviewsRead, threadRead } from './pull-reads';
import { useRuntime, type Runtime } from './runtime';

const PULL_COUNT = 20;
/** The inbox's rows and dots are drawn first. */
const START_DELAY_MS = 2000;
const MOST_CHANGED_LINES = { metered: 1000, unmetered: 30_000 };

/** What a finished round fetched, and for which state of the pull request. */
const receiptSchema = z.object({ updatedAt: z.string(), cacheIds: z.array(z.string()) });

/** Whether a diff is small enough to fetch before the user asks for it. */
export function mayFetchDiffUnasked({ additions, deletions }: PullRequest): boolean {
  const { isMetered } = networkStore.getState();
  if (additions === null || deletions === null) return !isMetered;
  return additions + deletions <= MOST_CHANGED_LINES[isMetered ? 'metered' : 'unmetered'];
}

function chooseForReadAhead(pulls: PullSummary[]): PullSummary[] {
  const waiting = pulls.filter((pull) => isInQueue(pull, 'review') || isInQueue(pull, 'mine'));
  const by = (isBot: boolean) => waiting.filter(({ author }) => author.isBot === isBot);
  return [...by(false), ...by(true)].slice(0, PULL_COUNT);
}

async function readAhead(runtime: Runtime, row: PullSummary, signal: AbortSignal) {
  const receipt = (await cache.read(cacheIdOf(keys.readAhead(row)), receiptSchema))?.value;
  if (receipt?.updatedAt === row.updatedAt && receipt.cacheIds.every(cache.has)) return;

  const connection = runtime.connections.of(row.hostId);
  const cacheIds: string[] = [];
  async function fetchQuietly<T>(hostRead: HostRead<T>) {
    await connection.whenIdle();
    const mayGoOn =
      connection.can.readUnasked && connection.canSpend('ahead') && !healthOf(row.hostId).outage;
    if (signal.aborted || !mayGoOn) throw new HostError({ kind: 'cancelled' });
    cacheIds.push(cacheIdOf(hostRead.key));
    const options = hostQuery(runtime, hostRead, 'ahead');
    // The receipt vouches for this state of the row, so an answer from before it will not do.
    return runtime.queryClient.fetchQuery(
      hostRead.staysFreshOnDevice ? options : { ...options, staleTime: 0 },
    );
  }

  const pull = await fetchQuietly(detailRead(row));
  await fetchQuietly(threadRead(row));
  await fetchQuietly(reviewsRead(row));
  const { checks } = await fetchQuietly(checksRead(pull));
  if (!mayFetchDiffUnasked(pull)) return;
  await fetchQuietly(filesRead(pull));
  if (!checks.some(isRunning))
    keepOnDevice(keys.readAhead(row), { updatedAt: row.updatedAt, cacheIds }, connection);
}

/** After each refresh of a host, makes its share of the inbox's first pull requests readable offline. */
export function useReadAhead({ host, isLoading, failure }: HostLoad, inbox: PullSummary[]): void {
  const runtime = useRuntime();
  const run = useEffectEvent(async (signal: AbortSignal) => {
    for (const row of chooseForReadAhead(inbox).filter(({ hostId }) => hostId === host.id)) {
      // The user meets any failure when they open that pull request.
      if (!signal.aborted) await readAhead(runtime, row, signal).catch(() => {});
    }
  });

  const isRefreshed = !isLoading && !failure;
  useEffect(() => {
    if (!isRefreshed) return;
    const controller = new AbortController();
    const timer = setTimeout(() => void run(controller.signal), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isRefreshed]);
}
