import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { healthStore, HEALTHY, limitOn, networkStore } from '../connections/health';
import type { Capabilities } from '../hosts/client';
import type { Failure } from '../http/failure';
import { DEFAULT_QUOTA } from '../http/quota';
import { useHost } from '../storage/hosts';
import { useRuntime } from './runtime';

const NO_NETWORK: Failure = { kind: 'unreachable' };

/** Undefined while the screens of a deleted host are closing. */
export function useConnection(hostId: string) {
  const { connections } = useRuntime();
  return useHost(hostId) && connections.of(hostId);
}

/** True below a screen that was reached from Browse, which offers no write even with a token. */
export const ReadOnlyContext = createContext(false);

export function useCan(hostId: string): Partial<Capabilities> {
  const can = useConnection(hostId)?.can ?? {};
  return useContext(ReadOnlyContext)
    ? { ...can, write: false, commentOnLines: false, rerunJobs: false }
    : can;
}

export const useIsMetered = (): boolean => useStore(networkStore, ({ isMetered }) => isMetered);

export const useIsConnected = (): boolean => useStore(networkStore, ({ isConnected }) => isConnected);

/** Why the host takes no request at present, or null. Writes are disabled for as long as it lasts. */
export function useOutage(hostId: string): Failure | null {
  const health = useStore(healthStore, (all) => all[hostId] ?? HEALTHY);
  return useIsConnected() ? (health.outage ?? limitOn(health, DEFAULT_QUOTA) ?? null) : NO_NETWORK;
}
