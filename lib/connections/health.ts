import { createStore } from 'zustand/vanilla';
import type { Failure } from '../http/failure';
import type { NetworkState } from '../services';

type RateLimit = Extract<Failure, { kind: 'rateLimited' }>;

export interface HostHealth {
  /** Why nothing can be asked of the host at present. */
  outage: Extract<Failure, { kind: 'unreachable' | 'certificate' | 'unauthorized' | 'tokenLost' }> | null;
  /** The quotas that are spent. */
  limits: RateLimit[];
}

export const HEALTHY: HostHealth = { outage: null, limits: [] };

export const healthStore = createStore<Record<string, HostHealth | undefined>>(() => ({}));

/** Counts as metered until the device has answered, so that nothing large is fetched on a guess. */
export const networkStore = createStore<NetworkState>(() => ({ isConnected: true, isMetered: true }));

export const healthOf = (hostId: string): HostHealth => healthStore.getState()[hostId] ?? HEALTHY;

export const setHealth = (hostId: string, changes: Partial<HostHealth>): void =>
  healthStore.setState({ [hostId]: { ...healthOf(hostId), ...changes } });

export const limitOn = ({ limits }: HostHealth, quota: string): RateLimit | undefined =>
  limits.find((limit) => (limit.quota ?? quota) === quota && limit.resetAt > Date.now());
