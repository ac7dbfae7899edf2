import { setTimeout as sleep } from 'node:timers/promises';
import { digestOf } from '../shared/keys';
import { log, reasonOf } from '../shared/log';
import { createDeliverTask } from './deliver';
import type { Providers } from './push/provider';
import { workQueue } from './queue';
import type { RelayConfig } from './settings';
import { DELIVER_TASK, type Store } from './store';

const RESTART_DELAY_MS = 1000;
const PRUNE_INTERVAL_MS = 3_600_000;

/** Starts all that the relay does between requests. Any number of instances may do it at once. */
export function startBackgroundWork(config: RelayConfig, store: Store, providers: Providers) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function repeat(name: string, pauseMs: number, work: () => Promise<unknown>) {
    while (!signal.aborted) {
      await work().catch((error: unknown) => log.warn(`${name} failed`, { reason: reasonOf(error) }));
      // Rejects only on abort, which ends the loop.
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  }

  const { DATABASE_URL, RELAY_KEYS, RETENTION_DAYS, TAKEOVER_SECONDS } = config;
  const tasks = { [DELIVER_TASK]: createDeliverTask(store, providers, RELAY_KEYS) };
  const keyDigests = RELAY_KEYS.map(({ key }) => digestOf(key));
  const loops = [
    repeat('The queue', RESTART_DELAY_MS, () => workQueue(DATABASE_URL, tasks, signal)),
    repeat('Taking over', (TAKEOVER_SECONDS * 1000) / 2, () => store.takeOverStalledJobs(TAKEOVER_SECONDS)),
    repeat('Pruning', PRUNE_INTERVAL_MS, () => store.prune(RETENTION_DAYS, keyDigests)),
  ];

  return {
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
