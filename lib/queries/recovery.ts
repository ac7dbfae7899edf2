import { focusManager, type Query } from '@tanstack/react-query';
import { healthOf, healthStore, networkStore, setHealth } from '../connections/health';
import { failureOf } from '../http/failure';
import type { Runtime } from './runtime';

const TICK_MS = 3000;
/** An unreachable host is probed at these tick counts, and then every `PROBE_INTERVAL_TICKS`. */
const EARLY_PROBE_TICKS = [1, 3, 8];
const PROBE_INTERVAL_TICKS = 20;

function hasConnectionError({ state }: Query): boolean {
  if (state.error === null || state.fetchStatus === 'fetching') return false;
  const failure = failureOf(state.error);
  return failure.kind === 'unreachable' && !failure.elsewhere;
}

/** Refetches failed queries when the network returns, a host responds again, or a rate limit resets. */
export function watchForRecovery({ queryClient, connections }: Runtime): () => void {
  const unreachableTickCounts = new Map<string, number>();

  const retryFailedQueries = (...queryKey: string[]) =>
    queryClient.invalidateQueries(
      { queryKey, predicate: ({ state }) => state.error !== null },
      { cancelRefetch: false },
    );

  function clearExpiredLimits(hostId: string) {
    const { limits } = healthOf(hostId);
    const activeLimits = limits.filter(({ resetAt }) => resetAt > Date.now());
    if (activeLimits.length === limits.length) return;
    setHealth(hostId, { limits: activeLimits });
    void retryFailedQueries(hostId);
  }

  function needsProbe(hostId: string): boolean {
    const activeQueries = queryClient.getQueryCache().findAll({ queryKey: [hostId], type: 'active' });
    const { outage } = healthOf(hostId);
    if (outage) return outage.kind === 'unreachable' && activeQueries.length > 0;
    // Any successful request clears the outage, but does not refetch the queries that failed before it.
    return activeQueries.some(hasConnectionError);
  }

  function probeIfDue(hostId: string) {
    const tickCount = needsProbe(hostId) ? (unreachableTickCounts.get(hostId) ?? 0) + 1 : 0;
    unreachableTickCounts.set(hostId, tickCount);
    if (tickCount === 0) return;
    if (EARLY_PROBE_TICKS.includes(tickCount) || tickCount % PROBE_INTERVAL_TICKS === 0) {
      const probe = connections.of(hostId).client({ priority: 'row' }).ping();
      probe.then(() => retryFailedQueries(hostId)).catch(() => {});
    }
  }

  const timer = setInterval(() => {
    if (!focusManager.isFocused()) return;
    for (const hostId of Object.keys(healthStore.getState())) {
      clearExpiredLimits(hostId);
      probeIfDue(hostId);
    }
  }, TICK_MS);
  const unsubscribe = networkStore.subscribe((current, previous) => {
    if (current.isConnected && !previous.isConnected) void retryFailedQueries();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
