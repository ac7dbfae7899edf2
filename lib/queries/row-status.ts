import type { PullSummary } from '../model/pull';
import { useHostQuery } from './host-query';
import { useConnection } from './host-state';
import { checksRead, detailRead, mergeRulesRead, pollWhileRunning, reviewsRead } from './pull-reads';

const POLL_MS = 30_000;

/** What a search does not tell. Only mounted rows ask, after any tap, and only while the quota has room. */
export function useRowStatus(row: PullSummary, asAuthor: boolean) {
  const connection = useConnection(row.hostId);
  const enabled = connection !== undefined && connection.can.readUnasked && connection.canSpend('row');
  const options = { priority: 'row', enabled } as const;

  const pull = useHostQuery(detailRead(row), options).data;
  const polled = { ...options, refetchInterval: pollWhileRunning(POLL_MS) };
  const checks = useHostQuery(pull && checksRead(pull), polled).data;
  const reviews = useHostQuery(asAuthor || row.reviewedByMe ? reviewsRead(row) : undefined, options).data;
  const rules = useHostQuery(asAuthor ? pull && mergeRulesRead(pull) : undefined, options).data;
  return { pull, checks, reviews, rules };
}
