import { useDeferredValue, useMemo } from 'react';
import type { PullSummary } from '../model/pull';
import { useHostQuery } from './host-query';
import { useConnection } from './host-state';
import { checksRead, detailRead, mergeRulesRead, pollWhileRunning, reviewsRead } from './pull-reads';

const POLL_MS = 30_000;

export type RowStatus = ReturnType<typeof useRowStatus>;

/** What a search does not tell. Only drawn rows ask, after any tap, and only while the quota has room. */
export function useRowStatus(row: PullSummary, asAuthor: boolean) {
  const connection = useConnection(row.hostId);
  const isDrawn = useDeferredValue(true, false);
  const enabled =
    isDrawn && connection !== undefined && connection.can.readUnasked && connection.canSpend('row');
  const options = { priority: 'row', enabled } as const;

  const pull = useHostQuery(detailRead(row), options).data;
  const polled = { ...options, refetchInterval: pollWhileRunning(POLL_MS) };
  const checks = useHostQuery(pull && checksRead(pull), polled).data;
  const reviews = useHostQuery(asAuthor || row.reviewedByMe ? reviewsRead(row) : undefined, options).data;
  const rules = useHostQuery(asAuthor ? pull && mergeRulesRead(pull) : undefined, options).data;
  return useMemo(() => ({ row, pull, checks, reviews, rules }), [row, pull, checks, reviews, rules]);
}
