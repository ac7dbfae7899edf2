import PQueue from 'p-queue';
import { failureOf, HostError, type Failure } from '../http/failure';
import { DEFAULT_QUOTA, quotaOf, type Quota } from '../http/quota';
import type { HttpReply, HttpRequest, Send } from '../http/types';
import { healthOf, limitOn, networkStore, setHealth } from './health';

/** `reserve` is the share of the host's quota that a read of this kind leaves for more urgent ones. */
const PRIORITIES = {
  tap: { rank: 2, reserve: 0 },
  refresh: { rank: 2, reserve: 0 },
  row: { rank: 1, reserve: 0.02 },
  ahead: { rank: 0, reserve: 0.25 },
};
export type Priority = keyof typeof PRIORITIES;

/** A screenful of rows asks at once. Served in one go, they would hold up the next frame. */
export const ownTurn = (): Promise<void> => new Promise((resume) => setTimeout(resume));

const isRead = ({ method = 'GET' }: HttpRequest) => method === 'GET';

/** Decides whether and when a request goes to a host, and learns the host's health from the answer. */
export function createGate(hostId: string, edge: Send, concurrency: number) {
  const reads = new PQueue({ concurrency });
  let mainQuota: Quota | null = null;
  let timeouts = 0;

  function refusalOf({ quota = DEFAULT_QUOTA, signal }: HttpRequest): Failure | undefined {
    const health = healthOf(hostId);
    if (signal?.aborted) return { kind: 'cancelled' };
    if (!networkStore.getState().isConnected) return { kind: 'unreachable' };
    // Hosts lock a user out after repeated attempts with a bad token.
    return health.outage?.kind === 'unauthorized' ? health.outage : limitOn(health, quota);
  }

  function noteAnswer() {
    const { outage } = healthOf(hostId);
    if (outage && outage.kind !== 'unauthorized') setHealth(hostId, { outage: null });
  }

  function noteFailure(failure: Failure, request: HttpRequest) {
    switch (failure.kind) {
      case 'cancelled':
        return;
      case 'unreachable':
      case 'certificate':
        // After a lost write, the read that follows tells whether the host is gone.
        if (failure.elsewhere || !isRead(request)) return;
        if ('timedOut' in failure) timeouts++;
        return setHealth(hostId, { outage: failure });
      case 'unauthorized':
      case 'tokenLost':
        return setHealth(hostId, { outage: failure });
      case 'rateLimited': {
        if (failure.quota === null) reads.concurrency = 1;
        const others = healthOf(hostId).limits.filter(({ quota }) => quota !== failure.quota);
        setHealth(hostId, { limits: [...others, failure] });
      }
    }
    noteAnswer();
  }

  async function attempt(request: HttpRequest): Promise<HttpReply> {
    const refusal = refusalOf(request);
    if (refusal) throw new HostError(refusal);
    try {
      const reply = await edge(request);
      const quota = quotaOf(reply.headers);
      if (quota && (quota.name ?? DEFAULT_QUOTA) === DEFAULT_QUOTA) mainQuota = quota;
      noteAnswer();
      return reply;
    } catch (error) {
      if (!request.signal?.aborted) noteFailure(failureOf(error), request);
      throw error;
    }
  }

  return {
    send(request: HttpRequest, priority: Priority): Promise<HttpReply> {
      if (!isRead(request) || refusalOf(request)) return attempt(request);
      const timeoutsBefore = timeouts;
      async function read() {
        if (priority !== 'tap') await ownTurn();
        // What waited behind a request that timed out shares its fate, instead of waiting as long again.
        if (timeouts > timeoutsBefore) throw new HostError({ kind: 'unreachable' });
        return attempt(request);
      }
      return reads.add(read, { priority: PRIORITIES[priority].rank });
    },

    canSpend: (priority: Priority): boolean =>
      !(
        mainQuota &&
        mainQuota.resetAt > Date.now() &&
        mainQuota.remaining < mainQuota.limit * PRIORITIES[priority].reserve
      ),

    whenIdle: (): Promise<void> => reads.onIdle(),
  };
}
