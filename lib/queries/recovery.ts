import { focusManager } from '@tanstack/react-query';
import { healthOf, healthStore, networkStore, setHealth } from '../connections/health';
import type { Runtime } from './runtime';

const TICK_MS = 3000;
const MOST_TICKS_BETWEEN_PROBES = 20;

/** Reads again what failed once the network is back, a host answers again, or a rate limit has reset. */
export function watchForRecovery({ queryClient, connections }: Runtime): () => void {
  const ticksOffline = new Map<string, number>();

  const retryFailed = (...queryKey: string[]) =>
    queryClient.invalidateQueries(
      { queryKey, predicate: ({ state }) => state.error !== null },
      { cancelRefetch: false },
    );

  function tend(hostId: string) {
    const { outage, limits } = healthOf(hostId);
    const inForce = limits.filter(({ resetAt }) => resetAt > Date.now());
    if (inForce.length < limits.length) {
      setHealth(hostId, { limits: inForce });
      void retryFailed(hostId);
    }

    const isWanted = queryClient.getQueryCache().find({ queryKey: [hostId], exact: false, type: 'active' });
    if (outage?.kind !== 'unreachable' || !isWanted) return void ticksOffline.delete(hostId);
    const ticks = (ticksOffline.get(hostId) ?? 0) + 1;
    ticksOffline.set(hostId, ticks);
    if ([1, 3, 8].includes(ticks) || ticks % MOST_TICKS_BETWEEN_PROBES === 0) {
      const probe = connections.of(hostId).client({ priority: 'row' }).ping();
      probe.then(() => retryFailed(hostId)).catch(() => {});
    }
  }

  const timer = setInterval(
    () => focusManager.isFocused() && Object.keys(healthStore.getState()).forEach(tend),
    TICK_MS,
  );
  const unsubscribe = networkStore.subscribe((now, before) => {
    if (now.isConnected && !before.isConnected) void retryFailed();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
